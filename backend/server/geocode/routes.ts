import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { LONGEST_QUERY } from '@/constants/search';
import { addressIndexPath, checkFormat } from '../../formats/addressIndex';
import type { ServerContext } from '../context';
import { geocode } from './geocode';

const querySchema = z.object({ q: z.string().trim().min(1).max(LONGEST_QUERY) });

export const geocodeRoutes: FastifyPluginAsync<ServerContext> = async (server, { settings }) => {
  const path = addressIndexPath(settings.PACKAGES_DIR);

  server.get('/geocode', ({ query }, reply) => {
    // An address is private, so no cache on the way may keep it.
    reply.header('cache-control', 'no-store');
    const { data } = querySchema.safeParse(query);
    if (!data)
      return reply.code(400).send({ error: `q must have 1 to ${LONGEST_QUERY} characters` });
    if (!existsSync(path))
      return reply.code(503).send({ error: 'This server has no address index' });

    // Opened for each request, so a rebuilt index is used at once.
    const index = new Sqlite(path, { readonly: true });
    try {
      checkFormat(index);
      return reply.send(geocode(index, data.q));
    } finally {
      index.close();
    }
  });
};

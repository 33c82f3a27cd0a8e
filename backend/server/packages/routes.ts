import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import type { ServerContext } from '../context';
import { createManifestCache } from './manifestCache';

/**
 * How the pipeline names a package: its id, then the start of its checksum. Such a file never
 * changes. Drafts, the address index and anything in another folder have no such name.
 */
const PACKAGE_FILE = /^[A-Za-z0-9][A-Za-z0-9-]*-[0-9a-f]{12}\.[a-z0-9]+$/;

// A download moves by one read in each turn of the event loop, and a read is 16 kB by default. A
// slow client holds two. Only `sendFile` passes this option on, not the plugin's own settings.
const SENDING = { immutable: true, maxAge: '1y', highWaterMark: 256 * 1024 };

export const packageRoutes: FastifyPluginAsync<ServerContext> = async (server, { settings }) => {
  const root = resolve(settings.PACKAGES_DIR);
  const currentManifest = createManifestCache(root);
  await server.register(fastifyStatic, { root, serve: false });

  server.get('/manifest', ({ headers }, reply) => {
    const { etag, json, gzipped } = currentManifest();
    reply.headers({ etag, 'cache-control': 'public, no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    reply.type('application/json');
    return headers['accept-encoding']?.includes('gzip')
      ? reply.header('content-encoding', 'gzip').send(gzipped)
      : reply.send(json);
  });

  server.get<{ Params: { '*': string } }>('/*', ({ params }, reply) =>
    PACKAGE_FILE.test(params['*']) ? reply.sendFile(params['*'], SENDING) : reply.callNotFound(),
  );
};

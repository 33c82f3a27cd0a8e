import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { MINUTE_MS } from '@/constants/units';
import type { ServerContext } from './context';
import { feedRoutes } from './feeds/routes';
import { geocodeRoutes } from './geocode/routes';
import { hideFaults } from './hideFaults';
import { packageRoutes } from './packages/routes';
import { takeTurns } from './takeTurns';

export async function createServer(context: ServerContext): Promise<FastifyInstance> {
  const { RATE_LIMIT_PER_MINUTE: max, TRUSTED_PROXIES } = context.settings;
  // There is no request log, since a query tells where a pilot is.
  const server = Fastify({ trustProxy: TRUSTED_PROXIES ?? false });
  server.addHook('onRequest', takeTurns(server.server));
  hideFaults(server, context);
  await server.register(cors, { methods: ['GET', 'HEAD'], exposedHeaders: '*' });
  // One update is hundreds of ranged requests, so packages are outside the rate limit.
  await server.register(packageRoutes, context);
  await server.register(async (limited) => {
    if (max > 0) await limited.register(rateLimit, { max, timeWindow: MINUTE_MS });
    await limited.register(feedRoutes, context);
    await limited.register(geocodeRoutes, context);
  });
  return server;
}

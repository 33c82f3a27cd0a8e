import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { MINUTE_MS } from '@/constants/units';
import type { ServerContext } from './context';
import { feedRoutes } from './feeds/routes';
import { geocodeRoutes } from './geocode/routes';
import { packageRoutes } from './packages/routes';

export async function createServer(context: ServerContext): Promise<FastifyInstance> {
  const { RATE_LIMIT_PER_MINUTE: max, TRUSTED_PROXIES } = context.settings;
  // There is no request log, since a query tells where a pilot is.
  const server = Fastify({ trustProxy: TRUSTED_PROXIES ?? false });
  await server.register(cors, { methods: ['GET', 'HEAD'], exposedHeaders: '*' });
  if (max > 0) await server.register(rateLimit, { max, timeWindow: MINUTE_MS });
  await server.register(feedRoutes, context);
  await server.register(packageRoutes, context);
  await server.register(geocodeRoutes, context);
  return server;
}

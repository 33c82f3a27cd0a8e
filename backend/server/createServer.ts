import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ServerContext } from './context';
import { geocodeRoutes } from './geocode/routes';
import { packageRoutes } from './packages/routes';

export async function createServer(context: ServerContext): Promise<FastifyInstance> {
  const server = Fastify();
  await server.register(cors, { methods: ['GET', 'HEAD'], exposedHeaders: '*' });
  await server.register(packageRoutes, context);
  await server.register(geocodeRoutes, context);
  return server;
}

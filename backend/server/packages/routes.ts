import type { FastifyPluginAsync } from 'fastify';
import type { ServerContext } from '../context';

export const packageRoutes: FastifyPluginAsync<ServerContext> = async () => {};

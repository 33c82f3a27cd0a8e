import type { FastifyPluginAsync } from 'fastify';
import type { ServerContext } from '../context';

export const geocodeRoutes: FastifyPluginAsync<ServerContext> = async () => {};

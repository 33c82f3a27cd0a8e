import type { FastifyError, FastifyInstance } from 'fastify';
import { MINUTE_MS } from '@/constants/units';
import type { ServerContext } from './context';

/** A fault of the server's own may name its files, so it goes to the log and not to the client. */
export function hideFaults(server: FastifyInstance, { clock, log }: ServerContext): void {
  const loggedAt = new Map<string | undefined, number>();

  server.setErrorHandler<FastifyError>((error, { routeOptions: { url: route } }, reply) => {
    if (error.statusCode && error.statusCode < 500) return reply.send(error);
    if (clock.monotonic() - (loggedAt.get(route) ?? -Infinity) >= MINUTE_MS) {
      loggedAt.set(route, clock.monotonic());
      log?.(`${route}: ${error.message}`);
    }
    return reply
      .code(500)
      .header('cache-control', 'no-store')
      .send(new Error('The server has a fault, which its log describes'));
  });
}

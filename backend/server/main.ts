import { systemClock } from '@/utils/systemClock';
import { runCommand } from '../runCommand';
import { loadSettings } from '../settings';
import { createServer } from './createServer';

/** How long answers in progress may go on after a signal. A download that is cut resumes. */
const GRACE_MS = 5000;

runCommand(async () => {
  const settings = loadSettings();
  const server = await createServer({ settings, clock: systemClock, log: console.error });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      void server.close();
      setTimeout(() => server.server.closeAllConnections(), GRACE_MS).unref();
    });
  }
  const address = await server.listen({ host: settings.HOST, port: settings.PORT });
  console.error(`Isogon's backend is at ${address}`);
});

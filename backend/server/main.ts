import { systemClock } from '@/utils/systemClock';
import { runCommand } from '../runCommand';
import { loadSettings } from '../settings';
import { createServer } from './createServer';

runCommand(async () => {
  const settings = loadSettings();
  const server = await createServer({ settings, clock: systemClock });
  const address = await server.listen({ host: settings.HOST, port: settings.PORT });
  console.error(`Isogon's backend is at ${address}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
});

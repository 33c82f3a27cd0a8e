import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { systemClock } from '@/utils/systemClock';
import { manifestPath } from '../../backend/formats/manifestFile';
import { runCommand } from '../../backend/runCommand';
import { createServer } from '../../backend/server/createServer';
import { loadSettings } from '../../backend/settings';
import { preparePublicFolder } from './prepare';
import { runExpo } from './runExpo';

const { packages, port } = new Command('npm run dev --')
  .description('Runs Isogon in a browser, on sample data')
  .option('--packages <dir>', 'start the real backend on this folder, and use it')
  .option('--port <port>', 'the port of the app', '8081')
  .parse()
  .opts<{ packages?: string; port: string }>();

runCommand(async () => {
  if (packages && !existsSync(manifestPath(packages))) {
    throw new Error(`${packages} has no manifest.json. Fill it with "npm run packages" first`);
  }
  await preparePublicFolder();
  const settings = { ...loadSettings(), PACKAGES_DIR: packages ?? '' };
  const backend = packages ? await createServer({ settings, clock: systemClock }) : null;
  const apiUrl = await backend?.listen({ host: settings.HOST, port: settings.PORT });
  await runExpo('dev', ['start', '--web', '--localhost', '--port', port], {
    EXPO_PUBLIC_DEV_API_URL: apiUrl ?? '',
  });
  await backend?.close();
});

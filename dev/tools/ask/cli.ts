import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { Command } from 'commander';
import { errorMessage } from '@/utils/errorMessage';
import { manifestPath } from '../../../backend/formats/manifestFile';
import { runCommand } from '../../../backend/runCommand';
import { openPhone } from '../../node/phone';
import { manualClock } from '../../node/standIns';
import { exitWhenOutputCloses } from '../output';
import { airport } from './airport';
import { airspace } from './airspace';
import { approach } from './approach';
import { radar } from './radar';
import { route } from './route';
import { search } from './search';
import { readPlace, type AskVerb } from './verb';

const VERBS: AskVerb[] = [search, airport, airspace, route, approach, radar];

type Options = Partial<Record<'packages' | 'api' | 'at', string>>;

async function ask({ needs, answer }: AskVerb, { packages, api, at }: Options): Promise<void> {
  const place = at === undefined ? null : readPlace(at);
  if (packages !== undefined && !existsSync(manifestPath(packages))) {
    throw new Error(`${packages} is not a packages folder: it has no manifest.json`);
  }
  if (api !== undefined && !/^https?:\/\/\S+$/.test(api)) {
    throw new Error(`--api needs an address such as http://127.0.0.1:8080, not "${api}"`);
  }
  const app = await openPhone({
    packagesDir: packages,
    apiUrl: api?.replace(/\/+$/, ''),
    kinds: needs === 'api' ? [] : needs,
    clock: manualClock(new Date().toISOString()),
  });
  process.once('exit', app.remove).once('SIGINT', () => process.exit(130));
  if (needs !== 'api' && app.packages.inUse.getState().packages.length === 0) {
    throw new Error(`${packages} holds no ${needs.join(' or ')} package`);
  }
  if (place) app.ownship.place(place);

  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const reply = await answer(line.trim(), app).catch((error: unknown) => ({
      problem: errorMessage(error),
    }));
    process.stdout.write(`${JSON.stringify(reply)}\n`);
  }
}

const program = new Command('npm run ask --').description(
  'Puts each line of stdin to the app’s own services, and prints one JSON line for it',
);
for (const verb of VERBS) {
  const command = program.command(verb.name).description(verb.description);
  if (verb.needs === 'api') command.requiredOption('--api <url>', 'the backend’s address');
  else command.requiredOption('--packages <dir>', 'a built packages folder, expired or not');
  command
    .option('--at <lat,lon>', 'where the airplane is')
    .action((options: Options) => ask(verb, options));
}

exitWhenOutputCloses();
runCommand(() => program.parseAsync());

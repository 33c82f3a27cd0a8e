import { Command } from 'commander';
import { runCommand } from '../runCommand';
import { lockOutput } from './outputLock';
import { removeScratchInUse } from './scratch';
import type { Verb } from './verb';

// Loading every verb's libraries would cost each command most of a second.
const VERBS = new Map<string, () => Promise<Verb>>([
  ['chart', async () => (await import('./chart/verb')).chartVerb],
  ['database', async () => (await import('./database/verb')).databaseVerb],
  ['plates', async () => (await import('./plates/verb')).platesVerb],
  ['georef', async () => (await import('./georef/verb')).georefVerb],
  ['terrain', async () => (await import('./terrain/verb')).terrainVerb],
  ['addresses', async () => (await import('./addresses/verb')).addressesVerb],
  ['build', async () => (await import('./build/verb')).buildVerb],
  ['app-version', async () => (await import('./build/appVersionVerb')).appVersionVerb],
]);

process.on('exit', removeScratchInUse);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

runCommand(async () => {
  const program = new Command('packages').description('Builds the packages that Isogon downloads');
  const named = VERBS.get(process.argv[2]);
  for (const load of named ? [named] : VERBS.values()) (await load())(program, { now: Date.now });

  let unlock: (() => Promise<void>) | undefined;
  program.hook('preAction', async (_, verb) => {
    const { out } = verb.opts<{ out?: string }>();
    if (out !== undefined) unlock = await lockOutput(out);
  });
  await program.parseAsync().finally(() => unlock?.());
});

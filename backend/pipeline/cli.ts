import { Command } from 'commander';
import { runCommand } from '../runCommand';
import { addressesVerb } from './addresses/verb';
import { appVersionVerb } from './build/appVersionVerb';
import { buildVerb } from './build/verb';
import { chartVerb } from './chart/verb';
import { databaseVerb } from './database/verb';
import { georefVerb } from './georef/verb';
import { platesVerb } from './plates/verb';
import { removeScratchInUse } from './scratch';
import { terrainVerb } from './terrain/verb';

const program = new Command('packages').description('Builds the packages that Isogon downloads');
const verbs = [
  chartVerb,
  databaseVerb,
  platesVerb,
  georefVerb,
  terrainVerb,
  addressesVerb,
  buildVerb,
  appVersionVerb,
];
for (const addVerb of verbs) addVerb(program, { now: Date.now });

process.on('exit', removeScratchInUse);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

runCommand(() => program.parseAsync());

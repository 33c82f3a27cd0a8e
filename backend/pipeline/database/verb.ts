import type { Verb } from '../verb';

export const databaseVerb: Verb = (program) => {
  program.command('database');
};

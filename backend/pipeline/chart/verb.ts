import type { Verb } from '../verb';

export const chartVerb: Verb = (program) => {
  program.command('chart');
};

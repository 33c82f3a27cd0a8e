import type { Verb } from '../verb';

export const platesVerb: Verb = (program) => {
  program.command('plates');
};

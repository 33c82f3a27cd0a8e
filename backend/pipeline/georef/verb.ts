import type { Verb } from '../verb';

export const georefVerb: Verb = (program) => {
  program.command('georef');
};

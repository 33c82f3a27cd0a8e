import type { Verb } from '../verb';

export const buildVerb: Verb = (program) => {
  program.command('build');
};

import type { Verb } from '../verb';

export const addressesVerb: Verb = (program) => {
  program.command('addresses');
};

import type { Verb } from '../verb';

export const terrainVerb: Verb = (program) => {
  program.command('terrain');
};

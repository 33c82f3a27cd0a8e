import { formatCount } from '@/utils/format';
import type { Verb } from '../verb';
import { buildAddresses } from './buildAddresses';

export const addressesVerb: Verb = (program) => {
  program
    .command('addresses')
    .description("Adds counties to the backend's address index")
    .argument('<zips...>', "the Census Bureau's TIGER/Line ADDRFEAT zips, one for each county")
    .requiredOption('--places <gazetteer>', "the Census Bureau's gazetteer of places")
    .requiredOption('--out <dir>', 'the packages folder')
    .action(async (tiger: string[], options: { places: string; out: string }) => {
      const count = await buildAddresses({ ...options, tiger });
      console.error(`Indexed ${formatCount(count, 'address range')}`);
    });
};

import { buildAddresses } from '../addresses/buildAddresses';
import type { Run, Step } from './run';
import { trying } from './sourceCache';
import { addressRangesUrl, PLACES_URL } from './sourceUrls';

const TOWNS_IN_2025 = 32_350;

export function addressStep({ out, edition, sources, say }: Run, counties: string[]): Step {
  return {
    name: 'Address index',
    async work() {
      const urls = counties.map(addressRangesUrl);
      const tiger = await sources.fetchExisting('address ranges', urls, edition);
      if (tiger.length === 0) throw new Error('the Census Bureau has no address ranges there');
      const places = await sources.fetch(PLACES_URL, edition);
      await trying([...tiger, places], () =>
        buildAddresses({ tiger, places, usualTowns: TOWNS_IN_2025, out }),
      );
      say(`Indexed the addresses of ${tiger.length} of ${counties.length} counties`);
      return [];
    },
  };
}

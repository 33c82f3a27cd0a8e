import { dirname } from 'node:path';
import { readOurAirports } from '../ourAirports';
import type { DatabasePart } from './part';

const FOLDER = 'https://davidmegginson.github.io/ourairports-data';

export const ourAirportsPart: DatabasePart = {
  name: 'OurAirports',
  credit: 'OurAirports',
  source: {
    option: 'ourairports',
    help: 'OurAirports tables, for Canada, Mexico and the Caribbean',
    async fetch(sources, edition) {
      await sources.fetch(`${FOLDER}/airports.csv`, edition);
      await sources.fetch(`${FOLDER}/runways.csv`, edition);
      return dirname(await sources.fetch(`${FOLDER}/airport-frequencies.csv`, edition));
    },
  },
  // January 2027.
  nationalCounts: { airports: 5595, runways: 1940, frequencies: 2048 },
  read: async (path) => ({ airports: await readOurAirports(path) }),
};

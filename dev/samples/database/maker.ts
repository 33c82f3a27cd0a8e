import type { PackageListing } from '@/models/packages';
import { editionInEffect } from '@/utils/cycles';
import { readNasr } from '../../../backend/pipeline/database/nasr/readNasr';
import { publishDatabase } from '../../../backend/pipeline/database/writeDatabase';
import { SAMPLE_OBSTACLES } from '../obstacles/sampleObstacles';
import type { SampleMaker } from '../sampleMaker';
import { sampleAirspaceTables } from './airspace';
import { sampleRouteTables } from './airways';
import { sampleApproachRows } from './approaches';
import { readSquawkAirports, squawkTables } from './squawkTables';
import { SAMPLE_STADIUMS } from './stadiums';
import { DISTANT_NAVAIDS, SAMPLE_WAYPOINTS } from './waypoints';

export async function publishSampleDatabase(
  folder: string,
  now: number,
  airports = readSquawkAirports(),
): Promise<PackageListing> {
  const effectiveDay = editionInEffect('database', now).effectiveAt.slice(0, 10);
  const nasr = squawkTables(airports, effectiveDay);
  const essentials = await readNasr(nasr);
  const airspace = await sampleAirspaceTables(airports, { ...essentials, nasr });
  return publishDatabase(folder, {
    ...essentials,
    waypoints: [...SAMPLE_WAYPOINTS, ...DISTANT_NAVAIDS],
    tables: {
      obstacles: SAMPLE_OBSTACLES,
      stadiums: SAMPLE_STADIUMS,
      approaches: sampleApproachRows(airports, essentials.edition.cycle, now),
      ...airspace,
      ...sampleRouteTables(),
    },
    credit: 'Sample, from FAA data',
  });
}

export const databaseMaker: SampleMaker = {
  name: 'database',
  kinds: ['database'],
  sources: [
    'dev/samples/airspace',
    'dev/samples/database',
    'dev/samples/obstacles',
    'dev/samples/plates',
    'backend/pipeline/airspace',
    'backend/pipeline/airways',
    'backend/pipeline/database',
  ],
  make: async (folder, now) => void (await publishSampleDatabase(folder, now)),
};

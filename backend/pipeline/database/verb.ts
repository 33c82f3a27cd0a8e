import { formatBytes } from '@/utils/format';
import type { Verb } from '../verb';
import { buildDatabase, type DatabaseSources } from './buildDatabase';

export const databaseVerb: Verb = (program) => {
  program
    .command('database')
    .description('Builds the aviation database: airports, navaids, fixes and obstacles')
    .requiredOption('--nasr <zip or folder>', "the FAA's NASR tables as CSV, plain or gzipped")
    .option('--dof <path>', "the FAA's Digital Obstacle File")
    .option('--ourairports <folder>', 'OurAirports tables, for Canada, Mexico and the Caribbean')
    .requiredOption('--out <dir>', 'the packages folder')
    .action(async (sources: DatabaseSources) => {
      const { id, sizeBytes } = await buildDatabase(sources);
      console.error(`Published ${id}, ${formatBytes(sizeBytes)}`);
    });
};

import { formatBytes } from '@/utils/format';
import type { Verb } from '../verb';
import { buildDatabase, type DatabaseSources } from './buildDatabase';
import { PARTS } from './parts/parts';

export const databaseVerb: Verb = (program) => {
  const command = program
    .command('database')
    .description(
      'Builds the aviation database: airports, navaids, fixes, obstacles, airspace and procedures',
    )
    .requiredOption('--nasr <zip or folder>', "the FAA's NASR tables as CSV, plain or gzipped");
  // Two parts may read one source.
  const options = new Map(
    PARTS.flatMap(({ source }) => (source ? [[source.option, source.help]] : [])),
  );
  for (const [option, help] of options) command.option(`--${option} <path>`, help);
  command
    .requiredOption('--out <dir>', 'the packages folder')
    .action(async (sources: DatabaseSources) => {
      const { id, sizeBytes } = await buildDatabase(sources);
      console.error(`Published ${id}, ${formatBytes(sizeBytes)}`);
    });
};

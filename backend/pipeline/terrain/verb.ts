import { formatBytes } from '@/utils/format';
import type { Verb } from '../verb';
import { buildTerrain } from './buildTerrain';
import type { TerrainEdition } from './publishTerrain';

export const terrainVerb: Verb = (program, { now }) => {
  program
    .command('terrain')
    .description('Cuts elevation data into a package of height tiles')
    .argument('<inputs...>', '.hgt cells (plain, gzipped or zipped) or GeoTIFFs, in metres')
    .requiredOption('--region <name>', 'the name that pilots see, such as "Cascades"')
    .option('--credit <text>', "the credit that the data's licence asks for")
    .requiredOption('--out <dir>', 'the packages folder')
    .action(async (inputs: string[], { region, ...options }: Omit<TerrainEdition, 'now'>) => {
      const request = { ...options, inputs, region: region.trim(), now: now() };
      const { id, sizeBytes } = await buildTerrain(request);
      console.error(`Published ${id}, ${formatBytes(sizeBytes)}`);
    });
};

import { formatBytes } from '@/utils/format';
import type { Verb } from '../verb';
import { buildPlates, type PlateSources, type PlatesReport } from './buildPlates';

function describePlates(report: PlatesReport): string {
  const { listings, listed, present, pages, georeferenced, failures, noPosition } = report;
  return [
    ...noPosition.map((line) => `No position on ${line}`),
    ...failures.map((line) => `Left out ${line}`),
    ...listings.map(({ id, sizeBytes }) => `Published ${id}, ${formatBytes(sizeBytes)}`),
    `PDFs: ${listed} listed, ${present} present, ${failures.length} unreadable. ` +
      `Pages: ${pages} drawn, ${georeferenced} georeferenced.`,
  ].join('\n');
}

export const platesVerb: Verb = (program) => {
  program
    .command('plates')
    .description("Builds each state's packages of terminal procedures and airport diagrams")
    .requiredOption('--metafile <xml>', "the FAA's d-TPP metafile, plain or gzipped")
    .requiredOption('--pdfs <folder>', 'the PDFs that it lists, in a folder or a zip')
    .requiredOption('--nasr <path>', "the FAA's NASR tables, for the surveyed runway ends")
    .option('--supplement <zip>', "the Chart Supplement's single entries, with their index")
    .requiredOption('--out <dir>', 'the packages folder')
    .action(async (sources: PlateSources) => {
      const report = await buildPlates(sources);
      console.error(describePlates(report));
      console.log(JSON.stringify(report, ['listed', 'present', 'pages', 'georeferenced']));
    });
};

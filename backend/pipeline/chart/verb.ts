import { CHART_LAYERS } from '@/models/packages';
import { formatBytes } from '@/utils/format';
import { nameKey } from '../../formats/nameKey';
import type { Verb } from '../verb';
import { buildChart } from './buildChart';
import type { ChartKind } from './publishChart';

const KINDS = CHART_LAYERS.filter((layer) => layer !== 'terrain');

interface ChartOptions {
  kind: string;
  region: string;
  effective?: string;
  out: string;
}

function kindNamed(name: string): ChartKind {
  const kind = KINDS.find((known) => known.toLowerCase() === nameKey(name).replaceAll(' ', ''));
  if (!kind) throw new Error(`"${name}" is not a kind of chart: use ${KINDS.join(', ')}`);
  return kind;
}

export const chartVerb: Verb = (program, { now }) => {
  program
    .command('chart')
    .description('Cuts a chart into a tile package')
    .argument('<input>', 'a GeoTIFF, an FAA zip or a folder of z/x/y tiles')
    .requiredOption('--kind <kind>', KINDS.join(', '))
    .requiredOption('--region <name>', 'the name that pilots see, such as "St. Louis"')
    .option('--effective <YYYY-MM-DD>', "the edition's first day, where no FAA .htm gives it")
    .requiredOption('--out <dir>', 'the packages folder')
    .action(async (input: string, { kind, region, ...options }: ChartOptions) => {
      const request = { ...options, input, kind: kindNamed(kind), region: region.trim() };
      for (const { id, sizeBytes } of await buildChart({ ...request, now: now() })) {
        console.error(`Published ${id}, ${formatBytes(sizeBytes)}`);
      }
    });
};

import { editionInEffect } from '@/utils/cycles';
import { publishTiles } from '../../../backend/pipeline/tileArchive';
import { withWorkers } from '../../../backend/pipeline/workerPool';
import { COAST_CREDIT, sampleLand } from '../land/land';
import type { SampleMaker } from '../sampleMaker';
import type { PrintedTile, PrintJob } from './printWorker';
import { DESIGNS } from './designs';

// The sectional takes one thread about as long as all the other sheets take another.
const THREADS = 2;

export const chartsMaker: SampleMaker = {
  name: 'charts',
  kinds: DESIGNS.map(({ kind }) => kind),
  sources: [
    'dev/samples/airspace',
    'dev/samples/charts',
    'dev/samples/database',
    'dev/samples/land',
    'dev/samples/obstacles',
  ],
  async make(folder, now) {
    const land = await sampleLand();
    const publish = (tiles: PrintedTile[], { design }: PrintJob): Promise<unknown> => {
      const { kind, region, bounds } = DESIGNS[design];
      const facts = { kind, region, bounds, credit: COAST_CREDIT, ...editionInEffect(kind, now) };
      return publishTiles(folder, facts, (addTile) =>
        Promise.all(tiles.map((tile) => addTile(...tile))),
      );
    };
    const jobs = DESIGNS.map((_, design) => ({ design, land }));
    await withWorkers<PrintJob, PrintedTile[]>(
      require.resolve('./printWorker'),
      (workers) => workers.each(jobs, publish),
      THREADS,
    );
  },
};

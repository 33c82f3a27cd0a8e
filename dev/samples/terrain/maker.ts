import { publishTerrain } from '../../../backend/pipeline/terrain/publishTerrain';
import { COLUMNS, fromGrid, ROWS, toGrid } from '../land/grid';
import { COAST_CREDIT, sampleLand } from '../land/land';
import type { SampleMaker } from '../sampleMaker';

export const terrainMaker: SampleMaker = {
  name: 'terrain',
  kinds: ['terrain'],
  sources: ['dev/samples/terrain', 'dev/samples/land', 'backend/pipeline/terrain'],
  async make(out, now) {
    const { heights } = await sampleLand();
    const survey = {
      width: COLUMNS,
      height: ROWS,
      toPlane: toGrid,
      toGround: fromGrid,
      read: async () => new Int16Array(heights.map(Math.round)),
    };
    await publishTerrain([survey], { region: 'Puget Sound', credit: COAST_CREDIT, out, now });
  },
};

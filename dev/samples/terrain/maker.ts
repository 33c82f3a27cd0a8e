import type { SampleMaker } from '../sampleMaker';

export const terrainMaker: SampleMaker = {
  name: 'terrain',
  kinds: [],
  sources: ['dev/samples/terrain'],
  make: async () => {},
};

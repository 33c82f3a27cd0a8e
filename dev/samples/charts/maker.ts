import type { SampleMaker } from '../sampleMaker';

export const chartsMaker: SampleMaker = {
  name: 'charts',
  kinds: [],
  sources: ['dev/samples/charts'],
  make: async () => {},
};

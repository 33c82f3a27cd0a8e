import type { SampleMaker } from '../sampleMaker';

export const databaseMaker: SampleMaker = {
  name: 'database',
  kinds: [],
  sources: ['dev/samples/database'],
  make: async () => {},
};

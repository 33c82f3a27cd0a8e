import type { SampleMaker } from '../sampleMaker';

export const platesMaker: SampleMaker = {
  name: 'plates',
  kinds: [],
  sources: ['dev/samples/plates'],
  make: async () => {},
};

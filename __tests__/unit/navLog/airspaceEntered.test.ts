import { describeAirspaceEntered } from '@/services/navLog/airspaceEntered';

const limit = (feet) => ({ feet, datum: feet === 0 ? 'agl' : 'msl', isIncluded: true });
const shelf = (kind, title, floor, ceiling) => ({
  kind,
  title,
  floor: limit(floor),
  ceiling: limit(ceiling),
});
const WAY = [
  shelf('moa', 'Rainier 1 MOA', 2000, 9000),
  shelf('classD', 'Tacoma Class D', 0, 2800),
  shelf('classB', 'Seattle Class B', 5000, 10_000),
  shelf('classB', 'Seattle Class B', 3000, 10_000),
  shelf('restricted', 'R-6703A', 0, 14_000),
  shelf('restricted', 'R-6703B', 0, 5000),
];

test.each([
  [null, 'The way crosses R-6703, Seattle Class B.'],
  [2500, 'At 2,500 ft the way enters R-6703, Tacoma Class D.'],
  [3000, 'At 3,000 ft the way enters R-6703, Seattle Class B.'],
  [10_500, 'At 10,500 ft the way enters R-6703.'],
  [14_500, null],
])(
  'a cruise at %p ft is told each airspace that it enters once, the gravest first',
  (feet, words) => {
    expect(describeAirspaceEntered(WAY, feet)).toBe(words);
  },
);

test('a long list is cut short with a count', () => {
  const areas = [1, 2, 3, 4, 5, 6, 7].map((number) => shelf('restricted', `R-${number}`, 0, 9000));
  expect(describeAirspaceEntered(areas, 4500)).toMatch(/R-5 and 2 more\.$/);
});

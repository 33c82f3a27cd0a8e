import { packagesAround } from '@/services/packages/coverage';

const entry = (west, south, east, north, outline) => ({
  kind: 'plates',
  edition: { bounds: { west, south, east, north }, outline },
});

// A degree of latitude is 60 nm, and at 60°N one of longitude is 30.
test.each([
  ['a small one wholly inside the 25 nm', entry(-179.95, 60.1, -179.85, 60.15), true],
  ['one 24 nm north', entry(170, 60.4, -170, 65), true],
  ['one 27 nm north', entry(170, 60.45, -170, 65), false],
  ['one 21 nm west, across 180°', entry(170, 55, 179.4, 65), true],
  ['one on the far side of the Earth', entry(-5, 55, 5, 65), false],
  [
    'a tilted sheet whose box alone is near',
    entry(-180, 60, -170, 65, [
      [-180, 65],
      [-170, 65],
      [-170, 60],
    ]),
    false,
  ],
])('everything for this area and %s', (_, sheet, isTaken) => {
  expect(packagesAround([sheet], { lat: 60, lon: -179.9 })).toHaveLength(isTaken ? 1 : 0);
});

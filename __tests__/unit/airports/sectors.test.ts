import fc from 'fast-check';
import { holdsAtAltitude, sectorMisfit } from '@/services/airports/sectors';
import { SEEDED } from '../map/views';

test('of two sectors that share the compass, the one that holds the bearing wins', () => {
  const degrees = (value) => String(value % 360).padStart(3, '0');
  const width = fc.integer({ min: 1, max: 357 });
  fc.assert(
    fc.property(fc.nat(359), width, fc.nat(), (from, wide, step) => {
      const bearing = (from + (step % (wide + 1))) % 360;
      const [own, none, other] = [
        `ARR FM ${degrees(from)}-${degrees(from + wide)}, 0600-2200`,
        'RWY 16L/34R, 4000-12000 FT',
        `${degrees(from + wide + 1)}-${degrees(from + 359)}`,
      ].map((qualifier) => sectorMisfit(qualifier, bearing));
      return own < none && none < other;
    }),
    SEEDED,
  );
});

test.each([
  ['001-089, 5000 FT & BLW', true, false],
  ['110-160 TCH ABV 8,000 FT', false, true],
  ['N 4000-9500', false, true],
  ['251-069', true, true],
])('"%s" holds at 3,000 ft: %s, and at 9,000 ft: %s', (qualifier, ...holds) => {
  expect([3000, 9000].map((feet) => holdsAtAltitude(qualifier, feet))).toEqual(holds);
});

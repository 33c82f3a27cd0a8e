import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { indexEdges } from '@/services/airspace/edgeIndex';
import { entryInto } from '@/services/airspace/entry';
import { sideViewOf } from '@/services/airspace/sideView';
import { packRings, unpackRings } from '@/utils/packedRings';

fc.configureGlobal({ seed: 18, numRuns: 300 });

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const ring = fc
  .array(fc.tuple(between(-20, 20), between(0, 40)), { minLength: 3, maxLength: 40, size: 'max' })
  .map((corners) => [...corners, corners[0]]);
const limit = (feet, datum = 'msl') => ({ feet, datum, isIncluded: true });
const shelf = fc
  .tuple(between(1, 80), between(1, 40))
  .map(([floor, depth]) => ({ floor: limit(100 * floor), ceiling: limit(100 * (floor + depth)) }));

test('any ring contains what turf says it does, even level with a corner', () => {
  fc.assert(
    fc.property(ring, between(-20, 20), between(0, 80), (corners, wholeLon, halfLats) => {
      const [lon, lat] = [wholeLon + Math.PI / 10, halfLats / 2];
      const polygon = { type: 'Polygon', coordinates: [corners] };
      const isInside = booleanPointInPolygon([lon, lat], polygon);
      fc.pre(isInside === booleanPointInPolygon([lon, lat], polygon, { ignoreBoundary: true }));
      const edges = indexEdges({ rings: [corners.flat()], bounds: { south: 0, north: 40 } });
      expect(edges.contains(lat, lon)).toBe(isInside);
    }),
  );
});

test('packing a ring builds up no error along it', () => {
  fc.assert(
    fc.property(ring, (corners) => {
      const degrees = corners.flat().map((value) => value / 7);
      const [unpacked] = unpackRings(packRings([degrees]));
      expect(unpacked).toEqual(degrees.map((value) => expect.closeTo(value, 5)));
    }),
  );
});

test('the time of entry is the first second at which a stepped flight is in the shelf', () => {
  const flights = fc.tuple(shelf, between(-3, 5), between(0, 12_000), between(-20, 20));
  fc.assert(
    fc.property(flights, ([limits, fromNm, altitudeFt, hundredsFpm]) => {
      const motion = { alongNm: 0, nmPerMinute: 2, altitudeFt, climbFpm: 100 * hundredsFpm };
      const second = Array.from({ length: 121 }).findIndex((_, at) => {
        const [nm, feet] = [at / 30, altitudeFt + (motion.climbFpm * at) / 60];
        const isLevelWith = feet >= limits.floor.feet && feet <= limits.ceiling.feet;
        return isLevelWith && nm >= fromNm && nm <= fromNm + 3;
      });
      const stretch = { shelf: limits, fromNm, toNm: fromNm + 3 };
      const entry = entryInto(stretch, null, { ...motion, forMinutes: 2 });
      expect(entry ? Math.ceil(Number((60 * entry.minutes).toFixed(6))) : -1).toBe(second);
    }),
  );
});

test('limits above the ground follow it, and are at their widest where it is unknown', () => {
  const low = { floor: limit(500, 'agl'), ceiling: limit(1500, 'agl') };
  const isInside = (groundFt) => (altitudeFt) =>
    !!entryInto({ shelf: low, fromNm: 0, toNm: 9 }, groundFt, {
      ...{ alongNm: 0, nmPerMinute: 2, climbFpm: 0, forMinutes: 2 },
      altitudeFt,
    });
  expect([4300, 5000, 5700].map(isInside(4000))).toEqual([false, true, false]);
  expect([300, 4300, 5700].map(isInside(null))).toEqual([false, true, true]);
});

test('the side view never overlaps two shelves, and puts an altitude in just those that hold it', () => {
  fc.assert(
    fc.property(fc.array(shelf, { minLength: 1 }), between(0, 130), (shelves, hundreds) => {
      const feet = 100 * hundreds + 50;
      const stack = shelves.toSorted((a, b) => a.floor.feet - b.floor.feet);
      const { blocks, stepOf } = sideViewOf(stack, 0);
      for (const block of blocks) {
        const { floor, ceiling } = block.shelf;
        expect(stepOf(feet) > block.bottom && stepOf(feet) < block.top).toBe(
          feet > floor.feet && feet < ceiling.feet,
        );
        const sharingRoom = blocks.filter(
          ({ left, bottom, top }) =>
            left === block.left && bottom < block.top && top > block.bottom,
        );
        expect(sharingRoom).toHaveLength(1);
      }
    }),
  );
});

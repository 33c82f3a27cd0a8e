import fc from 'fast-check';
import {
  boxAlong,
  cellsAlong,
  keyBounds,
  NOTAM_GRID,
  WEATHER_GRID,
} from '@/services/weather/coarseAreas';
import { wrap180 } from '@/utils/angles';
import { boundsContain } from '@/utils/bounds';
import { destination } from '@/utils/geodesy';
import { pointsAlong } from '@/utils/pointsAlong';

const SEEDED = { seed: 13, numRuns: 300 };
const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const place = fc.record({ lat: between(-15, 71), lon: between(-180, 180) });

const requestsFor = (route) => [
  cellsAlong(WEATHER_GRID, route),
  cellsAlong(NOTAM_GRID, route),
  [boxAlong(route, 100)],
];
const isIn = (keys: string[], spot) => keys.some((key) => boundsContain(keyBounds(key), spot));

test('every place in a square of 2° asks for the same areas', () => {
  fc.assert(
    fc.property(place, between(-0.99, 0.99), between(-0.99, 0.99), (near, north, east) => {
      const [lat, lon] = [near.lat, near.lon].map((degrees) => 2 * Math.round(degrees / 2));
      expect(requestsFor([{ lat: lat + north, lon: wrap180(lon + east) }])).toEqual(
        requestsFor([{ lat, lon }]),
      );
    }),
    SEEDED,
  );
});

test('the areas hold all of the true way, across 180° too, and TFRs reach 100 nm round its ends', () => {
  fc.assert(
    fc.property(
      place,
      between(0, 360),
      between(0, 600),
      between(0, 360),
      (from, course, nm, bearing) => {
        const route = [from, destination(from, course, nm)];
        const requests = requestsFor(route);
        expect(
          pointsAlong(route, 10).filter((spot) => !requests.every((keys) => isIn(keys, spot))),
        ).toEqual([]);
        expect(route.every((end) => isIn(requests[2], destination(end, bearing, 100)))).toBe(true);
      },
    ),
    SEEDED,
  );
});

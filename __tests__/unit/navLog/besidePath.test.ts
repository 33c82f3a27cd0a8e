import fc from 'fast-check';
import { obstaclesBeside, piecesOf, tfrsCrossed } from '@/services/navLog/besidePath';
import { corridor } from '@/services/terrain/corridor';
import { wrap180 } from '@/utils/angles';
import { boundsContain } from '@/utils/bounds';
import { mercator } from '@/utils/mercator';
import { circleRing, shapeOf, tfrArea } from '@/utils/weather/tfrAreas';
import { travel } from '../../support/sphere';

const HOUR = 3_600_000;
const TRIP = { departAt: 1.8e12, arriveAt: 1.8e12 + HOUR, nm: 100 };
const iso = (hours) => new Date(TRIP.departAt + hours * HOUR).toISOString();
const tfrAt = (centre, fromHours = -1, toHours = 9) => ({
  id: '7/1',
  text: '',
  startAt: iso(fromHours),
  endAt: iso(toHours),
  shape: shapeOf([tfrArea(circleRing(centre, 12), { floor: null, ceiling: null, schedule: [] })]),
});

/** Tries 100 nm paths in every direction through a place near 180°. */
const onPaths = (check) =>
  fc.assert(
    fc.property(
      fc.integer({ min: -50, max: 65 }),
      fc.nat(200),
      fc.nat(359),
      (lat, east, course) => {
        const middle = { lat, lon: wrap180(179 + east / 100) };
        check([travel(middle, course + 180, 45), travel(middle, course, 55)], middle, course);
      },
    ),
    { seed: 19, numRuns: 40 },
  );

test('a path through the middle of a 12 nm TFR is in it for one stretch of 24 nm', () => {
  onPaths((path, middle) => {
    const found = tfrsCrossed(piecesOf(path), [tfrAt(middle)], TRIP);
    expect(found.map(({ fromNm, toNm }) => [fromNm, toNm].map(Math.round))).toEqual([[33, 57]]);
  });
});

test('a TFR counts from inside, is inactive if it starts long after, and is gone once ended', () => {
  const start = { lat: 47, lon: -122 };
  const tfrs = [
    tfrAt(start, 0.5),
    tfrAt(start, 5),
    tfrAt(start, -3, -1),
    tfrAt(travel(start, 270, 13)),
  ];
  expect(tfrsCrossed(piecesOf([start, travel(start, 90, 100)]), tfrs, TRIP)).toMatchObject([
    { fromNm: 0, isActive: true },
    { fromNm: 0, isActive: false },
  ]);
});

test('an obstacle shows abeam its place if it is within 2 nm of the path', () => {
  onPaths((path, middle, course) => {
    const towers = [1.9, 2.1].map((nm) => ({ ...travel(middle, course + 90, nm), id: nm }));
    const within = (bounds, wanted) =>
      towers.filter((tower) => boundsContain(bounds, tower) && wanted(tower));
    const found = obstaclesBeside(piecesOf(path), { within });
    expect([...new Set(found.map(({ id, alongNm }) => `${id} at ${Math.round(alongNm)}`))]).toEqual(
      ['1.9 at 45'],
    );
  });
});

test('a leg’s highest ground is read from every pixel beside it', () => {
  onPaths((path, middle, course) => {
    const { points, zoom } = corridor(path, 2);
    const pixelOf = ({ x, y }) =>
      [(x + 1) % 1, y].map((part) => Math.floor(part * 512 * 2 ** zoom)).join();
    const read = new Set(points.map(pixelOf));
    const isRead = (nm) => read.has(pixelOf(mercator.toPlane(travel(middle, course + 90, nm))));
    expect([-4, -1.8, -0.7, 0, 1.1, 1.8, 4].filter(isRead)).toEqual([-1.8, -0.7, 0, 1.1, 1.8]);
  });
});

import fc from 'fast-check';
import { obstacleRule } from '@/services/alerts/rules/obstacle';
import { boundsContain } from '@/utils/bounds';
import { travel } from '../../support/sphere';

const HERE = { lat: 38.6, lon: -90.2 };
const EASTBOUND = {
  ...HERE,
  altitudeFtMsl: 1500,
  groundSpeedKt: 120,
  trackDeg: 90,
  climbFpm: 0,
  leg: null,
};

const tower = (place, mslFt = 2049, aglFt = 1400) => ({ ...place, mslFt, aglFt });

function check(towers, values = {}) {
  const within = (bounds, wanted) =>
    towers.filter((each) => boundsContain(bounds, each) && wanted(each));
  return obstacleRule({ obstacles: { within } }).check({
    flight: { ...EASTBOUND, ...values },
    unit: 'nm',
  });
}

test('the caution names and marks the nearest tower, with its clock direction', () => {
  const nearest = tower(travel(HERE, 115, 2.1));
  expect(check([tower(travel(HERE, 90, 2.6), 2500), nearest])).toMatchObject([
    {
      message: "Obstacle 1 o'clock, 2.1 nm, top 549 ft above you",
      spoken: "Obstacle, 1 o'clock, 2 miles",
      tower: nearest,
    },
  ]);
});

test.each([
  [{ altitudeFtMsl: 2049 }, 'level with you'],
  [{ altitudeFtMsl: 2249 }, '200 ft below you'],
  [{ altitudeFtMsl: 2250 }, undefined],
  [{ altitudeFtMsl: null }, undefined],
  [{ trackDeg: 270 }, undefined],
  [{ trackDeg: null }, undefined],
])('with %j the top is %s', (values, top) => {
  expect(check([tower(travel(HERE, 90, 1.5))], values)[0]?.message.split('top ')[1]).toBe(top);
});

test('a tower in the way is worse than a nearer one to the side', () => {
  const [aside, ahead] = [tower(travel(HERE, 150, 0.6)), tower(travel(HERE, 90, 0.9))];
  expect([...check([aside]), ...check([aside, ahead])]).toMatchObject([
    { id: 'ahead', severity: 0 },
    { id: 'ahead', severity: 1, tower: ahead },
  ]);
});

test('on final, only a tower on the way to the runway counts', () => {
  const leg = { name: 'final', runwayNm: 1.5, fieldFt: 1000 };
  const places = [travel(HERE, 90, 1), travel(HERE, 120, 1), travel(HERE, 90, 1.9)];
  expect(places.map((place) => check([tower(place)], { leg }).length)).toEqual([1, 0, 0]);
});

test('it covers 1 nm either side of the next minute’s track, anywhere on Earth', () => {
  const hundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
  const flights = fc.record({
    lat: hundredths(-7500, 7500),
    lon: fc.oneof(hundredths(-17900, 17900), fc.constantFrom(179.99, -179.99)),
    trackDeg: fc.nat(359),
    groundSpeedKt: fc.integer({ min: 40, max: 450 }),
    minutes: hundredths(5, 100),
    asideNm: fc.constantFrom(-1.04, -0.96, 0, 0.96, 1.04),
  });
  fc.assert(
    fc.property(flights, ({ minutes, asideNm, ...flight }) => {
      const abeam = travel(flight, flight.trackDeg, (flight.groundSpeedKt * minutes) / 60);
      const found = check([tower(travel(abeam, flight.trackDeg + 90, asideNm))], flight);
      expect(found.length > 0).toBe(Math.abs(asideNm) < 1);
    }),
    { seed: 7, numRuns: 150 },
  );
});

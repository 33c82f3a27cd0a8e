import fc from 'fast-check';
import { circleRing, shapeOf, tfrArea } from '@/utils/weather/tfrAreas';
import { between, travel } from '../../support/sphere';
import { tfrAlertsAt } from '../../support/tfrAlerts';

const CENTRE = { lat: 40, lon: -105 };
const at = (time) => Date.parse(`2027-01-07T${time}Z`);
const msl = (feet) => ({ feet, reference: 'MSL' });
const agl = (feet) => ({ feet, reference: 'AGL' });

const tfr = (properties = {}, centre = CENTRE) => ({
  id: '7/0001',
  text: 'ALL ACFT FLT OPS ARE PROHIBITED',
  startAt: '2027-01-07T12:00:00Z',
  endAt: '2027-01-07T20:00:00Z',
  shape: shapeOf([
    tfrArea(circleRing(centre, 3), {
      floor: agl(0),
      ceiling: msl(9000),
      schedule: [],
      ...properties,
    }),
  ]),
});

const spoken = (values, properties?) =>
  tfrAlertsAt([tfr(properties)], { ...CENTRE, altitudeFtMsl: 7000, now: at('15:00'), ...values })[0]
    ?.spoken;
const south = (nm) => travel(CENTRE, 180, nm);
const INSIDE = 'Inside a T F R';

test.each([
  ['just under two minutes off', south(6.9), 'T F R ahead, 4 miles'],
  ['just over', south(7.1), undefined],
  ['flying away', { ...south(3.2), trackDeg: 180 }, undefined],
  ['clipping its edge', travel(south(3), 90, 3), 'T F R ahead, 3 miles'],
  ['inside with no track', { trackDeg: null }, INSIDE],
  ['beside it with no track', { ...south(3.2), trackDeg: null }, undefined],
  ['over it', { altitudeFtMsl: 9400 }, undefined],
  ['sinking onto it', { altitudeFtMsl: 9400, climbFpm: -500 }, 'T F R below'],
  [
    'climbing clear before its edge',
    { ...south(6), altitudeFtMsl: 8500, climbFpm: 500 },
    undefined,
  ],
  ['a minute before it starts', { now: at('11:59') }, 'T F R about to start here'],
  ['gone before it starts', { now: at('11:58:10') }, undefined],
  ['arriving after it ends', { ...south(6), now: at('19:59') }, undefined],
])('%s', (_, values, expected) => expect(spoken(values)).toBe(expected));

test.each([
  [{ groundFt: 5000, altitudeFtMsl: 6400 }, undefined],
  [{ groundFt: 5000, altitudeFtMsl: 6600 }, INSIDE],
  [{ groundFt: 5000, altitudeFtMsl: 8100 }, undefined],
  [{ nearestFieldFt: 5000, altitudeFtMsl: 5600 }, INSIDE],
  [{ nearestFieldFt: 5000, altitudeFtMsl: 8900 }, INSIDE],
  [{ nearestFieldFt: 5000, altitudeFtMsl: 9100 }, undefined],
  [{ altitudeFtMsl: 1000 }, INSIDE],
  [{ altitudeFtMsl: 15_000 }, INSIDE],
])('from 1,500 to 3,000 ft AGL, %j gives %s', (values, expected) =>
  expect(spoken(values, { floor: agl(1500), ceiling: agl(3000) })).toBe(expected),
);

test('daily hours count only while they last', () => {
  const daily = { fromMinute: 13 * 60, toMinute: 14 * 60, weekdays: null };
  const schedule = [{ startAt: null, endAt: null, daily }];
  expect(
    ['12:30', '13:30', '14:30'].map((time) => spoken({ now: at(time) }, { schedule })),
  ).toEqual([undefined, INSIDE, undefined]);
});

test('the distance to the edge is right from any side, anywhere, also across 180°', () => {
  const cases = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lon: fc.constantFrom(-179.99, -100, 0, 179.99),
    side: fc.nat(359),
    tenths: fc.integer({ min: 2, max: 39 }),
  });
  fc.assert(
    fc.property(cases, ({ side, tenths, ...centre }) => {
      const place = travel(centre, side, 3 + tenths / 10);
      const flight = { ...place, trackDeg: between(place, centre).trueDeg, altitudeFtMsl: null };
      const [{ message }] = tfrAlertsAt([tfr({}, centre)], { ...flight, now: at('15:00') });
      expect(message).toBe(`TFR ahead, ${(tenths / 10).toFixed(1)} nm. Surface to 9,000 ft MSL`);
    }),
    { seed: 17, numRuns: 200 },
  );
});

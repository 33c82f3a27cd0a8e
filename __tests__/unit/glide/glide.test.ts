import { readFigure, readIdentity } from '@/services/aircraft/aircraftForm';
import { describeLighting } from '@/services/airports/lighting';
import { bestField } from '@/services/glide/bestField';
import { airBelow, descentAlong } from '@/services/glide/descent';
import { fieldReach } from '@/services/glide/fieldReach';
import { glideRing } from '@/services/glide/glideRing';
import { distanceNm } from '@/utils/geodesy';
import { heightPixel, UNCOVERED } from '@/utils/heightPixel';
import { mercator } from '@/utils/mercator';
import { travel } from '../../support/sphere';

const HERE = { lat: 47, lon: -122 };

function gliderAt(altitudeFt: number, { winds = [], trackDeg = null, place = HERE } = {}) {
  return { ...place, altitudeFt, trackDeg, ratio: 9, layers: airBelow(altitudeFt, 68, winds) };
}
const ground = (pixelAt) => async (points) => points.map((at) => pixelAt(mercator.toGround(at)));
const SEA = ground(() => heightPixel(0));
const fieldAt = (course: number, nm: number, elevationFt = 0) => ({
  ...travel(HERE, course, nm),
  elevationFt,
});

describe('a descent', () => {
  test('at 9 to 1 covers the handbook’s mile and a half for each 1,000 ft', () => {
    const { rangeNm, altitudeFt } = descentAlong(gliderAt(8000), 0);
    expect(rangeNm(0)).toBeCloseTo(11.85, 2);
    expect(altitudeFt(5.925)).toBeCloseTo(4000, -1);
  });

  test('gains downwind what it loses upwind, and goes nowhere against a gale', () => {
    const inWind = (speedKt, course) =>
      descentAlong(gliderAt(500, { winds: [{ altitudeFt: 3000, fromDeg: 270, speedKt }] }), course);
    expect(inWind(34, 270).rangeNm(0)).toBeCloseTo(0.37, 2);
    expect(inWind(34, 90).rangeNm(0)).toBeCloseTo(1.11, 2);
    expect([270, 0].map((course) => inWind(80, course).rangeNm(0))).toEqual([0, 0]);
    expect(inWind(80, 270).altitudeFt(0.1)).toBe(-Infinity);
  });

  test('pays about 300 ft for turning back', () => {
    const after = (course) => descentAlong(gliderAt(2000, { trackDeg: 0 }), course).altitudeFt(1);
    expect(after(0) - after(180)).toBeCloseTo(300, -2);
  });
});

describe('a field', () => {
  const ridge = ground(({ lat }) => heightPixel(Math.abs(lat - 47.05) < 0.003 ? 900 : 0));

  test('is in reach, out of reach or behind a ridge', async () => {
    const reach = (...at) => fieldReach(gliderAt(5000), fieldAt(...at), ridge);
    expect(await reach(180, 4)).toEqual({
      verdict: 'inReach',
      aboveFieldFt: expect.closeTo(2300, -1),
    });
    expect(await reach(0, 4)).toEqual({ verdict: 'ridge' });
    expect(await reach(180, 7.2)).toEqual({ verdict: 'outOfReach' });
  });

  test('is never called in reach over unknown ground, or with no elevation', async () => {
    const unknown = ground(() => UNCOVERED);
    expect((await fieldReach(gliderAt(5000), fieldAt(0, 4), unknown)).verdict).toBe('unchecked');
    expect((await fieldReach(gliderAt(5000), fieldAt(0, 4, null), SEA)).verdict).toBe(
      'noElevation',
    );
  });
});

describe('the ring', () => {
  test.each([HERE, { lat: 52, lon: 179.99 }])('is a circle over the sea at %o', async (place) => {
    const { outline, isCutShort } = await glideRing(gliderAt(4200, { place }), SEA);
    expect(outline.map((at) => distanceNm(place, at).toFixed(1))).toEqual(Array(72).fill('5.9'));
    expect(isCutShort).toBe(false);
  });

  test('stops where the terrain is unknown, and is absent with none', async () => {
    const halfKnown = ground(({ lat }) => (lat > 47.05 ? UNCOVERED : heightPixel(0)));
    const { outline, isCutShort } = await glideRing(gliderAt(4200), halfKnown);
    expect(Math.max(...outline.map(({ lat }) => lat))).toBeLessThan(47.052);
    expect(isCutShort).toBe(true);
    const none = ground(() => UNCOVERED);
    expect(await glideRing(gliderAt(4200), none)).toEqual({ outline: [], isCutShort: true });
  });
});

describe('the best field', () => {
  const option = (aboveFieldFt, runwayFt, more = {}) => ({
    ...{ aboveFieldFt, runwayFt, verdict: 'inReach', state: 'open', isUnlitAtNight: false },
    airport: { isPublic: true },
    ...more,
  });
  test.each([
    ['a real runway, with height to spare', option(1200, 4000), option(3000, 1200)],
    ['the nearer of two that are long enough', option(3000, 3500), option(1200, 11000)],
    ['a sure strip, not a marginal airport', option(1500, 1200), option(400, 11000)],
    ['the higher arrival when both are marginal', option(800, 1200), option(400, 11000)],
    ['lit at night', option(1200, 2500), option(3000, 4000, { isUnlitAtNight: true })],
    ['open', option(600, 2000), option(3000, null, { state: 'closed' })],
  ])('is %s', (_, better, worse) => {
    expect(bestField([worse, better], 68)).toBe(better);
    expect(bestField([better, worse], 68)).toBe(better);
  });
});

test.each([
  ['glideRatio', ' 9:1 ', 9],
  ['glideRatio', '8,5 to 1', 8.5],
  ['cruiseKt', '120 KTAS', 120],
  ['fuelGalPerHour', '9.', 9],
  ['glideKt', '', null],
  ['glideKt', '80 mph', undefined],
  ['glideRatio', '1.5', undefined],
  ['fuelGalPerHour', '1,200', undefined],
  ['cruiseKt', '-120', undefined],
])('%s typed as "%s" is %s', (name, text, value) => {
  expect(readFigure(name, text)).toEqual(
    value === undefined ? { problem: expect.stringContaining('a number from') } : { value },
  );
});

test('an identity is a hex code in any case, and an N-number is refused', () => {
  expect(readIdentity(' a1b2c3').value.address).toBe('A1B2C3');
  expect(readIdentity('N12345').problem).toMatch(/hex code/);
});

test.each([
  [[true, true], 'Lit from sunset to sunrise.', 'Lighted'],
  [[true, null], 'ACTVT MIRL RWY 18/36 - CTAF.', 'Pilot-controlled lights'],
  [[null, true], 'Beacon: ACTVT ROTG BCN - CTAF.', 'Lighted, 09/27 only'],
  [[true, null], 'FOR LIRL RWY 18/36 CALL AMGR.', 'Lights: see remarks'],
  [[null, null], 'Lit wind indicator.', 'No lights listed'],
])('runways lit %j with the remark "%s" read "%s"', ([long, short], remark, words) => {
  const runways = [
    { ids: '18/36', lengthFt: 5000, lighted: long },
    { ids: '09/27', lengthFt: 2500, lighted: short },
  ];
  expect(describeLighting(runways, { lighting: [remark] })).toBe(words);
});

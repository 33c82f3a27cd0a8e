import { createStore } from 'zustand/vanilla';
import { terrainRule } from '@/services/alerts/rules/terrain';
import { runwayLeg, stripsOf } from '@/services/alerts/runwayLeg';
import { AHEAD_S } from '@/services/terrain/groundAhead';
import { createClimbMeter } from '@/utils/climbMeter';
import { travel } from '../../support/sphere';

// One runway of a mile, known only by its number, on a plain at 1,000 ft.
const FIELD = {
  lat: 45,
  lon: -110,
  elevationFt: 1000,
  runways: [{ lengthFt: 6076, ends: [{ id: '18' }, { id: '36' }] }],
};
const southOfRunway = (nm) => travel(FIELD, 180, nm + 0.5);

/** Northbound at 90 kt toward a ridge, which is so many seconds off. */
function levelFor({ ridge: [ridgeS, ridgeFt] = [], climbFpm = 0, ...values }) {
  const fix = {
    ...southOfRunway(30),
    altitudeFtMsl: 3000,
    groundSpeedKt: 90,
    trackDeg: 0,
    ...values,
  };
  const ahead = { from: fix, elevationsFt: AHEAD_S.map((s) => (s === ridgeS ? ridgeFt : 1000)) };
  const store = createStore(() => ({ ahead, aboveGroundFt: 2000 }));
  const flight = { ...fix, climbFpm, leg: runwayLeg(stripsOf(FIELD, 0), fix, climbFpm) };
  return terrainRule({ terrain: { store } }).check({ flight, isAirborne: true })[0]?.level;
}

test.each([
  [{ ridge: [60, 2701] }, 'caution'],
  [{ ridge: [60, 2700] }, undefined],
  [{ ridge: [65, 9000] }, undefined],
  [{ ridge: [30, 2901] }, 'warning'],
  [{ ridge: [30, 2900] }, 'caution'],
  [{ ridge: [30.5, 9000] }, 'caution'],
  [{ ridge: [60, 3100], climbFpm: 500 }, undefined],
  [{ ridge: [60, 2300], climbFpm: -500 }, 'caution'],
  [{ ridge: [20, 9000], altitudeFtMsl: null }, undefined],
])('at 3,000 ft, %j gives %s', (values, level) => expect(levelFor(values)).toBe(level));

const FINAL = { ...southOfRunway(2.5), altitudeFtMsl: 1800, climbFpm: -480 };
const ABEAM = { ...travel(FIELD, 90, 3), altitudeFtMsl: 2050, climbFpm: -900 };

test.each([
  ['a final', FINAL, undefined],
  ['a final that sinks for a moment', { ...FINAL, climbFpm: -1100 }, undefined],
  ['a final just over a ridge', { ...FINAL, ridge: [40, 1450] }, undefined],
  ['a final into a ridge', { ...FINAL, ridge: [40, 1500] }, 'caution'],
  ['a final far too low', { ...FINAL, altitudeFtMsl: 1280 }, 'warning'],
  ['a descent to join the pattern', ABEAM, undefined],
  ['a dive near the field', { ...ABEAM, climbFpm: -2500 }, 'warning'],
  ['the same descent far from any field', { ...ABEAM, ...southOfRunway(30) }, 'caution'],
  ['a takeoff with the GPS 300 ft low', { ...FIELD, altitudeFtMsl: 700 }, undefined],
  [
    'a cruise across the pattern',
    { ...FIELD, altitudeFtMsl: 2500, groundSpeedKt: 200, ridge: [50, 2400] },
    'caution',
  ],
])('%s', (_, values, level) => expect(levelFor(values)).toBe(level));

test('a leap of GPS altitude is no dive', () => {
  const measure = createClimbMeter();
  const altitudes = [...Array(8).fill(3000), ...Array(8).fill(2600)];
  expect(altitudes.map((feet, s) => measure('gps', feet, s * 1000))).toEqual(Array(16).fill(0));
});

import { landingOption } from '@/services/glide/landingOption';
import { changeOf, notamsOfPlate } from '@/services/plates/plateNotams';
import {
  closedRunways,
  closuresOnPlate,
  describeClosures,
  summarizeClosures,
} from '@/services/runways/closures';
import { favoredEnds } from '@/services/runways/favoredEnds';
import { finalsOf } from '@/services/runways/finals';
import { readNotam } from '@/utils/weather/readNotam';
import { travel } from '../../support/sphere';

// A Monday.
const NOW = Date.parse('2026-03-02T05:00:00Z');
const MIDDLE = { lat: 40, lon: -93 };

function runway(ids: string, heading: number, lengthFt: number, surface = 'Asphalt') {
  const ends = ids.split('/').map((id, index) => ({
    id,
    surveyed: travel(MIDDLE, heading + (index ? 0 : 180), lengthFt / 12152),
    rightTraffic: id === '27',
  }));
  return { ids, lengthFt, surface, ends };
}
const FIELD = {
  ...MIDDLE,
  type: 'airport',
  notes: {},
  longestRunwayFt: 6000,
  longestRunwaySurface: 'Asphalt',
  runways: [runway('09/27', 90, 6000), runway('18L/36R', 180, 2500, 'Turf')],
};
const notam = (body: string, span = '2603010000-2603090000') =>
  readNotam(`!XYZ 03/001 XYZ ${body} ${span}`, { source: 'internet', receivedAt: NOW });
const closedBy = (...bodies: string[]) =>
  closedRunways(
    FIELD.runways,
    bodies.map((body) => notam(body)),
    NOW,
  );

test.each([
  ['RWY 09/27 CLSD', 'Runway 09/27 closed'],
  ['RWY 9/27\nCLSD EXC TAX BTN TWY A AND RWY 18L/36R', 'Runway 09/27 closed'],
  ['RWY 09/27 CLSD DLY 2300-0600', 'Runway 09/27 closed'],
  ['RWY 09/27 CLSD DLY 0600-1200', ''],
  ['RWY 09/27 CLSD FRI-SUN 2300-0600', 'Runway 09/27 closed'],
  ['RWY 09/27 CLSD MON WED 2300-0600', ''],
  ['RWY 09/27 CLSD MON 0400-0600 TUE 0900-1000', 'Runway 09/27 may be closed'],
  ['RWY 09/27 CLSD DLY SS-SR', 'Runway 09/27 may be closed'],
  ['RWY 09/27 CLSD EXC 30MIN PPR', 'Runway 09/27 may be closed'],
  ['RWY 09/27 CLSD EXC AIR CARRIER DLY 1200-1400', 'Runway 09/27 may be closed'],
  ['RWY 09/27 W 1200FT CLSD', 'Runway 09/27 may be closed'],
  ['RWY 10/28 CLSD', 'Runway 09/27 may be closed'],
  ['AD AP CLSD', 'Runway 09/27 closed, 18L/36R closed'],
  ['AD AP FIXED BASE OPR CLSD', ''],
  ['RWY 09/27 CLSD TO TGL', ''],
  ['RWY 09 RUNUP PAD CLSD', ''],
  ['TWY A BTN RWY 09/27 AND TWY B CLSD', ''],
])('%s reads "%s"', (body, words) => expect(describeClosures(closedBy(body))).toBe(words));

test('a closure counts only between its dates', () => {
  const spans = ['2603020600-2603090000', '2603010000-2603020400'];
  const notams = spans.map((span) => notam('RWY 09/27 CLSD', span));
  expect(closedRunways(FIELD.runways, notams, NOW)).toEqual([]);
});

test('a closure is named on the approaches to its runway, and on those that circle', () => {
  const closed = closedBy('RWY 18L CLSD TO LDG');
  const on = (runway) =>
    describeClosures(closuresOnPlate(closed, { category: 'approach', runway }));
  expect(['18L', '18R/L', '9', null].map(on)).toEqual([
    'Runway 18L closed',
    'Runway 18L closed',
    '',
    'Runway 18L/36R may be closed',
  ]);
});

test('a closed runway is not the longest, and with no NOTAMs closures are unknown', () => {
  const optionWith = (bodies: string[], confirmedAt: number | null = NOW) =>
    landingOption(FIELD, {
      ...{ details: FIELD, reach: null, isNight: false, now: NOW },
      notams: bodies.map((body) => notam(body)),
      check: { confirmedAt, stale: false, failing: false },
    });
  expect(optionWith(['RWY 09/27 CLSD'])).toMatchObject({
    runwayFt: 2500,
    runwayWords: '2,500 ft turf',
  });
  expect(optionWith(['AD AP CLSD'])).toMatchObject({
    runwayWords: 'No open runway',
    state: 'closed',
  });
  expect(optionWith([], null)).toMatchObject({ runwayFt: 6000, areNotamsKnown: false });
});

describe('the destination’s finals', () => {
  const favoredIn = (wind: string, closed = [], observedAt = '2026-03-02T04:53:00Z') => {
    const raw = `KXYZ 020453Z ${wind} 10SM CLR 05/01 A3001`;
    return favoredEnds(FIELD, closed, { kind: 'metar', raw, observedAt, valid: null }, NOW);
  };

  test('the wind favors an open runway, and none when it is calm, variable or old', () => {
    expect(favoredIn('25012KT')).toMatchObject([{ endId: '27' }]);
    expect(favoredIn('25012KT', closedBy('RWY 09/27 CLSD'))).toMatchObject([{ endId: '18L' }]);
    const old = favoredIn('25012KT', [], '2026-03-02T01:53:00Z');
    expect([favoredIn('00000KT'), favoredIn('VRB05KT'), old]).toEqual([[], [], []]);
  });

  test('runway 27’s final lies east of it, and its right-hand pattern north', () => {
    const finals = finalsOf(FIELD, closedBy('RWY 18L/36R CLSD'), favoredIn('27012KT'));
    expect(finals.map(({ words }) => words)).toEqual([
      ['27 right traffic', '12 kt headwind'],
      ['09 left traffic'],
    ]);
    expect(finals[0].line[1].lon).toBeGreaterThan(MIDDLE.lon + 0.1);
    for (const { pattern } of finals) expect(pattern[0].lat).toBeGreaterThan(MIDDLE.lat + 0.01);
  });
});

describe('a procedure NOTAM', () => {
  const PLATES = Object.entries({
    approach: [
      'ILS OR LOC RWY 09',
      'ILS RWY 09 (CAT II - III)',
      'RNAV (GPS) Y RWY 09',
      'RNAV (RNP) Z RWY 09',
      'VOR-A',
    ],
    departure: ['THREE RIVERS FOUR (RNAV)'],
    arrival: ['RIVERS TWO'],
    takeoffMinimums: ['TAKEOFF MINIMUMS'],
  }).flatMap(([category, names]) => names.map((name) => ({ category, name })));

  test.each([
    [
      'IAP XYZ, TOWN, MO. RNAV (GPS) Y RWY 9, AMDT 2... VOR-A, ORIG-B... NA.',
      ['RNAV (GPS) Y RWY 09', 'VOR-A'],
    ],
    [
      'IAP XYZ, TOWN, MO. ILS RWY 9 (CAT II AND III), AMDT 1... USE VOR-A.',
      ['ILS RWY 09 (CAT II - III)'],
    ],
    ['IAP XYZ, TOWN, MO. RNAV (GPS) RWY 9, ORIG... PROCEDURE NA.', []],
    ['SID XYZ, TOWN, MO. THREE RIVERS FIVE DEPARTURE (RNAV)... NA.', ['THREE RIVERS FOUR (RNAV)']],
    ['STAR XYZ, TOWN, MO. RIVERS TWO RNAV ARRIVAL...NOT AVBL', ['RIVERS TWO']],
    [
      'ODP XYZ, TOWN, MO. TAKEOFF MINIMUMS AND (OBSTACLE) DEPARTURE PROCEDURES ORIG... NA.',
      ['TAKEOFF MINIMUMS'],
    ],
  ])('%s is on %j', (body, names) => {
    const named = PLATES.filter((plate) => notamsOfPlate([notam(body)], plate).length > 0);
    expect(named.map(({ name }) => name)).toEqual(names);
  });

  test('leads with what it changes', () => {
    const body =
      'IAP XYZ, TOWN, MO. VOR-A, ORIG-B... LOC RWY 9, AMDT 2 ... MDA 980. THENCE... HOLD.';
    expect(changeOf(notam(body))).toBe('MDA 980. THENCE... HOLD.');
  });
});

test.each([
  [[true], '16L/34R closed'],
  [[false], '16L/34R may be closed'],
  [[true, true], '2 runways closed'],
  [[true, false], '2 runway closures'],
])('a chip calls runways closed only when all surely are: %j', (certainties, words) => {
  const closed = certainties.map((isCertain) => ({ name: '16L/34R', isCertain }));
  expect(summarizeClosures(closed)).toBe(words);
});

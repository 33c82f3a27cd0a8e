import fc from 'fast-check';
import { advisorySchema } from '@/models/advisories';
import { phaseOf } from '@/services/weather/advisories/advisorySelectors';
import { sigmetsAhead } from '@/services/weather/advisories/sigmetsAhead';
import { isCurrent } from '@/services/weather/coverage';
import { advisoryShape } from '@/utils/weather/advisoryShape';
import { advisoryTag, formatHeights, hazardName } from '@/utils/weather/advisoryWording';
import { gairmet } from '@/utils/weather/gairmet';
import { readAdvisory } from '@/utils/weather/readAdvisory';
import { weatherRig } from '../../support/weatherRig';

const NOW = Date.parse('2027-01-07T18:00:00Z');
const hours = (count: number) => NOW + count * 3_600_000;
const square = (west = -91) =>
  advisoryShape([
    [west, 39],
    [west, 40],
    [west + 1, 40],
    [west + 1, 39],
  ]);
const [SOUTH, INSIDE, NORTH] = [38, 39.5, 41].map((lat) => ({ lat, lon: -90.5 }));

const read = (text: string, { source = 'internet', ...fields } = {}) =>
  readAdvisory(text, { kind: 'sigmet', shape: square(), ...fields }, { source, receivedAt: NOW });
const STORM_TEXT =
  'MKCC WST 071755 CONVECTIVE SIGMET 1C VALID UNTIL 1955Z AREA TS. TOPS ABV FL450.';
const STORM = read(STORM_TEXT);
const HIGH = read(
  '071700 SIGMET OSCAR 2 VALID UNTIL 072100 WV VA OCNL SEV TURB BTN FL290 AND FL370.',
);
const icing = (validAt: number) =>
  gairmet({
    hazard: 'icing',
    issuedAt: hours(-3),
    validAt,
    floorFt: 6000,
    ceilingFt: 16_000,
    remarks: '',
    shape: square(),
    source: 'internet',
  });

let rig: ReturnType<typeof weatherRig>;
beforeEach(() => void (rig = weatherRig()));

const held = () => rig.weather.advisoryStore.getState().advisories;
async function fetchList(...advisories) {
  rig.server.fetchAdvisories = advisories;
  await rig.weather.refreshAlong([INSIDE]);
}
/** An hour's flight north, which is in the square for its middle third. */
const flight = (departAt: number, altitudeFt = null) =>
  rig.weather.advisoriesAlong(
    [
      { ...SOUTH, at: departAt },
      { ...NORTH, at: departAt + 3_600_000 },
    ],
    altitudeFt,
  );
const knownAt = (place) =>
  Object.entries(
    rig.weather.advisoriesAlong([{ ...place, at: rig.clock.now() }], null).checks,
  ).flatMap(([feed, check]) => (isCurrent(check) ? feed : []));

describe('the text of an advisory', () => {
  test.each([
    [STORM, 'Thunderstorms', 'Tops above FL450', 'SIGMET TS'],
    [HIGH, 'Severe turbulence', 'FL290 to FL370', 'SIGMET TURB 290–370'],
    [
      read('SIGMET PAPA 1 VALID UNTIL 072100 OCNL SEV RIME ICE BLW 080.'),
      'Severe icing',
      'Surface to 8,000 ft MSL',
      'SIGMET ICE SFC–080',
    ],
    [
      read('ZKC CWA 101 VALID UNTIL 072000 LIFR CIGS 002-004', { kind: 'cwa' }),
      'IFR conditions',
      'Altitudes are in the text',
      'CWA IFR',
    ],
    [icing(NOW), 'Moderate icing', '6,000 ft MSL to 16,000 ft MSL', 'ICE 060–160'],
  ])('gives its hazard and heights: %#', (advisory, ...expected) => {
    expect([hazardName, formatHeights, advisoryTag].map((word) => word(advisory))).toEqual(
      expected,
    );
  });

  test('issued at 2355Z on the 31st and valid until 0155Z ends in the next month', () => {
    expect(read('WST 312355 CONVECTIVE SIGMET 1E VALID UNTIL 0155Z').endAt).toBe(
      '2027-01-01T01:55:00.000Z',
    );
  });

  test.each([
    'MKCW WST 071755 CONVECTIVE SIGMET...NONE',
    'CANCEL SIGMET OSCAR 2. CONDS HAVE ENDED.',
  ])('"%s" is no advisory', (text) => {
    expect(read(text, { shape: null })).toBeNull();
  });

  test('is read into a valid record however its words are shuffled or lost', () => {
    const words = `${STORM_TEXT} ${HIGH.text} 999999 000000 VALID 071800/072200 SFC-`.split(' ');
    fc.assert(
      fc.property(
        fc.shuffledSubarray(words),
        (some) => void advisorySchema.parse(read(some.join(' '))),
      ),
      { seed: 21, numRuns: 500 },
    );
  });
});

describe('along a path', () => {
  beforeEach(() => fetchList(icing(hours(6)), HIGH, STORM));

  test.each([
    [0, null, ['convective', 'sigmet']],
    [0, 5500, ['convective']],
    [1.4, 5500, ['convective']],
    // The storm's SIGMET is in force at departure, and ends before the airplane gets there.
    [1.8, 5500, []],
    [3, 5500, ['gairmet']],
    [3, 3500, []],
  ])('leaving in %d h at %s ft meets %j', (delay, altitudeFt, kinds) => {
    expect(flight(hours(delay), altitudeFt).crossed.map(({ kind }) => kind)).toEqual(kinds);
  });

  test('a product that has not been issued that far ahead is unknown', () => {
    const beyond = (delay: number) =>
      Object.values(flight(hours(delay)).checks).map((check) => isCurrent(check) || check.beyond);
    expect([0, 3, 12].map(beyond)).toEqual([
      [true, true, true],
      ['time', 'time', true],
      ['time', 'time', 'time'],
    ]);
  });

  test('a product is unknown where it does not cover', () => {
    const [anchorage, honolulu, toronto] = [
      [61.2, -150],
      [21.3, -157.9],
      [43.7, -79.6],
    ].map(([lat, lon]) => knownAt({ lat, lon }));
    expect({ anchorage, honolulu, toronto }).toEqual({
      anchorage: ['cwas'],
      honolulu: [],
      toronto: [],
    });
  });

  test('the map has the nearest G-AIRMET snapshot, so a new issue leaves no gap before its first', () => {
    expect(
      [-1.6, -1.4, 0.25, 1.4, 1.6].map((offset) => phaseOf(icing(hours(offset)), NOW)),
    ).toEqual(['over', 'now', 'now', 'now', 'later']);
  });
});

describe('the cache', () => {
  test('keeps what a failing feed had, as unknown, through a restart; a working one withdraws it', async () => {
    await fetchList(STORM, icing(NOW));
    rig.server.failing = ['sigmets'];
    await fetchList();
    rig = weatherRig({ keyValues: rig.keyValues });
    expect([held(), knownAt(INSIDE)]).toEqual([[STORM], ['cwas', 'gairmets']]);
  });

  test('holds one SIGMET from both sources, and a repeat or a text alone changes no outline', async () => {
    await fetchList(STORM);
    const before = held();
    const text = STORM_TEXT.replace('MKCC WST 071755', 'WST KMKC 071751');
    rig.weather.receiveAdvisory(read(text, { source: 'adsb', shape: null }));
    rig.weather.receiveAdvisory(read(text, { source: 'adsb' }));
    await rig.wait(1);
    expect(held()).toBe(before);
  });

  test('takes a correction by ADS-B whose outline follows its text, and then its cancellation', async () => {
    await fetchList(STORM);
    const text = STORM_TEXT.replace('071755', '071759');
    rig.weather.receiveAdvisory(read(text, { source: 'adsb', shape: null }));
    rig.weather.receiveAdvisory(read(text, { source: 'adsb', shape: square(-95) }));
    await fetchList(STORM);
    expect(held()).toMatchObject([{ shape: square(-95) }]);
    rig.weather.cancelAdvisory(STORM.id);
    expect(held()).toEqual([]);
  });

  test('knows a kind by ADS-B only within range of a station whose whole list has arrived', async () => {
    const list = {
      key: 'a',
      feed: 'sigmets',
      station: INSIDE,
      rangeNm: 375,
      listedAt: NOW,
      isCutShort: false,
      listed: ['27/1'],
    };
    rig.weather.receiveList({ ...list, missing: ['27/1'] });
    await rig.wait(1);
    expect(knownAt(INSIDE)).toEqual([]);
    rig.weather.receiveList({ ...list, missing: [] });
    await rig.wait(1);
    expect([knownAt(INSIDE), knownAt({ lat: 39.7, lon: -105 })]).toEqual([['sigmets'], []]);
  });
});

test.each([
  ['15 nm short at 120 kt', { lat: 38.75 }, [['convective', 8]]],
  ['25 nm short', { lat: 38.58 }, []],
  ['flying away', { lat: 38.9, trackDeg: 180 }, []],
  [
    'inside, with no track or altitude',
    { lat: 39.5, trackDeg: null, altitudeFtMsl: null },
    [
      ['convective', 0],
      ['sigmet', 0],
    ],
  ],
  [
    'at FL310',
    { lat: 38.95, altitudeFtMsl: 31_000 },
    [
      ['convective', 2],
      ['sigmet', 2],
    ],
  ],
])('a SIGMET ahead, %s', (_, changes, expected) => {
  const position = { lon: -90.5, trackDeg: 0, groundSpeedKt: 120, altitudeFtMsl: 4500, ...changes };
  const found = sigmetsAhead([icing(NOW), HIGH, STORM], position, NOW);
  expect(found.map(({ advisory, minutes }) => [advisory.kind, minutes])).toEqual(expected);
  expect(sigmetsAhead([STORM], position, hours(2))).toEqual([]);
});

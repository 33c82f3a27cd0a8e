import { composeBriefing } from '@/services/briefing/composeBriefing';
import { headlineOf } from '@/services/briefing/headline';
import { worstReading } from '@/services/briefing/outlook';
import { inStillAir, tripPoints } from '@/services/briefing/trip';
import { describePassing } from '@/services/briefing/words';
import { WORLD } from '@/services/weather/coarseAreas';
import { densityAltitudeFt } from '@/utils/weather/densityAltitude';
import { reportKey } from '@/utils/weather/merge';
import { readNotam } from '@/utils/weather/readNotam';
import { readReport } from '@/utils/weather/readReport';
import { circleRing, shapeOf, tfrArea } from '@/utils/weather/tfrAreas';

// Due north for 120 nm at 60 kt, so each degree of latitude takes an hour.
const iso = (hour: number) => new Date(Date.UTC(2027, 0, 7) + hour * 3600_000).toISOString();
const time = (hour: number) => Date.parse(iso(hour));
const RECEIPT = { source: 'internet', receivedAt: time(12) };
const FAIR = '36005KT P6SM SKC';

const runway = (ids, { lat, lon }, north, east) => ({
  ids,
  lengthFt: 5000,
  ends: ids.split('/').map((id, far) => ({
    id,
    surveyed: { lat: lat + far * north, lon: lon + far * east },
  })),
});
function airport(ident, lat, lon = -90) {
  const place = { lat, lon };
  const runways = [runway('18/36', place, -0.01, 0), runway('09/27', place, 0, 0.01)];
  const ids = { ident, faaId: ident, weatherStationId: `K${ident}`, state: 'IL', country: 'US' };
  return { ...place, ...ids, runways, type: 'airport', isOpen: true, elevationFt: 500 };
}
const [DEP, MID, OFF, DST] = [
  airport('DEP', 40),
  airport('MID', 41),
  airport('OFF', 41, -90.3),
  airport('DST', 42),
];
const ALTERNATES = [airport('ONE', 42.1), airport('TWO', 42.2), airport('TRE', 42.3)];
const ALL = [DEP, MID, OFF, DST, ...ALTERNATES];

function brief({
  now = 12,
  leave = now,
  altitudeFt = 5500,
  tafs = {},
  metars = {},
  notams = {},
  advisories = [],
  tfrs = [],
  ...held
} = {}) {
  const reports = ALL.flatMap(({ ident }) => [
    `METAR K${ident} 071153Z ${metars[ident] ?? '36005KT 10SM CLR 10/00'} A2992`,
    ...(tafs[ident] === null ? [] : [`TAF K${ident} 071130Z 0712/0812 ${tafs[ident] ?? FAIR}`]),
  ]).map((text) => readReport(text, RECEIPT));
  const listOf = (ident) => ({
    checkedAt: time(12),
    notams: (notams[ident] ?? []).map((text, index) =>
      readNotam(`!${ident} 01/10${index} ${ident} ${text}`, RECEIPT),
    ),
  });
  const whole = [{ bounds: WORLD, confirmedAt: time(12) }];
  const steps = composeBriefing(
    { points: tripPoints(inStillAir([DEP, DST], time(leave), 60.04)), altitudeFt, now: time(now) },
    {
      departure: { airport: DEP, neighbors: [] },
      destination: { airport: DST, neighbors: ALTERNATES },
      alternates: ALTERNATES.map((one) => ({ airport: one, neighbors: [] })),
      stations: [MID, OFF].map((station, index) => ({ station, alongNm: 60, offNm: 14 * index })),
      stadiums: [],
    },
    {
      reports: new Map(reports.map((report) => [reportKey(report), report])),
      sources: { metars: whole, tafs: whole },
      notams: new Map(ALL.map(({ ident }) => [ident, listOf(ident)])),
      advisories: { advisories, areas: { sigmets: whole, cwas: whole, gairmets: whole } },
      tfrs,
      tfrCheck: { confirmedAt: time(12), stale: now > 14, failing: false },
      ...held,
    },
    'nm',
  );
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
const titles = (notes) => notes.map(({ title }) => title);
const attention = (scene) => titles(brief(scene).attention);

const msl = (feet) => ({ feet, reference: 'MSL' });
const tfr = ({
  at = MID,
  from = 0,
  to = 24,
  floor = msl(0),
  ceiling = msl(9000),
  ...rest
} = {}) => ({
  id: '7/0001',
  title: 'VIP: Peoria, IL',
  text: 'NO PILOTS MAY OPERATE AN ACFT',
  startAt: iso(from),
  endAt: iso(to),
  shape: shapeOf([tfrArea(circleRing(at, 1), { floor, ceiling, schedule: [] })]),
  ...rest,
});
const advisory = ({ at = MID, from = 12, to = 16, ...rest } = {}) => ({
  id: `${rest.kind} ${from}`,
  kind: 'sigmet',
  hazard: 'icing',
  text: '',
  issuedAt: iso(11),
  startAt: iso(from),
  endAt: iso(to),
  floor: msl(3000),
  ceiling: msl(6000),
  shape: { type: 'Polygon', coordinates: [circleRing(at, 4)] },
  ...rest,
});

test('what needs attention comes worst first', () => {
  expect(
    attention({
      tafs: { DEP: '04520KT P6SM SKC', MID: '36005KT 4SM HZ SKC', DST: '36005KT 2SM BR OVC008' },
      notams: { DST: ['RWY 09/27 CLSD 2701070000-2701080000'] },
      advisories: [
        advisory({ kind: 'gairmet' }),
        advisory({ kind: 'convective', hazard: 'thunderstorms' }),
      ],
      tfrs: [tfr()],
    }),
  ).toEqual([
    'TFR on the way',
    'Thunderstorms',
    'IFR at DST',
    'Moderate icing',
    'Runway closed at DST',
    'MVFR on the way',
    '14 kt crosswind at DEP',
  ]);
});

test('a fair day is never called safe, and advisories past their horizon are unknown', () => {
  const briefing = brief({ leave: 13 });
  expect(briefing.attention).toEqual([]);
  expect(briefing.unknowns).toMatchObject([
    { detail: 'SIGMETs, center advisories: not issued that far ahead' },
  ]);
  expect(headlineOf(briefing)).toBe('1 unknown or stale');
  expect(headlineOf({ attention: [], unknowns: [] })).toBe('Nothing flagged');
});

describe('a TFR that is reached at 1300Z', () => {
  test.each([
    ['starts after take-off', { from: 12.9 }, 'TFR on the way'],
    ['starts 20 minutes after it is passed', { from: 13.33 }, 'TFR on the way'],
    ['lies between two points of the way', { at: { lat: 41.04, lon: -90 } }, 'TFR on the way'],
    ['has no known top', { ceiling: null }, 'TFR on the way'],
    ['has a top above the ground', { ceiling: { feet: 1000, reference: 'AGL' } }, 'TFR on the way'],
    [
      'is low, under the descent',
      { at: { lat: 41.9, lon: -90 }, ceiling: msl(3000) },
      'TFR on the way',
    ],
    ['is low, under the cruise', { ceiling: msl(3000) }, 'TFR below the way'],
    ['is 3 nm to one side', { at: { lat: 41.04, lon: -90.09 } }, 'TFR close to the way'],
  ])('needs attention if it %s', (_, changes, title) => {
    expect(attention({ tfrs: [tfr(changes)] })).toEqual([title]);
  });

  test.each([
    [{ from: 14 }, 'TFR at another time'],
    [{ to: 12.25 }, 'TFR at another time'],
    [{ floor: msl(8000) }, 'TFR above your altitude'],
    [{ text: 'ALL UAS FLT OPS ARE PROHIBITED.' }, 'TFR for drones only'],
  ])('with %j is set aside as %s', (changes, title) => {
    const briefing = brief({ tfrs: [tfr(changes)] });
    expect([briefing.attention, titles(briefing.asides)]).toEqual([[], [title]]);
  });

  test('counts at every height until an altitude is chosen', () => {
    expect(attention({ altitudeFt: null, tfrs: [tfr({ floor: msl(8000) })] })).toEqual([
      'TFR on the way',
    ]);
  });

  test('with no outline is unknown in a state on the way, and left out elsewhere', () => {
    const unknowns = (state) => titles(brief({ tfrs: [tfr({ shape: null, state })] }).unknowns);
    expect(unknowns('IL')).toContain('TFRs with no outline');
    expect(unknowns('TX')).not.toContain('TFRs with no outline');
  });
});

describe('an advisory', () => {
  test('under the cruise counts only where the airplane climbs or descends', () => {
    expect(attention({ altitudeFt: 9500, advisories: [advisory()] })).toEqual([]);
    expect(attention({ altitudeFt: 9500, advisories: [advisory({ at: DST })] })).toEqual(['Icing']);
    expect(attention({ altitudeFt: 1500, advisories: [advisory({ at: DST })] })).toEqual([]);
  });

  test('counts until half an hour after its end', () => {
    expect(attention({ leave: 15.3, advisories: [advisory()] })).toEqual(['Icing']);
    expect(attention({ leave: 16, advisories: [advisory()] })).toEqual([]);
  });

  test('in two G-AIRMET snapshots is told once', () => {
    const advisories = [12, 15].map((from) => advisory({ kind: 'gairmet', from }));
    expect(attention({ advisories })).toEqual(['Moderate icing']);
  });
});

describe('the strip', () => {
  const strip = (scene) =>
    brief(scene).strip.map(
      (one) => `${one.airport.ident} ${worstReading(one.outlook)?.category ?? '?'}`,
    );

  test('gives each station the forecast for when it is passed', () => {
    const fog = `${FAIR} FM071800 00000KT 1/4SM FG VV001 FM072000 ${FAIR}`;
    const tafs = { DEP: fog, MID: fog, DST: fog };
    expect(strip({ tafs, leave: 16.25 })).toEqual(['DEP VFR', 'MID VFR', 'DST LIFR']);
    expect(strip({ tafs, leave: 19.75 })).toEqual(['DEP LIFR', 'MID VFR', 'DST VFR']);
  });

  test('keeps the worst of a stretch, though another is nearer', () => {
    const tafs = { OFF: `${FAIR} TEMPO 0712/0715 2SM TSRA BKN009CB` };
    const briefing = brief({ tafs });
    expect(describePassing(briefing.strip[1], time(12))).toEqual([
      'Forecast: no ceiling, 6+ sm',
      'At times: ceiling 900 ft, 2 sm, thunderstorm, rain',
    ]);
    expect(titles(briefing.attention)).toEqual(['Thunderstorm on the way', 'IFR on the way']);
  });

  test('lets a worse observation overrule the forecast, for two hours only', () => {
    const metars = { DEP: '00000KT 1SM BR OVC006 05/05' };
    expect(strip({ metars })[0]).toBe('DEP IFR');
    expect(strip({ metars, leave: 15 })[0]).toBe('DEP VFR');
  });

  test('flags a low ceiling whose visibility is missing, and gives it no category', () => {
    const metars = { DEP: '15004KT OVC019 05/03' };
    expect([strip({ metars })[0], attention({ metars })]).toEqual([
      'DEP ?',
      ['MVFR or worse at DEP'],
    ]);
  });

  test('is unknown, and says so, after the forecasts end', () => {
    expect(strip({ leave: 40 })).toEqual(['DEP ?', 'MID ?', 'DST ?']);
    expect(titles(brief({ leave: 40 }).unknowns)).toEqual([
      'Advisories',
      'No forecast for DEP',
      'No forecast for DST',
      'No forecast for 120 nm',
    ]);
  });
});

describe('the destination, reached at 1400Z', () => {
  const tafs = { DST: '27012G18KT P6SM SKC' };
  const closing = (...DST) => attention({ tafs, notams: { DST } });

  test('has its crosswind from the gusts, on the runways that are open then', () => {
    expect(closing('RWY 09/27 CLSD 2701071000-2701071300')).toEqual([]);
    expect(closing('RWY 09/27 CLSD 2701071415-2701072000')).toEqual([
      'Runway closed at DST',
      '18 kt crosswind at DST',
    ]);
  });

  test('is closed when the field is, or every runway', () => {
    const dates = '2701010000-2702010000';
    expect(closing(`AD AP CLSD DLY 1300-1500 ${dates}`)).toEqual(['DST is closed']);
    expect(closing(`AD AP CLSD DLY 0300-1100 ${dates}`)).toEqual([]);
    expect(closing(`RWY 09/27 CLSD ${dates}`, `RWY 18/36 CLSD ${dates}`)).toEqual([
      'DST is closed',
    ]);
  });

  test('with no TAF borrows the nearest, and names it', () => {
    expect(brief({ tafs: { DST: null, ONE: '36005KT P6SM OVC007' } }).attention).toMatchObject([
      { title: 'IFR near DST', detail: 'Forecast at KONE: ceiling 700 ft, 6+ sm' },
    ]);
  });

  test('has the nearest alternates that are better and open', () => {
    const alternates = (scene) => brief(scene).alternates.fields.map((one) => one.airport.ident);
    const low = '36005KT 2SM BR OVC008';
    const notams = { TWO: ['AD AP CLSD 2701070000-2701080000'] };
    expect(alternates({ tafs: { DST: low, ONE: low } })).toEqual(['TWO', 'TRE']);
    expect(alternates({ tafs: { DST: low, ONE: '36005KT P6SM VCTS BKN050CB' }, notams })).toEqual([
      'TRE',
    ]);
    expect(alternates({ tafs: { DST: low, ONE: null, TWO: null, TRE: low } })).toEqual([]);
  });
});

test('the next morning, offline, low weather is still told and every list is stale', () => {
  const briefing = brief({ now: 22, tafs: { DST: '36005KT 2SM BR OVC008' } });
  expect(briefing.attention[0].detail).toBe('Forecast (stale): ceiling 800 ft, 2 sm, mist');
  expect(briefing.departure.densityAltitudeFt).toBeNull();
  expect(briefing.unknowns[0]).toEqual({
    title: 'Stale',
    detail: 'TFRs, METARs, TAFs, DEP NOTAMs, DST NOTAMs. Confirmed 10 h 00 min ago',
  });
});

test('a list that never came, and one whose source is failing, are each named', () => {
  const tfrCheck = { confirmedAt: time(11.5), stale: false, failing: true };
  expect(brief({ sources: {}, tfrCheck }).unknowns.slice(0, 2)).toEqual([
    { title: 'Source failing', detail: 'TFRs. Confirmed 30 min ago' },
    { title: 'Not received', detail: 'METARs, TAFs' },
  ]);
});

describe('density altitude', () => {
  const errorFt = (temperatureC, dewpointC, altimeterInHg, fieldFt, feet) =>
    densityAltitudeFt({ temperatureC, dewpointC, altimeterInHg }, fieldFt) - feet;

  test.each([
    ['the standard atmosphere at sea level', [15, null, 29.92, 0, 0]],
    ['the standard atmosphere at 10,000 ft', [-4.8, null, 29.92, 10_000, 10_000]],
    ['the virtual temperature formula, hot and high', [35, 10, 30.1, 5883, 9399]],
    ['the virtual temperature formula, hot and humid', [34, 26, 29.9, 10, 2641]],
  ])('matches %s', (_, figures) => {
    expect(Math.abs(errorFt(...figures))).toBeLessThan(30);
  });

  // Of 18 November 2026, 0300Z. One degree of a METAR's temperature is worth 120 ft.
  test.each([
    ['CYOD', [-3, -3, 30.01, 1775, -149]],
    ['CYZX', [3, 2, 30.2, 92, -1558]],
    ['CYED', [-1, -4, 30.0, 2257, 599]],
  ])('is at most two degrees’ worth over %s’s own remark, and hardly under', (_, figures) => {
    expect(errorFt(...figures)).toBeGreaterThan(-30);
    expect(errorFt(...figures)).toBeLessThan(240);
  });

  test('needs attention on a hot day, but not for tomorrow', () => {
    const metars = { DEP: '36005KT 10SM CLR 38/20' };
    expect(attention({ metars })).toEqual(['High density altitude at DEP']);
    expect(attention({ metars, leave: 30 })).toEqual([]);
  });
});

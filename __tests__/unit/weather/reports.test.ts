import fc from 'fast-check';
import { trueDeg } from '@/utils/angles';
import { decodeMetar } from '@/utils/weather/metar';
import { decodePirep, pirepLocation } from '@/utils/weather/pirep';
import { readNotam } from '@/utils/weather/readNotam';
import { readReport } from '@/utils/weather/readReport';
import { resolveDayTime } from '@/utils/weather/reportTime';
import { runwayWinds } from '@/utils/weather/runwayWinds';
import { decodeTaf } from '@/utils/weather/taf';
import { decodeWinds, modelWindsReport } from '@/utils/weather/windsAloft';
import {
  describeWeather,
  formatCeiling,
  formatVisibility,
  formatWind,
} from '@/utils/weather/wording';

const RECEIPT = { source: 'adsb', receivedAt: Date.parse('2027-01-07T18:00Z') } as const;
const SEEDED = { seed: 6, numRuns: 400 };
const metar = (groups: string) => `METAR KSEA 071753Z AUTO ${groups}`;
const categoryOf = (groups: string) => readReport(metar(groups), RECEIPT).flightCategory;

describe('METAR', () => {
  test.each([
    ['10SM BKN030', 'MVFR'],
    ['10SM BKN031', 'VFR'],
    ['1 1/2SM OVC020', 'IFR'],
    ['M1/4SM VV002', 'LIFR'],
    ['18010KT 11/06 A2994', null],
  ])('%s is %s', (groups, category) => expect(categoryOf(groups)).toBe(category));

  test.each([
    ['10SM OVC000', 'LIFR'],
    ['10SM SCT002 BKN005', 'IFR'],
    ['3SM OVC010', 'MVFR'],
    ['5SM CLR', 'MVFR'],
    ['11/2SM CLR', 'IFR'],
    ['M1SM CLR', 'LIFR'],
    ['CAVOK', 'VFR'],
    ['9999 FEW040 TEMPO 0500 OVC002', 'VFR'],
    ['10SM CLR RMK BKN002 VIS 1/4SM', 'VFR'],
    ['10SM', null],
    ['10SM OVC///', null],
    ['CLR', null],
    ['1/4SM FG', 'LIFR'],
  ])('%s is %s', (groups, category) => expect(categoryOf(groups)).toBe(category));

  test('its essentials read as a pilot says them, and what is missing is a dash', () => {
    const full = decodeMetar(
      metar('36012G25KT 330V030 1 3/4SM R16L/2400FT -TSRA VCSH FZFG FEW004 BKN012CB M00/M03 A2971'),
    );
    expect([formatWind(full.wind), formatVisibility(full.visibility), formatCeiling(full)]).toEqual(
      ['360° 12G25 kt', '1¾ sm', '1,200 ft'],
    );
    expect(full).toMatchObject({ temperatureC: 0, dewpointC: -3, altimeterInHg: 29.71 });
    expect(describeWeather(full.weather)).toBe(
      'Thunderstorm, light rain, nearby showers, freezing fog',
    );

    const empty = decodeMetar(metar('/////KT ////SM'));
    expect([
      formatWind(empty.wind),
      formatVisibility(empty.visibility),
      formatCeiling(empty),
    ]).toEqual(['—', '—', '—']);
    expect(decodeMetar('UUEE 071800Z 27010MPS Q1013')).toMatchObject({
      wind: { speedKt: 19 },
      altimeterInHg: expect.closeTo(29.91, 2),
    });
  });
});

describe('TAF', () => {
  const periods = (groups: string) =>
    decodeTaf(readReport(`TAF.AMD KSEA 071720Z 0718/0824 ${groups}=`, RECEIPT)).map(
      ({ from, to, category, isTemporary }) =>
        [
          ...[from, to].map((at) => new Date(at).toISOString().slice(8, 13)),
          category,
          ...(isTemporary ? ['at times'] : []),
        ]
          .map(String)
          .join(' '),
    );

  test('FM starts afresh, and a temporary group inherits what it does not say', () => {
    expect(
      periods(
        '18010KT P6SM OVC008\n  TEMPO 0720/0722 5SM -RA FM080200 20008KT P6SM SKC PROB30 TEMPO 0810/0814 1/2SM FG',
      ),
    ).toEqual([
      '07T18 08T02 IFR',
      '07T20 07T22 IFR at times',
      '08T02 09T00 VFR',
      '08T10 08T14 LIFR at times',
    ]);
  });

  test('BECMG counts from its start when worse and from its end when better', () => {
    expect(
      periods(
        '9999 BKN050 BECMG 0720/0722 3200 BR BECMG 0804/0806 9999 NSW BECMG 0810/0811 27010KT WND 11006KT AFT 0400',
      ),
    ).toEqual(['07T18 07T20 VFR', '07T20 08T06 IFR', '08T06 08T10 VFR', '08T10 09T00 VFR']);
  });

  test('what follows a cut is unknown', () => {
    expect(periods('P6SM SKC FM080200 P6SM SCT020 (INCMPL)')).toEqual([
      '07T18 08T02 VFR',
      '08T02 09T00 null',
    ]);
  });
});

describe('winds aloft', () => {
  test('731960 at 34,000 ft is 230° true, 119 kt, −60 °C', () => {
    expect(
      decodeWinds('WINDS DEN 071800Z  FT 3000 9000 12000 34000  \n   9900 2714+03 731960'),
    ).toEqual([
      { altitudeFt: 9000, fromDeg: null, speedKt: 0, temperatureC: null },
      { altitudeFt: 12_000, fromDeg: 270, speedKt: 14, temperatureC: 3 },
      { altitudeFt: 34_000, fromDeg: 230, speedKt: 119, temperatureC: -60 },
    ]);
  });

  test('any model wind survives being coded', () => {
    const wind = fc.record({
      altitudeFt: fc.constant(9000),
      fromDeg: fc.nat(35).map((tens) => trueDeg(tens * 10)),
      speedKt: fc.integer({ min: 5, max: 199 }),
      temperatureC: fc.option(fc.integer({ min: -80, max: 45 })),
    });
    const rest = {
      stationId: 'KSEA',
      place: { lat: 0, lon: 0 },
      runAt: 0,
      validAt: 0,
      confirmedAt: 0,
    };
    fc.assert(
      fc.property(wind, (one) =>
        expect(decodeWinds(modelWindsReport({ ...rest, winds: [one] }).raw)).toEqual([one]),
      ),
      SEEDED,
    );
  });
});

test('a PIREP gives its fields and where it was made', () => {
  expect(decodePirep('SEA UUA /OV SEA160012 /TM 1730/FL060/TP C172/TB SEV/RM AWC/KZSE')).toEqual({
    isUrgent: true,
    fields: { OV: 'SEA160012', TM: '1730', FL: '060', TP: 'C172', TB: 'SEV', RM: 'AWC/KZSE' },
  });
  expect(['KSEA 160012-OLM', '4 W CVG', '4130N04915W', 'RWY 17C FINAL'].map(pirepLocation)).toEqual(
    [
      { ident: 'KSEA', bearingDeg: 160, distanceNm: 12 },
      { ident: 'CVG', bearingDeg: 270, distanceNm: 4 },
      { lat: 41.5, lon: -49.25 },
      null,
    ],
  );
});

test('runway winds compare a true wind with a true runway', () => {
  const wind = { fromDeg: 30, speedKt: 20, gustKt: 30 };
  // Both point true north: one by its survey, and one by its number with 20° of east variation.
  const surveyed = {
    ends: [
      { id: '34', surveyed: { lat: 47, lon: -122 } },
      { id: '16', surveyed: { lat: 47.02, lon: -122 } },
    ],
  };
  const numbered = {
    ends: [
      { id: '34L', surveyed: null },
      { id: 'H1', surveyed: null },
    ],
  };
  const north = {
    headKt: expect.closeTo(17.32),
    crossKt: expect.closeTo(10),
    gustCrossKt: expect.closeTo(15),
  };
  expect(runwayWinds([surveyed, numbered], wind, 20)).toMatchObject([
    { endId: '34', ...north, isApproximate: false },
    { endId: '16', headKt: expect.closeTo(-17.32), crossKt: expect.closeTo(-10) },
    { endId: '34L', ...north, isApproximate: true },
  ]);
});

test('a day and time is found again from any moment within ten days, across months and years', () => {
  const minutes = fc.integer({ min: 28e6, max: 32e6 });
  fc.assert(
    fc.property(minutes, fc.integer({ min: -14_400, max: 14_400 }), (minute, shift) => {
      const digits = new Date(minute * 60_000)
        .toISOString()
        .replace(/^.{8}(..)T(..):(..).*/, '$1$2$3');
      expect(resolveDayTime(digits, (minute + shift) * 60_000)).toBe(minute * 60_000);
    }),
    SEEDED,
  );
});

test('no jumble of groups makes a reader throw or give a number that is none', () => {
  const groups =
    '071753Z 329999Z 0718/0824 0824/0718 9999/0000 FM080200 FM999999 TEMPO BECMG PROB30 1/0SM 1 P6SM 99999KT OVC/// BKN010 RMK FT 3000 \n 9900 /OV (INCMPL) !SEA 01/123 2713459999-2701010000EST =';
  const text = fc.tuple(
    fc.constantFrom('METAR KSEA', 'TAF KSEA', 'WINDS SEA', 'PIREP SEA', 'NOTAM-D KSEA.01/123'),
    fc.array(fc.constantFrom('071753Z', ...groups.split(' ')), { maxLength: 14 }),
    fc.boolean(),
  );
  fc.assert(
    fc.property(text, ([heading, words, dated]) => {
      const raw = [heading, ...(dated ? ['071753Z'] : []), ...words].join(' ');
      const report = readReport(raw, RECEIPT);
      const decoded = [
        readNotam(raw, RECEIPT),
        decodeMetar(raw),
        decodeWinds(raw),
        decodePirep(raw),
        report && decodeTaf(report),
      ];
      JSON.stringify(decoded, (_, value) => (expect(value).not.toBeNaN(), value));
    }),
    SEEDED,
  );
});

import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { AirportListing } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { trueDeg } from '@/utils/angles';
import { destination } from '@/utils/geodesy';
import { variationDeg } from '@/utils/magnetic';
import { readReport } from '@/utils/weather/readReport';
import { toDayTime } from '@/utils/weather/reportTime';
import { modelWindsReport, WINDS_ALTITUDES_FT } from '@/utils/weather/windsAloft';

// A front is coming in from the coast: fair east of the Sound, fog in the south, rain in the west.
const PUGET_SOUND: Partial<Record<string, string>> = {
  KSEA: '19011G18KT 10SM FEW025 BKN055 OVC110 11/06 A2994',
  KBFI: '16009KT 10SM SCT045 BKN080 12/06 A2994',
  KRNT: '15007KT 10SM FEW040 BKN075 12/06 A2995',
  KPAE: '17014G22KT 6SM -RA BKN024 OVC040 09/07 A2991',
  KAWO: '14008KT 10SM SCT036 OVC060 10/06 A2992',
  KPWT: '20009KT 2 1/2SM -RA BR OVC008 08/07 A2992',
  KTIW: '19008KT 5SM BR BKN018 OVC030 09/08 A2995',
  KOLM: '00000KT 1/4SM FG VV002 06/06 A2997',
  KSHN: '23012G20KT 1 1/2SM RA BR BKN004 OVC011 08/08 A2993',
  KTCM: '18006KT 7SM BKN022 09/07 A2996',
  KGRF: '18005KT 3SM BR OVC009 08/07 A2996',
  KPLU: 'VRB04KT 10SM SCT050 11/06 A2997',
  KNUW: '13021G31KT 10SM FEW030 BKN065 11/05 A2987',
  K0S9: '14012G19KT 9SM BKN028 OVC045 09/06 A2988',
  KBVS: '12010KT 10SM BKN070 11/05 A2989',
  KBLI: '15016G26KT 10SM SCT048 OVC085 11/04 A2986',
  KCLM: '27005KT 4SM -RA BR OVC014 07/06 A2985',
  KHQM: '19019G29KT 2SM +RA BR OVC006 09/09 A2988',
};

/** What the scripted flight's destination reports once the front has reached it. */
const BOEING_FIELD_LATER = '18012G20KT 6SM -RA BKN028 OVC040 10/07 A2991';

const ELSEWHERE = [
  '27008KT 10SM CLR 16/04 A3008',
  '31012G19KT 10SM FEW060 14/02 A3011',
  '18006KT 10SM SCT045 18/09 A3002',
  '22010KT 10SM BKN050 15/08 A2998',
  'VRB03KT 10SM FEW120 13/05 A3015',
  '09009KT 5SM HZ BKN026 12/09 A2996',
  '14011KT 7SM -RA OVC019 10/08 A2990',
  '05007KT 2SM BR OVC007 08/07 A2993',
];

/** After the station, a radial and a distance. */
const PIREPS: Partial<Record<string, [kind: string, radial: string, nm: string, fields: string]>> =
  {
    KSEA: ['UA', '160', '012', 'FL060/TP B738/SK BKN055-TOP072/TA 01/TB LGT CHOP'],
    KPAE: ['UA', '270', '008', 'FL035/TP C172/SK OVC038/WX FV05SM -RA/TB LGT-MOD'],
    KRNT: [
      'UUA',
      '080',
      '030',
      'FL090/TP BE36/TA M06/IC MOD-SEV RIME 075-090/RM OVER THE CASCADES',
    ],
    KNUW: ['UUA', '140', '003', 'FL008/TP C208/RM LLWS +/-15KT ON FINAL'],
    KTIW: ['UA', '290', '006', 'FL230/TP DH8D/TB NEG'],
    KOLM: ['UA', '350', '004', 'FLDURC/TP PC12/SK OVC002-TOP014/RM CLEAR ABOVE'],
  };

/** The same small number for an id each time, so that a field keeps its weather. */
export const seedOf = (id: string): number =>
  [...id].reduce((seed, letter) => (seed * 31 + letter.charCodeAt(0)) % 9973, 7);

/** The last time at or before `now` that lies `offsetMs` into a period. */
export const latest = (now: number, periodMs: number, offsetMs = 0): number =>
  Math.floor((now - offsetMs) / periodMs) * periodMs + offsetMs;

function tafText(id: string, metar: string, now: number): string {
  const start = latest(now, 3 * HOUR_MS);
  const at = (hours: number): string => toDayTime(start + hours * HOUR_MS);
  const between = (from: number, to: number): string =>
    `${at(from).slice(0, 4)}/${at(to).slice(0, 4)}`;
  const lag = seedOf(id) % 3;
  return [
    `TAF ${id} ${toDayTime(start - 25 * MINUTE_MS)}Z ${between(0, 24)}`,
    metar.replace(/ \S+ A\d{4}$/, '').replace(/ ([7-9]|10)SM/, ' P6SM'),
    `FM${at(5 + lag)} 18014G22KT 5SM -RA BKN022 OVC035`,
    `TEMPO ${between(7 + lag, 11 + lag)} 2SM RA BR OVC009`,
    `FM${at(12 + lag)} 20008KT ${lag === 0 ? '1/2SM FG OVC003' : '3SM BR OVC008'}`,
    `FM${at(17 + lag)} 24010KT P6SM SCT035 BKN060`,
  ].join(' ');
}

function winds(stationId: string, place: LatLon, now: number): WeatherReport[] {
  const runAt = latest(now - 4 * HOUR_MS, 6 * HOUR_MS);
  return [6, 12, 18].map((hours) =>
    modelWindsReport({
      stationId,
      place,
      runAt,
      validAt: runAt + hours * HOUR_MS,
      confirmedAt: now,
      winds: WINDS_ALTITUDES_FT.map((altitudeFt) => ({
        altitudeFt,
        fromDeg: trueDeg(310 + place.lon + hours + 12 * Math.sqrt(altitudeFt / 1000)),
        speedKt: 12 + hours / 2 + (altitudeFt * place.lat) / 19_000,
        temperatureC: Math.max(-56, 36 - place.lat / 2 - hours / 6 - altitudeFt / 520),
      })),
    }),
  );
}

export function sampleReports(
  airport: AirportListing,
  now: number,
  hasFrontCome = false,
): WeatherReport[] {
  const { weatherStationId: id, ident, lat, lon, towerMhz } = airport;
  if (!id) return [];
  const read = (text: string, place: LatLon = { lat, lon }): WeatherReport => ({
    ...readReport(text, { source: 'internet', receivedAt: now })!,
    raw: text.replace(/^PIREP \S+ \S+ /, ''),
    place,
  });
  const seed = seedOf(id);
  const metar = PUGET_SOUND[id] ?? ELSEWHERE[seed % ELSEWHERE.length];
  const observedAt = towerMhz
    ? latest(now - 3 * MINUTE_MS, HOUR_MS, 53 * MINUTE_MS)
    : latest(now - 3 * MINUTE_MS, 20 * MINUTE_MS, 15 * MINUTE_MS);

  const reports = [
    read(`METAR ${id} ${toDayTime(observedAt)}Z ${towerMhz ? '' : 'AUTO '}${metar} RMK AO2`),
  ];
  if (hasFrontCome && id === 'KBFI')
    reports[0] = read(`SPECI ${id} ${toDayTime(now)}Z ${BOEING_FIELD_LATER} RMK AO2`);
  if (towerMhz || id === 'KPWT' || id === 'KHQM') reports.push(read(tafText(id, metar, now)));
  const pirep = id in PUGET_SOUND || seed % 6 > 0 ? PIREPS[id] : PIREPS.KSEA;
  if (pirep) {
    const [kind, radial, nm, fields] = pirep;
    const time = toDayTime(latest(now, 100 * MINUTE_MS, (seed % 100) * MINUTE_MS));
    const place = destination(
      airport,
      trueDeg(Number(radial) + variationDeg(airport, now)),
      Number(nm),
    );
    reports.push(
      read(
        `PIREP ${ident} ${time}Z ${ident} ${kind} /OV ${ident}${radial}${nm}/TM ${time.slice(2)}/${fields}`,
        place,
      ),
    );
  }
  return [...reports, ...winds(id, { lat, lon }, now)];
}

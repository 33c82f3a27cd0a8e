import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import { PRODUCTS } from '@/services/devices/fisb/products';
import { STORM_AREA, STORM_TOPS_FT, stormText } from '../weather/advisories';
import {
  listUplink,
  noticeShapeUplinks,
  noticeTextUplinks,
  uplinkOf,
  weatherApdu,
} from './fisbFrames';
import { showerUplinks } from './radarFrames';

const CONDITIONS = {
  KSEA: '18009KT 10SM FEW035 BKN060 11/06 A3024',
  KRNT: '16006KT 10SM SCT048 12/07 A3024',
  KPAE: '17012G18KT 7SM -RA BKN024 OVC040 09/07 A3021',
  KPWT: '19008KT 2 1/2SM BR OVC008 08/08 A3022',
  KTIW: '19010KT 10SM BKN038 11/06 A3025',
  KOLM: '20008KT 10SM SCT042 11/05 A3026',
};

const TFR = { location: '', year: 9, number: 9001 };
const SIGMET = { location: '', year: 99, number: 12, product: PRODUCTS.sigmet };
const TAXIWAY_NOTAM = { location: 'KBFI', year: 99, number: 12_901 };

/** YYMMDDHHMM. */
const stamp = (at: number): string => new Date(at).toISOString().replace(/\D/g, '').slice(2, 12);
const dayTime = (at: number): string => `${stamp(at).slice(4)}Z`;
const dayHour = (at: number): string => stamp(at).slice(4, 8);

/** One round of what a ground station near Seattle might send. All of it is made up. */
export function sampleBroadcast(now: number): Uint8Array[] {
  const hour = now - (now % HOUR_MS);
  const observedAt = now - (now % (10 * MINUTE_MS));
  const endAt = hour + 6 * HOUR_MS;
  const validity = `${stamp(hour)}-${stamp(endAt)}`;
  const reports = [
    ...Object.entries(CONDITIONS).map(
      ([station, text]) => `METAR ${station} ${dayTime(observedAt)} ${text}=`,
    ),
    `TAF KBFI ${dayTime(hour)} ${dayHour(hour)}/${dayHour(hour + 24 * HOUR_MS)} 15008KT P6SM SCT045\n     FM${stamp(endAt).slice(4)} 17012KT 5SM -RA OVC022=`,
    `PIREP SEA ${dayTime(observedAt)} SEA UA /OV SEA320012/TM ${stamp(observedAt).slice(6)}/FL045/TP C182/TB LGT CHOP`,
    `WINDS SEA ${dayTime(hour + HOUR_MS)}  FT 3000 6000      9000   12000\n   2014 2221+03 2329-02 2436-08`,
  ];
  const tfrText = [
    `NOTAM-TFR 9/9001 ${dayTime(hour)} WA..AIRSPACE SNOQUALMIE, WA..TEMPORARY FLIGHT RESTRICTIONS.`,
    'THIS SAMPLE NOTICE WAS NEVER ISSUED AND DESCRIBES NO REAL EVENT. PURSUANT TO 14 CFR SECTION',
    '91.137(A)(2) TEMPORARY FLIGHT RESTRICTIONS ARE IN EFFECT WITHIN AN AREA DEFINED AS 3NM RADIUS',
    'OF 473400N1215300W SFC-5500FT MSL TO PROVIDE A SAFE ENVIRONMENT FOR FIRE FIGHTING AVIATION',
    'OPERATIONS. ONLY RELIEF AIRCRAFT UNDER THE DIRECTION OF THE INCIDENT COMMANDER ARE AUTHORIZED',
    `IN THE AIRSPACE. SEATTLE ARTCC IS THE FAA COORDINATION FACILITY. ${validity}`,
  ].join(' ');
  const cylinder = { lat: 47.5667, lon: -121.8833, radiusNm: 3, floorFt: 0, topFt: 5500 };
  const storm = [...STORM_AREA, STORM_AREA[0]].map(([lon, lat]) => ({
    lon,
    lat,
    feet: STORM_TOPS_FT,
  }));
  return [
    ...reports.map((text) => uplinkOf(weatherApdu(text))),
    ...noticeTextUplinks(
      TAXIWAY_NOTAM,
      `NOTAM-D KBFI.01/901 ${dayTime(hour)} !BFI 01/901 BFI TWY B5 CLSD ${validity}`,
    ),
    listUplink(PRODUCTS.notams, 100, [TFR]),
    ...noticeTextUplinks(TFR, tfrText),
    ...noticeShapeUplinks(TFR, [{ startAt: hour, endAt, cylinders: [cylinder] }]),
    listUplink(PRODUCTS.sigmet, 375, [SIGMET]),
    ...noticeTextUplinks(SIGMET, stormText(now)),
    ...noticeShapeUplinks(SIGMET, [{ vertices: storm }]),
    ...showerUplinks(now),
  ];
}

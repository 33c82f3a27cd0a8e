import { DAY_MS, HOUR_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import type { AltitudeLimit, Notam, TfrArea } from '@/models/weather';
import { readNotam } from '@/utils/weather/readNotam';
import { circleRing, tfrArea } from '@/utils/weather/tfrAreas';
import { notamTime } from './notams';

export const ACTIVE_TFR_CENTRE = { lat: 47.74, lon: -122.66 };
export const UPCOMING_TFR_CENTRE = { lat: 47.9073, lon: -122.2821 };

function cylinder(name: string, centre: LatLon, radiusNm: number, ceiling: AltitudeLimit): TfrArea {
  return tfrArea(circleRing(centre, radiusNm), {
    name,
    floor: { feet: 0, reference: 'AGL' },
    ceiling,
    schedule: [],
  });
}

export function sampleTfrs(now: number): Notam[] {
  const hour = Math.floor(now / HOUR_MS) * HOUR_MS;
  const hours = (from: number, to: number): string =>
    `${notamTime(hour + from * HOUR_MS)}-${notamTime(hour + to * HOUR_MS)}`;
  const standing = `${notamTime(Math.floor(now / DAY_MS - 400) * DAY_MS)}-PERM`;
  const tfr = (id: string, title: string, text: string, ...areas: TfrArea[]): Notam => ({
    ...readNotam(
      `NOTAM-TFR ${id} !FDC ${id} ${text}`,
      { source: 'internet', receivedAt: hour },
      areas,
    )!,
    title,
    state: /\w+$/.exec(title)?.[0],
  });

  return [
    tfr(
      '7/1042',
      'HAZARDS: Poulsbo, WA',
      `ZSE WA..AIRSPACE POULSBO, WA..TEMPORARY FLIGHT RESTRICTIONS WI AN AREA DEFINED AS 3NM RADIUS OF 474424N1223936W SFC-4500FT TO PROVIDE A SAFE ENVIRONMENT FOR FIRE FIGHTING ACFT OPS. PURSUANT TO 14 CFR SECTION 91.137(A)(2). SAMPLE, NOT FOR NAVIGATION. ${hours(-3, 9)}`,
      cylinder('Area A', ACTIVE_TFR_CENTRE, 3, { feet: 4500, reference: 'MSL' }),
    ),
    tfr(
      '7/1187',
      'VIP: Everett, WA',
      `ZSE WA..AIRSPACE EVERETT, WA..TEMPORARY FLIGHT RESTRICTIONS. PURSUANT TO 14 CFR SECTION 91.141, ACFT FLT OPS ARE PROHIBITED WI AN AREA DEFINED AS 8NM RADIUS OF 475426N1221656W SFC-17999FT MSL, AND WI AN AREA DEFINED AS 3NM RADIUS OF THE SAME POINT SFC-2999FT AGL, EXC AS AUTH BY ATC. SAMPLE, NOT FOR NAVIGATION. ${hours(4, 8)}`,
      cylinder('Outer ring', UPCOMING_TFR_CENTRE, 8, { feet: 17_999, reference: 'MSL' }),
      cylinder('Inner core', UPCOMING_TFR_CENTRE, 3, { feet: 2999, reference: 'AGL' }),
    ),
    tfr(
      '7/1203',
      'UAS PUBLIC GATHERING: Moses Lake, WA',
      `ZSE WA..AIRSPACE MOSES LAKE, WA..TEMPORARY FLIGHT RESTRICTIONS. UAS FLT OPS ARE PROHIBITED WI AN AREA DEFINED AS 1NM RADIUS OF 470800N1191700W SFC-400FT AGL. SAMPLE, NOT FOR NAVIGATION. ${hours(-2, 6)}`,
      cylinder('Area A', { lat: 47.1333, lon: -119.2833 }, 1, { feet: 400, reference: 'AGL' }),
    ),
    tfr(
      '5/0412',
      'SECURITY: Rio Grande, TX',
      `ZHU TX..AIRSPACE RIO GRANDE..TEMPORARY FLIGHT RESTRICTIONS. UAS FLT OPS ARE PROHIBITED WI 1NM OF THE RIVER. SAMPLE, NOT FOR NAVIGATION. ${standing}`,
    ),
    tfr(
      '5/2210',
      'SECURITY: Anaheim, CA',
      `ZLA CA..AIRSPACE ANAHEIM, CA..TEMPORARY FLIGHT RESTRICTIONS WI AN AREA DEFINED AS 3NM RADIUS OF 334805N1175517W SFC-3000FT AGL. SAMPLE, NOT FOR NAVIGATION. ${standing}`,
      cylinder('Area A', { lat: 33.8014, lon: -117.9214 }, 3, { feet: 3000, reference: 'AGL' }),
    ),
    tfr(
      '5/0300',
      'SECURITY: USA',
      `FDC SECURITY..SPECIAL SECURITY INSTRUCTIONS FOR SELECT SPORTING EVENTS. FLT IS PROHIBITED WI 3NM OF A STADIUM SEATING 30,000 OR MORE, SFC-3000FT AGL, FM ONE HOUR BEFORE UNTIL ONE HOUR AFTER A MAJOR EVENT. SAMPLE, NOT FOR NAVIGATION. ${standing}`,
    ),
  ];
}

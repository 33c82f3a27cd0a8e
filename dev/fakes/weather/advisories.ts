import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { Advisory, Hazard } from '@/models/advisories';
import type { LonLatRing } from '@/models/geo';
import { advisoryShape } from '@/utils/weather/advisoryShape';
import { gairmet, SNAPSHOT_STEP_MS } from '@/utils/weather/gairmet';
import { readAdvisory } from '@/utils/weather/readAdvisory';
import { toDayTime } from '@/utils/weather/reportTime';
import { latest } from './reports';

/** Round the front's line of showers, from the coast to the east side of the Olympics. */
// prettier-ignore
export const STORM_AREA: LonLatRing = [[-123.55, 47.98], [-123.1, 47.82], [-123.68, 46.85], [-124.15, 47]];
export const STORM_TOPS_FT = 28_000;

// prettier-ignore
const FOG_AREA: LonLatRing = [[-123.15, 47.08], [-122.7, 47.05], [-122.75, 46.45], [-123.15, 46.5]];

// prettier-ignore
const FORECASTS: [Hazard, floorFt: number | null, ceilingFt: number | null, remarks: string, LonLatRing][] = [
  ['icing', 7000, 16_000, '', [[-121.6, 48.95], [-119.9, 48.95], [-120.3, 46.3], [-121.9, 46.2], [-121.55, 47.5]]],
  ['ifr', null, null, 'DUE TO PCPN/BR', [[-125.2, 48.3], [-124, 48.1], [-123.2, 47.25], [-123.4, 45.9], [-124.9, 45.8]]],
  ['freezingLevel', 8000, 8000, '', [[-126, 46.9], [-124, 46.3], [-122, 45.9], [-119, 45.7]]],
];

export function stormText(now: number): string {
  const issuedAt = latest(now, HOUR_MS, 55 * MINUTE_MS);
  return [
    `MKCW WST ${toDayTime(issuedAt)}`,
    'CONVECTIVE SIGMET 12W',
    `VALID UNTIL ${toDayTime(issuedAt + 2 * HOUR_MS).slice(2)}Z`,
    'WA AND CSTL WTRS',
    'FROM 50NW SEA-10E HQM',
    `LINE TS 20 NM WIDE MOV FROM 24020KT. TOPS TO FL${STORM_TOPS_FT / 100}.`,
    'SAMPLE, NOT FOR NAVIGATION.',
  ].join('\n');
}

export function sampleAdvisories(now: number): Advisory[] {
  const receipt = { source: 'internet', receivedAt: now } as const;
  const hour = latest(now, HOUR_MS);
  const fogText = `ZSE1 CWA ${toDayTime(hour)}\nZSE CWA 101 VALID UNTIL ${toDayTime(hour + 2 * HOUR_MS)}\nAREA OF LIFR CIGS BLW 005 AND VIS BLW 1SM IN FG. SAMPLE, NOT FOR NAVIGATION.`;
  const cycle = latest(now, 6 * HOUR_MS, 3 * HOUR_MS);
  return [
    readAdvisory(stormText(now), { kind: 'sigmet', shape: advisoryShape(STORM_AREA) }, receipt)!,
    readAdvisory(fogText, { kind: 'cwa', shape: advisoryShape(FOG_AREA) }, receipt)!,
    ...[0, 1, 2, 3, 4].flatMap((step) =>
      FORECASTS.map(([hazard, floorFt, ceilingFt, remarks, points]) =>
        gairmet({
          hazard,
          floorFt,
          ceilingFt,
          remarks,
          issuedAt: cycle - 15 * MINUTE_MS,
          validAt: cycle + step * SNAPSHOT_STEP_MS,
          shape: advisoryShape(points, hazard === 'freezingLevel'),
          source: 'internet',
        }),
      ),
    ),
  ];
}

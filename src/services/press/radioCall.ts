import type { Waypoint } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { wrap360 } from '@/utils/angles';
import { compassWord } from '@/utils/compassPoint';
import { formatCount, formatWhole } from '@/utils/format';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { measureLeg } from '@/utils/legs';

const OVERHEAD_NM = 0.5;
const OVER_STATION_NM = 0.05;

const SPOKEN: Record<string, string> = {
  exec: 'Executive',
  fld: 'Field',
  intcntl: 'Intercontinental',
  intl: 'International',
  meml: 'Memorial',
  muni: 'Municipal',
  ntl: 'National',
  rgnl: 'Regional',
  trml: 'Terminal',
};
const CONTRACTION = new RegExp(`\\b(${Object.keys(SPOKEN).join('|')})\\b`, 'gi');

export function spokenName({ name, ident, kind, type }: Waypoint): string {
  const inFull = (name ?? ident).replace(CONTRACTION, (word) => SPOKEN[word.toLowerCase()]);
  // A navaid is often miles from the town whose name it has.
  if (kind === 'navaid' && type) return `${inFull} ${/VOR|NDB/.exec(type)?.[0] ?? type}`;
  // "Boeing Field/King County" is two names for one field, but half of "Chicago/Rockford" is
  // somewhere else.
  return inFull.replace(/^([^/]+ Field)\/.*/, '$1');
}

/** "8 miles northeast of Spirit of St Louis, 3,500". On the radio, miles are always nautical. */
export function positionCall(
  position: LatLon & Pick<Position, 'altitudeFtMsl'>,
  place: LatLon,
  name: string,
  now: number,
): string {
  const { nm, course } = measureLeg(place, position, now);
  const where =
    course === null || nm < OVERHEAD_NM
      ? `Over ${name}`
      : `${formatCount(Math.round(nm), 'mile')} ${compassWord(course)} of ${name}`;
  const feet = position.altitudeFtMsl;
  return feet === null ? where : `${where}, ${formatWhole(Math.round(feet / 100) * 100)}`;
}

/**
 * A VOR's radials are aligned to the variation declared for it, which may be decades old, so they
 * differ from magnetic bearings. Null for anything else, and directly over the station.
 */
export function radialDeg(station: Waypoint, position: LatLon): number | null {
  const { type, stationVariationDeg } = station;
  if (stationVariationDeg === null || !/VOR|TACAN/.test(type ?? '')) return null;
  if (distanceNm(station, position) < OVER_STATION_NM) return null;
  return wrap360(initialBearing(station, position) - stationVariationDeg);
}

import type { Waypoint } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { wrap360 } from '@/utils/angles';
import { compassWord } from '@/utils/compassPoint';
import { formatCount, formatWhole } from '@/utils/format';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { measureLeg } from '@/utils/legs';
import { spellOut } from '../airports/radioName';

const OVERHEAD_NM = 0.5;
const OVER_STATION_NM = 0.05;

/** An airport's own is `radioName`, which needs its details. */
export function spokenName({ name, ident, kind, type }: Waypoint): string {
  const inFull = spellOut(name ?? ident);
  // A navaid is often miles from the town whose name it has.
  return kind === 'navaid' && type ? `${inFull} ${/VOR|NDB/.exec(type)?.[0] ?? type}` : inFull;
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

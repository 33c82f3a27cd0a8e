import { EARTH_RADIUS_NM, RADIANS_PER_DEGREE } from '@/constants/units';
import type { LatLon, MagneticDeg } from '@/models/geo';
import type { DistanceUnit } from '@/models/settings';
import { DASH, dotted, formatBearing, formatDistance, formatTimeEnRoute } from './format';
import { crossTrackNm, distanceNm, initialBearing } from './geodesy';
import { toMagnetic } from './magnetic';

// Closer than 30 ft, the direction from one place to the other is noise.
const SAME_PLACE_NM = 0.005;

export interface Leg {
  nm: number;
  /** The initial great-circle course, by the variation at its start. Null with nowhere to go. */
  course: MagneticDeg | null;
}

export function measureLeg(from: LatLon, to: LatLon, now: number): Leg {
  const nm = distanceNm(from, to);
  return {
    nm,
    course: nm < SAME_PLACE_NM ? null : toMagnetic(initialBearing(from, to), from, now),
  };
}

/** Each stop of a route with the one after it. */
export function consecutivePairs<Stop>(stops: Stop[]): [from: Stop, to: Stop][] {
  return stops.slice(1).map((to, index) => [stops[index], to]);
}

export const isSamePlace = (place: LatLon, other: LatLon): boolean =>
  distanceNm(place, other) < SAME_PLACE_NM;

export const pathLengthNm = (path: LatLon[]): number =>
  consecutivePairs(path).reduce((sum, [from, to]) => sum + distanceNm(from, to), 0);

/** Along a leg, from abeam a place to its end. Negative past the end. */
export function alongToGoNm(from: LatLon, to: LatLon, place: LatLon): number {
  const angle = (initialBearing(to, from) - initialBearing(to, place)) * RADIANS_PER_DEGREE;
  const arc = distanceNm(to, place) / EARTH_RADIUS_NM;
  return EARTH_RADIUS_NM * Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc));
}

/** From a place to the nearest part of a leg. */
export function offLegNm(from: LatLon, to: LatLon, place: LatLon): number {
  const toGoNm = alongToGoNm(from, to, place);
  return toGoNm > 0 && toGoNm < distanceNm(from, to)
    ? Math.abs(crossTrackNm(from, to, place))
    : Math.min(distanceNm(from, place), distanceNm(to, place));
}

export interface LegTerms {
  now: number;
  unit: DistanceUnit;
  speedKt: number | null;
}

/** As `dotted`, and also leaves out the figures that are unknown. */
export function joinKnown(...parts: (string | undefined)[]): string {
  return dotted(...parts.filter((part) => part !== DASH));
}

/** "12.4 nm · 6 min" and "087° / 267°". Over a long leg the course back is not the reciprocal. */
export function describeLeg(
  from: LatLon,
  to: LatLon,
  { now, unit, speedKt }: LegTerms,
): [length: string, courses: string] {
  const { nm, course } = measureLeg(from, to, now);
  return [
    joinKnown(formatDistance(nm, unit), formatTimeEnRoute(nm, speedKt)),
    `${formatBearing(course)} / ${formatBearing(measureLeg(to, from, now).course)}`,
  ];
}

import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { distanceNm } from '@/utils/geodesy';
import { type TimedPlace, timedPointsAlong } from '@/utils/timedPath';
import type { Span } from '@/utils/weather/schedule';

export interface TripPoint extends TimedPlace {
  /** From the start, along the way. */
  nm: number;
}

export interface Trip {
  /** At most `STEP_NM` apart. */
  points: TripPoint[];
  /** Null is any. */
  altitudeFt: number | null;
  isAirborne: boolean;
  now: number;
}

export const STEP_NM = 5;

/** Nobody leaves on the minute, so each place is judged for this long before and after. */
export const SLACK_MS = 30 * MINUTE_MS;

/** A trainer's, until the pilot gives a cruise speed. */
export const ASSUMED_KT = 100;

/** The least that an instrument departure asks for. */
const CLIMB_FT_PER_NM = 200;

export const spanAround = (at: number, now: number): Span => ({
  from: Math.max(now, at - SLACK_MS),
  to: at + SLACK_MS,
});

export const overlaps = (a: Span, b: Span): boolean => a.from <= b.to && a.to > b.from;

function withDistances<Place extends LatLon>(path: Place[]): (Place & { nm: number })[] {
  let nm = 0;
  return path.map((place, index) => ({
    ...place,
    nm: (nm += distanceNm(path[index - 1] ?? place, place)),
  }));
}

export const inStillAir = (path: LatLon[], departAt: number, speedKt: number): TimedPlace[] =>
  withDistances(path).map(({ lat, lon, nm }) => ({
    lat,
    lon,
    at: departAt + (nm / speedKt) * HOUR_MS,
  }));

export const tripPoints = (path: TimedPlace[]): TripPoint[] =>
  withDistances(timedPointsAlong(path, STEP_NM));

/** When a distance along the way is reached. */
export function timeAlong(points: TripPoint[], nm: number): number {
  let [low, high] = [0, points.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (points[middle].nm < nm) low = middle;
    else high = middle;
  }
  return points[nm - points[low].nm < points[high].nm - nm ? low : high].at;
}

/** Nearer to either end than a climb from sea level takes, the airplane may be at any height. */
export function isCruising({ nm }: TripPoint, { points, altitudeFt }: Trip): boolean {
  const fromEndNm = Math.min(nm, points[points.length - 1].nm - nm);
  return fromEndNm * CLIMB_FT_PER_NM > (altitudeFt ?? Infinity);
}

/** When a place is reached by flying on from the end, at the trip's mean speed. */
export function arrivalAt(place: LatLon, { points }: Trip): number {
  const end = points[points.length - 1];
  const msPerNm = end.nm > 0 ? (end.at - points[0].at) / end.nm : HOUR_MS / ASSUMED_KT;
  return end.at + msPerNm * distanceNm(end, place);
}

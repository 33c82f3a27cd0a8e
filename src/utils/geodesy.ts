import { EARTH_RADIUS_NM, RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { LatLon, TrueDeg } from '@/models/geo';
import { trueDeg, wrap180 } from './angles';

/** Haversine, unrounded. */
export function distanceNm(from: LatLon, to: LatLon): number {
  const halfChord =
    Math.sin(((to.lat - from.lat) * RAD) / 2) ** 2 +
    Math.cos(from.lat * RAD) *
      Math.cos(to.lat * RAD) *
      Math.sin(((to.lon - from.lon) * RAD) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(Math.min(1, halfChord)));
}

export function initialBearing(from: LatLon, to: LatLon): TrueDeg {
  const fromLat = from.lat * RAD;
  const toLat = to.lat * RAD;
  const lonStep = (to.lon - from.lon) * RAD;
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return trueDeg(Math.atan2(east, north) / RAD);
}

export function destination(from: LatLon, bearing: TrueDeg, nm: number): LatLon {
  const arc = nm / EARTH_RADIUS_NM;
  const fromLat = from.lat * RAD;
  const sinLat =
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing * RAD);
  const lonStep = Math.atan2(
    Math.sin(bearing * RAD) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, sinLat))) / RAD,
    lon: wrap180(from.lon + lonStep / RAD),
  };
}

/** The great circle cut into equal steps, both ends included. */
export function greatCirclePoints(from: LatLon, to: LatLon, steps: number): LatLon[] {
  const bearing = initialBearing(from, to);
  const stepNm = distanceNm(from, to) / steps;
  return Array.from({ length: steps + 1 }, (_, step) => destination(from, bearing, step * stepNm));
}

/** How far a place lies from the great circle through a course: positive to the right of it. */
export function crossTrackNm(from: LatLon, to: LatLon, place: LatLon): number {
  // Measured from the far end, where the bearing to `place` is well defined as the course begins.
  const offCourse = (initialBearing(to, from) - initialBearing(to, place)) * RAD;
  const arc = distanceNm(to, place) / EARTH_RADIUS_NM;
  return EARTH_RADIUS_NM * Math.asin(Math.sin(arc) * Math.sin(offCourse));
}

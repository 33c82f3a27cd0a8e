import { EARTH_RADIUS_NM, RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { Bounds, LatLon, LonLatRing } from '@/models/geo';
import { wrap180, wrap360 } from './angles';
import { unwrapRing } from './unwrapRing';
import { polygonContains } from './polygon';

export function lonSpan({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

const spansLon = (bounds: Bounds, lon: number): boolean =>
  wrap360(lon - bounds.west) <= lonSpan(bounds);

export function boundsContain(bounds: Bounds, { lat, lon }: LatLon): boolean {
  return lat >= bounds.south && lat <= bounds.north && spansLon(bounds, lon);
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return a.south <= b.north && b.south <= a.north && (spansLon(a, b.west) || spansLon(b, a.west));
}

export function boundsCentre(bounds: Bounds): LatLon {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: wrap180(bounds.west + lonSpan(bounds) / 2),
  };
}

/** The smallest box that holds every place within the radius. */
export function boundsAround({ lat, lon }: LatLon, radiusNm: number): Bounds {
  const arc = radiusNm / EARTH_RADIUS_NM;
  const south = Math.max(-90, lat - arc / RAD);
  const north = Math.min(90, lat + arc / RAD);
  if (south === -90 || north === 90) return { west: -180, south, east: 180, north };
  const lonReach = Math.asin(Math.sin(arc) / Math.cos(lat * RAD)) / RAD;
  return { west: wrap180(lon - lonReach), south, east: wrap180(lon + lonReach), north };
}

/** For rings less than 180° wide, which may cross 180°. */
export function ringContains(ring: LonLatRing, { lat, lon }: LatLon): boolean {
  if (ring.length < 3) return false;
  const { originLon, corners } = unwrapRing(ring);
  return polygonContains(corners, { x: wrap180(lon - originLon), y: lat });
}

/** Whether a package has data for a place. One with no bounds is not tied to any. */
export function covers(
  { bounds, outline }: { bounds: Bounds | null; outline?: LonLatRing },
  place: LatLon,
): boolean {
  return (
    bounds !== null && boundsContain(bounds, place) && (!outline || ringContains(outline, place))
  );
}

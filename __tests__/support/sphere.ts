import { Geodesic } from 'geographiclib-geodesic';
import type { LatLon } from '@/models/geo';

/** GeographicLib on the app's sphere, in nautical miles: the oracle for our own geodesy. */
const sphere = new Geodesic.Geodesic(3440.065, 0);

export function between(from: LatLon, to: LatLon) {
  const { s12, azi1 } = sphere.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { nm: s12!, trueDeg: azi1! };
}

export function travel(from: LatLon, trueDeg: number, nm: number) {
  const { lat2, lon2 } = sphere.Direct(from.lat, from.lon, trueDeg, nm);
  return { lat: lat2!, lon: lon2! };
}

export const angleBetween = (a: number, b: number) =>
  Math.abs(((((a - b) % 360) + 540) % 360) - 180);

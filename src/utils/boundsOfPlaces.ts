import type { Bounds, LatLon } from '@/models/geo';
import { wrap180 } from './angles';

/** For places less than 180° apart, which may lie on both sides of 180°. */
export function boundsOfPlaces(places: LatLon[]): Bounds {
  const origin = places[0].lon;
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of places) {
    const unwrapped = lon - 360 * Math.round((lon - origin) / 360);
    box.west = Math.min(box.west, unwrapped);
    box.east = Math.max(box.east, unwrapped);
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
  }
  const wrapped = (lon: number): number => (Math.abs(lon) > 180 ? wrap180(lon) : lon);
  return { ...box, west: wrapped(box.west), east: wrapped(box.east) };
}

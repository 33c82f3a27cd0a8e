import type { Advisory } from '@/models/advisories';
import type { LonLatRing } from '@/models/geo';
import { wrap180 } from '../angles';
import { polygonOf } from './tfrAreas';

/** The sources leave rings open and run longitudes past 180°. Null if any point is not a place. */
export function advisoryShape(points: LonLatRing, isLine = false): Advisory['shape'] {
  if (!points.every(([lon, lat]) => Math.abs(lon) <= 360 && Math.abs(lat) <= 90)) return null;
  const coordinates: LonLatRing = points.map(([lon, lat]) => [
    Math.abs(lon) > 180 ? wrap180(lon) : lon,
    lat,
  ]);
  if (!isLine) return polygonOf(coordinates);
  return coordinates.length < 2 ? null : { type: 'LineString', coordinates };
}

export function pointsOf({ shape }: Pick<Advisory, 'shape'>): LonLatRing {
  if (!shape) return [];
  return shape.type === 'Polygon' ? shape.coordinates[0] : shape.coordinates;
}

import { RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { Bounds, LatLon } from '@/models/geo';
import type { SqlValue } from '@/models/ports';

// The app's SQLite has no R*Tree, so places are indexed by strip of latitude, then longitude.
const BANDS_PER_DEGREE = 4;

export interface SqlCondition {
  sql: string;
  values: SqlValue[];
}

export const latitudeBand = (lat: number): number => Math.floor(lat * BANDS_PER_DEGREE);

/** The dot product of two of these falls as the places part, so SQL can order by distance. */
export function unitVector({ lat, lon }: LatLon): [x: number, y: number, z: number] {
  const across = Math.cos(lat * RAD);
  return [across * Math.cos(lon * RAD), across * Math.sin(lon * RAD), Math.sin(lat * RAD)];
}

/** For a table indexed on (band, lon). It reaches up to a band past the north and south edges. */
export function withinBands({ west, south, east, north }: Bounds): SqlCondition {
  const bands: number[] = [];
  for (let band = latitudeBand(south); band <= latitudeBand(north); band++) bands.push(band);
  return {
    sql: `band IN (${bands.join()}) AND (lon >= ? ${west <= east ? 'AND' : 'OR'} lon <= ?)`,
    values: [west, east],
  };
}

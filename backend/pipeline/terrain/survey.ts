import type { Bounds } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import type { Georeference } from '../chart/georeference';

export const VOID_POST = -32768;

/** One grid of elevations. Its posts stand in the middle of its pixels. */
export interface Survey extends Georeference {
  /** Whole metres, row by row from the top. */
  read(): Promise<Int16Array>;
}

/** A plain grid of latitude and longitude, whose pixels fill the bounds. */
export function degreeGrid(bounds: Bounds, width: number, height: number): Georeference {
  const { west, south, east, north } = bounds;
  const middle = (west + east) / 2;
  return {
    width,
    height,
    toPlane: ({ lat, lon }) => ({
      x: (0.5 + wrap180(lon - middle) / (east - west)) * width,
      y: ((north - lat) / (north - south)) * height,
    }),
    toGround: ({ x, y }) => ({
      lat: north - (y / height) * (north - south),
      lon: wrap180(west + (x / width) * (east - west)),
    }),
  };
}

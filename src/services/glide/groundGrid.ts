import { TILE_PIXELS } from '@/constants/packageKinds';
import { EARTH_RADIUS_NM, RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { LatLon, Point } from '@/models/geo';

/** The height pixel at each point of the Mercator square. A pixel holds the highest ground in it. */
export type ReadHeights = (points: Point[], zoom: number) => Promise<number[]>;

/** The terrain's pixels at one zoom, near one place. */
export interface GroundGrid {
  zoom: number;
  /** Pixels across the Mercator square. */
  side: number;
  pixelNm: number;
}

/** The finest grid in which a distance spans no more than so many pixels. */
export function gridSpanning(
  { lat }: LatLon,
  distanceNm: number,
  { mostPixels, finestZoom }: Record<'mostPixels' | 'finestZoom', number>,
): GroundGrid {
  const worldNm = 2 * Math.PI * EARTH_RADIUS_NM * Math.cos(lat * RAD);
  const fitting = Math.floor(Math.log2((worldNm * mostPixels) / distanceNm / TILE_PIXELS));
  const zoom = Math.max(0, Math.min(finestZoom, fitting));
  const side = 2 ** zoom * TILE_PIXELS;
  return { zoom, side, pixelNm: worldNm / side };
}

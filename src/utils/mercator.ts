import { TILE_PIXELS } from '@/constants/packageKinds';
import { RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { GroundProjection } from '@/models/geo';
import { wrap180 } from './angles';
import { clamp } from './clamp';

const MAX_LATITUDE = 85.0511287798;

/** Web Mercator on the unit square: x runs east from 180°W and y runs south, as tiles do. */
export const mercator: GroundProjection = {
  toPlane: ({ lat, lon }) => ({
    x: (lon + 180) / 360,
    y: 0.5 - Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RAD)) / (2 * Math.PI),
  }),
  toGround: ({ x, y }) => ({
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RAD,
    lon: wrap180(x * 360 - 180),
  }),
};

/** Screen points across the whole world. */
export const scaleAtZoom = (zoom: number): number => TILE_PIXELS * 2 ** zoom;
export const zoomOfScale = (scale: number): number => Math.log2(scale / TILE_PIXELS);

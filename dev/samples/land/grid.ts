import type { Bounds, LatLon, Point } from '@/models/geo';
import { mercator } from '@/utils/mercator';

export const LAND_BOUNDS: Bounds = { west: -124, south: 46.5, east: -121, north: 48.85 };

/** Cells across the Mercator square. */
export const GRID_SCALE = 2 ** 18;
export const CELL_M = 103;

const corner = (place: LatLon, round: (cells: number) => number): Point => {
  const { x, y } = mercator.toPlane(place);
  return { x: round(x * GRID_SCALE), y: round(y * GRID_SCALE) };
};

export const GRID_ORIGIN = corner({ lat: LAND_BOUNDS.north, lon: LAND_BOUNDS.west }, Math.floor);
const GRID_END = corner({ lat: LAND_BOUNDS.south, lon: LAND_BOUNDS.east }, Math.ceil);
export const COLUMNS = GRID_END.x - GRID_ORIGIN.x;
export const ROWS = GRID_END.y - GRID_ORIGIN.y;

export function toGrid(place: LatLon): Point {
  const { x, y } = mercator.toPlane(place);
  return { x: x * GRID_SCALE - GRID_ORIGIN.x, y: y * GRID_SCALE - GRID_ORIGIN.y };
}

export const fromGrid = ({ x, y }: Point): LatLon =>
  mercator.toGround({ x: (x + GRID_ORIGIN.x) / GRID_SCALE, y: (y + GRID_ORIGIN.y) / GRID_SCALE });

import type { LatLon } from '@/models/geo';

/** From 0 to 1, and always the same for the same two whole numbers. */
export function chance(x: number, y: number): number {
  let mixed = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  mixed = Math.imul(mixed ^ (mixed >>> 13), 1274126177);
  return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
}

const PERIOD = 128;
let slopes: Record<'x' | 'y', Float32Array> | undefined;

function makeSlopes(): Record<'x' | 'y', Float32Array> {
  const angles = Float32Array.from({ length: PERIOD ** 2 }, (_, at) => chance(at, 7) * 2 * Math.PI);
  return { x: angles.map(Math.cos), y: angles.map(Math.sin) };
}

function slopeAt(column: number, row: number, dx: number, dy: number): number {
  const at = (row & (PERIOD - 1)) * PERIOD + (column & (PERIOD - 1));
  slopes ??= makeSlopes();
  return slopes.x[at] * dx + slopes.y[at] * dy;
}

/** Gradient noise, from about -1 to 1, with one swell to a unit. */
export function swell(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const dx = x - column;
  const dy = y - row;
  const across = dx * dx * (3 - 2 * dx);
  const down = dy * dy * (3 - 2 * dy);
  const top =
    slopeAt(column, row, dx, dy) * (1 - across) + slopeAt(column + 1, row, dx - 1, dy) * across;
  const bottom =
    slopeAt(column, row + 1, dx, dy - 1) * (1 - across) +
    slopeAt(column + 1, row + 1, dx - 1, dy - 1) * across;
  return 1.5 * (top + (bottom - top) * down);
}

/** Bends a line of a few places as a river or a shore bends. */
export function meandering(places: LatLon[], swingDeg: number): LatLon[] {
  return places.slice(1).flatMap((to, index) => {
    const from = places[index];
    const steps = Math.ceil(Math.hypot(to.lat - from.lat, to.lon - from.lon) / 0.004);
    return Array.from({ length: steps }, (_, step) => {
      const lat = from.lat + ((to.lat - from.lat) * step) / steps;
      const lon = from.lon + ((to.lon - from.lon) * step) / steps;
      return {
        lat: lat + swingDeg * swell(lon * 45, lat * 60),
        lon: lon + 1.5 * swingDeg * swell(lon * 45 + 31, lat * 60 + 17),
      };
    });
  });
}

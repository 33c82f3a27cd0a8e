import type { Bounds } from '@/models/geo';

/** Pieces have their edges on those of the squares that every request is rounded to. */
const EDGE_DEG = 1;

export type Corner = Pick<Bounds, 'west' | 'south'>;

const edgeBelow = (degrees: number, sizeDeg: number): number =>
  EDGE_DEG + sizeDeg * Math.floor((degrees - EDGE_DEG) / sizeDeg);

/** The name of the piece of this size that holds a corner. */
export const pieceName = (sizeDeg: number, { west, south }: Corner): string =>
  [sizeDeg, edgeBelow(west, sizeDeg), edgeBelow(south, sizeDeg)].join('/');

/** The south-west corners of the pieces that cover a box, which may not cross 180°. */
export function cornersOver({ west, south, east, north }: Bounds, sizeDeg: number): Corner[] {
  const corners: Corner[] = [];
  for (let lat = edgeBelow(south, sizeDeg); lat < north; lat += sizeDeg) {
    for (let lon = edgeBelow(west, sizeDeg); lon < east; lon += sizeDeg) {
      corners.push({ west: lon, south: lat });
    }
  }
  return corners;
}

export const boundsFrom = ({ west, south }: Corner, sizeDeg: number): Bounds => ({
  west,
  south,
  east: west + sizeDeg,
  north: south + sizeDeg,
});

import { TILE_PIXELS } from '@/constants/packageKinds';
import * as pixel from '@/utils/heightPixel';
import { mercator } from '@/utils/mercator';
import type { TileAddress } from '../tileArchive';
import { VOID_POST, type Survey } from './survey';

// Bound once: through tsx, each use of an import is a getter's call, and these run per pixel.
const { heightPixel, overlaid, UNCOVERED, VOID } = pixel;
const [SIDE, UNSURVEYED] = [TILE_PIXELS, VOID_POST];

// Across this many pixels a projection is straight to within a small part of a post.
const PATCH = 16;
const KNOTS = SIDE / PATCH + 1;
// A post this near an edge counts on both sides, so that rounding cannot drop it from both.
const ON_EDGE = 1e-5;

/** One height pixel for each pixel of a tile. */
export type HeightTile = Uint32Array;

export const emptyTile = (): HeightTile => new Uint32Array(SIDE * SIDE);

/** Where each corner of each patch of the tile lies in the survey. */
function knotsOf(survey: Survey, { z, x, y }: TileAddress): { x: number; y: number }[] {
  return Array.from({ length: KNOTS * KNOTS }, (_, at) => {
    // Just short of the edge, so that 180° east does not become 180° west.
    const across = Math.min((at % KNOTS) / (KNOTS - 1), 1 - 1e-9);
    const down = Math.floor(at / KNOTS) / (KNOTS - 1);
    return survey.toPlane(mercator.toGround({ x: (x + across) / 2 ** z, y: (y + down) / 2 ** z }));
  });
}

/** Gives each pixel the highest post that stands in it or, if none does, the nearest post. */
export function drawSurvey(
  tile: HeightTile,
  address: TileAddress,
  survey: Survey,
  posts: Int16Array,
): void {
  const { width, height } = survey;
  const knots = knotsOf(survey, address);
  const xs = new Float64Array((PATCH + 1) ** 2);
  const ys = new Float64Array((PATCH + 1) ** 2);

  function highestUnder(corner: number): number {
    const below = corner + PATCH + 1;
    const left = Math.min(xs[corner], xs[corner + 1], xs[below], xs[below + 1]);
    const right = Math.max(xs[corner], xs[corner + 1], xs[below], xs[below + 1]);
    const top = Math.min(ys[corner], ys[corner + 1], ys[below], ys[below + 1]);
    const bottom = Math.max(ys[corner], ys[corner + 1], ys[below], ys[below + 1]);
    const nearestColumn = Math.floor((left + right) / 2);
    const nearestRow = Math.floor((top + bottom) / 2);
    const firstColumn = Math.max(0, Math.min(nearestColumn, Math.ceil(left - 0.5 - ON_EDGE)));
    const lastColumn = Math.min(
      width - 1,
      Math.max(nearestColumn, Math.floor(right - 0.5 + ON_EDGE)),
    );
    const firstRow = Math.max(0, Math.min(nearestRow, Math.ceil(top - 0.5 - ON_EDGE)));
    const lastRow = Math.min(height - 1, Math.max(nearestRow, Math.floor(bottom - 0.5 + ON_EDGE)));
    let highest = UNCOVERED;
    let voids = 0;
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const metres = posts[row * width + column];
        if (metres === UNSURVEYED) voids = VOID;
        else highest = Math.max(highest, heightPixel(metres));
      }
    }
    return highest | voids;
  }

  function drawPatch(patchX: number, patchY: number): void {
    const [a, b, c, d] = [0, 1, KNOTS, KNOTS + 1].map(
      (step) => knots[patchY * KNOTS + patchX + step],
    );
    const isInside =
      Math.max(a.x, b.x, c.x, d.x) >= 0 &&
      Math.min(a.x, b.x, c.x, d.x) <= width &&
      Math.max(a.y, b.y, c.y, d.y) >= 0 &&
      Math.min(a.y, b.y, c.y, d.y) <= height;
    if (!isInside) return;
    for (let at = 0; at < xs.length; at++) {
      const across = (at % (PATCH + 1)) / PATCH;
      const down = Math.floor(at / (PATCH + 1)) / PATCH;
      xs[at] = (a.x + (b.x - a.x) * across) * (1 - down) + (c.x + (d.x - c.x) * across) * down;
      ys[at] = (a.y + (b.y - a.y) * across) * (1 - down) + (c.y + (d.y - c.y) * across) * down;
    }
    for (let y = 0; y < PATCH; y++) {
      const start = (patchY * PATCH + y) * SIDE + patchX * PATCH;
      for (let x = 0; x < PATCH; x++) {
        tile[start + x] = overlaid(tile[start + x], highestUnder(y * (PATCH + 1) + x));
      }
    }
  }

  for (let y = 0; y < KNOTS - 1; y++) for (let x = 0; x < KNOTS - 1; x++) drawPatch(x, y);
}

/** Halves a child into its quarter of the parent, keeping the highest of each four, and any void. */
export function reduceInto(parent: HeightTile, child: HeightTile, { x, y }: TileAddress): void {
  const half = SIDE / 2;
  for (let row = 0; row < half; row++) {
    const start = ((y & 1) * half + row) * SIDE + (x & 1) * half;
    for (let column = 0, at = 2 * row * SIDE; column < half; column++, at += 2) {
      const below = at + SIDE;
      const voids = (child[at] | child[at + 1] | child[below] | child[below + 1]) & VOID;
      parent[start + column] =
        Math.max(child[at], child[at + 1], child[below], child[below + 1]) | voids;
    }
  }
}

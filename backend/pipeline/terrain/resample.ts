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

/** For each pixel of a patch, the first and last post under it along one of the survey's axes. */
interface Spans {
  first: Int32Array;
  last: Int32Array;
}

const emptySpans = (): Spans => ({
  first: new Int32Array(PATCH * PATCH),
  last: new Int32Array(PATCH * PATCH),
});

/**
 * The patch's first line of pixels runs from `a` to `b` on the axis, and its last from `c` to `d`.
 * Returns the step from one line's spans to the next: 0 on a grid of degrees, where all are alike.
 */
function fillSpans({ first, last }: Spans, [a, b, c, d]: number[], postCount: number): number {
  const place = (along: number, line: number): number =>
    (a + ((b - a) * along) / PATCH) * (1 - line / PATCH) +
    (c + ((d - c) * along) / PATCH) * (line / PATCH);
  const lines = a === c && b === d ? 1 : PATCH;
  for (let line = 0, at = 0; line < lines; line++) {
    let [nearStart, farStart] = [place(0, line), place(0, line + 1)];
    for (let along = 1; along <= PATCH; along++, at++) {
      const nearEnd = place(along, line);
      const farEnd = place(along, line + 1);
      const low = Math.min(nearStart, farStart, nearEnd, farEnd);
      const high = Math.max(nearStart, farStart, nearEnd, farEnd);
      const nearest = Math.floor((low + high) / 2);
      first[at] = Math.max(0, Math.min(nearest, Math.ceil(low - 0.5 - ON_EDGE)));
      last[at] = Math.min(postCount - 1, Math.max(nearest, Math.floor(high - 0.5 + ON_EDGE)));
      nearStart = nearEnd;
      farStart = farEnd;
    }
  }
  return lines === 1 ? 0 : PATCH;
}

const reaches = (corners: number[], postCount: number): boolean =>
  Math.max(...corners) >= 0 && Math.min(...corners) <= postCount;

/** Gives each pixel the highest post that stands in it or, if none does, the nearest post. */
export function drawSurvey(
  tile: HeightTile,
  address: TileAddress,
  survey: Survey,
  posts: Int16Array,
): void {
  const { width, height } = survey;
  const knots = knotsOf(survey, address);
  const [columns, rows] = [emptySpans(), emptySpans()];

  function highestUnder(columnSpan: number, rowSpan: number): number {
    let highest = UNCOVERED;
    let voids = 0;
    for (let row = rows.first[rowSpan]; row <= rows.last[rowSpan]; row++) {
      for (let column = columns.first[columnSpan]; column <= columns.last[columnSpan]; column++) {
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
    const xs = [a.x, b.x, c.x, d.x];
    const ys = [a.y, c.y, b.y, d.y];
    if (!reaches(xs, width) || !reaches(ys, height)) return;
    const columnStep = fillSpans(columns, xs, width);
    const rowStep = fillSpans(rows, ys, height);
    for (let y = 0; y < PATCH; y++) {
      const start = (patchY * PATCH + y) * SIDE + patchX * PATCH;
      for (let x = 0; x < PATCH; x++) {
        const highest = highestUnder(y * columnStep + x, x * rowStep + y);
        tile[start + x] = overlaid(tile[start + x], highest);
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

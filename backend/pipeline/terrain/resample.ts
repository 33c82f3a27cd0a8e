import { TILE_PIXELS } from '@/constants/packageKinds';
import * as pixel from '@/utils/heightPixel';
import { mercator } from '@/utils/mercator';
import type { TileAddress } from '../tileArchive';
import { VOID_POST, type Survey } from './survey';

// Bound once: through tsx, each use of an import is a getter's call, as each use of a global is
// in Jest, and these run per pixel.
const { heightPixel, overlaid, UNCOVERED, VOID } = pixel;
const { ceil, floor, max, min } = Math;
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
    const across = min((at % KNOTS) / (KNOTS - 1), 1 - 1e-9);
    const down = floor(at / KNOTS) / (KNOTS - 1);
    return survey.toPlane(mercator.toGround({ x: (x + across) / 2 ** z, y: (y + down) / 2 ** z }));
  });
}

/** For each pixel of a patch, the first and last post under it along one of the survey's axes. */
interface Spans {
  first: Int32Array;
  last: Int32Array;
  /** From one line's spans to the next: 0 on a grid of degrees, where all are alike. */
  step: number;
}

const emptySpans = (): Spans => ({
  first: new Int32Array(PATCH * PATCH),
  last: new Int32Array(PATCH * PATCH),
  step: 0,
});

const placeOn = (a: number, b: number, c: number, d: number, along: number, line: number): number =>
  (a + ((b - a) * along) / PATCH) * (1 - line / PATCH) +
  (c + ((d - c) * along) / PATCH) * (line / PATCH);

/** The patch's first line of pixels runs from `a` to `b` on the axis, and its last from `c` to `d`. */
function fillSpans(spans: Spans, [a, b, c, d]: number[], postCount: number): void {
  const { first, last } = spans;
  const lines = a === c && b === d ? 1 : PATCH;
  for (let line = 0, at = 0; line < lines; line++) {
    let nearStart = placeOn(a, b, c, d, 0, line);
    let farStart = placeOn(a, b, c, d, 0, line + 1);
    for (let along = 1; along <= PATCH; along++, at++) {
      const nearEnd = placeOn(a, b, c, d, along, line);
      const farEnd = placeOn(a, b, c, d, along, line + 1);
      const low = min(nearStart, farStart, nearEnd, farEnd);
      const high = max(nearStart, farStart, nearEnd, farEnd);
      const nearest = floor((low + high) / 2);
      first[at] = max(0, min(nearest, ceil(low - 0.5 - ON_EDGE)));
      last[at] = min(postCount - 1, max(nearest, floor(high - 0.5 + ON_EDGE)));
      nearStart = nearEnd;
      farStart = farEnd;
    }
  }
  spans.step = lines === 1 ? 0 : PATCH;
}

const reaches = (corners: number[], postCount: number): boolean =>
  max(...corners) >= 0 && min(...corners) <= postCount;

/** The height pixel for a block of posts, given by its first and last column and row. */
function highestIn(
  posts: Int16Array,
  width: number,
  left: number,
  right: number,
  top: number,
  bottom: number,
): number {
  let highest = UNCOVERED;
  let voids = 0;
  for (let row = top; row <= bottom; row++) {
    for (let column = left; column <= right; column++) {
      const metres = posts[row * width + column];
      if (metres === UNSURVEYED) voids = VOID;
      else highest = max(highest, heightPixel(metres));
    }
  }
  return highest | voids;
}

function drawPatch(
  tile: HeightTile,
  corner: number,
  posts: Int16Array,
  width: number,
  columns: Spans,
  rows: Spans,
): void {
  const { first: lefts, last: rights, step: columnStep } = columns;
  const { first: tops, last: bottoms, step: rowStep } = rows;
  for (let y = 0; y < PATCH; y++) {
    for (let x = 0, at = corner + y * SIDE; x < PATCH; x++, at++) {
      const column = y * columnStep + x;
      const row = x * rowStep + y;
      const highest = highestIn(
        posts,
        width,
        lefts[column],
        rights[column],
        tops[row],
        bottoms[row],
      );
      tile[at] = tile[at] === UNCOVERED ? highest : overlaid(tile[at], highest);
    }
  }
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
  const [columns, rows] = [emptySpans(), emptySpans()];

  for (let y = 0; y < KNOTS - 1; y++) {
    for (let x = 0; x < KNOTS - 1; x++) {
      const [a, b, c, d] = [0, 1, KNOTS, KNOTS + 1].map((step) => knots[y * KNOTS + x + step]);
      const xs = [a.x, b.x, c.x, d.x];
      const ys = [a.y, c.y, b.y, d.y];
      if (!reaches(xs, width) || !reaches(ys, height)) continue;
      fillSpans(columns, xs, width);
      fillSpans(rows, ys, height);
      drawPatch(tile, (y * SIDE + x) * PATCH, posts, width | 0, columns, rows);
    }
  }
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
        max(child[at], child[at + 1], child[below], child[below + 1]) | voids;
    }
  }
}

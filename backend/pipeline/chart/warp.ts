import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Point } from '@/models/geo';
import { mercator } from '@/utils/mercator';
import type { TileAddress } from '../tileArchive';
import { pixelBox, type Patch } from './pixelBox';
import type { Sheet } from './sheet';

const SIDE = TILE_PIXELS;

// The projection is computed on a grid and interpolated between, which errs by under 0.05 px.
const CELL_PX = 32;
const CELLS = SIDE / CELL_PX;

// Positions on a patch are counted in 65,536ths of a pixel, which keeps the inner loop in integers.
const ONE = 0x10000;

/** Mixes two pairs of channels, each held as 0x00AA00BB, in 256ths with one multiplication. */
const mix = (from: number, to: number, share: number): number =>
  (from + ((Math.imul(to - from, share) + 0x800080) >> 8)) & 0xff00ff;

/** The color between four pixels, of which `first` is the top left. 0 unless all are opaque. */
function blend(
  pixels: Int32Array,
  first: number,
  width: number,
  across: number,
  down: number,
): number {
  const below = (first + width) | 0;
  const topLeft = pixels[first];
  const topRight = pixels[(first + 1) | 0];
  const bottomLeft = pixels[below];
  const bottomRight = pixels[(below + 1) | 0];
  if ((topLeft & topRight & bottomLeft & bottomRight) >= 0) return 0;
  if (((topLeft ^ topRight) | (topLeft ^ bottomLeft) | (topLeft ^ bottomRight)) === 0)
    return topLeft;

  const top = mix(topLeft & 0xff00ff, topRight & 0xff00ff, across);
  const bottom = mix(bottomLeft & 0xff00ff, bottomRight & 0xff00ff, across);
  // As red pairs with blue, the top's green pairs with the bottom's.
  const leftGreens = ((topLeft >> 8) & 0xff) | ((bottomLeft << 8) & 0xff0000);
  const rightGreens = ((topRight >> 8) & 0xff) | ((bottomRight << 8) & 0xff0000);
  const greens = mix(leftGreens, rightGreens, across);
  return mix(top, bottom, down) | (mix(greens & 0xff, greens >> 16, down) << 8) | 0xff000000;
}

/**
 * Paints one row of a cell from a line across the patch. Sampling is bilinear, but takes the nearest
 * pixel at the face's edge, so that nothing beyond it bleeds in.
 */
function paintSpan(tile: Int32Array, start: number, patch: Patch, from: Point, to: Point): void {
  const { pixels } = patch;
  const width = patch.width | 0;
  const height = patch.height | 0;
  const stepX = Math.round(((to.x - from.x) / CELL_PX) * ONE) | 0;
  const stepY = Math.round(((to.y - from.y) / CELL_PX) * ONE) | 0;
  let x = Math.round((from.x - patch.left - 0.5) * ONE + stepX / 2) | 0;
  let y = Math.round((from.y - patch.top - 0.5) * ONE + stepY / 2) | 0;

  for (let at = start | 0, end = (start + CELL_PX) | 0; at < end; at++) {
    const column = x >> 16;
    const row = y >> 16;
    const isInside = (column | row | (width - 2 - column) | (height - 2 - row)) >= 0;
    const first = (Math.imul(row, width) + column) | 0;
    let color = isInside ? blend(pixels, first, width, (x >> 8) & 255, (y >> 8) & 255) : 0;
    if (color === 0) color = pixelAt(patch, (x + ONE / 2) >> 16, (y + ONE / 2) >> 16) | 0;
    if (color < 0) tile[at] = color | 0xff000000;
    x = (x + stepX) | 0;
    y = (y + stepY) | 0;
  }
}

function pixelAt({ pixels, width, height }: Patch, column: number, row: number): number {
  const isInside = column >= 0 && row >= 0 && column < width && row < height;
  return isInside ? pixels[row * width + column] : 0;
}

function paintRow(tile: Int32Array, row: number, grid: Point[], patch: Patch): void {
  const firstNode = Math.floor(row / CELL_PX) * (CELLS + 1);
  const down = ((row % CELL_PX) + 0.5) / CELL_PX;
  let from: Point | undefined;
  for (let node = 0; node <= CELLS; node++) {
    const above = grid[firstNode + node];
    const below = grid[firstNode + node + CELLS + 1];
    const to = { x: above.x + (below.x - above.x) * down, y: above.y + (below.y - above.y) * down };
    if (from) paintSpan(tile, row * SIDE + (node - 1) * CELL_PX, patch, from, to);
    from = to;
  }
}

/** Where the corners of a tile's cells fall on a sheet, row by row. */
function gridOn({ image }: Sheet, { z, x, y }: TileAddress): Point[] {
  return Array.from({ length: (CELLS + 1) ** 2 }, (_, node) =>
    image.toPlane(
      mercator.toGround({
        x: (x + (node % (CELLS + 1)) / CELLS) / 2 ** z,
        y: (y + Math.floor(node / (CELLS + 1)) / CELLS) / 2 ** z,
      }),
    ),
  );
}

/** Paints the sheets' faces on a blank Web Mercator tile, the last on top. Null if none shows. */
export function warpTile(
  sheets: Sheet[],
  address: TileAddress,
  tile: Int32Array,
): Int32Array | null {
  for (const sheet of sheets) {
    const grid = gridOn(sheet, address);
    const patch = sheet.read(pixelBox(grid, 1));
    if (patch) for (let row = 0; row < SIDE; row++) paintRow(tile, row, grid, patch);
  }
  for (let at = 0; at < tile.length; at++) if (tile[at] !== 0) return tile;
  return null;
}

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

/** Mixes two colours in 256ths, with red and blue sharing one multiplication. */
function mix(from: number, to: number, share: number): number {
  const rest = 256 - share;
  const redBlue = Math.imul(from & 0xff00ff, rest) + Math.imul(to & 0xff00ff, share) + 0x800080;
  const green = Math.imul(from & 0xff00, rest) + Math.imul(to & 0xff00, share) + 0x8000;
  return ((redBlue >> 8) & 0xff00ff) | ((green >> 8) & 0xff00);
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

  for (let at = start, end = start + CELL_PX; at < end; at++) {
    const column = x >> 16;
    const row = y >> 16;
    let colour = 0;
    if (column >= 0 && row >= 0 && column < width - 1 && row < height - 1) {
      const first = (Math.imul(row, width) + column) | 0;
      const topLeft = pixels[first];
      const topRight = pixels[first + 1];
      const bottomLeft = pixels[first + width];
      const bottomRight = pixels[first + width + 1];
      if ((topLeft & topRight & bottomLeft & bottomRight) < 0) {
        const top = mix(topLeft, topRight, (x >> 8) & 255);
        const bottom = mix(bottomLeft, bottomRight, (x >> 8) & 255);
        colour = mix(top, bottom, (y >> 8) & 255) | 0xff000000;
      }
    }
    if (colour === 0) colour = pixelAt(patch, (x + ONE / 2) >> 16, (y + ONE / 2) >> 16);
    if (colour < 0) tile[at] = colour | 0xff000000;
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

/** One Web Mercator tile of the sheets' faces, the last on top. Null where they show nothing. */
export async function warpTile(sheets: Sheet[], address: TileAddress): Promise<Int32Array | null> {
  let tile: Int32Array | undefined;
  for (const sheet of sheets) {
    const grid = gridOn(sheet, address);
    const patch = await sheet.read(pixelBox(grid, 1));
    if (!patch) continue;
    tile ??= new Int32Array(SIDE * SIDE);
    for (let row = 0; row < SIDE; row++) paintRow(tile, row, grid, patch);
  }
  return tile?.some((pixel) => pixel !== 0) ? tile : null;
}

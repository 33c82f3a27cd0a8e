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

const OPAQUE = 0xff << 24;
const RED_BLUE = 0x00ff00ff;
const GREEN = 0x0000ff00;

/** Mixes two colours in 256ths, with red and blue sharing one multiplication. */
function mix(from: number, to: number, share: number): number {
  const rest = 256 - share;
  const redBlue = Math.imul(from & RED_BLUE, rest) + Math.imul(to & RED_BLUE, share) + 0x800080;
  const green = (from & GREEN) * rest + (to & GREEN) * share + 0x8000;
  return ((redBlue >>> 8) & RED_BLUE) | ((green >>> 8) & GREEN);
}

/** Bilinear, but the nearest pixel at the face's edge, so that nothing beyond it bleeds in. */
function sample({ pixels, width, height }: Patch, x: number, y: number): number {
  const fineX = Math.floor(x * 256 - 127.5);
  const fineY = Math.floor(y * 256 - 127.5);
  const column = fineX >> 8;
  const row = fineY >> 8;
  if (column >= 0 && row >= 0 && column < width - 1 && row < height - 1) {
    const at = row * width + column;
    const topLeft = pixels[at];
    const topRight = pixels[at + 1];
    const bottomLeft = pixels[at + width];
    const bottomRight = pixels[at + width + 1];
    if ((topLeft & topRight & bottomLeft & bottomRight & OPAQUE) === OPAQUE) {
      const top = mix(topLeft, topRight, fineX & 255);
      const bottom = mix(bottomLeft, bottomRight, fineX & 255);
      return mix(top, bottom, fineY & 255) | OPAQUE;
    }
  }
  if (x < 0 || y < 0 || x >= width || y >= height) return 0;
  const nearest = pixels[(y | 0) * width + (x | 0)];
  // The sign bit is set from half alpha up.
  return nearest < 0 ? nearest | OPAQUE : 0;
}

function paintRow(tile: Int32Array, row: number, grid: Point[], patch: Patch): void {
  const firstNode = Math.floor(row / CELL_PX) * (CELLS + 1);
  const down = ((row % CELL_PX) + 0.5) / CELL_PX;
  let startX = 0;
  let startY = 0;
  for (let node = 0, at = row * SIDE; node <= CELLS; node++) {
    const above = grid[firstNode + node];
    const below = grid[firstNode + node + CELLS + 1];
    const endX = above.x + (below.x - above.x) * down - patch.left;
    const endY = above.y + (below.y - above.y) * down - patch.top;
    const stepX = (endX - startX) / CELL_PX;
    const stepY = (endY - startY) / CELL_PX;
    for (let along = 0.5; node > 0 && along < CELL_PX; along++, at++) {
      const colour = sample(patch, startX + stepX * along, startY + stepY * along);
      if (colour !== 0) tile[at] = colour;
    }
    startX = endX;
    startY = endY;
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

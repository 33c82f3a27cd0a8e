import pLimit from 'p-limit';
import sharp from 'sharp';
import { TILE_PIXELS } from '@/constants/packageKinds';
import type { TileAddress } from '../tileArchive';

const SIDE = TILE_PIXELS;
const HALF = SIDE / 2;
const OPAQUE = 0xff << 24;
const RED_BLUE = 0x00ff00ff;

// Effort 2 takes 40% less time than the default of 4, for files that are 4% larger.
export const CHART_WEBP = { quality: 80, effort: 2 };

export const MIN_ZOOM = 2;

/** Tiles under way at once: enough to keep sharp's threads busy. */
const TILES_AT_ONCE = 8;

export interface PyramidPlan {
  /** Whether there may be anything in this tile or below it. */
  reaches(address: TileAddress): boolean;
  /**
   * Stores a tile and gives up its pixels. `fromBelow` is its children at half size, if it has any,
   * and `blank` gives a transparent tile to draw on.
   */
  make(
    address: TileAddress,
    fromBelow: Int32Array | null,
    blank: () => Int32Array,
  ): Promise<Int32Array | null>;
}

export function encodeTile(pixels: Int32Array): Promise<Buffer> {
  const rgba = new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  return sharp(rgba, { raw: { width: SIDE, height: SIDE, channels: 4 } })
    .webp(CHART_WEBP)
    .toBuffer();
}

/** Opaque if any of the four is, so that no seam opens between sheets that only just meet. */
function averageAtEdge(four: number[]): number {
  const shown = four.filter((pixel) => pixel < 0);
  const mean = (shift: number): number =>
    Math.round(shown.reduce((sum, pixel) => sum + ((pixel >> shift) & 255), 0) / shown.length);
  return OPAQUE | (mean(16) << 16) | (mean(8) << 8) | mean(0);
}

function average(a: number, b: number, c: number, d: number): number {
  if ((a | b | c | d) >= 0) return 0;
  if ((a & b & c & d) >= 0) return averageAtEdge([a, b, c, d]);
  const redBlue = (a & RED_BLUE) + (b & RED_BLUE) + (c & RED_BLUE) + (d & RED_BLUE) + 0x20002;
  const green = (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00) + 0x200;
  return OPAQUE | ((redBlue >> 2) & RED_BLUE) | ((green >> 2) & 0xff00);
}

function shrinkInto(parent: Int32Array, corner: number, child: Int32Array): void {
  for (let row = 0; row < HALF; row++) {
    let to = ((corner >> 1) * HALF + row) * SIDE + (corner & 1) * HALF;
    for (let at = 2 * row * SIDE, end = at + SIDE; at < end; at += 2) {
      parent[to++] = average(child[at], child[at + 1], child[at + SIDE], child[at + SIDE + 1]);
    }
  }
}

/** In reading order. */
export const quartersOf = ({ z, x, y }: TileAddress): TileAddress[] =>
  [0, 1, 2, 3].map((corner) => ({ z: z + 1, x: 2 * x + (corner & 1), y: 2 * y + (corner >> 1) }));

/**
 * Makes every tile from the deepest zoom up to MIN_ZOOM, each as soon as its children are done, so
 * that only a few are in memory at a time. Work under way ends before a failure is thrown.
 */
export async function growPyramid(plan: PyramidPlan): Promise<void> {
  const failures: unknown[] = [];
  // A new megabyte for every tile would keep the garbage collector busy.
  const spare: Int32Array[] = [];
  const blank = (): Int32Array => spare.pop()?.fill(0) ?? new Int32Array(SIDE * SIDE);

  async function grow(address: TileAddress): Promise<Int32Array | null> {
    if (!plan.reaches(address)) return null;
    let fromBelow: Int32Array | null = null;
    await Promise.all(
      quartersOf(address).map(async (quarter, corner) => {
        const child = await grow(quarter);
        if (!child) return;
        shrinkInto((fromBelow ??= blank()), corner, child);
        if (spare.length < TILES_AT_ONCE) spare.push(child);
      }),
    );
    if (address.z < MIN_ZOOM) return null;
    const make = async (): Promise<Int32Array | null> => {
      try {
        return failures.length > 0 ? null : await plan.make(address, fromBelow, blank);
      } catch (error) {
        failures.push(error);
        return null;
      }
    };
    // A parent that queued behind all the deepest tiles would hold its pixels until they were done.
    return fromBelow ? make() : inTurn(make);
  }

  const inTurn = pLimit(TILES_AT_ONCE);
  await grow({ z: 0, x: 0, y: 0 });
  if (failures.length > 0) throw failures[0];
}

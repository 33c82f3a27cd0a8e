import { crc32, deflateSync } from 'node:zlib';
import { PIXELS_PER_POINT, type Raster } from './pdf/pdfium';

export interface PageImage {
  png: Uint8Array;
  /** A digest of the drawing, less the margins. */
  revision: string;
}

interface Shade {
  colour: number;
  /** How many pixels of it lie in flat areas, as opposed to the edges of things. */
  flatPixels: number;
  paletteIndex: number;
}

// Smooth edges need no more greys than these at 300 dpi.
const GREYS = [255, 0, 51, 102, 153, 204];
// The most that a channel may change, in a flat tint and on an edge.
const FLAT_TOLERANCE = 4;
const EDGE_TOLERANCE = 26;
const FLAT_RUN_PIXELS = 12;
const FLAT_AREA_PIXELS = 4000;
const PALETTE_LIMIT = 256;

// The dates and page numbers printed here change every cycle.
const SIDE_MARGIN_PT = 16;
const END_MARGIN_PT = 42;

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_INDEXED = 3;

const channels = (colour: number): number[] => [
  colour & 255,
  (colour >> 8) & 255,
  (colour >> 16) & 255,
];

const difference = (a: number, b: number): number =>
  Math.max(
    Math.abs((a & 255) - (b & 255)),
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)),
    Math.abs(((a >> 16) & 255) - ((b >> 16) & 255)),
  );

/** A plate is mostly long runs of one colour, so the work is done by the run and not by the pixel. */
function findRuns(colours: Int32Array): { ends: number[]; runs: Shade[]; shades: Shade[] } {
  const shades = new Map<number, Shade>();
  const ends: number[] = [];
  const runs: Shade[] = [];
  for (let start = 0, end = 0; start < colours.length; start = end) {
    const colour = colours[start];
    while (end < colours.length && colours[end] === colour) end++;
    let shade = shades.get(colour);
    if (!shade) shades.set(colour, (shade = { colour, flatPixels: 0, paletteIndex: 0 }));
    if (end - start >= FLAT_RUN_PIXELS) shade.flatPixels += end - start;
    ends.push(end);
    runs.push(shade);
  }
  return { ends, runs, shades: [...shades.values()] };
}

function choosePalette(shades: Shade[]): number[] {
  const palette = GREYS.map((grey) => grey * 0x010101);
  for (const shade of shades.sort((a, b) => b.flatPixels - a.flatPixels)) {
    let least = Infinity;
    palette.forEach((entry, index) => {
      const away = difference(entry, shade.colour);
      if (away < least) [least, shade.paletteIndex] = [away, index];
    });
    const tolerance = shade.flatPixels >= FLAT_AREA_PIXELS ? FLAT_TOLERANCE : EDGE_TOLERANCE;
    if (least > tolerance && palette.length < PALETTE_LIMIT) {
      shade.paletteIndex = palette.push(shade.colour) - 1;
    }
  }
  return palette;
}

function pngChunk(type: string, data: Uint8Array): Buffer {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  chunk.set(data, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

// sharp takes no ready-made palette, and finding its own costs more than drawing the page.
function indexedPng({ pixels, width, height }: Raster): Buffer {
  const { ends, runs, shades } = findRuns(
    new Int32Array(pixels.buffer, pixels.byteOffset, width * height),
  );
  const palette = choosePalette(shades);
  const bits = palette.length > 16 ? 8 : 4;

  // Each row starts with its filter, none. White is index 0, so paper needs no writing.
  const rowBytes = 1 + Math.ceil((width * bits) / 8);
  const rows = new Uint8Array(rowBytes * height);
  for (let run = 0; run < runs.length; run++) {
    const index = runs[run].paletteIndex;
    if (index === 0) continue;
    const start = run === 0 ? 0 : ends[run - 1];
    let row = 1 + Math.floor(start / width) * rowBytes;
    for (let pixel = start, x = start % width; pixel < ends[run]; pixel++, x++) {
      if (x === width) {
        x = 0;
        row += rowBytes;
      }
      if (bits === 8) rows[row + x] = index;
      else rows[row + (x >> 1)] |= x & 1 ? index : index << 4;
    }
  }

  const header = Buffer.alloc(13);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  header.set([bits, PNG_INDEXED], 8);
  return Buffer.concat([
    PNG_SIGNATURE,
    pngChunk('IHDR', header),
    pngChunk('PLTE', Buffer.from(palette.flatMap(channels))),
    pngChunk('IDAT', deflateSync(rows, { memLevel: 9 })),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

function digest({ pixels, width, height }: Raster): string {
  const side = Math.round(SIDE_MARGIN_PT * PIXELS_PER_POINT);
  const end = Math.round(END_MARGIN_PT * PIXELS_PER_POINT);
  let sum = 0;
  for (let y = end; y < height - end; y++) {
    sum = crc32(pixels.subarray(4 * (y * width + side), 4 * ((y + 1) * width - side)), sum);
  }
  return sum.toString(36);
}

export function encodePage(raster: Raster): PageImage {
  return { png: indexedPng(raster), revision: digest(raster) };
}

import { crc32, deflateSync } from 'node:zlib';
import { PIXELS_PER_POINT, type Raster } from './pdf/pdfium';

export interface PageImage {
  png: Uint8Array;
  /** A digest of the drawing, less the margins. */
  revision: string;
}

interface Shade {
  /** Counted from 0, in the order that the page first shows them. */
  id: number;
  color: number;
  /** How many pixels of this color lie in flat areas, as opposed to the edges of things. */
  flatPixels: number;
  paletteIndex: number;
}

// Smooth edges need no more grays than these at 300 dpi.
const GRAYS = [255, 0, 51, 102, 153, 204];
// The most that a channel may change, in a flat tint and on an edge.
const FLAT_TOLERANCE = 4;
const EDGE_TOLERANCE = 26;
const FLAT_RUN_PIXELS = 12;
const FLAT_AREA_PIXELS = 4000;
const PALETTE_LIMIT = 256;

/** White, as a signed word. */
const PAPER = -1;

// The dates and page numbers printed here change every cycle.
const SIDE_MARGIN_PT = 16;
const END_MARGIN_PT = 42;

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_INDEXED = 3;

const channels = (color: number): number[] => [
  color & 255,
  (color >> 8) & 255,
  (color >> 16) & 255,
];

const difference = (a: number, b: number): number =>
  Math.max(
    Math.abs((a & 255) - (b & 255)),
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)),
    Math.abs(((a >> 16) & 255) - ((b >> 16) & 255)),
  );

/** All that is not paper, as runs of one color. */
interface Ink {
  shades: Map<number, Shade>;
  /** By a color's lowest byte. It spares most look-ups in `shades`. */
  recent: (Shade | undefined)[];
  /** Two words a run, up to `length`: its first column and its end in 16 bits each, then its shade. */
  runs: Int32Array;
  length: number;
}

function shadeOf({ shades, recent }: Ink, color: number): Shade {
  let shade = recent[color & 255];
  if (shade !== undefined && shade.color === color) return shade;
  shade = shades.get(color);
  if (!shade)
    shades.set(color, (shade = { id: shades.size, color, flatPixels: 0, paletteIndex: 0 }));
  return (recent[color & 255] = shade);
}

function addRow(ink: Ink, colors: Int32Array, first: number, width: number): void {
  if (ink.runs.length < ink.length + 2 * width) {
    const full = ink.runs;
    (ink.runs = new Int32Array(2 * (full.length + width))).set(full);
  }
  const { runs } = ink;
  const end = first + width;
  for (let at = first; at < end;) {
    const start = at;
    const color = colors[at++];
    // A plate is mostly paper, so that is crossed in strides.
    if (color === PAPER) {
      while (
        at + 4 <= end &&
        (colors[at] & colors[at + 1] & colors[at + 2] & colors[at + 3]) === PAPER
      )
        at += 4;
      while (at < end && colors[at] === PAPER) at++;
      continue;
    }
    while (at < end && colors[at] === color) at++;
    const shade = shadeOf(ink, color);
    if (at - start >= FLAT_RUN_PIXELS) shade.flatPixels += at - start;
    runs[ink.length++] = ((start - first) << 16) | (at - first);
    runs[ink.length++] = shade.id;
  }
}

/** White is index 0, so paper needs no writing. */
function writeRow(runs: Int32Array, indices: Uint8Array, bits: number, line: Uint8Array): void {
  for (let run = 0; run < runs.length; run += 2) {
    const index = indices[runs[run + 1]];
    for (let x = runs[run] >> 16, end = runs[run] & 0xffff; x < end; x++) {
      if (bits === 8) line[x] = index;
      else line[x >> 1] |= index << (4 * (~x & 1));
    }
  }
}

function choosePalette(shades: Shade[]): number[] {
  const palette = GRAYS.map((gray) => gray * 0x010101);
  for (const shade of shades.sort((a, b) => b.flatPixels - a.flatPixels)) {
    let least = Infinity;
    palette.forEach((entry, index) => {
      const away = difference(entry, shade.color);
      if (away < least) [least, shade.paletteIndex] = [away, index];
    });
    const tolerance = shade.flatPixels >= FLAT_AREA_PIXELS ? FLAT_TOLERANCE : EDGE_TOLERANCE;
    if (least > tolerance && palette.length < PALETTE_LIMIT) {
      shade.paletteIndex = palette.push(shade.color) - 1;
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
  const colors = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
  const recent = Array.from<Shade | undefined>({ length: 256 });
  const ink: Ink = { shades: new Map(), recent, runs: new Int32Array(0), length: 0 };
  const rowStarts = [0];
  for (let y = 0; y < height; y++) {
    addRow(ink, colors, y * width, width);
    rowStarts.push(ink.length);
  }
  const palette = choosePalette([...ink.shades.values()]);
  const indices = Uint8Array.from(ink.shades.values(), ({ paletteIndex }) => paletteIndex);
  const bits = palette.length > 16 ? 8 : 4;

  // Each line starts with its filter, none.
  const lineBytes = 1 + Math.ceil((width * bits) / 8);
  const lines = new Uint8Array(lineBytes * height);
  for (let y = 0; y < height; y++) {
    const runs = ink.runs.subarray(rowStarts[y], rowStarts[y + 1]);
    writeRow(runs, indices, bits, lines.subarray(y * lineBytes + 1));
  }

  const header = Buffer.alloc(13);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  header.set([bits, PNG_INDEXED], 8);
  return Buffer.concat([
    PNG_SIGNATURE,
    pngChunk('IHDR', header),
    pngChunk('PLTE', Buffer.from(palette.flatMap(channels))),
    pngChunk('IDAT', deflateSync(lines, { memLevel: 9 })),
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

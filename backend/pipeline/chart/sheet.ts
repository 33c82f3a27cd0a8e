import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import type { Point } from '@/models/geo';
import { clamp } from '@/utils/clamp';
import { errorMessage } from '@/utils/errorMessage';
import type { SheetLayout } from '../catalog/catalog';
import { layOut, type Face } from './face';
import { readGeoreference, type Georeference } from './georeference';
import type { Patch, PixelBox } from './pixelBox';

// Twice the FAA's largest sheet.
const MOST_PIXELS = 600e6;

// In libvips's own format, plain rows of pixels follow a header of this size.
const HEADER_BYTES = 64;

// sharp's cache would keep deleted scratch files open, and so keep their disk space.
sharp.cache(false);

export interface SheetFile {
  /** What messages call it. */
  name: string;
  path: string;
  layout?: SheetLayout;
}

export interface Sheet {
  image: Georeference;
  face: Face;
  /**
   * As much of the box as is on the paper, transparent off the face. Null if none of it is. The
   * next read overwrites its pixels.
   */
  read(box: PixelBox): Patch | null;
}

/** The columns of a box at which one of its rows enters and leaves a polygon, in order. */
function crossings(polygon: Point[], box: PixelBox, row: number): number[] {
  const y = box.top + row + 0.5;
  const columns: number[] = [];
  let from = polygon[polygon.length - 1];
  for (const to of polygon) {
    if (from.y > y !== to.y > y) {
      const x = from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
      columns.push(clamp(Math.round(x) - box.left, 0, box.width));
    }
    from = to;
  }
  return columns.sort((a, b) => a - b);
}

function clearOffFace(patch: Patch, { edge, insets }: Face): void {
  for (let row = 0; row < patch.height; row++) {
    const ends = [0, ...crossings(edge, patch, row), patch.width];
    for (const inset of insets) ends.push(...crossings(inset, patch, row));
    const start = row * patch.width;
    for (let index = 0; index < ends.length; index += 2) {
      patch.pixels.fill(0, start + ends[index], start + ends[index + 1]);
    }
  }
}

function readRows(
  copy: string,
  paperWidth: number,
  { left, top, width, height, pixels }: Patch,
): void {
  const file = openSync(copy, 'r');
  try {
    for (let row = 0, bytes = 4 * width; row < height; row++) {
      const position = HEADER_BYTES + 4 * ((top + row) * paperWidth + left);
      if (readSync(file, pixels, row * bytes, bytes, position) < bytes) {
        throw new Error(`${copy} is cut short`);
      }
    }
  } finally {
    closeSync(file);
  }
}

async function unpack({ path, layout }: SheetFile, scratch: string): Promise<Sheet> {
  const paper = await readGeoreference(path);
  if (!paper) throw new Error('it has no georeferencing');
  if (paper.width * paper.height > MOST_PIXELS) {
    throw new Error(`it has more than ${MOST_PIXELS / 1e6} million pixels`);
  }
  // libtiff warns of the GeoTIFF tags, which it does not know.
  const picture = sharp(path, { limitInputPixels: false, failOn: 'error', ignoreIcc: true });
  if ((await picture.metadata()).depth !== 'uchar') throw new Error('it is not an 8-bit picture');
  const { image, face } = layOut(paper, layout);

  // Compressed strips can be read only from the top. A copy in libvips's own raw format can be read
  // anywhere, so the sheet is never held in memory.
  const copy = join(scratch, `${randomUUID()}.v`);
  await picture.ensureAlpha().toFile(copy);

  let pixels = new Int32Array(0);
  const read: Sheet['read'] = (box) => {
    const left = Math.max(0, box.left);
    const top = Math.max(0, box.top);
    const width = Math.min(image.width, box.left + box.width) - left;
    const height = Math.min(image.height, box.top + box.height) - top;
    if (!(width > 0 && height > 0)) return null;
    if (pixels.length < width * height) pixels = new Int32Array(width * height);
    const patch = { left, top, width, height, pixels };
    readRows(copy, image.width, patch);
    clearOffFace(patch, face);
    return patch;
  };
  return { image, face, read };
}

/** Checks a GeoTIFF against its layout and unpacks it into the scratch folder. */
export function openSheet(file: SheetFile, scratch: string): Promise<Sheet> {
  return unpack(file, scratch).catch((cause: unknown) => {
    throw new Error(`${file.name} cannot be used: ${errorMessage(cause)}`, { cause });
  });
}

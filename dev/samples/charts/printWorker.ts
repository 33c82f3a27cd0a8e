import { createCanvas, type Canvas } from '@napi-rs/canvas';
import sharp from 'sharp';
import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Box } from '@/models/camera';
import { mercatorBox } from '@/utils/groundView';
import { quartersOf } from '../../../backend/pipeline/chart/pyramid';
import type { TileAddress } from '../../../backend/pipeline/tileArchive';
import type { Land } from '../land/land';
import { reliefPainter } from './relief';
import { createSheet, PASSES } from './sheet';
import { DESIGNS } from './designs';

const MIN_ZOOM = 4;
// Lets the relief show through a city's tint, as it does in print.
const TOWN_OPACITY = 0.72;
const RAW = { raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } } as const;

export interface PrintJob {
  /** Its place in DESIGNS. */
  design: number;
  land: Land;
}

export type PrintedTile = [address: TileAddress, webp: Uint8Array];

const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Composes one sheet and cuts it into tiles. */
export default async function print({ design: index, land }: PrintJob): Promise<PrintedTile[]> {
  const design = DESIGNS[index];
  const sheet = createSheet(design, land);
  design.compose(sheet);
  const marks = PASSES.flatMap((pass) => sheet.marks.filter((mark) => mark.pass === pass));
  const paintRelief = design.relief && reliefPainter(land.heights, design.relief);
  const origin = mercatorBox(design.bounds);
  const printed: Promise<PrintedTile>[] = [];

  function boxOf({ z, x, y }: TileAddress): Box {
    const size = design.scale / 2 ** z;
    const corner = { x: x * size - origin.x * design.scale, y: y * size - origin.y * design.scale };
    return { ...corner, width: size, height: size };
  }

  function drawFace(canvas: Canvas, tile: TileAddress): void {
    const pen = canvas.getContext('2d');
    const box = boxOf(tile);
    if (paintRelief) pen.putImageData(paintRelief(tile), 0, 0);
    else Object.assign(pen, { fillStyle: '#fff' }).fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
    pen.scale(TILE_PIXELS / box.width, TILE_PIXELS / box.width);
    pen.translate(-box.x, -box.y);
    pen.lineJoin = 'round';
    for (const mark of marks.filter((each) => overlap(each.box, box))) {
      pen.save();
      if (mark.pass === 'towns') pen.globalAlpha = TOWN_OPACITY;
      mark.draw(pen);
      pen.restore();
    }
    const { width, height } = sheet.face;
    for (const x of [-box.width, width]) pen.clearRect(x, box.y, box.width, box.height);
    for (const y of [-box.height, height]) pen.clearRect(box.x, y, box.width, box.height);
  }

  async function printTile(tile: TileAddress): Promise<Canvas> {
    const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
    if (tile.z === design.maxZoom) drawFace(canvas, tile);
    else {
      const half = TILE_PIXELS / 2;
      for (const child of quartersOf(tile)) {
        const [right, down] = [child.x & 1, child.y & 1];
        if (!overlap(boxOf(child), sheet.face)) continue;
        const picture = await printTile(child);
        canvas.getContext('2d').drawImage(picture, right * half, down * half, half, half);
      }
    }
    if (tile.z >= MIN_ZOOM) {
      const { data } = canvas.getContext('2d').getImageData(0, 0, TILE_PIXELS, TILE_PIXELS);
      const encoding = sharp(data, RAW).webp({ quality: 88, effort: 1 }).toBuffer();
      printed.push(encoding.then((webp) => [tile, webp]));
      // Encoding runs beside the drawing, but is not let fall far behind.
      await printed[printed.length - 4];
    }
    return canvas;
  }

  await printTile({ z: 0, x: 0, y: 0 });
  return Promise.all(printed);
}

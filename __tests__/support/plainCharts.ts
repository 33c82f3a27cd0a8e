import sharp from 'sharp';
import type { Bounds } from '@/models/geo';
import type { ChartLayer } from '@/models/packages';
import { editionInEffect } from '@/utils/cycles';
import { mercatorBox } from '@/utils/groundView';
import { publishTiles } from '../../backend/pipeline/tileArchive';

interface PlainChart {
  kind?: ChartLayer;
  region: string;
  bounds: Bounds;
  /** A moment at which it is in effect. */
  at: string;
  color: string;
}

/** A chart of one color, so that a test can tell from the screen which edition is drawn. */
export async function publishPlainChart(
  folder: string,
  { kind = 'sectional', region, bounds, at, color }: PlainChart,
) {
  const create = { width: 512, height: 512, channels: 3 as const, background: color };
  const tile = await sharp({ create }).webp({ lossless: true }).toBuffer();
  const box = mercatorBox(bounds);
  const facts = { kind, region, bounds, ...editionInEffect(kind, Date.parse(at)) };
  return publishTiles(folder, facts, async (addTile) => {
    for (const z of [5, 6, 7]) {
      const side = 2 ** z;
      for (let x = Math.floor(box.x * side); x < (box.x + box.width) * side; x++) {
        for (let y = Math.floor(box.y * side); y < (box.y + box.height) * side; y++) {
          await addTile({ z, x, y }, tile);
        }
      }
    }
  });
}

import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Bounds } from '@/models/geo';
import { boundsOverlap } from '@/utils/bounds';
import { mercator } from '@/utils/mercator';
import { withProgress } from '../progress';
import type { AddTile, TileAddress } from '../tileArchive';
import { encodeTile, growPyramid, MIN_ZOOM, quartersOf } from './pyramid';
import type { Sheet } from './sheet';
import { warpTile } from './warp';

const DEEPEST_ZOOM = 20;

// An image that is already on the tile grid must not go a zoom deeper over a rounding error.
const ZOOM_SLACK = 0.001;

/** The first zoom whose pixels are nowhere larger than the sheet's own. */
function fullDetailZoom({ image, face }: Sheet): number {
  const sizes = face.edge.flatMap(({ x, y }) => {
    const [here, ...neighbors] = [
      { x, y },
      { x: x + 1, y },
      { x, y: y + 1 },
    ].map((point) => mercator.toPlane(image.toGround(point)));
    return neighbors.map((next) => Math.hypot(next.x - here.x, next.y - here.y));
  });
  return Math.ceil(-Math.log2(Math.min(...sizes) * TILE_PIXELS) - ZOOM_SLACK);
}

function tileBounds({ z, x, y }: TileAddress): Bounds {
  const latAt = (row: number): number => mercator.toGround({ x: 0, y: row / 2 ** z }).lat;
  const lonAt = (column: number): number => (column / 2 ** z) * 360 - 180;
  return { west: lonAt(x), south: latAt(y + 1), east: lonAt(x + 1), north: latAt(y) };
}

/** Cuts sheets into one set of tiles, with its overviews. */
export async function cutSheets(label: string, sheets: Sheet[], addTile: AddTile): Promise<void> {
  const zoom = Math.max(MIN_ZOOM, ...sheets.map(fullDetailZoom));
  if (!(zoom <= DEEPEST_ZOOM)) throw new Error(`${label} has pixels too small for a chart's`);

  const sheetsIn = (address: TileAddress): Sheet[] =>
    sheets.filter(({ face }) => boundsOverlap(face.bounds, tileBounds(address)));
  const reaches = (address: TileAddress): boolean =>
    address.z <= zoom && sheetsIn(address).length > 0;
  const countDeepest = (address: TileAddress): number =>
    address.z === zoom
      ? 1
      : quartersOf(address)
          .filter(reaches)
          .reduce((sum, quarter) => sum + countDeepest(quarter), 0);

  await withProgress(label, countDeepest({ z: 0, x: 0, y: 0 }), (advance) =>
    growPyramid({
      reaches,
      async make(address, fromBelow, blank) {
        const isDeepest = address.z === zoom;
        const pixels = isDeepest ? warpTile(sheetsIn(address), address, blank()) : fromBelow;
        if (pixels) await addTile(address, await encodeTile(pixels));
        if (isDeepest) advance();
        return pixels;
      },
    }),
  );
}

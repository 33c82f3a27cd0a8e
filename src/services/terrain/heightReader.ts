import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Point } from '@/models/geo';
import type { ImageReader } from '@/models/ports';
import { clamp } from '@/utils/clamp';
import { overlaid, UNCOVERED } from '@/utils/heightPixel';
import type { ChartService } from '../charts/chartService';
import type { Sheet } from '../charts/sheets';
import type { TileAddress } from '../charts/visibleTiles';

// At 1 MB each: the tile under the aircraft, the five that a profile can cross, the eight that a
// glide can, and two more for a second package. With fewer, all could be decoded again at each fix.
const CACHED_TILES = 16;

/** The height pixel at each point of the Mercator square, at the nearest zoom that a sheet has. */
export type HeightReader = (sheets: Sheet[], points: Point[], zoom: number) => Promise<number[]>;

export function createHeightReader(
  charts: ChartService,
  images: ImageReader,
  onDamage: (edition: Sheet['edition']) => void,
): HeightReader {
  /** Least recently used first. */
  const tiles = new Map<string, Promise<Uint8Array | null>>();

  function pixelsOf({ edition }: Sheet, address: TileAddress): Promise<Uint8Array | null> {
    const key = `${edition.checksum}/${address.z}/${address.x}/${address.y}`;
    const pixels =
      tiles.get(key) ??
      charts
        .readTile(edition, address)
        .then((bytes) => bytes && images.pixels(bytes))
        .catch((error: unknown) => {
          tiles.delete(key);
          onDamage(edition);
          throw error;
        });
    tiles.delete(key);
    tiles.set(key, pixels);
    if (tiles.size > CACHED_TILES) tiles.delete([...tiles.keys()][0]);
    return pixels;
  }

  return async (sheets, points, zoom) => {
    const found: number[] = Array(points.length).fill(UNCOVERED);
    // The loop runs at every fix, and without a JIT each import and field in it costs a lookup.
    const [{ floor }, tilePixels] = [Math, TILE_PIXELS];
    for (const sheet of sheets) {
      const { x: left, y: top, width, height } = sheet.box;
      const z = clamp(zoom, sheet.minZoom, sheet.maxZoom);
      const side = 2 ** z * tilePixels;
      let [firstColumn, firstRow] = [Infinity, Infinity];
      let rgba: Uint8Array | null = null;
      for (let index = 0; index < points.length; index++) {
        const { x, y } = points[index];
        if (y < top || y >= top + height || x - left - floor(x - left) > width) continue;
        const column = floor(x * side);
        const row = floor(y * side);
        const isInTile =
          column >= firstColumn &&
          column < firstColumn + tilePixels &&
          row >= firstRow &&
          row < firstRow + tilePixels;
        if (!isInTile) {
          const address = { z, x: floor(column / tilePixels), y: floor(row / tilePixels) };
          [firstColumn, firstRow] = [address.x * tilePixels, address.y * tilePixels];
          rgba = await pixelsOf(sheet, address);
        }
        if (!rgba) continue;
        const at = 4 * ((row - firstRow) * tilePixels + column - firstColumn);
        const pixel = (rgba[at] << 16) | (rgba[at + 1] << 8) | rgba[at + 2];
        found[index] = found[index] ? overlaid(found[index], pixel) : pixel;
      }
    }
    return found;
  };
}

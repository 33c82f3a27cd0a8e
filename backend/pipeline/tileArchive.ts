import { open, type FileHandle } from 'node:fs/promises';
import { TileType, zxyToTileId } from 'pmtiles';
import type { Bounds } from '@/models/geo';
import type { PackageListing } from '@/models/packages';
import { FRONT_BYTES, frameArchive, type DirectoryEntry } from './pmtilesLayout';
import { publishPackage, type PackageFacts } from './publish';

const TILE_PACKAGE_FORMAT = 1;
const TILE_TYPES = { webp: TileType.Webp, png: TileType.Png, other: TileType.Unknown };

export interface TileAddress {
  z: number;
  /** May run past either side of the world, for a sheet that crosses 180°. */
  x: number;
  y: number;
}

/** Tiles may come in any order, and several at once. */
export type AddTile = (address: TileAddress, bytes: Uint8Array) => Promise<void>;

export interface TilePackage extends Omit<PackageFacts, 'bounds' | 'zooms' | 'format'> {
  bounds: Bounds;
  /** WebP unless said otherwise. */
  tileType?: keyof typeof TILE_TYPES;
}

/** A write may stop short without failing, as when the disk fills; the next one then fails. */
async function writeAt(file: FileHandle, bytes: Uint8Array, position: number): Promise<void> {
  for (let done = 0; done < bytes.length;) {
    done += (await file.write(bytes, done, bytes.length - done, position + done)).bytesWritten;
  }
}

/**
 * Publishes the tiles that `fill` adds as one PMTiles v3 file. Each goes straight to disk. If
 * `fill` throws, nothing is published.
 */
export function publishTiles(
  folder: string,
  { tileType = 'webp', ...facts }: TilePackage,
  fill: (addTile: AddTile) => Promise<unknown>,
): Promise<PackageListing> {
  return publishPackage(folder, 'pmtiles', async (path) => {
    const file = await open(path, 'w');
    const entries = new Map<number, DirectoryEntry>();
    const zooms = { min: Infinity, max: -Infinity };
    let tileBytes = 0;
    try {
      await fill(async ({ z, x, y }, bytes) => {
        const tileId = zxyToTileId(z, x - Math.floor(x / 2 ** z) * 2 ** z, y);
        if (entries.has(tileId)) throw new Error(`Tile ${z}/${x}/${y} was given twice`);
        const offset = tileBytes;
        entries.set(tileId, { tileId, offset, length: bytes.length, runLength: 1 });
        tileBytes += bytes.length;
        zooms.min = Math.min(zooms.min, z);
        zooms.max = Math.max(zooms.max, z);
        await writeAt(file, bytes, FRONT_BYTES + offset);
      });
      if (entries.size === 0) throw new Error(`${facts.region} has no tiles`);

      const { front, back } = frameArchive({
        entries: [...entries.values()],
        tileBytes,
        tileType: TILE_TYPES[tileType],
        bounds: facts.bounds,
        zooms,
        metadata: { name: facts.region, type: 'overlay', attribution: facts.credit },
      });
      await writeAt(file, back, FRONT_BYTES + tileBytes);
      await writeAt(file, front, 0);
    } finally {
      await file.close();
    }
    return { ...facts, format: TILE_PACKAGE_FORMAT, zooms };
  });
}

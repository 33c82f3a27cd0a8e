import type { InstalledPackage } from '@/models/packages';
import { resolveTiles, type TileCell } from './resolveTiles';
import { ancestorAt, wrappedColumn } from './visibleTiles';
import type { SheetTile } from './wantedTiles';

// Few at once, so that a fling reads only where it ends and no frame decodes many.
const PARALLEL_READS = 2;

export interface TileScene<Image> {
  cells: TileCell<Image>[];
  /** Packages with a tile in view that could not be read, which is not the same as no chart. */
  unreadable: InstalledPackage[];
}

export interface TileLoaderOptions<Image> {
  /** Null where the sheet has no such tile. */
  load(tile: SheetTile): Promise<Image | null>;
  release(image: Image): void;
  /** The most images held at once. It must exceed the most tiles ever wanted. */
  capacity: number;
  onChange(scene: TileScene<Image>): void;
}

export interface TileLoader {
  want(tiles: SheetTile[]): void;
  close(): void;
}

// Gaps cost almost nothing to remember, but a long flight must not collect them for ever.
const MAX_GAPS = 4096;

const keyOf = (tile: SheetTile): string =>
  `${tile.sheet.source.localPath}/${tile.z}/${wrappedColumn(tile)}/${tile.y}`;

/** Loads what is wanted into a bounded cache, and says what to draw whenever that changes. */
export function createTileLoader<Image>(options: TileLoaderOptions<Image>): TileLoader {
  /** Least recently used first. */
  const images = new Map<string, Image>();
  const gaps = new Map<string, 'absent' | 'unreadable'>();
  const reading = new Set<string>();
  let wanted: SheetTile[] = [];
  let wantedKeys: string | null = null;
  let closed = false;

  function touch(tile: SheetTile): Image | undefined {
    const key = keyOf(tile);
    const image = images.get(key);
    if (image !== undefined && images.delete(key)) images.set(key, image);
    return image;
  }

  /** The tile itself, or its nearest ancestor that the sheet may have. */
  function nearestOnSheet(tile: SheetTile): SheetTile[] {
    if (gaps.get(keyOf(tile)) !== 'absent') return [tile];
    if (tile.z <= tile.sheet.minZoom) return [];
    return nearestOnSheet({ ...ancestorAt(tile, tile.z - 1), sheet: tile.sheet });
  }

  function evictDownTo(size: number): void {
    for (const [key, image] of images) {
      if (images.size <= size) return;
      images.delete(key);
      options.release(image);
    }
  }

  function refresh(): void {
    const needed = wanted.flatMap(nearestOnSheet);
    const missing = needed.filter((tile) => touch(tile) === undefined);
    evictDownTo(closed ? 0 : options.capacity);
    if (closed) return;

    const failed = missing.filter((tile) => gaps.has(keyOf(tile)));
    options.onChange({
      cells: resolveTiles(wanted, touch),
      unreadable: [...new Set(failed.map(({ sheet }) => sheet.source))],
    });
    for (const tile of missing) {
      if (reading.size >= PARALLEL_READS) return;
      if (!gaps.has(keyOf(tile)) && !reading.has(keyOf(tile))) void read(tile);
    }
  }

  async function read(tile: SheetTile): Promise<void> {
    const key = keyOf(tile);
    reading.add(key);
    if (gaps.size > MAX_GAPS) gaps.clear();
    try {
      const image = await options.load(tile);
      if (image === null) gaps.set(key, 'absent');
      else images.set(key, image);
    } catch {
      gaps.set(key, 'unreadable');
    }
    reading.delete(key);
    refresh();
  }

  return {
    want(tiles) {
      const keys = tiles
        .map((tile) => `${keyOf(tile)}@${tile.x}`)
        .sort()
        .join();
      wanted = tiles;
      if (keys === wantedKeys) return;
      wantedKeys = keys;
      refresh();
    },
    close() {
      closed = true;
      refresh();
    },
  };
}

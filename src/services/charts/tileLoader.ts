import { resolveTiles, type TileCell } from './resolveTiles';
import type { Tile, TileSource } from './tileSource';
import { ancestorAt, wrappedColumn } from './visibleTiles';

// Few at once, so that a fling reads only where it ends and no frame decodes many.
const PARALLEL_READS = 2;

export interface TileScene<Image, Source> {
  cells: TileCell<Image>[];
  /** Sources with a tile in view that could not be read, which is not the same as no chart. */
  unreadable: Source[];
}

export interface TileLoaderOptions<Image, Source extends TileSource> {
  /** Null where the source has no such tile. */
  load(tile: Tile<Source>): Promise<Image | null>;
  release(image: Image): void;
  /** The most images held at once. It must exceed the most tiles ever wanted. */
  capacity: number;
  onChange(scene: TileScene<Image, Source>): void;
}

export interface TileLoader<Source extends TileSource> {
  want(tiles: Tile<Source>[]): void;
  close(): void;
}

// Gaps cost almost nothing to remember, but a long flight must not collect them for ever.
const MAX_GAPS = 4096;

const sourceIds = new WeakMap<TileSource, number>();
let sourceCount = 0;

function keyOf(tile: Tile): string {
  if (!sourceIds.has(tile.source)) sourceIds.set(tile.source, sourceCount++);
  return `${sourceIds.get(tile.source)}/${tile.z}/${wrappedColumn(tile)}/${tile.y}`;
}

/** Loads what is wanted into a bounded cache, and says what to draw whenever that changes. */
export function createTileLoader<Image, Source extends TileSource>(
  options: TileLoaderOptions<Image, Source>,
): TileLoader<Source> {
  /** Least recently used first. */
  const images = new Map<string, Image>();
  const gaps = new Map<string, 'absent' | 'unreadable'>();
  const reading = new Set<string>();
  let wanted: Tile<Source>[] = [];
  let wantedKeys: string | null = null;
  let closed = false;

  function touch(tile: Tile): Image | undefined {
    const key = keyOf(tile);
    const image = images.get(key);
    if (image !== undefined && images.delete(key)) images.set(key, image);
    return image;
  }

  /** The tile itself, or its nearest ancestor that the source may have. */
  function nearestOnSource(tile: Tile<Source>): Tile<Source>[] {
    if (gaps.get(keyOf(tile)) !== 'absent') return [tile];
    if (tile.z <= tile.source.minZoom) return [];
    return nearestOnSource({ ...ancestorAt(tile, tile.z - 1), source: tile.source });
  }

  function evictDownTo(size: number): void {
    for (const [key, image] of images) {
      if (images.size <= size) return;
      images.delete(key);
      options.release(image);
    }
  }

  function refresh(): void {
    const needed = wanted.flatMap(nearestOnSource);
    const missing = needed.filter((tile) => touch(tile) === undefined);
    evictDownTo(closed ? 0 : options.capacity);
    if (closed) return;

    const failed = missing.filter((tile) => gaps.has(keyOf(tile)));
    options.onChange({
      cells: resolveTiles(wanted, touch),
      unreadable: [...new Set(failed.map(({ source }) => source))],
    });
    for (const tile of missing) {
      if (reading.size >= PARALLEL_READS) return;
      if (!gaps.has(keyOf(tile)) && !reading.has(keyOf(tile))) void read(tile);
    }
  }

  async function read(tile: Tile<Source>): Promise<void> {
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

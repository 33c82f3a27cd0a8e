import type { Box } from '@/models/camera';
import type { TileAddress } from './visibleTiles';

/** Anything cut into Mercator tiles. Its tiles are cached for as long as it is the same object. */
export interface TileSource {
  /** What it covers, on the Mercator square. */
  box: Box;
  minZoom: number;
  maxZoom: number;
  /** Tiles that something else hides, and that are never loaded. */
  omits?(address: TileAddress): boolean;
}

export interface Tile<Source extends TileSource = TileSource> extends TileAddress {
  source: Source;
}

import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Box, Viewport } from '@/models/camera';
import { visibleBox } from '@/utils/camera';
import type { Tile, TileSource } from './tileSource';
import { visibleTiles, type TileAddress } from './visibleTiles';

export interface TileDemand {
  /** Tile pixels wanted for each screen point. */
  density: number;
  marginPt: number;
  maxTiles: number;
}

export function overlap(a: Box, b: Box): boolean {
  const across = a.x + a.width / 2 - (b.x + b.width / 2);
  return (
    Math.abs(across - Math.round(across)) < (a.width + b.width) / 2 &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height
  );
}

export function tileBox({ z, x, y }: TileAddress): Box {
  const size = 1 / 2 ** z;
  return { x: x * size, y: y * size, width: size, height: size };
}

export function sourcesInView<Source extends TileSource>(
  sources: Source[],
  view: Viewport,
  marginPt: number,
): Source[] {
  const box = visibleBox(view, marginPt);
  return sources.filter((source) => overlap(source.box, box));
}

/** Each source's tiles under the view, at the sharpest zoom that the screen and the budget allow. */
export function wantedTiles<Source extends TileSource>(
  sources: Source[],
  view: Viewport,
  demand: TileDemand,
): Tile<Source>[] {
  const inView = sourcesInView(sources, view, demand.marginPt);
  const sharpZoom = Math.max(0, Math.round(Math.log2((view.scale * demand.density) / TILE_PIXELS)));
  const addressesByZoom: TileAddress[][] = [];

  const tilesAt = (zoom: number): Tile<Source>[] =>
    inView.flatMap((source) => {
      if (source.minZoom > sharpZoom + 2) return [];
      const z = Math.max(source.minZoom, Math.min(zoom, source.maxZoom));
      addressesByZoom[z] ??= visibleTiles(view, z, demand.marginPt);
      return addressesByZoom[z]
        .filter((address) => overlap(tileBox(address), source.box) && !source.omits?.(address))
        .map((address) => ({ ...address, source }));
    });

  for (let zoom = sharpZoom; ; zoom--) {
    const tiles = tilesAt(zoom);
    if (tiles.length <= demand.maxTiles || zoom === 0) return tiles.slice(0, demand.maxTiles);
  }
}

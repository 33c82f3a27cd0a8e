import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Box, Viewport } from '@/models/camera';
import type { InstalledPackage } from '@/models/packages';
import { visibleBox } from '@/utils/camera';
import { mercatorBox } from '@/utils/groundView';
import { visibleTiles, type TileAddress } from './visibleTiles';

/** A tile package laid on the Mercator square. */
export interface Sheet {
  source: InstalledPackage;
  box: Box;
  minZoom: number;
  maxZoom: number;
}

export interface SheetTile extends TileAddress {
  sheet: Sheet;
}

export interface TileDemand {
  /** Tile pixels wanted for each screen point. */
  density: number;
  marginPt: number;
  maxTiles: number;
}

/** In drawing order: a sheet that still has its collar lies beneath the others. */
export function toSheets(packages: InstalledPackage[]): Sheet[] {
  return packages
    .flatMap((source) => {
      const { bounds, zooms } = source;
      if (!bounds || !zooms) return [];
      return { source, box: mercatorBox(bounds), minZoom: zooms.min, maxZoom: zooms.max };
    })
    .sort(
      ({ source: a }, { source: b }) =>
        Number(b.beneath ?? false) - Number(a.beneath ?? false) || (a.id < b.id ? -1 : 1),
    );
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

export function sheetsInView(sheets: Sheet[], view: Viewport, marginPt: number): Sheet[] {
  const box = visibleBox(view, marginPt);
  return sheets.filter((sheet) => overlap(sheet.box, box));
}

/** Each sheet's tiles under the view, at the sharpest zoom that the screen and the budget allow. */
export function wantedTiles(sheets: Sheet[], view: Viewport, demand: TileDemand): SheetTile[] {
  const inView = sheetsInView(sheets, view, demand.marginPt);
  const sharpZoom = Math.max(0, Math.round(Math.log2((view.scale * demand.density) / TILE_PIXELS)));
  const addressesByZoom: TileAddress[][] = [];

  const tilesAt = (zoom: number): SheetTile[] =>
    inView.flatMap((sheet) => {
      if (sheet.minZoom > sharpZoom + 2) return [];
      const z = Math.max(sheet.minZoom, Math.min(zoom, sheet.maxZoom));
      addressesByZoom[z] ??= visibleTiles(view, z, demand.marginPt);
      return addressesByZoom[z]
        .filter((address) => overlap(tileBox(address), sheet.box))
        .map((address) => ({ ...address, sheet }));
    });

  for (let zoom = sharpZoom; ; zoom--) {
    const tiles = tilesAt(zoom);
    if (tiles.length <= demand.maxTiles || zoom === 0) return tiles.slice(0, demand.maxTiles);
  }
}

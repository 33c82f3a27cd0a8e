import type { InstalledPackage } from '@/models/packages';
import { mercatorBox } from '@/utils/groundView';
import { byDrawingOrder } from './drawingOrder';
import type { TileSource } from './tileSource';

/** A tile package, as a source of tiles. */
export interface Sheet extends TileSource {
  edition: InstalledPackage;
}

// Each package always maps to one `Sheet`, so its tiles stay cached while other packages come and go.
const sheets = new WeakMap<InstalledPackage, Sheet>();

function sheetOf(edition: InstalledPackage): Sheet | null {
  const { bounds, zooms } = edition;
  if (bounds && zooms && !sheets.has(edition)) {
    const box = mercatorBox(bounds);
    sheets.set(edition, { edition, box, minZoom: zooms.min, maxZoom: zooms.max });
  }
  return sheets.get(edition) ?? null;
}

/** In drawing order. */
export function toSheets(packages: InstalledPackage[]): Sheet[] {
  return packages
    .flatMap((edition) => sheetOf(edition) ?? [])
    .sort((a, b) => byDrawingOrder(a.edition, b.edition));
}

import { TILE_PIXELS } from '@/constants/packageKinds';
import { EARTH_RADIUS_NM, METRES_PER_NM, RADIANS_PER_DEGREE } from '@/constants/units';
import type { InstalledPackage } from '@/models/packages';
import { boundsCentre } from '@/utils/bounds';

const EQUATOR_METRES = 2 * Math.PI * EARTH_RADIUS_NM * METRES_PER_NM;

/** Where a package does not say, its sheet's pixels were between those of its last two zooms. */
function scaleOf({ metresPerPixel, bounds, zooms }: InstalledPackage): number {
  if (metresPerPixel || !bounds || !zooms) return metresPerPixel ?? 0;
  const parallelMetres = EQUATOR_METRES * Math.cos(boundsCentre(bounds).lat * RADIANS_PER_DEGREE);
  return parallelMetres / TILE_PIXELS / 2 ** (zooms.max - 0.5);
}

/** Sheets that still have their collar first, then the rest from the coarsest to the finest. */
export const byDrawingOrder = (a: InstalledPackage, b: InstalledPackage): number =>
  Number(b.beneath ?? false) - Number(a.beneath ?? false) ||
  scaleOf(b) - scaleOf(a) ||
  (a.id < b.id ? -1 : 1);

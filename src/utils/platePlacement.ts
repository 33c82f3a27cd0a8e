import type { GroundProjection, Point } from '@/models/geo';
import type { Placement, Plate } from '@/models/plates';
import { applyAffine, invertAffine } from './affine';
import { lambertProjection } from './lambert';
import { polygonContains } from './polygon';

/** The plane is the page, in PDF points from its top left. */
export function pageProjection({
  lambert,
  toPage,
}: Pick<Placement, 'lambert' | 'toPage'>): GroundProjection {
  const conic = lambertProjection(lambert);
  const fromPage = invertAffine(toPage);
  return {
    toPlane: (place) => applyAffine(toPage, conic.toPlane(place)),
    toGround: (point) => conic.toGround(applyAffine(fromPage, point)),
  };
}

/** Whether a point of the page shows the ground that the placement puts there. */
export function isOnPlanView({ outline, insets }: Placement, point: Point): boolean {
  'worklet';
  return polygonContains(outline, point) && !insets.some((inset) => polygonContains(inset, point));
}

export function isGeoreferenced({ pages }: Plate): boolean {
  return pages.some((page) => page.placement !== null);
}

import type { Bounds, LatLon } from '@/models/geo';
import type { Placement } from '@/models/plates';
import { boundsAround } from '@/utils/bounds';
import { boxCentre } from '@/utils/camera';
import { distanceNm } from '@/utils/geodesy';
import { isOnPlanView, pageProjection } from '@/utils/platePlacement';
import { boxAround } from '@/utils/polygon';

export function showsPlace(placement: Placement, place: LatLon): boolean {
  return isOnPlanView(placement, pageProjection(placement).toPlane(place));
}

/** The ground to bring into view for a plate: a square as wide as its plan view. */
export function planViewBounds(placement: Placement): Bounds {
  const { toGround } = pageProjection(placement);
  const box = boxAround(placement.outline);
  const middle = boxCentre(box);
  return boundsAround(
    toGround(middle),
    distanceNm(toGround(middle), toGround({ ...middle, x: box.x })),
  );
}

import type { GeoRef, Placement } from '@/models/plates';
import { wrap180 } from '@/utils/angles';
import { pageProjection } from '@/utils/platePlacement';
import { boxAround } from '@/utils/polygon';
import { fitAffine, type Pair } from './leastSquares';

const FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

/** The affine transform that comes closest to a placement over its plan view. */
export function geoRefOf(placement: Placement, heightPt: number): GeoRef {
  const { toGround } = pageProjection(placement);
  const { originLon } = placement.lambert;
  const box = boxAround(placement.outline);
  return fitAffine(
    FRACTIONS.flatMap((across) =>
      FRACTIONS.map((down): Pair => {
        const [x, y] = [box.x + across * box.width, box.y + down * box.height];
        const { lat, lon } = toGround({ x, y });
        // A page that crosses 180° runs on past it.
        return [
          { x, y: heightPt - y },
          { x: originLon + wrap180(lon - originLon), y: lat },
        ];
      }),
    ),
  );
}

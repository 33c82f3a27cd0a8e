import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { createBoxIndex } from '@/utils/boxes';
import { pointGap } from '@/utils/camera';

/** Claims a point of the plane, unless one claimed before is nearer than the gap. */
export type Claim = (at: Point, gapPt: number) => boolean;

/** Thins places on the plane and not on the screen, so that a turn of the map changes nothing. */
export function createSpacing(scale: number): Claim {
  const claimed = createBoxIndex<{ box: Box }>();
  return (at, gapPt) => {
    const point = { x: at.x * scale, y: at.y * scale };
    const round = { x: point.x - gapPt, y: point.y - gapPt, width: 2 * gapPt, height: 2 * gapPt };
    if (claimed.find(round, ({ box }) => pointGap(box, point) < gapPt)) return false;
    claimed.add({ box: { ...point, width: 1, height: 1 } });
    return true;
  };
}

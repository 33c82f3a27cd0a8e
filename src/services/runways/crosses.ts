import type { Point } from '@/models/geo';
import { pointGap } from '@/utils/camera';
import { pointAlong, type Segment } from '@/utils/planeLine';

const ARM_PT = 9;
const ROOM_FOR_FOUR_PT = 110;

/** The strokes that cross out a runway between two points of the screen, as it is marked on the ground. */
export function crossesAlong(from: Point, to: Point): Segment[] {
  const length = pointGap(from, to);
  const along = { x: (ARM_PT * (to.x - from.x)) / length, y: (ARM_PT * (to.y - from.y)) / length };
  const shares = length >= ROOM_FOR_FOUR_PT ? [0.1, 0.37, 0.63, 0.9] : [0.5];
  return shares.flatMap((share) => {
    const { x, y } = pointAlong(from, to, share);
    return [1, -1].map((side): Segment => {
      const arm = { x: along.x - side * along.y, y: along.y + side * along.x };
      return [
        { x: x - arm.x, y: y - arm.y },
        { x: x + arm.x, y: y + arm.y },
      ];
    });
  });
}

import type { RoutePoint } from '@/models/flightRoute';
import type { Point } from '@/models/geo';
import { pointGap } from '@/utils/camera';

const NAME_GAP_PT = 44;
const DOT_GAP_PT = 18;

/** Indices of the route's points. Each that is named also has a dot, so no name seems a neighbor's. */
export interface Marks {
  dotted: number[];
  named: Set<number>;
}

/** Where points crowd, the next one and the ends come first, then those where the way changes. */
export function chooseMarks(
  points: RoutePoint[],
  legs: { end: Point }[],
  next: number,
  scale: number,
): Marks {
  function spaced(ranked: number[], gapPt: number): number[] {
    const kept: number[] = [];
    for (const index of new Set(ranked)) {
      const isClear = (other: number): boolean =>
        pointGap(legs[other].end, legs[index].end) * scale >= gapPt;
      if (legs[index] && kept.every(isClear)) kept.push(index);
    }
    return kept;
  }
  const all = points.map((_, index) => index);
  const corners = all.filter(
    (index) => !points[index].via || points[index].via.name !== points[index + 1]?.via?.name,
  );
  const named = spaced([next, points.length - 1, 0, ...corners, ...all], NAME_GAP_PT);
  return { named: new Set(named), dotted: spaced([...named, ...corners, ...all], DOT_GAP_PT) };
}

import type { RoutePoint } from '@/models/flightRoute';
import type { Position } from '@/models/position';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { alongToGoNm } from '@/utils/legs';
import { ALONG_DEG, degreesApart, fitOf, nearest, ON_LEG_NM, type Fit } from './legFit';
import { progressAt, type Progress } from './progress';
import { lineThrough } from './routePoints';

/** Less could be the end of a hold's inbound leg, met as the hold begins. */
const LEAST_TO_GO_NM = 0.5;

/**
 * Under vectors the next fix is the first that lies ahead along the final course, wherever the
 * airplane is led. The final approach fix is passed only by flying the final. Null beyond it.
 */
export function underVectors(
  points: RoutePoint[],
  progress: Progress,
  fix: Position,
): Progress | null {
  if (points[progress.next].path !== 'vectors') return null;
  const start = points.findIndex(({ path }) => path === 'vectors');
  if (progress.isDirect && progress.next > start) return null;
  const faf = points.findIndex(({ role }) => role === 'FAF');
  const missedAt = points.findIndex(({ role }) => role === 'MAP');
  const ahead = points.findIndex((point, index) => {
    if (index <= start || index > missedAt) return false;
    if (index <= faf) return alongToGoNm(points[start], point, fix) > 0;
    const { isAlong, offNm } = fitOf(index, points[index - 1], point, fix);
    return isAlong && offNm <= ON_LEG_NM;
  });
  // A final may turn at that fix.
  const hasJustCrossed =
    fix.trackDeg !== null &&
    distanceNm(fix, points[faf]) <= ON_LEG_NM &&
    degreesApart(fix.trackDeg, initialBearing(points[start], points[faf])) <= ALONG_DEG;
  const next = ahead >= 0 ? ahead : faf + Number(hasJustCrossed);
  return next === progress.next ? progress : progressAt(next);
}

/**
 * A later piece of a bending leg that the airplane has taken up. The bends are one way to fly it:
 * a hold may be entered parallel or by a teardrop, and a turn may be flown early or wide.
 */
export function pieceTakenUp(
  points: RoutePoint[],
  progress: Progress,
  present: Fit,
  fix: Position,
): Progress | null {
  const { next, piece, isDirect } = progress;
  if (isDirect || !points[next].shape || present.isAlong) return null;
  const line = lineThrough([points[next]]);
  const later = line.flatMap((to, index) => {
    if (index <= piece) return [];
    const from = line[index - 1];
    const toGoNm = alongToGoNm(from, to, fix);
    const isLast = index === line.length - 1;
    const isAbeam = toGoNm > LEAST_TO_GO_NM && (isLast || toGoNm < distanceNm(from, to));
    return isAbeam ? fitOf(index, from, to, fix) : [];
  });
  const taken = nearest(
    later.filter(({ isAlong, offNm }) => isAlong && offNm <= present.offNm + ON_LEG_NM),
  );
  return taken ? { ...progress, piece: taken.index } : null;
}

/** A procedure turn may be of any kind and length. It ends once the airplane is inbound on the course. */
export function hasReversed(points: RoutePoint[], { next }: Progress, fix: Position): boolean {
  if (points[next].path !== 'procedureTurn') return false;
  const [end, start] = [points[next], points[next - 1]];
  const { isAlong, offNm } = fitOf(next, end, start, fix);
  return isAlong && offNm <= ON_LEG_NM / 3 && alongToGoNm(end, start, fix) > LEAST_TO_GO_NM;
}

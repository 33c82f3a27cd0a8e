import { RADIANS_PER_DEGREE } from '@/constants/units';
import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { alongToGoNm, isSamePlace } from '@/utils/legs';
import { hasReversed, pieceTakenUp, underVectors } from './approachSequencing';
import { degreesApart, fitOf, nearest, ON_LEG_NM, type Fit } from './legFit';
import { onwardTo, progressAt, type Progress } from './progress';
import { isApproachPoint, pieceOf } from './routePoints';

/** Half an airway's width. */
const NEAR_NM = 4;
/** Further than a standard-rate circle stays along any one leg. */
const JOINS_AFTER_NM = 1;
/** A downwind departure must not be taken for the way home. */
const PATTERN_NM = 5;
/** A sharper turn gets no more lead than one of this angle. */
const SHARPEST_LEAD_DEG = 90;

/** The legs that may be joined: an approach is only ever flown in order. */
function fitsFrom(points: RoutePoint[], first: number, fix: Position): Fit[] {
  return points.flatMap((point, index) =>
    index < Math.max(first, 1) || isApproachPoint(point)
      ? []
      : fitOf(index, points[index - 1], point, fix),
  );
}

/** Where a route is taken up: at its start, or in flight on the leg that the airplane is on. */
export function firstProgress(
  points: RoutePoint[],
  fix: Position | null,
  isAirborne: boolean,
): Progress {
  const [start] = points;
  const startNm = fix ? distanceNm(fix, start) : Infinity;
  const leavesStart =
    points.length > 1 && (start.waypoint?.kind === 'airport' || startNm < ON_LEG_NM);
  const first = progressAt(leavesStart ? 1 : 0);
  if (!fix || !isAirborne || (leavesStart && startNm < PATTERN_NM)) return first;
  const fits = fitsFrom(points, 1, fix);
  const flown = nearest(fits.filter(({ isAlong, offNm }) => isAlong && offNm <= NEAR_NM));
  return { ...first, next: (flown ?? (leavesStart ? nearest(fits) : null))?.index ?? first.next };
}

/** How far before a corner a standard-rate turn must start. */
function turnLeadNm(from: LatLon, corner: LatLon, onward: LatLon, speedKt: number): number {
  if (isSamePlace(corner, onward)) return 0;
  const turnDeg = 180 - degreesApart(initialBearing(corner, from), initialBearing(corner, onward));
  const radiusNm = speedKt / (60 * Math.PI);
  return radiusNm * Math.tan((Math.min(turnDeg, SHARPEST_LEAD_DEG) * RADIANS_PER_DEGREE) / 2);
}

function hasPassed(from: LatLon, to: LatLon, onward: LatLon, fix: Position): boolean {
  if (isSamePlace(from, to)) return true;
  const toGoNm = alongToGoNm(from, to, fix);
  const leadNm = turnLeadNm(from, to, onward, fix.groundSpeedKt ?? 0);
  if (distanceNm(fix, to) <= leadNm + ON_LEG_NM) return toGoNm <= leadNm;
  const isClosing =
    fix.trackDeg !== null && degreesApart(fix.trackDeg, initialBearing(fix, to)) < 90;
  return toGoNm <= 0 && !isClosing;
}

function passPoint(
  points: RoutePoint[],
  progress: Progress,
  from: LatLon,
  fix: Position,
): Progress | null {
  const { next, piece, earliest } = progress;
  const { shape = [], waits, endsAtAltitudeFt, path, isFlyOver } = points[next];
  const { to } = pieceOf(points, progress);
  if (!progress.isDirect && piece < shape.length) {
    return hasPassed(from, to, to, fix) ? { ...progress, piece: piece + 1 } : null;
  }
  if (waits) return null;
  if (next === points.length - 1) {
    // The last hold is flown again and again.
    return path === 'hold' && hasPassed(from, to, to, fix) ? progressAt(next) : null;
  }
  const onward = onwardTo(points, next + 1);
  if (endsAtAltitudeFt !== undefined && fix.altitudeFtMsl !== null) {
    return fix.altitudeFtMsl >= endsAtAltitudeFt ? onward : null;
  }
  if (!hasPassed(from, to, isFlyOver ? to : pieceOf(points, onward).to, fix)) return null;
  // A point that was passed far abeam may still be flown to.
  return distanceNm(fix, to) <= NEAR_NM ? onward : { ...onward, earliest };
}

function legToJoin(
  points: RoutePoint[],
  { earliest }: Progress,
  present: Fit,
  fix: Position,
): number | null {
  if (present.isAlong && present.offNm <= ON_LEG_NM) return null;
  if (isApproachPoint(points[present.index])) return null;
  if (earliest <= 1 && distanceNm(fix, points[0]) < PATTERN_NM) return null;
  const other = nearest(fitsFrom(points, earliest, fix).filter(({ isAlong }) => isAlong));
  if (!other || other.index === present.index) return null;
  const marginNm = present.isAlong ? -ON_LEG_NM : ON_LEG_NM;
  return other.offNm <= present.offNm + marginNm ? other.index : null;
}

/** Gives the progress after a fix in flight. `origin` is where a direct leg began. */
export type Sequencer = (
  points: RoutePoint[],
  progress: Progress,
  origin: LatLon,
  fix: Position,
) => Progress;

export function createSequencer(): Sequencer {
  let joining: { point: RoutePoint; since: LatLon } | null = null;

  return (points, progress, origin, fix) => {
    const vectored = underVectors(points, progress, fix);
    if (vectored) return vectored;
    if (hasReversed(points, progress, fix)) return progressAt(progress.next + 1);
    const piece = pieceOf(points, progress);
    const from = piece.from ?? origin;
    const present = fitOf(progress.next, from, piece.to, fix);
    if (progress.pick === 'behind') {
      const isAhead = isSamePlace(from, piece.to) || alongToGoNm(from, piece.to, fix) > 0;
      return isAhead ? { ...progress, pick: 'ahead' } : progress;
    }
    const passed =
      passPoint(points, progress, from, fix) ?? pieceTakenUp(points, progress, present, fix);
    if (passed) return passed;
    if (progress.pick) {
      return present.isAlong && present.offNm <= ON_LEG_NM ? { ...progress, pick: null } : progress;
    }
    const index = legToJoin(points, progress, present, fix);
    if (index === null) joining = null;
    else if (joining?.point !== points[index]) joining = { point: points[index], since: fix };
    else if (distanceNm(joining.since, fix) >= JOINS_AFTER_NM) {
      return { ...progressAt(index), earliest: progress.earliest };
    }
    return progress;
  };
}

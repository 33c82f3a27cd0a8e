import type { Viewport } from '@/models/camera';
import type { GroundProjection, LatLon, Point } from '@/models/geo';
import { planeToScreen, pointGap } from './camera';
import { clamp } from './clamp';
import { distanceNm, greatCirclePoints } from './geodesy';

// A 5 nm chord leaves the great circle by about 6 ft at mid latitudes.
const CHORD_NM = 5;
const MOST_CHORDS = 128;

export type Segment = [from: Point, to: Point];

export function greatCircleOnPlane(ground: GroundProjection, from: LatLon, to: LatLon): Point[] {
  const chords = clamp(Math.ceil(distanceNm(from, to) / CHORD_NM), 1, MOST_CHORDS);
  return greatCirclePoints(from, to, chords).map((place) => ground.toPlane(place));
}

/** Drops each point that is nearer than the gap to the last one kept, but never the end. */
export function thinOut(points: Point[], gap: number): Point[] {
  const kept = points.slice(0, 1);
  for (const point of points.slice(1, -1)) {
    if (pointGap(kept[kept.length - 1], point) >= gap) kept.push(point);
  }
  return [...kept, ...points.slice(1).slice(-1)];
}

export function pointAlong(from: Point, to: Point, share: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** The shares of a step between which it lies from `low` to `high`. They cross if it never does. */
function sharesWithin(from: number, to: number, low: number, high: number): [number, number] {
  'worklet';
  if (from === to) return from >= low && from <= high ? [0, 1] : [1, 0];
  const atLow = (low - from) / (to - from);
  const atHigh = (high - from) / (to - from);
  return [Math.min(atLow, atHigh), Math.max(atLow, atHigh)];
}

/** The parts of a line on the plane that are on the screen, in screen points. */
export function segmentsOnScreen(view: Viewport, line: Point[]): Segment[] {
  'worklet';
  const segments: Segment[] = [];
  let to = planeToScreen(view, line[0]);
  for (let index = 1; index < line.length; index++) {
    const from = to;
    to = planeToScreen(view, line[index]);
    // A chord on the far side of the world has an end off each edge of the screen.
    if (view.wraps && pointGap(from, to) > view.scale / 2) continue;
    const across = sharesWithin(from.x, to.x, 0, view.width);
    const down = sharesWithin(from.y, to.y, 0, view.height);
    const enters = Math.max(0, across[0], down[0]);
    const leaves = Math.min(1, across[1], down[1]);
    if (enters < leaves)
      segments.push([pointAlong(from, to, enters), pointAlong(from, to, leaves)]);
  }
  return segments;
}

/** The point at a share of the line's length. Null where there is no line. */
export function partWayAlong(segments: Segment[], share: number): Point | null {
  let left = segments.reduce((sum, ends) => sum + pointGap(ends[0], ends[1]), 0) * share;
  for (const ends of segments) {
    const length = pointGap(ends[0], ends[1]);
    if (length >= left) return pointAlong(ends[0], ends[1], length && left / length);
    left -= length;
  }
  return null;
}

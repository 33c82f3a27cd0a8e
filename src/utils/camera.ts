import { RADIANS_PER_DEGREE } from '@/constants/units';
import type { Box, Camera, Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { wrap180 } from './angles';

// These run on the UI thread too, so each is declared before any that calls it.

export function withCamera(
  { width, height, wraps }: Pick<Viewport, 'width' | 'height' | 'wraps'>,
  { x, y, scale, bearingDeg }: Camera,
): Viewport {
  'worklet';
  const turn = bearingDeg * RADIANS_PER_DEGREE;
  return {
    x,
    y,
    scale,
    bearingDeg,
    width,
    height,
    wraps,
    cos: Math.cos(turn),
    sin: Math.sin(turn),
  };
}

export function planeToScreen(view: Viewport, point: Point): Point {
  'worklet';
  const across = point.x - view.x;
  const dx = (view.wraps ? across - Math.round(across) : across) * view.scale;
  const dy = (point.y - view.y) * view.scale;
  return {
    x: view.width / 2 + dx * view.cos + dy * view.sin,
    y: view.height / 2 - dx * view.sin + dy * view.cos,
  };
}

/** Near 180° the result's x may lie outside 0 to 1. */
export function screenToPlane(view: Viewport, screen: Point): Point {
  'worklet';
  const dx = (screen.x - view.width / 2) / view.scale;
  const dy = (screen.y - view.height / 2) / view.scale;
  return { x: view.x + dx * view.cos - dy * view.sin, y: view.y + dx * view.sin + dy * view.cos };
}

/** Slides the view until a point of the plane lies under a point of the screen. */
export function placeUnder(view: Viewport, point: Point, screen: Point): Viewport {
  'worklet';
  const there = screenToPlane(view, screen);
  return { ...view, x: view.x + point.x - there.x, y: view.y + point.y - there.y };
}

/** The upright box of the plane that holds the turned screen and a margin round it. */
export function visibleBox(view: Viewport, marginPt: number): Box {
  'worklet';
  const cos = Math.abs(view.cos);
  const sin = Math.abs(view.sin);
  const width = (view.width * cos + view.height * sin + 2 * marginPt) / view.scale;
  const height = (view.width * sin + view.height * cos + 2 * marginPt) / view.scale;
  return { x: view.x - width / 2, y: view.y - height / 2, width, height };
}

/** An upper bound, in screen points, on how far anything in sight moved between two views. */
export function viewShift(from: Viewport, to: Viewport): number {
  'worklet';
  const centre = planeToScreen(to, from);
  const turn = Math.abs(wrap180(to.bearingDeg - from.bearingDeg)) * RADIANS_PER_DEGREE;
  const zoom = Math.abs(Math.log(to.scale / from.scale));
  return (
    Math.hypot(centre.x - from.width / 2, centre.y - from.height / 2) +
    ((turn + zoom) * Math.hypot(to.width, to.height)) / 2
  );
}

export function boxCentre({ x, y, width, height }: Box): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function pointGap(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

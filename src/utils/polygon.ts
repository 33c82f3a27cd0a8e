import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { clamp } from './clamp';

/** By the even-odd rule. The polygon need not repeat its first corner. */
export function polygonContains(corners: Point[], { x, y }: Point): boolean {
  'worklet';
  let inside = false;
  for (let index = 0; index < corners.length; index++) {
    const a = corners[index];
    const b = corners[(index + 1) % corners.length];
    const crossesRow = a.y > y !== b.y > y;
    if (crossesRow && x < a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y)) inside = !inside;
  }
  return inside;
}

/** The point of a polygon's edge that is closest to another point. */
export function nearestOnOutline(corners: Point[], { x, y }: Point): Point {
  let nearest = corners[0];
  corners.forEach((a, index) => {
    const b = corners[(index + 1) % corners.length];
    const [dx, dy] = [b.x - a.x, b.y - a.y];
    const share = clamp(((x - a.x) * dx + (y - a.y) * dy) / (dx * dx + dy * dy) || 0, 0, 1);
    const point = { x: a.x + share * dx, y: a.y + share * dy };
    if (Math.hypot(point.x - x, point.y - y) < Math.hypot(nearest.x - x, nearest.y - y))
      nearest = point;
  });
  return nearest;
}

export function boxAround(points: Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

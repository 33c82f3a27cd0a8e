import type { Point } from '@/models/geo';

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

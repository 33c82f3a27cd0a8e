import type { Point } from '@/models/geo';
import { clamp } from '@/utils/clamp';
import { boxAround } from '@/utils/polygon';
import { apart } from './leastSquares';

/** A centerline from end to end: on the ground in metres, on a page in points. */
export interface Strip {
  ends: [Point, Point];
  length: number;
}

const SHORTEST_PT = 25;
const NARROWEST_PT = 0.9;
const LEAST_ASPECT = 12;
// Symbols are cut out of some runways, and an arrowhead fills only half of its box.
const LEAST_FILL = 0.8;

export const stripBetween = (from: Point, to: Point): Strip => ({
  ends: [from, to],
  length: apart(from, to),
});

/** How far a point lies from the nearest part of a centerline. */
export function offStrip({ ends: [from, to], length }: Strip, point: Point): number {
  const [right, down] = [to.x - from.x, to.y - from.y];
  const share = clamp(((point.x - from.x) * right + (point.y - from.y) * down) / length ** 2, 0, 1);
  return apart(point, { x: from.x + share * right, y: from.y + share * down });
}

function asStrip(ring: Point[]): Strip | null {
  let [longest, cos, sin, twiceArea] = [0, 1, 0, 0];
  ring.forEach((from, index) => {
    const to = ring[(index + 1) % ring.length];
    const length = apart(from, to);
    twiceArea += from.x * to.y - to.x * from.y;
    if (length > longest)
      [longest, cos, sin] = [length, (to.x - from.x) / length, (to.y - from.y) / length];
  });
  if (longest < SHORTEST_PT / 2) return null;

  const box = boxAround(ring.map(({ x, y }) => ({ x: x * cos + y * sin, y: y * cos - x * sin })));
  const isRunway =
    box.width >= Math.max(SHORTEST_PT, LEAST_ASPECT * box.height) &&
    box.height >= NARROWEST_PT &&
    Math.abs(twiceArea) / 2 >= LEAST_FILL * box.width * box.height;
  const middle = box.y + box.height / 2;
  const at = (along: number): Point => ({
    x: along * cos - middle * sin,
    y: along * sin + middle * cos,
  });
  return isRunway ? stripBetween(at(box.x), at(box.x + box.width)) : null;
}

/** The FAA draws a paved runway as a long, thin black rectangle. */
export const findDrawnRunways = (shapes: Point[][]): Strip[] =>
  shapes.flatMap((ring) => asStrip(ring) ?? []);

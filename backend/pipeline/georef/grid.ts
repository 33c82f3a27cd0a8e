import type { Box } from '@/models/camera';
import type { GroundProjection, Point } from '@/models/geo';
import { boxAround } from '@/utils/polygon';
import type { Stroke } from '../plates/pdf/linework';
import { apart } from './leastSquares';

/** A printed line that runs north or east, beside the half-minute line nearest to it. */
export interface GridPiece {
  stroke: Stroke;
  lengthPt: number;
  axis: 'lat' | 'lon';
  degrees: number;
  /** How far it is from that line, at the worse of its two ends. */
  missPt: number;
}

const LINES_PER_DEGREE = 120;
const SHORTEST_FRAME_SIDE_PT = 250;
const AT_FRAME_PT = 1.5;
const WIDEST_PT = 0.6;
// The caution at the foot of a diagram has an underline of about 200 points.
const SHORTEST_PT = { atFrame: 10, elsewhere: 230 };
const MOST_SLOPE = 0.03;

export function findFrame(strokes: Stroke[]): Box | null {
  const sides = strokes.filter(({ from, to }) => apart(from, to) >= SHORTEST_FRAME_SIDE_PT);
  const box = boxAround(sides.flatMap(({ from, to }) => [from, to]));
  return Math.min(box.width, box.height) >= SHORTEST_FRAME_SIDE_PT ? box : null;
}

const depthIn = (frame: Box, { x, y }: Point): number =>
  Math.min(x - frame.x, frame.x + frame.width - x, y - frame.y, frame.y + frame.height - y);

/** Thin lines that reach the frame or cross much of the page. Leaders and underlines do neither. */
export function findGridStrokes(strokes: Stroke[], frame: Box): Stroke[] {
  return strokes.filter(({ from, to, widthPt }) => {
    const atFrame = Math.min(depthIn(frame, from), depthIn(frame, to)) <= AT_FRAME_PT;
    const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    return (
      widthPt <= WIDEST_PT &&
      depthIn(frame, middle) > AT_FRAME_PT &&
      apart(from, to) >= SHORTEST_PT[atFrame ? 'atFrame' : 'elsewhere']
    );
  });
}

/** No label is read: the newest diagrams have none as text, and some are misprinted. */
export function measureGrid(strokes: Stroke[], page: GroundProjection): GridPiece[] {
  return strokes.flatMap((stroke) => {
    const points = [stroke.from, stroke.to];
    const [from, to] = points.map(page.toGround);
    const lengthPt = apart(stroke.from, stroke.to);
    return (['lat', 'lon'] as const).flatMap((axis) => {
      const drift = apart(stroke.to, page.toPlane({ ...to, [axis]: from[axis] }));
      if (drift > MOST_SLOPE * lengthPt) return [];
      const degrees = Math.round(from[axis] * LINES_PER_DEGREE) / LINES_PER_DEGREE;
      const misses = [from, to].map((place, end) =>
        apart(points[end], page.toPlane({ ...place, [axis]: degrees })),
      );
      return { stroke, lengthPt, axis, degrees, missPt: Math.max(...misses) };
    });
  });
}

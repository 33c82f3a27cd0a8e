import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { labelPointOnScreen } from '@/utils/placeLabels';
import type { Own, Painter } from '../painter';
import { recordForView } from '../recording';

const CROWD = 32;
// A recording this far out of true still looks upright and the right size.
const UNSEEN_TURN_DEG = 0.5;
const UNSEEN_STRETCH = 0.01;

/** A picture, and its offset in screen points from a point of the plane. */
export interface UprightMark extends Point {
  at: Point;
  ridesAlong?: boolean;
  picture: SkPicture;
}

function drawMarks(
  canvas: SkCanvas,
  view: Viewport,
  airplane: Point | null,
  marks: UprightMark[],
): void {
  'worklet';
  let x = 0;
  let y = 0;
  for (const mark of marks) {
    const point = labelPointOnScreen(view, airplane, mark.at, mark.ridesAlong);
    if (!point) continue;
    canvas.translate(point.x + mark.x - x, point.y + mark.y - y);
    canvas.drawPicture(mark.picture);
    x = point.x + mark.x;
    y = point.y + mark.y;
  }
}

/** Keeps marks upright and one size. While the view only slides, a crowd is drawn as one. */
export function uprightMarks(own: Own, view: Viewport, marks: UprightMark[]): Painter | null {
  if (marks.length === 0) return null;
  const riders = marks.filter(({ ridesAlong }) => ridesAlong);
  const fixed = marks.filter(({ ridesAlong }) => !ridesAlong);
  const paintCrowd =
    fixed.length >= CROWD &&
    recordForView(own, view, (canvas) => drawMarks(canvas, view, null, fixed));

  return (canvas, frame) => {
    'worklet';
    const hasOnlySlid =
      Math.abs(frame.bearingDeg - view.bearingDeg) < UNSEEN_TURN_DEG &&
      Math.abs(frame.scale / view.scale - 1) < UNSEEN_STRETCH;
    if (!paintCrowd || !hasOnlySlid) return drawMarks(canvas, frame, frame.ownship, marks);
    canvas.save();
    paintCrowd(canvas, frame);
    canvas.restore();
    drawMarks(canvas, frame, frame.ownship, riders);
  };
}

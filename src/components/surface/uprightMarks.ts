import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { planeToScreen } from '@/utils/camera';
import type { Own, Painter } from './painter';
import { recordForView } from './recording';

const MARK_BOUNDS = { x: -128, y: -64, width: 256, height: 128 };
const MOST_PLACED_EACH_FRAME = 150;

export interface UprightMark {
  /** On the plane. */
  at: Point;
  picture: SkPicture;
}

/** A small drawing round the origin, in screen points. */
export function recordMark(own: Own, draw: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(MARK_BOUNDS));
  const picture = own(recorder.finishRecordingAsPicture());
  recorder.dispose();
  return picture;
}

function placeMarks(canvas: SkCanvas, view: Viewport, marks: UprightMark[]): void {
  'worklet';
  let from = { x: 0, y: 0 };
  for (const { at, picture } of marks) {
    const to = planeToScreen(view, at);
    canvas.translate(to.x - from.x, to.y - from.y);
    canvas.drawPicture(picture);
    from = to;
  }
}

/** Keeps marks upright and one size. A crowd is drawn as one, and righted at each report of the view. */
export function uprightMarks(own: Own, view: Viewport, marks: UprightMark[]): Painter | null {
  if (marks.length === 0) return null;
  if (marks.length > MOST_PLACED_EACH_FRAME) {
    return recordForView(own, view, (canvas) => placeMarks(canvas, view, marks));
  }
  return (canvas, frame) => {
    'worklet';
    placeMarks(canvas, frame, marks);
  };
}

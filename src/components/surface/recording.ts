import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '@/models/camera';
import { planeToScreen } from '@/utils/camera';
import type { Own, Painter } from './painter';

/**
 * Draws once, in the screen points of one view, and gives a painter that keeps that drawing on the
 * plane as the camera moves. A frame then costs the same however much was drawn, and Skia's
 * 32-bit numbers stay small.
 */
export function recordForView(own: Own, view: Viewport, draw: (canvas: SkCanvas) => void): Painter {
  const recorder = Skia.PictureRecorder();
  const reach = 4 * Math.hypot(view.width, view.height);
  draw(recorder.beginRecording({ x: -reach, y: -reach, width: 2 * reach, height: 2 * reach }));
  const picture = own(recorder.finishRecordingAsPicture());
  recorder.dispose();

  return (canvas, frame) => {
    'worklet';
    const centre = planeToScreen(frame, view);
    canvas.translate(centre.x, centre.y);
    canvas.rotate(view.bearingDeg - frame.bearingDeg, 0, 0);
    canvas.scale(frame.scale / view.scale, frame.scale / view.scale);
    canvas.translate(-view.width / 2, -view.height / 2);
    canvas.drawPicture(picture);
  };
}

import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';
import type { Box, Viewport } from '@/models/camera';
import { planeToScreen } from '@/utils/camera';
import type { Own, Painter } from './painter';

export function recordPicture(bounds: Box, draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/**
 * Draws once, in the screen points of one view, and gives a painter that keeps that drawing on the
 * plane as the camera moves. A frame then costs the same however much was drawn, and Skia's
 * 32-bit numbers stay small.
 */
export function recordForView(own: Own, view: Viewport, draw: (canvas: SkCanvas) => void): Painter {
  const reach = 4 * Math.hypot(view.width, view.height);
  const bounds = { x: -reach, y: -reach, width: 2 * reach, height: 2 * reach };
  const picture = own(recordPicture(bounds, draw));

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

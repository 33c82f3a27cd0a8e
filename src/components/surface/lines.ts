import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { Segment } from '@/utils/planeLine';

/** Draws the whole line in each paint in turn, so that a casing never covers the line within it. */
export function drawSegments(canvas: SkCanvas, segments: Segment[], paints: SkPaint[]): void {
  'worklet';
  for (const paint of paints) {
    for (const ends of segments) canvas.drawLine(ends[0].x, ends[0].y, ends[1].x, ends[1].y, paint);
  }
}

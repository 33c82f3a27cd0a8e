import type { SkPicture } from '@shopify/react-native-skia';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/models/geo';
import { planeToScreen, pointGap, viewShift } from '@/utils/camera';
import type { Frame, Painter, SkiaResource } from './painter';
import { recordPicture } from './recording';

// The airplane's nose is 20 pt from its centre, so a degree of turn moves it this far.
const NOSE_PT_PER_DEG = 0.35;

export interface SceneLayer {
  id: number;
  order: number;
  paint: Painter;
  owned: SkiaResource[];
  onFailure: (message: string) => void;
}

/** What is drawn, as the UI thread holds it. Any change makes a new value. */
export interface Scene {
  layers: SceneLayer[];
  wetStroke: Point[];
}

/** The furthest, in screen points, that the chart or the airplane moved between two frames. */
export function frameShift(from: Frame, to: Frame): number {
  'worklet';
  const resized = from.width !== to.width || from.height !== to.height;
  // The type tells the symbol: undefined for none, null for a dot, and a number for the airplane.
  const reshaped = typeof from.ownship?.angleDeg !== typeof to.ownship?.angleDeg;
  const recolored = from.ownship?.isOverdue !== to.ownship?.isOverdue;
  if (resized || reshaped || recolored) return Infinity;
  if (!from.ownship || !to.ownship) return viewShift(from, to);
  return Math.max(
    viewShift(from, to),
    pointGap(planeToScreen(from, from.ownship), planeToScreen(to, to.ownship)),
    Math.abs((from.ownship.angleDeg ?? 0) - (to.ownship.angleDeg ?? 0)) * NOSE_PT_PER_DEG,
    Math.abs(from.ownship.accuracy - to.ownship.accuracy) * to.scale,
    Math.abs(from.ownship.minuteReach - to.ownship.minuteReach) * to.scale,
  );
}

/** A layer that throws is reported, and the others are still drawn. */
export function recordFrame(layers: SceneLayer[], frame: Frame): SkPicture {
  'worklet';
  return recordPicture({ x: 0, y: 0, width: frame.width, height: frame.height }, (canvas) => {
    for (const { paint, onFailure } of layers) {
      const depth = canvas.save();
      try {
        paint(canvas, frame);
      } catch (error) {
        scheduleOnRN(onFailure, String(error));
      }
      canvas.restoreToCount(depth);
    }
  });
}

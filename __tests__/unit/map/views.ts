import fc from 'fast-check';
import { withCamera } from '@/utils/camera';

export const SEEDED = { seed: 20270107, numRuns: 200 };
export const PHONE = { width: 390, height: 844, wraps: true };

/** Spread evenly, where fast-check's own doubles crowd round zero. */
export const between = (min, max) =>
  fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);

export const anyView = fc
  .record({
    x: between(0, 1),
    y: between(0.3, 0.7),
    scale: between(13, 22).map((zoom) => 2 ** zoom),
    bearingDeg: between(-180, 180),
  })
  .map((camera) => withCamera(PHONE, camera));

export const motionAt = (view) => ({
  view,
  limits: { minScale: 2 ** 11, maxScale: 2 ** 24, extent: { x: 0, y: 0, width: 1, height: 1 } },
  fling: null,
  anchor: null,
  scaleGoal: null,
  bearingGoal: null,
  smoothedFix: null,
  moving: true,
});

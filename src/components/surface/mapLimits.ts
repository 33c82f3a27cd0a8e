import type { CameraLimits } from '@/utils/cameraMotion';

/** For a surface on the Mercator square. Scales are screen points across the whole world. */
export const MAP_LIMITS: CameraLimits = {
  minScale: 2 ** 11,
  maxScale: 2 ** 22.5,
  extent: { x: 0, y: 0.1, width: 1, height: 0.8 },
};

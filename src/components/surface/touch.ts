import type { Viewport } from '@/models/camera';
import type { LatLon, Point } from '@/models/geo';

export interface SurfaceTouch {
  screen: Point;
  plane: Point;
  /** Null on a page that is not georeferenced. */
  ground: LatLon | null;
  /** The view as it was drawn under the finger. */
  view: Viewport;
}

export interface TouchHandlers {
  /** The topmost layer is asked first. Returning true keeps the tap from those beneath. */
  onTap?(touch: SurfaceTouch): boolean;
  onLongPress?(touch: SurfaceTouch): void;
  /** `grip` is an index into what `setGrips` was given. */
  onGripDrag?(grip: number, touch: SurfaceTouch, released: boolean): void;
  /** A finished one-finger stroke on the plane, while `setInking` is on. */
  onStroke?(points: Point[], view: Viewport): void;
  /** The pilot moved the view by hand. */
  onPan?(): void;
}

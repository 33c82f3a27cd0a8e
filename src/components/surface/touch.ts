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
  /** Returning true takes the place of the usual zoom. Neither of its taps is an `onTap`. */
  onDoubleTap?(touch: SurfaceTouch): boolean;
  onLongPress?(touch: SurfaceTouch): void;
  /** `grip` is an index into what `setGrips` was given. */
  onGripDrag?(grip: number, touch: SurfaceTouch, released: boolean): void;
  /** The finger of a long-press moves on, after a layer has called `carry`. */
  onCarry?(touch: SurfaceTouch, released: boolean): void;
  /** A finished stroke or dot on the plane, while `setInking` is on. There are no taps or presses then. */
  onStroke?(points: Point[], view: Viewport): void;
  /** The pilot moved the view by hand. */
  onPan?(): void;
  /** The pilot began a zoom by hand. */
  onZoom?(): void;
}

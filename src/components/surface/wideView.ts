import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { Cancel } from '@/models/ports';
import { pointGap, viewShift } from '@/utils/camera';
import type { SurfaceHandle } from './createSurface';
import { watchView } from './surfaceHooks';

/** How far past the screen a long line is drawn, so that the view can move without drawing it again. */
const MARGIN_PT = 400;
/** A drawing is scaled with the map, lines and all, until the zoom has changed by this much. */
const MOST_STRETCH = 0.1;

const stillServes = (drawn: Viewport, view: Viewport): boolean =>
  drawn.width === view.width &&
  drawn.height === view.height &&
  viewShift(drawn, view) < MARGIN_PT / 2 &&
  Math.abs(Math.log(view.scale / drawn.scale)) < MOST_STRETCH;

/** Calls back with the view and a margin round it, now and whenever the last no longer serves. */
export function watchWideView(surface: SurfaceHandle, onView: (wide: Viewport) => void): Cancel {
  let drawn: Viewport | undefined;
  return watchView(surface, (view) => {
    if (drawn && stillServes(drawn, view)) return;
    drawn = view;
    onView({ ...view, width: view.width + 2 * MARGIN_PT, height: view.height + 2 * MARGIN_PT });
  });
}

/** Whether anything within `reach`, in the plane's units, of a screen point can be in the view. */
export function mayShow({ width, height, scale }: Viewport, at: Point, reach: number): boolean {
  return (
    pointGap(at, { x: width / 2, y: height / 2 }) <= Math.hypot(width, height) / 2 + reach * scale
  );
}

import type { Viewport } from '@/models/camera';
import type { Bounds, LonLatRing, Point } from '@/models/geo';
import { wrap180 } from './angles';
import { boundsOverlap, lonSpan } from './bounds';
import { planeToScreen, pointGap } from './camera';
import { visibleBounds } from './groundView';
import { mercator } from './mercator';
import { nearestOnOutline, polygonContains } from './polygon';
import { ringBounds } from './weather/tfrAreas';

/** Something drawn on the map as an edge. Several may share an id. */
export interface Outline {
  id: string;
  /** An `area` answers a tap anywhere within it. The others answer only on the line, and a `line` is open. */
  form: 'area' | 'ring' | 'line';
  bounds: Bounds;
  /** On the Mercator square, or on the screen once `outlinesInView` has placed it. */
  corners: Point[];
}

export function toOutline(id: string, points: LonLatRing, form: Outline['form']): Outline {
  const [[firstLon, firstLat]] = points;
  const firstX = mercator.toPlane({ lat: firstLat, lon: firstLon }).x;
  const corners = points.map(([lon, lat]) => ({
    x: firstX + wrap180(lon - firstLon) / 360,
    y: mercator.toPlane({ lat, lon }).y,
  }));
  return { id, form, bounds: ringBounds(points), corners };
}

/** The order to draw in, so that a small one lies over a large one. */
export const largestFirst = (a: Outline, b: Outline): number =>
  lonSpan(b.bounds) - lonSpan(a.bounds);

export function outlinesInView<Item extends Outline>(
  outlines: Item[],
  view: Viewport,
  marginPt: number,
): Item[] {
  const visible = visibleBounds(view, marginPt);
  return outlines
    .filter(({ bounds }) => boundsOverlap(bounds, visible))
    .map((outline) => {
      // All its corners go on one copy of the world.
      const unwrapped = {
        ...view,
        wraps: false,
        x: view.x + Math.round(outline.corners[0].x - view.x),
      };
      return {
        ...outline,
        corners: outline.corners.map((corner) => planeToScreen(unwrapped, corner)),
      };
    });
}

/** The ids of those under a finger, the topmost first. */
export function outlinesAt(
  outlines: Outline[],
  view: Viewport,
  touch: Point,
  reachPt: number,
): string[] {
  const touched = outlinesInView(outlines, view, reachPt).filter(({ form, corners }) => {
    const edge = form === 'line' ? [...corners, ...[...corners].reverse()] : corners;
    return (
      (form === 'area' && polygonContains(corners, touch)) ||
      pointGap(nearestOnOutline(edge, touch), touch) <= reachPt
    );
  });
  return [...new Set(touched.reverse().map(({ id }) => id))];
}

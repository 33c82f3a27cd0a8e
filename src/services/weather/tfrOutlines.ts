import type { Viewport } from '@/models/camera';
import type { Bounds, Point } from '@/models/geo';
import type { Notam } from '@/models/weather';
import { wrap180 } from '@/utils/angles';
import { boundsOverlap, lonSpan } from '@/utils/bounds';
import { planeToScreen, pointGap } from '@/utils/camera';
import { visibleBounds } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { nearestOnOutline, polygonContains } from '@/utils/polygon';
import { nextAreaSpan } from '@/utils/weather/schedule';
import { ringBounds } from '@/utils/weather/tfrAreas';

/** One area of a TFR that is active or still to come. */
export interface TfrOutline {
  tfrId: string;
  isActive: boolean;
  bounds: Bounds;
  /** On the Mercator square, or on the screen once `outlinesInView` has placed it. */
  corners: Point[];
}

/** The largest first, so that a small one is drawn over it. */
export function tfrOutlines(tfrs: Notam[], now: number): TfrOutline[] {
  const outlines = tfrs.flatMap((tfr) =>
    (tfr.shape?.features ?? []).flatMap((area) => {
      const span = nextAreaSpan(tfr, area, now);
      const ring = area.geometry?.coordinates[0];
      if (!span || !ring) return [];
      const [[firstLon, firstLat]] = ring;
      const firstX = mercator.toPlane({ lat: firstLat, lon: firstLon }).x;
      const corners = ring.map(([lon, lat]) => ({
        x: firstX + wrap180(lon - firstLon) / 360,
        y: mercator.toPlane({ lat, lon }).y,
      }));
      return { tfrId: tfr.id, isActive: span.from <= now, bounds: ringBounds(ring), corners };
    }),
  );
  return outlines.sort((a, b) => lonSpan(b.bounds) - lonSpan(a.bounds));
}

/** Changes exactly when some area starts or ends. */
export function tfrPhases(tfrs: Notam[], now: number): string {
  const spans = tfrs.flatMap((tfr) =>
    (tfr.shape?.features ?? []).map((area) => nextAreaSpan(tfr, area, now)),
  );
  return spans.map((span) => span && span.from <= now).join();
}

export function outlinesInView(
  outlines: TfrOutline[],
  view: Viewport,
  marginPt: number,
): TfrOutline[] {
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

/** The TFRs under a finger, the smallest first. */
export function tfrsAt(
  outlines: TfrOutline[],
  view: Viewport,
  touch: Point,
  reachPt: number,
): string[] {
  const touched = outlinesInView(outlines, view, reachPt).filter(
    ({ corners }) =>
      polygonContains(corners, touch) ||
      pointGap(nearestOnOutline(corners, touch), touch) <= reachPt,
  );
  return [...new Set(touched.reverse().map(({ tfrId }) => tfrId))];
}

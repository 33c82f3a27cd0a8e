import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { Box, Viewport } from '@/models/camera';
import type { PlatePage } from '@/models/plates';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';
import { boxCentre, placeUnder, viewShift, withCamera } from '@/utils/camera';
import type { SurfaceHandle } from '../../surface/createSurface';

/** Screen points for each point of the page, where one pixel of its 300 dpi fills a screen point. */
const MAX_SCALE = 300 / 72;
/** A pinch that ends this near the fitted size springs back to it. */
const FIT_SNAP = 1.05;
const FOLLOWING_ZOOM = 2.2;

interface PageCameraOptions {
  plate: LibraryPlate | null;
  page: PlatePage | undefined;
  quarterTurns: number;
  /** The part of the screen between the bars. */
  clear: Box | null;
  following: boolean;
}

const extentOf = (page: PlatePage): Box => ({
  x: 0,
  y: 0,
  width: page.widthPt,
  height: page.heightPt,
});

function fitted(
  page: PlatePage,
  quarterTurns: number,
  clear: Box,
  width: number,
  height: number,
): Viewport {
  const [across, down] =
    quarterTurns % 2 === 0 ? [page.widthPt, page.heightPt] : [page.heightPt, page.widthPt];
  const scale = Math.min(clear.width / across, clear.height / down);
  const camera = { x: 0, y: 0, scale, bearingDeg: -90 * quarterTurns };
  const view = withCamera({ width, height, wraps: false }, camera);
  return placeUnder(view, boxCentre(extentOf(page)), boxCentre(clear));
}

/** Fits the page between the bars until the pilot zooms, and from then keeps it as it was left. */
export function usePageCamera(
  surface: SurfaceHandle,
  { plate, page, quarterTurns, clear, following }: PageCameraOptions,
): void {
  const { views } = useServices().plates;
  const width = useStore(surface.viewStore, ({ view }) => view.width);
  const height = useStore(surface.viewStore, ({ view }) => view.height);
  const fit = useMemo(
    () => (page && clear && width > 0 ? fitted(page, quarterTurns, clear, width, height) : null),
    [page, quarterTurns, clear, width, height],
  );

  useEffect(() => {
    if (!plate || !page || !fit) return;
    const start = views.of(plate).zoomed ?? fit;
    surface.setLimits({
      minScale: Math.min(fit.scale, start.scale),
      maxScale: Math.max(MAX_SCALE, fit.scale),
      extent: extentOf(page),
    });
    surface.jumpTo({ ...start, bearingDeg: fit.bearingDeg });
  }, [surface, views, plate, page, fit]);

  useEffect(() => {
    if (!plate || !fit) return undefined;
    // A viewStore of the plate before this one may still be on its way.
    let moved = false;
    return surface.viewStore.subscribe(({ view, atRest }) => {
      moved ||= !atRest;
      if (!moved || !atRest) return;
      const { x, y, scale, bearingDeg } = view;
      const isZoomed = scale > fit.scale * FIT_SNAP;
      views.change(plate, { zoomed: isZoomed ? { x, y, scale, bearingDeg } : null });
      if (isZoomed || following || viewShift(view, fit) < 1) return;
      surface.moveTo(fit, { x: fit.width / 2, y: fit.height / 2 });
      surface.zoomTo(fit.scale);
    });
  }, [surface, views, plate, fit, following]);

  useEffect(() => {
    surface.follow(following && clear ? boxCentre(clear) : null);
    if (following && plate && fit && !views.of(plate).zoomed)
      surface.zoomTo(fit.scale * FOLLOWING_ZOOM);
  }, [surface, views, plate, clear, fit, following]);
}

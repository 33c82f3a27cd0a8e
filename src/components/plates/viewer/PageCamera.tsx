import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { Box } from '@/models/camera';
import { fitPage, taxiScale } from '@/services/plates/pageFit';
import { boxCentre, planeToScreen } from '@/utils/camera';
import { frameClear, largestClearBox, type ControlLayout } from '@/utils/clearSpace';
import { placeOf } from '@/services/press/pressSession';
import { useSurface, useSurfaceTouch } from '../../surface/surfaceHooks';
import type { ShownPage } from './shownPage';
import type { PageModes } from './usePageModes';

const WHOLE_PAGE = { fitted: 'page', scrolledPt: 0, zoomed: null } as const;
/** From this share of the close view's scale, a double tap goes out and not in. */
const NEARLY_CLOSE = 0.9;

interface PageCameraProps {
  shown: ShownPage;
  modes: PageModes;
  print: Box;
  layout: ControlLayout;
}

/** Fits the print between the bars until the pilot zooms, and from then keeps it as it was left. */
export function PageCamera({
  shown: { plate, page },
  modes,
  print,
  layout,
}: PageCameraProps): null {
  const { plates, ownship } = useServices();
  const { views } = plates;
  const { surface, ground } = useSurface();
  const { following } = modes;
  const { area } = layout;
  const width = useStore(surface.viewStore, ({ view }) => view.width);
  const height = useStore(surface.viewStore, ({ view }) => view.height);
  const quarterTurns = useStore(views.store, () => views.of(plate).quarterTurns);
  const pressed = useStore(modes.session.store, ({ points }) => points.at(-1));
  const fit = useMemo(
    () => fitPage(print, quarterTurns, area, { width, height }),
    [print, quarterTurns, area, width, height],
  );

  useEffect(() => {
    const { page: minScale, most: maxScale } = fit.scales;
    surface.setLimits({ minScale, maxScale, extent: fit.print, window: largestClearBox(layout) });
  }, [surface, fit, layout]);

  useEffect(() => {
    surface.jumpTo(fit.viewOf(views.of(plate)));
    // A report of the view before this one may still be on its way.
    let moved = false;
    return surface.viewStore.subscribe(({ view, atRest }) => {
      moved ||= !atRest;
      if (!moved || !atRest || view.width !== width || view.height !== height) return;
      const zoom = fit.zoomOf(view);
      views.change(plate, zoom);
      const { scale } = fit.viewOf(zoom);
      if (scale !== view.scale) surface.zoomTo(scale);
    });
  }, [surface, views, plate, fit, width, height]);

  useEffect(() => {
    if (!following || !page.placement) return;
    const scale = plate.category === 'diagram' ? taxiScale(page.placement, fit) : fit.scales.close;
    const { zoomed } = views.of(plate);
    if (!zoomed || zoomed.scale < fit.scales.width) surface.zoomTo(scale);
  }, [surface, views, plate, page, fit, following]);

  // Slides the page until neither the followed airplane nor the last pin is under a control.
  useEffect(() => {
    const followed = following ? ownship.store.getState().position : null;
    const points = [followed, pressed && placeOf(pressed)].flatMap((place) =>
      place && ground ? [ground.toPlane(place)] : [],
    );
    if (points.length === 0) return surface.follow(null);
    const { view } = surface.viewStore.getState();
    const unitView = { ...view, ...points[0], scale: 1, width: 0, height: 0 };
    const offsets = points.map((point) => planeToScreen(unitView, point));
    const wanted = followed ? boxCentre(layout.area) : planeToScreen(view, points[0]);
    const { spot } = frameClear(layout, offsets, { spot: wanted, scale: view.scale });
    surface.follow(followed && spot);
    if (!followed && spot !== wanted) surface.moveTo(points[0], spot);
  }, [surface, ground, ownship, layout, following, pressed]);

  useSurfaceTouch('plate', {
    onPan: () => modes.setFollowing(false),
    onDoubleTap({ plane, screen, view }) {
      if (view.scale < fit.scales.close * NEARLY_CLOSE) {
        if (!following) surface.moveTo(plane, screen);
        surface.zoomTo(fit.scales.close);
      } else {
        modes.setFollowing(false);
        surface.moveTo(fit.viewOf(WHOLE_PAGE), { x: width / 2, y: height / 2 });
        surface.zoomTo(fit.scales.page);
      }
      return true;
    },
  });

  return null;
}

import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { LatLon, Point } from '@/models/geo';
import type { Position } from '@/models/position';
import { placeOf, type PressSession } from '@/services/press/pressSession';
import { trueDeg } from '@/utils/angles';
import { planeDirection } from '@/utils/planeDirection';
import { useLabelFont } from '../../surface/labels/font';
import { useLabelFeed } from '../../surface/labels/useLabels';
import {
  usePainterFeed,
  useRestingView,
  useSurface,
  useSurfaceTouch,
} from '../../surface/surfaceHooks';
import type { SurfaceTouch } from '../../surface/touch';
import { legLabels, pinLabel } from './pressLabels';
import { pinPainter, routePainter } from './pressPainters';

const FINGERTIP_PT = 32;
// A dragged point is being placed with care, so it snaps only to what its handle covers.
const HANDLE_PT = 14;

interface PressLayerProps {
  session: PressSession;
  /** Which points of the plane can be measured. Without it, all can. */
  isToScale?: (point: Point) => boolean;
}

/** Takes a surface's long-presses and drags into a session, and draws its points. */
export function PressLayer({ session, isToScale }: PressLayerProps): null {
  const { ownship, clock, toasts } = useServices();
  const { surface, ground } = useSurface();
  const font = useLabelFont();
  const restingView = useRestingView(surface);
  const unit = useSetting('distanceUnit');
  const points = useStore(session.store, (state) => state.points);

  useEffect(() => {
    surface.setGrips(ground ? points.map((point) => ground.toPlane(placeOf(point))) : []);
    return () => surface.setGrips([]);
  }, [surface, ground, points]);

  const groundUnder = (touch: SurfaceTouch): LatLon | null =>
    (isToScale?.(touch.plane) ?? true) ? touch.ground : null;

  const nmPerPoint = ({ ground: place, view }: SurfaceTouch): number =>
    ground && place ? 1 / (planeDirection(ground, place, trueDeg(90)).unitsPerNm * view.scale) : 0;

  useSurfaceTouch('measure', {
    onLongPress(touch) {
      // A pen that rests before it moves is not asking for a card.
      if (surface.shared.inking.get()) return;
      const place = groundUnder(touch);
      if (place) void session.press(place, FINGERTIP_PT * nmPerPoint(touch));
      else toasts.show({ message: 'Not to scale here, so it cannot be measured' });
    },
    onGripDrag(index, touch, released) {
      const place = groundUnder(touch);
      if (place) session.drag(index, place);
      if (released) void session.drop(HANDLE_PT * nmPerPoint(touch));
    },
  });

  const isOpen = points.length > 0;
  const watchPlaces = useCallback(
    (onPlaces: (places: LatLon[], position: Position | null) => void) => {
      if (!isOpen) return undefined;
      function report(): void {
        const { points: pressed, dragged } = session.store.getState();
        const places = pressed.map((point, index) =>
          index === dragged?.index ? dragged.place : placeOf(point),
        );
        onPlaces(places, ownship.store.getState().position);
      }
      const stops = [session.store.subscribe(report), ownship.store.subscribe(report)];
      report();
      return () => stops.forEach((stop) => stop());
    },
    [isOpen, session, ownship],
  );

  usePainterFeed(
    'measure',
    useCallback(
      (show) => {
        if (!ground || !font) return undefined;
        return watchPlaces((places, position) =>
          show(() =>
            places.length === 1
              ? pinPainter(ground, places[0], position)
              : routePainter(ground, places, font),
          ),
        );
      },
      [watchPlaces, ground, font],
    ),
  );
  useLabelFeed(
    useCallback(
      (show) => {
        if (!ground || !font) return undefined;
        return watchPlaces((places, position) => {
          const { points: pressed, dragged } = session.store.getState();
          const name = dragged ? undefined : pressed[0]?.waypoint?.ident;
          const terms = { now: clock.now(), unit, speedKt: position?.groundSpeedKt ?? null };
          if (places.length === 1) show([pinLabel({ ground, font }, places[0], name, position)]);
          else show(legLabels({ ground, font }, places, terms, restingView));
        });
      },
      [watchPlaces, session, clock, ground, font, unit, restingView],
    ),
  );

  return null;
}

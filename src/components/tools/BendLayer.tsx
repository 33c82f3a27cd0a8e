import { useCallback, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { createLegBend } from '@/services/press/legBend';
import { pointsPerNm } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { greatCircleOnPlane, segmentsOnScreen } from '@/utils/planeLine';
import { BOLD_INKS, pillArt } from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabelFeed } from '../surface/labels/useLabels';
import { usePainterFeed, useSurface, useSurfaceTouch } from '../surface/surfaceHooks';
import type { SurfaceTouch } from '../surface/touch';
import { LEG_PAINTS } from '../route/routeLines';
import { drawSegments } from '../surface/lines';

const REACH_PT = 20;
const ABOVE_FINGER = [{ x: 0, y: -56 }];
const PAINTS = LEG_PAINTS.ahead;

const reachNm = ({ view }: SurfaceTouch): number => REACH_PT / pointsPerNm(view, mercator);

/** Hold a leg and drag it to bend the route. It takes a hold, so that no pan can change the route. */
export function BendLayer(): null {
  const services = useServices();
  const { surface } = useSurface();
  const font = useLabelFont();
  const [legBend] = useState(() => createLegBend(services));
  const session = services.press.onMap;

  useSurfaceTouch('route', {
    onLongPress(touch) {
      const isMeasuring = session.store.getState().points.length > 1;
      if (!isMeasuring && touch.ground && legBend.grab(touch.ground, reachNm(touch)))
        surface.carry();
    },
    onCarry(touch, released) {
      // The long-press also opened a card. A drag shows that it was not wanted, so it closes.
      if (session.store.getState().points.length > 0) session.clear();
      if (touch.ground) void legBend[released ? 'drop' : 'drag'](touch.ground, reachNm(touch));
    },
  });

  usePainterFeed(
    'measure',
    useCallback(
      (show) =>
        legBend.store.subscribe(({ bend }) =>
          show(() => {
            if (!bend) return null;
            const corner = bend.waypoint ?? bend.place;
            const line = [
              ...greatCircleOnPlane(mercator, bend.from, corner),
              ...greatCircleOnPlane(mercator, corner, bend.to),
            ];
            return (canvas, frame) => {
              'worklet';
              drawSegments(canvas, segmentsOnScreen(frame, line), PAINTS);
            };
          }),
        ),
      [legBend],
    ),
  );
  useLabelFeed(
    useCallback(
      (show) =>
        legBend.store.subscribe(({ bend }, before) => {
          const waypoint = bend?.waypoint;
          if (waypoint?.ident === before.bend?.waypoint?.ident) return;
          if (!waypoint || !font) return show([]);
          const text = pillArt(font, [waypoint.ident], BOLD_INKS);
          show([
            {
              id: 'bend',
              priority: 'measure',
              at: mercator.toPlane(waypoint),
              isVital: true,
              text,
              spots: ABOVE_FINGER,
            },
          ]);
        }),
      [legBend, font],
    ),
  );

  return null;
}

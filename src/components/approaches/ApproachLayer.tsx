import { Skia, type SkPaint } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { plateLegInk } from '@/constants/plateLegInks';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { Placement } from '@/models/plates';
import { isApproachPoint, lineThrough } from '@/services/route/routePoints';
import { planeToScreen } from '@/utils/camera';
import { clipToRegion } from '../surface/clipToRegion';
import type { Own } from '../surface/painter';
import { strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { useSurface, useViewPainter } from '../surface/surfaceHooks';

const DASHES = [3, 11];
const FIX_RADIUS = 6;

/** The loaded approach over its plate's plan view, as with a highlighter, so that the print stays readable. */
export function ApproachLayer({ placement }: { placement: Placement }): null {
  const { activePoint, route } = useServices();
  const { ground } = useSurface();
  const inks = plateLegInk[useTheme().isNight ? 'night' : 'day'];
  const points = useStore(route.store, (state) => state.route?.points);
  const { leg, origin } = useStore(activePoint.store);

  const legs = useMemo(
    () =>
      (points ?? []).flatMap((point, index, all) => {
        if (!ground || !isApproachPoint(point)) return [];
        const isActive = index === leg?.index;
        const places =
          isActive && !leg.from
            ? [origin ?? point, point]
            : [all[index - 1] ?? point, ...lineThrough([point])];
        return { point, isActive, line: places.map(ground.toPlane) };
      }),
    [ground, points, leg, origin],
  );

  useViewPainter(
    'route',
    useCallback(
      (own: Own, view: Viewport) =>
        recordForView(own, view, (canvas) => {
          const pen = (color: string, width: number, dashes?: number[]): SkPaint =>
            own(strokePaint(color, width, dashes));
          clipToRegion(canvas, placement, view);
          for (const { point, isActive, line } of legs) {
            const spots = line.map((place) => planeToScreen(view, place));
            const path = own(own(Skia.PathBuilder.Make()).addPoly(spots, false).build());
            const dashes = point.endsAtAltitudeFt === undefined ? undefined : DASHES;
            canvas.drawPath(
              path,
              isActive ? pen(inks.active, 7, dashes) : pen(inks.other, 5, dashes),
            );
            if (point.isEstimate || point.path === 'hold') continue;
            const { x, y } = spots[spots.length - 1];
            canvas.drawCircle(x, y, FIX_RADIUS, pen(inks.fix, isActive ? 2.5 : 1.25));
          }
        }),
      [legs, placement, inks],
    ),
  );
  return null;
}

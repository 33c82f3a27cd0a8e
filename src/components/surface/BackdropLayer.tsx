import { Skia, type SkPath } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { backdropInk } from '@/constants/chartInks';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { InstalledPackage } from '@/models/packages';
import { backdropWithin, type Line } from '@/services/charts/backdrop';
import { covers } from '@/utils/bounds';
import { planeToScreen, screenToPlane, viewShift, visibleBox } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import type { Own, Painter } from './painter';
import { fillPaint, strokePaint } from './paints';
import { recordForView } from './recording';
import { usePainterFeed, useSurface, watchView } from './surfaceHooks';
import { VIEW_STEP_PT } from './useFrameLoop';

const MARGIN_PT = 320;
const NO_CHARTS: InstalledPackage[] = [];

function isHidden(view: Viewport, charts: InstalledPackage[]): boolean {
  const spots = (length: number): number[] => [-VIEW_STEP_PT, length / 2, length + VIEW_STEP_PT];
  return spots(view.width).every((x) =>
    spots(view.height).every((y) => {
      const place = mercator.toGround(screenToPlane(view, { x, y }));
      return charts.some((chart) => covers(chart, place));
    }),
  );
}

function toPath(view: Viewport, lines: Line[]): SkPath {
  const flatView = { ...view, wraps: false };
  const builder = Skia.PathBuilder.Make();
  for (const line of lines) {
    if (line.length > 1)
      builder.addPoly(
        line.map(([x, y]) => planeToScreen(flatView, { x, y })),
        false,
      );
  }
  const path = builder.build();
  builder.dispose();
  return path;
}

function paintBackdrop(own: Own, view: Viewport, isNight: boolean): Painter {
  const inks = backdropInk[isNight ? 'night' : 'day'];
  const { land, borders } = backdropWithin(visibleBox(view, MARGIN_PT));
  return recordForView(own, view, (canvas) => {
    const coast = own(toPath(view, land));
    canvas.drawColor(Skia.Color(inks.sea));
    canvas.drawPath(coast, own(fillPaint(inks.land)));
    canvas.drawPath(coast, own(strokePaint(inks.coast, 1)));
    canvas.drawPath(own(toPath(view, borders)), own(strokePaint(inks.border, 1)));
  });
}

/** Coasts and borders. It is left out while the charts `under` which it lies fill the screen. */
export function BackdropLayer({ under = NO_CHARTS }: { under?: InstalledPackage[] }): null {
  const { surface } = useSurface();
  const { isNight } = useTheme();

  usePainterFeed(
    'backdrop',
    useCallback(
      (show) => {
        let drawnFor: Viewport | null = null;
        return watchView(surface, (view) => {
          const wanted = isHidden(view, under) ? null : view;
          const stillFits =
            drawnFor?.width === view.width && viewShift(drawnFor, view) < MARGIN_PT / 2;
          if (wanted ? stillFits : !drawnFor) return;
          drawnFor = wanted;
          show((own) => wanted && paintBackdrop(own, wanted, isNight));
        });
      },
      [surface, under, isNight],
    ),
  );

  return null;
}

import type { SkCanvas, SkFont } from '@shopify/react-native-skia';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ink } from '@/constants/chartInks';
import { CHART_TARGET } from '@/constants/layout';
import { DAY_THEME } from '@/constants/theme';
import { CATEGORY_FILLS } from '@/constants/weather';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWanted, useWeatherNow } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { FLIGHT_CATEGORIES } from '@/models/weather';
import { stationReport } from '@/services/weather/selectors';
import { planeToScreen, pointGap } from '@/utils/camera';
import { pointsPerNm, visibleBounds } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { isReportStale } from '@/utils/weather/age';
import { textWidth, useLabelFont } from '../../surface/labels';
import { fillPaint } from '../../surface/paints';
import { recordForView } from '../../surface/recording';
import {
  useRestingView,
  useSurface,
  useSurfaceTouch,
  useViewPainter,
} from '../../surface/surfaceHooks';

const MAX_AIRPORTS = 150;
const MARGIN_PT = 100;
const DOT_RADIUS_PT = 10;
/** From this scale a chart's airports can be made out, so a tap may be meant for one. */
const LEGIBLE_PT_PER_NM = 3;
/** From this scale a dot sits beside its airport, to leave the runways in sight. */
const CLOSE_PT_PER_NM = 10;
const BESIDE_PT = 17;

const CASING = fillPaint(ink.casing);
const LIGHT = fillPaint(ink.light);
const UNKNOWN = fillPaint(DAY_THEME.colors.neutralFill);
const FILLS = new Map<string, typeof UNKNOWN>(
  FLIGHT_CATEGORIES.map((category) => [
    category,
    fillPaint(DAY_THEME.colors[CATEGORY_FILLS[category]]),
  ]),
);

const spotOf = (airport: Airport, view: Viewport): Point =>
  planeToScreen(view, mercator.toPlane(airport));

function dotSpotOf(airport: Airport, view: Viewport): Point {
  const shift = pointsPerNm(view, mercator) >= CLOSE_PT_PER_NM ? BESIDE_PT : 0;
  const { x, y } = spotOf(airport, view);
  return { x: x - shift, y: y - shift };
}

function drawDot(canvas: SkCanvas, font: SkFont, { x, y }: Point, mark: string): void {
  canvas.drawCircle(x, y, DOT_RADIUS_PT + 2.5, CASING);
  canvas.drawCircle(x, y, DOT_RADIUS_PT + 1.5, LIGHT);
  canvas.drawCircle(x, y, DOT_RADIUS_PT, FILLS.get(mark) ?? UNKNOWN);
  canvas.drawText(mark[0], x - textWidth(font, mark[0]) / 2, y + 4.7, LIGHT, font);
}

/** The larger airports in view. The last answer stays while the next is read, so nothing blinks. */
function useAirportsInView(evenFarOut: boolean): Airport[] {
  const { airports } = useServices();
  const view = useRestingView(useSurface().surface);
  const edition = useDatabaseEdition();
  const [found, setFound] = useState<Airport[] | Error>([]);
  useEffect(() => {
    let wanted = true;
    const keep = (result: Airport[] | Error): void => void (wanted && setFound(result));
    if (
      !edition ||
      view.width === 0 ||
      (!evenFarOut && pointsPerNm(view, mercator) < LEGIBLE_PT_PER_NM)
    )
      keep([]);
    else airports.largestWithin(visibleBounds(view, MARGIN_PT), MAX_AIRPORTS).then(keep, keep);
    return () => void (wanted = false);
  }, [airports, edition, view, evenFarOut]);
  if (!Array.isArray(found)) throw found;
  return found;
}

/** A stale report and one with no category both show a gray question mark. */
function CategoryDots({ airports }: { airports: Airport[] }): null {
  const font = useLabelFont();
  const now = useWeatherNow();
  useWanted(
    'stations',
    airports.map(({ weatherStationId }) => weatherStationId),
  );
  const marks = useStore(
    useServices().weather.reportStore,
    useShallow((reports) =>
      airports.map(({ weatherStationId }) => {
        const metar = stationReport(reports, weatherStationId, 'metar');
        return metar && ((!isReportStale(metar, now) && metar.flightCategory) || '?');
      }),
    ),
  );

  useViewPainter(
    'stations',
    useCallback(
      (own, view) =>
        font &&
        recordForView(own, view, (canvas) => {
          const taken: Point[] = [];
          marks.forEach((mark, index) => {
            const spot = mark && dotSpotOf(airports[index], view);
            if (!spot || taken.some((other) => pointGap(other, spot) < 2.4 * DOT_RADIUS_PT)) return;
            taken.push(spot);
            drawDot(canvas, font, spot, mark);
          });
        }),
      [airports, marks, font],
    ),
  );
  return null;
}

/** A tap on an airport opens its weather, whether or not the dots are on. */
export function StationLayer(): ReactNode {
  const { map } = useServices();
  const showsDots = useSetting('showCategoryDots');
  const airports = useAirportsInView(showsDots);

  useSurfaceTouch('stations', {
    onTap({ screen, view }) {
      if (map.store.getState().drawing) return false;
      const isLegible = pointsPerNm(view, mercator) >= LEGIBLE_PT_PER_NM;
      const dotted = airports.filter(({ weatherStationId }) => showsDots && weatherStationId);
      const [nearest] = [
        ...dotted.map((airport) => ({
          airport,
          gap: pointGap(dotSpotOf(airport, view), screen) - DOT_RADIUS_PT,
        })),
        ...(isLegible ? airports : []).map((airport) => ({
          airport,
          gap: pointGap(spotOf(airport, view), screen),
        })),
      ]
        .filter(({ gap }) => gap <= CHART_TARGET / 2)
        // Within a dot all tie, which leaves the largest first: the one that is drawn.
        .sort((a, b) => Math.max(a.gap, 0) - Math.max(b.gap, 0));
      if (nearest) map.openCard({ kind: 'station', id: nearest.airport.ident });
      return nearest !== undefined;
    },
  });

  return showsDots && <CategoryDots airports={airports} />;
}

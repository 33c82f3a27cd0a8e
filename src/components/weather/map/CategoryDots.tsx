import type { SkFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ink, ringInk } from '@/constants/chartInks';
import { DAY_THEME } from '@/constants/theme';
import { CATEGORY_FILLS } from '@/constants/weather';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useWeatherAt, useWeatherNow } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import { FLIGHT_CATEGORIES } from '@/models/weather';
import { stationReport } from '@/services/weather/selectors';
import { pointsPerNm } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { isReportStale } from '@/utils/weather/age';
import { drawLines, squareBox, type Art, type Label } from '../../surface/labels/art';
import { useLabelFont } from '../../surface/labels/font';
import { useLabels } from '../../surface/labels/useLabels';
import { fillPaint } from '../../surface/paints';
import { useRestingView, useSurface } from '../../surface/surfaceHooks';

const DOT_RADIUS_PT = 10;
/** From this scale a dot sits beside its airport, to leave the runways in sight. */
const CLOSE_PT_PER_NM = 10;
const BESIDE = [-17, 17].flatMap((y) => [-17, 17].map((x) => ({ x, y })));

const CASING = fillPaint(ink.casing);
const LIGHT = fillPaint(ink.light);
const NIGHT_RIM = fillPaint(ringInk.night.line);
const UNKNOWN = fillPaint(DAY_THEME.colors.neutralFill);
const FILLS = new Map<string, typeof UNKNOWN>(
  FLIGHT_CATEGORIES.map((category) => [
    category,
    fillPaint(DAY_THEME.colors[CATEGORY_FILLS[category]]),
  ]),
);

const dotArt = (font: SkFont, mark: string, isNight: boolean): Art => ({
  key: `category ${mark} ${isNight}`,
  box: squareBox(DOT_RADIUS_PT + 2),
  draw(canvas) {
    canvas.drawCircle(0, 0, DOT_RADIUS_PT + 2.5, CASING);
    canvas.drawCircle(0, 0, DOT_RADIUS_PT + 1.5, isNight ? NIGHT_RIM : LIGHT);
    canvas.drawCircle(0, 0, DOT_RADIUS_PT, FILLS.get(mark) ?? UNKNOWN);
    drawLines(canvas, font, [mark[0]], LIGHT);
  },
});

interface CategoryDotsProps {
  airports: Airport[];
  /** Memoized. */
  onTap: (airport: Airport) => void;
}

/** A stale report and one with no category both show a gray question mark. */
export function CategoryDots({ airports, onTap }: CategoryDotsProps): null {
  const font = useLabelFont();
  const { isNight } = useTheme();
  const now = useWeatherNow();
  const isClose = pointsPerNm(useRestingView(useSurface().surface), mercator) >= CLOSE_PT_PER_NM;
  useWeatherAt(airports.filter(({ weatherStationId }) => weatherStationId));
  const marks = useStore(
    useServices().weather.reportStore,
    useShallow((reports) =>
      airports.map(({ weatherStationId }) => {
        const metar = stationReport(reports, weatherStationId, 'metar');
        return metar && ((!isReportStale(metar, now) && metar.flightCategory) || '?');
      }),
    ),
  );

  useLabels(
    useMemo(
      () =>
        airports.flatMap((airport, index): Label | [] => {
          const mark = marks[index];
          if (!font || !mark) return [];
          return {
            id: `station ${airport.ident}`,
            priority: 'station',
            at: mercator.toPlane(airport),
            text: dotArt(font, mark, isNight),
            spots: isClose ? BESIDE : undefined,
            onTap: () => onTap(airport),
          };
        }),
      [airports, marks, font, isClose, isNight, onTap],
    ),
  );
  return null;
}

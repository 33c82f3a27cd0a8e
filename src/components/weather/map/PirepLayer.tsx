import { Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { advisoryInk, ink } from '@/constants/chartInks';
import { PIREP_SYMBOLS } from '@/constants/pirepSymbols';
import { DAY_THEME } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import { useWanted, useWeatherNow } from '@/hooks/useWeather';
import { cellsAlong, WEATHER_GRID } from '@/services/weather/coarseAreas';
import { mercator } from '@/utils/mercator';
import { formatHundreds } from '@/utils/weather/advisoryWording';
import { isReportStale } from '@/utils/weather/age';
import { reportKey } from '@/utils/weather/merge';
import { decodePirep, type Pirep } from '@/utils/weather/pirep';
import { isInBand, pirepAltitudeFt, pirepMark } from '@/utils/weather/pirepSummary';
import {
  type Art,
  type Label,
  letteringArt,
  plainInks,
  spotsBeside,
  squareBox,
} from '../../surface/labels/art';
import { useLabelFont } from '../../surface/labels/font';
import { useLabels } from '../../surface/labels/useLabels';
import { fillPaint, strokePaint } from '../../surface/paints';
import { useRestingView, useSurface } from '../../surface/surfaceHooks';
import { useChosenId } from './useOutlineLayer';

const REACH_PT = 11;
const [EDGE, TILE, URGENT_TILE] = [ink.halo, ink.dark, DAY_THEME.colors.dangerFill].map(fillPaint);
const [PLAIN, WIND, ICE] = [ink.light, advisoryInk.wind, advisoryInk.ice].map((color) =>
  strokePaint(color, 1.75),
);
const STROKES = { turbulence: WIND, windShear: WIND, icing: ICE, other: PLAIN };

function symbolArt(pirep: Pirep): Art {
  const { hazard, severity } = pirepMark(pirep);
  const { isUrgent } = pirep;
  return {
    key: `pirep ${hazard} ${severity} ${isUrgent}`,
    box: squareBox(REACH_PT + 1.5),
    draw(canvas) {
      canvas.drawRRect({ rect: squareBox(REACH_PT + 1.5), rx: 7.5, ry: 7.5 }, EDGE);
      canvas.drawRRect({ rect: squareBox(REACH_PT), rx: 6, ry: 6 }, isUrgent ? URGENT_TILE : TILE);
      const path = Skia.Path.MakeFromSVGString(PIREP_SYMBOLS[hazard][severity])!;
      canvas.drawPath(path, isUrgent ? PLAIN : STROKES[hazard]);
      path.dispose();
    },
  };
}

const gravityOf = (pirep: Pirep): number => 4 * Number(pirep.isUrgent) + pirepMark(pirep).severity;

/** Those of the last 2 hours in the chosen band of altitudes. Where they crowd, the gravest shows. */
export function PirepLayer(): null {
  const { map, weather } = useServices();
  const font = useLabelFont();
  const { isNight } = useTheme();
  const now = useWeatherNow();
  const isOn = useSetting('showPireps');
  const band = useSetting('pirepBand');
  const chosenId = useChosenId('pirep');
  const centre = mercator.toGround(useRestingView(useSurface().surface));
  useWanted('stations', isOn ? cellsAlong(WEATHER_GRID, [centre]) : []);
  const reports = useStore(
    weather.reportStore,
    useShallow((all) => {
      const recent = isOn
        ? [...all.values()].filter((one) => one.kind === 'pirep' && !isReportStale(one, now))
        : [];
      return [...new Set([all.get(chosenId ?? ''), ...recent])];
    }),
  );

  useLabels(
    useMemo(
      () =>
        reports
          .flatMap((report) =>
            report?.place
              ? { id: reportKey(report), place: report.place, pirep: decodePirep(report.raw) }
              : [],
          )
          .filter(({ id, pirep }) => id === chosenId || isInBand(pirep, band))
          .sort((a, b) => gravityOf(b.pirep) - gravityOf(a.pirep))
          .map(({ id, place, pirep }): Label => {
            const symbol = symbolArt(pirep);
            const feet = pirepAltitudeFt(pirep);
            const text =
              font && feet !== null
                ? letteringArt(font, [formatHundreds(feet)], plainInks(isNight))
                : undefined;
            return {
              id: `pirep ${id}`,
              priority: 'station',
              at: mercator.toPlane(place),
              isVital: id === chosenId,
              symbol,
              text,
              spots: text && spotsBeside(symbol.box, text, ['below', 'right', 'left']),
              onTap: () => map.openCard({ kind: 'pirep', id, place }),
            };
          }),
      [reports, band, chosenId, font, isNight, map],
    ),
  );
  return null;
}

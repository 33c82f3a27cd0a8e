import type { SkCanvas, SkPath } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ink } from '@/constants/chartInks';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import { useWeatherNow } from '@/hooks/useWeather';
import { type TfrOutline, tfrOutlines, tfrPhases } from '@/services/weather/tfrOutlines';
import { isForDronesOnly } from '@/utils/weather/tfrKinds';
import { BOLD_INKS } from '../../surface/labels/art';
import { fillPaint, strokePaint } from '../../surface/paints';
import { useEdgeLabels } from './useEdgeLabels';
import { useChosenId, useOutlineLayer } from './useOutlineLayer';

const DASHES = [10, 9];

const UPCOMING = [strokePaint(ink.casing, 5.5, DASHES), strokePaint(ink.caution, 3, DASHES)];

function tfrDrawing(edge: string): (canvas: SkCanvas, path: SkPath, outline: TfrOutline) => void {
  const active = [fillPaint(ink.dangerWash), strokePaint(edge, 6), strokePaint(ink.danger, 3)];
  return (canvas, path, { isActive }) => {
    for (const paint of isActive ? active : UPCOMING) canvas.drawPath(path, paint);
  };
}
const BY_DAY = tfrDrawing(ink.halo);
const BY_NIGHT = tfrDrawing(ink.casing);

export function TfrLayer(): null {
  const { weather, time } = useServices();
  const tfrs = useStore(weather.tfrStore, (state) => state.tfrs);
  const { isNight } = useTheme();
  const showsAll = useSetting('showTfrs');
  const chosenId = useChosenId('tfr');
  const phases = tfrPhases(tfrs, useWeatherNow());

  const outlines = useMemo(() => {
    const shown = tfrs.filter(({ id }) => showsAll || id === chosenId);
    return phases ? tfrOutlines(shown, time.getState().now) : [];
  }, [tfrs, showsAll, chosenId, phases, time]);

  const forDrones = useMemo(() => {
    const ids = tfrs.filter((tfr) => tfr.shape && isForDronesOnly(tfr)).map(({ id }) => id);
    return outlines
      .filter(({ id }) => ids.includes(id))
      .map((outline) => ({ ...outline, tag: 'Drones only', inks: BOLD_INKS }));
  }, [tfrs, outlines]);

  useOutlineLayer('tfrs', 'tfr', outlines, isNight ? BY_NIGHT : BY_DAY);
  useEdgeLabels('tfr', forDrones);
  return null;
}

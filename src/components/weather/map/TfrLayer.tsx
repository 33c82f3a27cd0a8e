import { type SkCanvas, Skia } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { ink } from '@/constants/chartInks';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWeatherNow } from '@/hooks/useWeather';
import {
  outlinesInView,
  type TfrOutline,
  tfrOutlines,
  tfrPhases,
  tfrsAt,
} from '@/services/weather/tfrOutlines';
import type { Own } from '../../surface/painter';
import { fillPaint, strokePaint } from '../../surface/paints';
import { recordForView } from '../../surface/recording';
import { useSurfaceTouch, useViewPainter } from '../../surface/surfaceHooks';

const MARGIN_PT = 200;
const TOUCH_REACH_PT = 20;
const DASHES = [10, 9];

const ACTIVE = [fillPaint(ink.dangerWash), strokePaint(ink.halo, 6), strokePaint(ink.danger, 3)];
const UPCOMING = [strokePaint(ink.casing, 5.5, DASHES), strokePaint(ink.caution, 3, DASHES)];
const CHOSEN = [strokePaint(ink.shadow, 14), strokePaint(ink.light, 10)];

function drawOutline(
  canvas: SkCanvas,
  own: Own,
  { corners, isActive }: TfrOutline,
  chosen: boolean,
): void {
  const path = own(own(Skia.PathBuilder.Make()).addPoly(corners, true).build());
  for (const paint of [...(chosen ? CHOSEN : []), ...(isActive ? ACTIVE : UPCOMING)])
    canvas.drawPath(path, paint);
}

export function TfrLayer(): null {
  const { map, weather, time } = useServices();
  const tfrs = useStore(weather.tfrStore, (state) => state.tfrs);
  const showsAll = useSetting('showTfrs');
  const chosenId = useStore(map.store, ({ card }) => (card?.kind === 'tfr' ? card.id : null));
  const phases = tfrPhases(tfrs, useWeatherNow());

  const outlines = useMemo(() => {
    const shown = tfrs.filter(({ id }) => showsAll || id === chosenId);
    return phases ? tfrOutlines(shown, time.getState().now) : [];
  }, [tfrs, showsAll, chosenId, phases, time]);

  useViewPainter(
    'tfrs',
    useCallback(
      (own, view) => {
        const inView = outlinesInView(outlines, view, MARGIN_PT);
        if (inView.length === 0) return null;
        return recordForView(own, view, (canvas) => {
          for (const outline of inView)
            drawOutline(canvas, own, outline, outline.tfrId === chosenId);
        });
      },
      [outlines, chosenId],
    ),
  );

  useSurfaceTouch('tfrs', {
    // Each tap goes on to the next TFR under the finger, and then closes the card.
    onTap({ screen, view, ground }) {
      const ids = tfrsAt(outlines, view, screen, TOUCH_REACH_PT);
      const id = ids[ids.indexOf(chosenId ?? '') + 1];
      const kind = map.store.getState().card?.kind;
      if (id) map.openCard({ kind: 'tfr', id, place: ground ?? undefined });
      else if (kind === 'tfr' || kind === 'station') map.closeCard();
      return ids.length > 0;
    },
  });

  return null;
}

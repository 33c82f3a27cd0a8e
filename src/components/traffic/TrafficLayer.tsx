import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';
import { CHART_TARGET } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Target } from '@/models/traffic';
import { planeToScreen, pointGap } from '@/utils/camera';
import { useLabelFont } from '../surface/labels/font';
import { useLabelFeed } from '../surface/labels/useLabels';
import { usePainterFeed, useSurfaceTouch } from '../surface/surfaceHooks';
import { trafficLabels } from './trafficLabels';
import { isInSight, symbolPainter, trendPainter, type TargetMark } from './trafficPainter';
import { makeAtlas } from './trafficSprites';
import { useTargetMarks } from './useTargetMarks';

export function TrafficLayer(): null {
  const { map } = useServices();
  const font = useLabelFont();
  const { isNight } = useTheme();
  const chosenId = useStore(map.store, ({ card }) => (card?.kind === 'traffic' ? card.id : null));
  const { watch, latest } = useTargetMarks();
  const sprites = useRef<SkImage | null>(null);
  const atlas = useCallback(() => (sprites.current ??= makeAtlas()), []);
  const onTap = useCallback(
    ({ id, report }: Target) => map.openCard({ kind: 'traffic', id, place: report }),
    [map],
  );

  usePainterFeed(
    'tracks',
    useCallback(
      (show) =>
        watch((seen) =>
          show((own) =>
            seen.marks.length > 0 ? trendPainter(own, seen, atlas(), chosenId) : null,
          ),
        ),
      [watch, atlas, chosenId],
    ),
  );
  usePainterFeed(
    'traffic',
    useCallback(
      (show) =>
        watch((seen) =>
          show((own) => (seen.marks.length > 0 ? symbolPainter(own, seen, atlas()) : null)),
        ),
      [watch, atlas],
    ),
  );
  useLabelFeed(
    useCallback(
      (show) =>
        watch(({ view, marks }) => {
          const inSight = marks.filter((mark) => isInSight(mark, view, 0));
          if (font) show(trafficLabels(inSight, { font, isNight, onTap }));
        }),
      [watch, font, isNight, onTap],
    ),
  );

  useSurfaceTouch('traffic', {
    onTap({ screen, view }) {
      const gapTo = ({ plane }: TargetMark): number => pointGap(planeToScreen(view, plane), screen);
      const [nearest] = latest()
        .marks.filter((mark) => gapTo(mark) <= CHART_TARGET / 2)
        .sort((a, b) => gapTo(a) - gapTo(b));
      if (nearest) onTap(nearest.target);
      return nearest !== undefined;
    },
  });

  return null;
}

import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';
import { CHART_TARGET } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import type { Target } from '@/models/traffic';
import { pointGap, viewShift } from '@/utils/camera';
import { useLabelFont } from '../surface/labels';
import {
  usePainterFeed,
  useSurface,
  useSurfaceTouch,
  watchView,
  type PainterMaker,
} from '../surface/surfaceHooks';
import { VIEW_STEP_PT } from '../surface/useFrameLoop';
import { makeTrafficPainter, marksInView } from './trafficPainter';
import { makeSpriteSheet } from './trafficSprites';

const MARGIN_PT = 240;
// A recording is stretched by a pinch, so it is made again before its symbols look the wrong size.
const MOST_STRETCH = 0.02;

/** With the layer switched off, a threat is still drawn: its alert has to point at something. */
const toShow = (targets: Target[], showsAll: boolean): Target[] =>
  showsAll ? targets : targets.filter(({ threat }) => threat !== 'none');

export function TrafficLayer(): null {
  const { traffic, map, ownship } = useServices();
  const { surface } = useSurface();
  const font = useLabelFont();
  const { isNight } = useTheme();
  const showsAll = useSetting('showTraffic');
  const chosenId = useStore(map.store, ({ card }) => (card?.kind === 'traffic' ? card.id : null));
  const sprites = useRef<SkImage | null>(null);

  const feed = useCallback(
    (show: (make: PainterMaker) => void) => {
      let { view } = surface.viewStore.getState();
      let isBlank = true;

      function draw(): void {
        ({ view } = surface.viewStore.getState());
        const targets = toShow(traffic.store.getState().targets, showsAll);
        const marks = view.width > 0 ? marksInView(targets, view, MARGIN_PT) : [];
        if (isBlank && marks.length === 0) return;
        isBlank = marks.length === 0;
        show((own) => {
          const sheet = (sprites.current ??= makeSpriteSheet());
          const ownPlace = ownship.store.getState().position;
          const art = { sheet, font, chosenId, isNight, ownPlace };
          return isBlank ? null : makeTrafficPainter(own, view, marks, art);
        });
      }

      draw();
      const stopListening = traffic.store.subscribe(draw);
      const stopWatching = watchView(surface, (latest) => {
        const outgrown =
          latest.width !== view.width ||
          Math.abs(latest.scale / view.scale - 1) > MOST_STRETCH ||
          viewShift(view, latest) > MARGIN_PT - VIEW_STEP_PT;
        if (outgrown) draw();
      });
      return () => {
        stopListening();
        stopWatching();
      };
    },
    [surface, traffic, ownship, font, showsAll, chosenId, isNight],
  );
  usePainterFeed('traffic', feed);

  useSurfaceTouch('traffic', {
    onTap({ screen, view }) {
      const [nearest] = marksInView(toShow(traffic.store.getState().targets, showsAll), view, 0)
        .filter((mark) => pointGap(mark, screen) <= CHART_TARGET / 2)
        .sort((a, b) => pointGap(a, screen) - pointGap(b, screen));
      if (nearest) map.openCard({ kind: 'traffic', id: nearest.target.id });
      return nearest !== undefined;
    },
  });

  return null;
}

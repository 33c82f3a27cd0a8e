import { type SkCanvas, Skia, type SkPath } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ink } from '@/constants/chartInks';
import { useServices } from '@/hooks/useServices';
import type { MapCardRef } from '@/services/map/mapService';
import { type Outline, outlinesAt, outlinesInView } from '@/utils/outlines';
import type { PaintLevel } from '../../surface/painter';
import { strokePaint } from '../../surface/paints';
import { recordForView } from '../../surface/recording';
import { useSurfaceTouch, useViewPainter } from '../../surface/surfaceHooks';

type CardKind = MapCardRef['kind'];

const MARGIN_PT = 200;
const TOUCH_REACH_PT = 20;
const CHOSEN = [strokePaint(ink.shadow, 14), strokePaint(ink.light, 10)];
const WEATHER_CARDS: (CardKind | undefined)[] = ['tfr', 'stadium', 'advisory', 'station', 'pirep'];

/** The id on the open card, if it is of this kind. */
export function useChosenId(kind: CardKind): string | null {
  return useStore(useServices().map.store, ({ card }) => (card?.kind === kind ? card.id : null));
}

/** Draws outlines, and opens the card of one that is tapped. `outlines` and `draw` must be memoized. */
export function useOutlineLayer<Item extends Outline>(
  level: PaintLevel,
  kind: CardKind,
  outlines: Item[],
  draw: (canvas: SkCanvas, path: SkPath, outline: Item) => void,
): void {
  const { map } = useServices();
  const chosenId = useChosenId(kind);

  useViewPainter(
    level,
    useCallback(
      (own, view) => {
        const inView = outlinesInView(outlines, view, MARGIN_PT);
        if (inView.length === 0) return null;
        return recordForView(own, view, (canvas) => {
          for (const outline of inView) {
            const builder = own(Skia.PathBuilder.Make());
            const path = own(builder.addPoly(outline.corners, outline.form !== 'line').build());
            if (outline.id === chosenId) for (const paint of CHOSEN) canvas.drawPath(path, paint);
            draw(canvas, path, outline);
          }
        });
      },
      [outlines, chosenId, draw],
    ),
  );

  useSurfaceTouch(level, {
    // Each tap goes on to the next one under the finger, and then closes the card.
    onTap({ screen, view, ground }) {
      const ids = outlinesAt(outlines, view, screen, TOUCH_REACH_PT);
      const id = ids[ids.indexOf(chosenId ?? '') + 1];
      if (id) map.openCard({ kind, id, place: ground ?? undefined });
      else if (WEATHER_CARDS.includes(map.store.getState().card?.kind)) map.closeCard();
      return ids.length > 0;
    },
  });
}

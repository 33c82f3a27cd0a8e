import { Skia } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ink } from '@/constants/chartInks';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { planeToScreen } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import { makeInks, pillArt, type Label } from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabels } from '../surface/labels/useLabels';
import { strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { useViewPainter } from '../surface/surfaceHooks';

const PAINTS = [strokePaint(ink.casing, 5), strokePaint(ink.glide, 2.5)];
const LABEL_INKS = makeInks(ink.glide, ink.dark);
const LABEL_EVERY = 6;

function Ring(): null {
  const { glide } = useServices();
  const font = useLabelFont();
  const ring = useStore(glide.ringStore, (state) => state.ring);
  const hasWind = useStore(glide.store, ({ status }) => status === 'forecastWind');
  const outline = useMemo(() => ring?.outline.map(mercator.toPlane) ?? [], [ring]);
  useEffect(() => glide.wantRing(), [glide]);

  useViewPainter(
    'rings',
    useCallback(
      (own, view) => {
        if (outline.length === 0) return null;
        const corners = outline.map((point) => planeToScreen(view, point));
        const path = own(own(Skia.PathBuilder.Make()).addPoly(corners, true).build());
        return recordForView(own, view, (canvas) => {
          for (const paint of PAINTS) canvas.drawPath(path, paint);
        });
      },
      [outline],
    ),
  );
  useLabels(
    useMemo((): Label[] => {
      if (!font || outline.length === 0) return [];
      const text = pillArt(font, [hasWind ? 'Glide' : 'Glide, wind unknown'], LABEL_INKS);
      const spots = outline
        .filter((_, index) => index % LABEL_EVERY === LABEL_EVERY / 2)
        .map((at) => ({ x: 0, y: 0, at }));
      return [{ id: 'glide', priority: 'ring', at: outline[0], text, spots }];
    }, [font, outline, hasWind]),
  );
  return null;
}

export function GlideRingLayer(): ReactNode {
  return useSetting('showGlideRing') && <Ring />;
}

import { useCallback, useEffect, type ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import type { RadarPatch } from '@/models/radar';
import { rasterize } from '@/services/radar/raster';
import { usePainterFeed, useSurface, watchView } from '../surface/surfaceHooks';
import { imageOfLevels, type RadarImage, radarPainter } from './radarPainter';

function Echoes(): null {
  const { radar } = useServices();
  const { surface } = useSurface();
  const { isNight } = useTheme();
  useEffect(() => radar.hide, [radar]);

  usePainterFeed(
    'radar',
    useCallback(
      (show) => {
        let painted: (RadarImage & { patches: RadarPatch[] }) | null = null;
        let shownScale = 0;

        function repaint(): void {
          const { picture } = radar.store.getState();
          const { view } = surface.viewStore.getState();
          if (!picture) return;
          const { patches, box } = picture;
          const isSame = painted?.patches === patches && painted?.box === box;
          // Only a zoom would stretch the hatch and the edges.
          if (isSame && view.scale === shownScale) return;
          shownScale = view.scale;
          show((own) => {
            if (!painted || !isSame) {
              const image = imageOfLevels(rasterize(patches, box));
              painted?.image.dispose();
              painted = { patches, box, image };
            }
            return radarPainter(own, view, painted, isNight);
          });
        }

        const stops = [
          radar.store.subscribe(repaint),
          watchView(surface, (view) => {
            radar.show(view, surface.viewStore.getState().atRest);
            repaint();
          }),
        ];
        return () => {
          stops.forEach((stop) => stop());
          painted?.image.dispose();
        };
      },
      [radar, surface, isNight],
    ),
  );
  return null;
}

/** Behind a page or a plate it is not shown, and so not fetched. */
export function RadarLayer({ onShow }: { onShow: boolean }): ReactNode {
  return useSetting('showRadar') && onShow && <Echoes />;
}

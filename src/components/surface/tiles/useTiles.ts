import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import type { Viewport } from '@/models/camera';
import type { ChartLayer, InstalledPackage } from '@/models/packages';
import type { Cancel } from '@/models/ports';
import type { TileCell } from '@/services/charts/resolveTiles';
import { createTileLoader } from '@/services/charts/tileLoader';
import { toSheets, wantedTiles } from '@/services/charts/wantedTiles';
import { decodeImage } from '../decodeImage';
import type { Own, Painter, PaintLevel } from '../painter';
import { usePainterFeed, useSurface, watchView } from '../surfaceHooks';
import { VIEW_STEP_PT } from '../useFrameLoop';

// The rest of the cache holds stand-ins and what has just scrolled out of sight.
const WANTED_SHARE = 0.85;

interface TileLayerOptions {
  level: PaintLevel;
  kind: ChartLayer;
  /** Tile pixels wanted for each screen point. */
  density: number;
  /** The most decoded tiles to hold, at 1 MB each. */
  capacity: number;
  /** Memoised. Called whenever the set of tiles to draw changes. */
  makePainter: (own: Own, view: Viewport, cells: TileCell<SkImage>[]) => Painter | null;
  /** Memoised. Asks for a new painter of the same tiles, which are not loaded again. */
  repaintOn?: (repaint: () => void) => Cancel;
}

function decode(bytes: Uint8Array): SkImage {
  const image = decodeImage(bytes);
  if (!image) throw new Error('A tile is not an image');
  return image;
}

/** Keeps one kind's tiles loaded under the view. Returns the packages there that cannot be read. */
export function useTiles({
  level,
  kind,
  density,
  capacity,
  makePainter,
  repaintOn,
}: TileLayerOptions): InstalledPackage[] {
  const { charts } = useServices();
  const { surface } = useSurface();
  const packages = usePackagesInUse(kind);
  const sheets = useMemo(() => toSheets(packages), [packages]);
  const [unreadable, setUnreadable] = useState<InstalledPackage[]>([]);

  usePainterFeed(
    level,
    useCallback(
      (show) => {
        let reported: InstalledPackage[] | null = null;
        let cells: TileCell<SkImage>[] = [];
        const repaint = (): void =>
          show((own) => makePainter(own, surface.viewStore.getState().view, cells));
        const loader = createTileLoader<SkImage>({
          capacity,
          async load(tile) {
            const bytes = await charts.readTile(tile.sheet.source, tile);
            return bytes && decode(bytes);
          },
          release: (image) => image.dispose(),
          onChange(scene) {
            cells = scene.cells;
            repaint();
            if (!shallow(reported, scene.unreadable)) setUnreadable((reported = scene.unreadable));
          },
        });
        const demand = {
          density,
          marginPt: VIEW_STEP_PT,
          maxTiles: Math.floor(capacity * WANTED_SHARE),
        };
        const stopWatching = watchView(surface, (view) =>
          loader.want(wantedTiles(sheets, view, demand)),
        );
        const stopRepainting = repaintOn?.(repaint);
        return () => {
          stopRepainting?.();
          stopWatching();
          loader.close();
        };
      },
      [charts, surface, sheets, density, capacity, makePainter, repaintOn],
    ),
  );

  return unreadable;
}

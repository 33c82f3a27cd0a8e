import { FilterMode, MipmapMode, type SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { PixelRatio } from 'react-native';
import { NIGHT_DIMMED, NIGHT_INVERTED } from '@/constants/nightFilters';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { ChartLayer, InstalledPackage } from '@/models/packages';
import type { TileCell } from '@/services/charts/resolveTiles';
import type { Own } from '../surface/painter';
import { imagePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { useTiles } from '../surface/tiles/useTiles';

// With the terrain's 22, decoded tiles stay under 96 MB.
const CHART_TILE_CAPACITY = 68;
// Finer than this, print is too small to read, and the tiles would only cost memory.
const MAX_DENSITY = 2;

const DAY = imagePaint();
const DIMMED = imagePaint(NIGHT_DIMMED);
const INVERTED = imagePaint(NIGHT_INVERTED);

interface ChartTilesProps {
  kind: ChartLayer;
  onUnreadable: (packages: InstalledPackage[]) => void;
}

export function ChartTiles({ kind, onUnreadable }: ChartTilesProps): null {
  const nightPaint = kind === 'ifrLow' || kind === 'ifrHigh' ? INVERTED : DIMMED;
  const paint = useTheme().isNight ? nightPaint : DAY;

  const makePainter = useCallback(
    (own: Own, view: Viewport, cells: TileCell<SkImage>[]) =>
      recordForView(own, view, (canvas) => {
        canvas.translate(view.width / 2, view.height / 2);
        canvas.rotate(-view.bearingDeg, 0, 0);
        for (const { image, part, box } of cells) {
          const side = image.width();
          const from = {
            x: part.x * side,
            y: part.y * side,
            width: part.width * side,
            height: part.height * side,
          };
          const to = {
            x: (box.x - view.x) * view.scale,
            y: (box.y - view.y) * view.scale,
            width: box.width * view.scale,
            height: box.height * view.scale,
          };
          canvas.drawImageRectOptions(image, from, to, FilterMode.Linear, MipmapMode.None, paint);
        }
      }),
    [paint],
  );

  const unreadable = useTiles({
    level: 'chart',
    kind,
    density: Math.min(PixelRatio.get(), MAX_DENSITY),
    capacity: CHART_TILE_CAPACITY,
    makePainter,
  });
  useEffect(() => {
    onUnreadable(unreadable);
    return () => onUnreadable([]);
  }, [onUnreadable, unreadable]);

  return null;
}

import { type SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { PixelRatio } from 'react-native';
import { NIGHT_INVERTED } from '@/constants/nightFilters';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { InstalledPackage, MapLayer } from '@/models/packages';
import type { TileCell } from '@/services/charts/resolveTiles';
import type { Own } from '../surface/painter';
import { imagePaint } from '../surface/paints';
import { tilePainter } from '../surface/tiles/tilePainter';
import { usePackageTiles } from '../surface/tiles/usePackageTiles';
import { nightChartPainter } from './nightChart';

// With the terrain's 22, decoded tiles stay under 96 MB.
const CHART_TILE_CAPACITY = 68;
// Finer than this, print is too small to read, and the tiles would only cost memory.
const MAX_DENSITY = 2;

const VISUAL_CHARTS: MapLayer[] = ['sectional', 'tac', 'wac'];

const DAY = imagePaint();
const INVERTED = imagePaint(NIGHT_INVERTED);

interface ChartTilesProps {
  kind: MapLayer;
  onUnreadable: (packages: InstalledPackage[]) => void;
}

export function ChartTiles({ kind, onUnreadable }: ChartTilesProps): null {
  const { isNight } = useTheme();
  const makePainter = useCallback(
    (own: Own, view: Viewport, cells: TileCell<SkImage>[]) =>
      isNight && VISUAL_CHARTS.includes(kind)
        ? nightChartPainter(own, view, cells)
        : tilePainter(own, view, cells, isNight ? INVERTED : DAY),
    [isNight, kind],
  );

  const unreadable = usePackageTiles(kind, {
    level: 'chart',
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

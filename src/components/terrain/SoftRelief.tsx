import type { SkImage } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { softReliefInk } from '@/constants/terrain';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { TileCell } from '@/services/charts/resolveTiles';
import type { Own } from '../surface/painter';
import { usePackageTiles } from '../surface/tiles/usePackageTiles';
import { reliefPainter } from './terrainPainter';

/** The installed terrain and its shores, pale enough to print a map on. */
export function SoftRelief(): null {
  const { isNight } = useTheme();
  const makePainter = useCallback(
    (own: Own, view: Viewport, cells: TileCell<SkImage>[]) =>
      reliefPainter(own, { view, cells, isNight }, softReliefInk),
    [isNight],
  );
  usePackageTiles('terrain', { level: 'relief', density: 1, capacity: 20, makePainter });
  return null;
}

import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { reliefInk } from '@/constants/terrain';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { TileCell } from '@/services/charts/resolveTiles';
import type { Own } from '../surface/painter';
import { useSurface } from '../surface/surfaceHooks';
import { usePackageTiles } from '../surface/tiles/usePackageTiles';
import { clearancePainter, oneOverAnother, reliefPainter } from './terrainPainter';
import { useTerrainColors } from './useTerrainColors';

// Over a chart, coarser tiles leave the memory to the chart. They lose no summit.
const OVER_CHART = { density: 0.6, capacity: 20 };
const AS_MAP = { density: 1.4, capacity: 60 };

function HeightTiles({ relief, colored }: { relief: boolean; colored: boolean }): null {
  const { terrain, map } = useServices();
  const { openPage } = useNavigator();
  const { surface } = useSurface();
  const { isNight } = useTheme();

  const makePainter = useCallback(
    (own: Own, view: Viewport, cells: TileCell<SkImage>[]) => {
      const scene = { view, cells, isNight };
      const { clearance } = terrain.store.getState();
      const ground = relief ? reliefPainter(own, scene, reliefInk) : null;
      if (!colored || typeof clearance === 'string') return ground;
      const colors = clearancePainter(own, scene, clearance);
      return ground ? oneOverAnother(ground, colors) : colors;
    },
    [terrain, relief, colored, isNight],
  );
  const repaintOn = useCallback(
    (repaint: () => void) => {
      const stops = [
        terrain.store.subscribe(({ clearance }, before) => {
          if (clearance !== before.clearance) repaint();
        }),
        // Off every package no tile changes as the view moves, but the hatch must keep up.
        surface.viewStore.subscribe(repaint),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [terrain, surface],
  );

  const [damaged] = usePackageTiles('terrain', {
    level: 'terrain',
    ...(relief ? AS_MAP : OVER_CHART),
    makePainter,
    repaintOn: colored ? repaintOn : undefined,
  });
  useEffect(
    () =>
      damaged &&
      map.reportBroken({ name: `${damaged.region} terrain`, retry: () => openPage('Downloads') }),
    [map, damaged, openPage],
  );
  return null;
}

export function TerrainLayers(): ReactNode {
  const relief = useSetting('layer') === 'terrain';
  const colored = useTerrainColors();
  const isAloft = useStore(
    useServices().terrain.store,
    ({ clearance }) => typeof clearance !== 'string',
  );
  return (relief || (colored && isAloft)) && <HeightTiles relief={relief} colored={colored} />;
}

import { useCallback } from 'react';
import { aeronauticalInk } from '@/constants/aeronauticalInks';
import { useTheme } from '@/hooks/useTheme';
import type { InstalledPackage } from '@/models/packages';
import type { ChartReader } from '@/services/aeronautical/chartReader';
import { drawInland, drawLandAndSea } from '../surface/drawBackdrop';
import { drawTile, reachOf, type TileGround } from '../surface/tiles/drawnTile';
import { useDrawnTiles } from '../surface/tiles/useDrawnTiles';
import { drawAirspace } from './drawAirspace';
import { drawAirways } from './drawAirways';
import { drawRunways } from './drawRunways';

interface AeronauticalTilesProps {
  reader: ChartReader;
  under: InstalledPackage[];
  /** Leaves the ground clear, for shaded relief to show through. */
  isOverRelief: boolean;
}

export function AeronauticalTiles({ reader, under, isOverRelief }: AeronauticalTilesProps): null {
  const { isNight } = useTheme();
  const draw = useCallback(
    async (ground: TileGround) => {
      const { volumes, legs, runways } = await reader.lines(reachOf(ground), ground.zoom);
      const inks = aeronauticalInk[isNight ? 'night' : 'day'];
      return drawTile(ground, (tile) => {
        if (!isOverRelief) drawLandAndSea(tile, isNight);
        drawInland(tile, isNight);
        drawRunways(tile, runways, inks);
        drawAirways(tile, legs, inks);
        drawAirspace(tile, volumes, inks);
      });
    },
    [reader, isNight, isOverRelief],
  );
  if (useDrawnTiles('aeronautical', under, draw)) throw new Error('A tile could not be drawn');
  return null;
}

import { useCallback } from 'react';
import { useTheme } from '@/hooks/useTheme';
import type { InstalledPackage } from '@/models/packages';
import { drawInland, drawLandAndSea } from './drawBackdrop';
import { drawTile, type TileGround } from './tiles/drawnTile';
import { useDrawnTiles } from './tiles/useDrawnTiles';

export const NO_SHEETS: InstalledPackage[] = [];

interface BackdropLayerProps {
  /** The sheets that hide it. */
  under?: InstalledPackage[];
  /** Only land and sea, and in a quarter of the memory, to lie under other tiles. */
  isGroundOnly?: boolean;
}

/** Land, water and borders. */
export function BackdropLayer({ under = NO_SHEETS, isGroundOnly }: BackdropLayerProps): null {
  const { isNight } = useTheme();
  const draw = useCallback(
    async (ground: TileGround) =>
      drawTile(ground, (tile) => {
        drawLandAndSea(tile, isNight);
        if (!isGroundOnly) drawInland(tile, isNight);
      }),
    [isNight, isGroundOnly],
  );
  useDrawnTiles('backdrop', under, draw, isGroundOnly);
  return null;
}

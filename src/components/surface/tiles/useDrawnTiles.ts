import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import type { InstalledPackage } from '@/models/packages';
import { coversBox } from '@/services/charts/cover';
import type { Tile, TileSource } from '@/services/charts/tileSource';
import { tileBox } from '@/services/charts/wantedTiles';
import type { PaintLevel } from '../painter';
import { imagePaint } from '../paints';
import type { TileGround } from './drawnTile';
import { tilePainter } from './tilePainter';
import { useTiles, type TileDrawing } from './useTiles';

const WORLD = { box: { x: 0, y: 0, width: 1, height: 1 }, minZoom: 1, maxZoom: 15 };
const SHARP = { density: 2, capacity: 60 };
const SOFT = { density: 1, capacity: 24 };

const PLAIN = imagePaint();
const makePainter: TileDrawing['makePainter'] = (own, view, cells) =>
  tilePainter(own, view, cells, PLAIN);

/**
 * Shows the tiles that the memoized `draw` makes, except where the sheets that they lie `under` hide
 * them. Returns whether one in view could not be made.
 */
export function useDrawnTiles(
  level: PaintLevel,
  under: InstalledPackage[],
  draw: (ground: TileGround) => Promise<SkImage>,
  isSoft = false,
): boolean {
  const { density, capacity } = PixelRatio.get() > 1 && !isSoft ? SHARP : SOFT;
  const sources = useMemo(
    (): TileSource[] => [{ ...WORLD, omits: (address) => coversBox(under, tileBox(address)) }],
    [under],
  );
  const load = useCallback(
    (address: Tile) =>
      draw({ address, box: tileBox(address), zoom: address.z - Math.log2(density) }),
    [draw, density],
  );
  return useTiles({ sources, load }, { level, density, capacity, makePainter }).length > 0;
}

import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import type { InstalledPackage, MapLayer } from '@/models/packages';
import { toSheets, type Sheet } from '@/services/charts/sheets';
import type { Tile } from '@/services/charts/tileSource';
import { useImageDecoder } from '../imageDecoder';
import { useTiles, type TileDrawing } from './useTiles';

/** Draws the installed packages of one kind. Returns those in view that cannot be read. */
export function usePackageTiles(kind: MapLayer, drawing: TileDrawing): InstalledPackage[] {
  const { charts, packages } = useServices();
  const decodeImage = useImageDecoder();
  const editions = usePackagesInUse(kind);
  const sources = useMemo(() => toSheets(editions), [editions]);
  const load = useCallback(
    async (tile: Tile<Sheet>): Promise<SkImage | null> => {
      const bytes = await charts.readTile(tile.source.edition, tile);
      if (!bytes) return null;
      const image = await decodeImage(bytes);
      if (image) return image;
      packages.reportDamage(tile.source.edition);
      throw new Error('A tile is not an image');
    },
    [charts, packages, decodeImage],
  );
  const unreadable = useTiles({ sources, load }, drawing);
  return useMemo(() => unreadable.map(({ edition }) => edition), [unreadable]);
}

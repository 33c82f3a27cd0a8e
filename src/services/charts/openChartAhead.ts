import type { MapService } from '../map/mapService';
import type { PackageService } from '../packages/packageService';
import type { SettingsService } from '../settings/settingsService';
import type { ChartService } from './chartService';
import { toSheets } from './sheets';
import { overlap } from './wantedTiles';

interface Needs {
  charts: ChartService;
  map: Pick<MapService, 'view'>;
  packages: Pick<PackageService, 'inUse'>;
  settings: Pick<SettingsService, 'store'>;
}

/** Opens the sheets where the map was left and reads their index, while the screen is still being built. */
export async function openChartAhead({ charts, map, packages, settings }: Needs): Promise<void> {
  const { x, y } = map.view.getState().camera;
  const { layer } = settings.store.getState();
  const sheets = toSheets(packages.inUse.getState().packages.filter(({ kind }) => kind === layer));
  // The map reads them again, and shows any failure then.
  await Promise.allSettled(
    sheets
      .filter(({ box }) => overlap(box, { x, y, width: 0, height: 0 }))
      .map(({ edition, minZoom: z }) =>
        charts.readTile(edition, { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) }),
      ),
  );
}

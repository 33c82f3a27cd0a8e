import { createActivePointService } from '@/services/activePoint/activePointService';
import { createAirportService } from '@/services/airports/airportService';
import { createDatabaseService } from '@/services/database/databaseService';
import { createMapService } from '@/services/map/mapService';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { createSearchService } from '@/services/search/searchService';
import { createToastService } from '@/services/toasts/toastService';
import { installedPackages } from './installedPackages';

/** The airport and search services of a phone that has installed a built database. */
export async function openDirectory(builtFolder: string) {
  const phone = await installedPackages(builtFolder);
  const basics = {
    ...phone,
    database: createDatabaseService(phone),
    ownship: createOwnshipService(phone),
    map: createMapService(phone),
    toasts: createToastService(phone),
  };
  const parts = { ...basics, activePoint: createActivePointService(basics) };
  return { ...parts, airports: createAirportService(parts), search: createSearchService(parts) };
}

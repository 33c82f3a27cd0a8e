import type { PackageApi } from '@/models/packageApi';
import { manifestSchema } from '@/models/packages';
import { createHttpClient } from '@/native/api/httpClient';
import { createPackageApi } from '@/native/api/packageApi';
import type { DevWorld } from '../world';

/** Serves the sample packages from the page's own public folder. */
export function createFakePackageApi(world: DevWorld): PackageApi {
  const http = createHttpClient('/samples', world.fetch);
  return {
    ...createPackageApi(http, world.fetch),
    fetchManifest: () => http.getJson('manifest.json', {}, manifestSchema),
  };
}

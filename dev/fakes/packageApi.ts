import type { PackageApi } from '@/models/packageApi';
import { createHttpClient } from '@/native/api/httpClient';
import { createPackageApi } from '@/native/api/packageApi';
import type { DevWorld } from '../world';

/** Serves the sample packages from the page's own public folder. */
export function createFakePackageApi(world: DevWorld): PackageApi {
  return createPackageApi(createHttpClient('/samples', world.fetch), world.fetch, 'manifest.json');
}

import { ApiError } from '@/models/apiError';
import type { PackageApi } from '@/models/packageApi';
import type { DevWorld } from '../world';

export function createFakePackageApi(_world: DevWorld): PackageApi {
  return { fetchManifest: () => Promise.reject(new ApiError('noServer')) };
}

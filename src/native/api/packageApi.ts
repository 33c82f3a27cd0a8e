import { ApiError } from '@/models/apiError';
import type { PackageApi } from '@/models/packageApi';
import type { HttpClient } from './httpClient';

export function createPackageApi(_http: HttpClient): PackageApi {
  return { fetchManifest: () => Promise.reject(new ApiError('noServer')) };
}

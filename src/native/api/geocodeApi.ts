import { ApiError } from '@/models/apiError';
import type { GeocodeApi } from '@/models/geocode';
import type { HttpClient } from './httpClient';

export function createGeocodeApi(_http: HttpClient): GeocodeApi {
  return { geocode: () => Promise.reject(new ApiError('noServer')) };
}

import { ApiError } from '@/models/apiError';
import type { GeocodeApi } from '@/models/geocode';
import type { DevWorld } from '../world';

export function createFakeGeocodeApi(_world: DevWorld): GeocodeApi {
  return { geocode: () => Promise.reject(new ApiError('noServer')) };
}

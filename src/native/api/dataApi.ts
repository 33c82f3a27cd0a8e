import type { DataApi } from '@/models/ports';
import { createGeocodeApi } from './geocodeApi';
import { createHttpClient } from './httpClient';
import { createPackageApi } from './packageApi';
import { createWeatherApi } from './weatherApi';

/** The client of our backend. `apiUrl` has no trailing slash. */
export function createDataApi(apiUrl: string | undefined, send: typeof fetch = fetch): DataApi {
  const http = createHttpClient(apiUrl, send);
  return { ...createPackageApi(http, send), ...createWeatherApi(http), ...createGeocodeApi(http) };
}

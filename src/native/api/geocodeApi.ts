import { z } from 'zod';
import { latLonSchema } from '@/models/geo';
import type { GeocodeApi } from '@/models/geocode';
import type { HttpClient } from './httpClient';

const resultsSchema = z.array(latLonSchema.extend({ label: z.string() }));

export function createGeocodeApi(http: HttpClient): GeocodeApi {
  return { geocode: (query) => http.getJson('geocode', { q: query }, resultsSchema) };
}

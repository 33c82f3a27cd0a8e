import { z, type ZodType } from 'zod';
import { instantSchema } from '@/models/time';
import {
  type Answer,
  CONFIRMED_HEADER,
  notamSchema,
  type WeatherApi,
  weatherReportSchema,
} from '@/models/weather';
import type { HttpClient } from './httpClient';

const reportsSchema = z.array(weatherReportSchema);
const notamsSchema = z.array(notamSchema);

export function createWeatherApi(http: HttpClient): WeatherApi {
  async function ask<Item>(
    path: string,
    query: Record<string, string>,
    schema: ZodType<Item[]>,
  ): Promise<Answer<Item>> {
    const [items, headers] = await http.getJsonWithHeaders(path, query, schema);
    const confirmations = (headers.get(CONFIRMED_HEADER) ?? '')
      .split(',')
      .map((entry) => entry.trim().split('='))
      .filter(([, at]) => instantSchema.safeParse(at).success);
    return { items, confirmedAt: Object.fromEntries(confirmations) };
  }

  return {
    fetchWeather: (stationIds) => ask('wx', { station: stationIds.join() }, reportsSchema),
    fetchTfrs: ({ west, south, east, north }) =>
      ask('notams', { bbox: [west, south, east, north].join(), only: 'tfrs' }, notamsSchema),
    fetchNotams: (locations) => ask('notams', { location: locations.join() }, notamsSchema),
  };
}

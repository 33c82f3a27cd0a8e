import { z, type ZodType } from 'zod';
import { type AdvisoryApi, advisorySchema } from '@/models/advisories';
import type { Bounds } from '@/models/geo';
import { type RadarApi, radarSquareSchema } from '@/models/radar';
import { instantSchema } from '@/models/time';
import {
  type Answer,
  CONFIRMED_HEADER,
  FAILING_HEADER,
  notamSchema,
  type WeatherApi,
  weatherReportSchema,
} from '@/models/weather';
import type { HttpClient } from './httpClient';

const reportsSchema = z.array(weatherReportSchema);
const advisoriesSchema = z.array(advisorySchema);
const notamsSchema = z.array(notamSchema);
const timesSchema = z.array(instantSchema);
const pieceSchema = z.array(radarSquareSchema);

const bbox = ({ west, south, east, north }: Bounds): string => [west, south, east, north].join();

export function createWeatherApi(http: HttpClient): WeatherApi & AdvisoryApi & RadarApi {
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
    const failing = headers.get(FAILING_HEADER)?.match(/\w+/g) ?? [];
    return { items, confirmedAt: Object.fromEntries(confirmations), failing };
  }

  return {
    fetchWeather: (bounds) => ask('wx', { bbox: bbox(bounds) }, reportsSchema),
    fetchAdvisories: () => ask('advisories', {}, advisoriesSchema),
    fetchRadarTimes: () => ask('radar', {}, timesSchema),
    fetchRadarPiece: (at, piece) => http.getJson(`radar/${at}/${piece}`, {}, pieceSchema),
    fetchTfrs: (bounds) => ask('notams', { bbox: bbox(bounds), only: 'tfrs' }, notamsSchema),
    fetchNotams: (locations) => ask('notams', { location: locations.join() }, notamsSchema),
  };
}

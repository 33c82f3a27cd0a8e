import { z } from 'zod';
import { DAY_MS } from '@/constants/units';
import { type WeatherReport, weatherReportSchema } from '@/models/weather';
import type { Readable } from '@/stores/readable';
import { mergeReport, reportKey } from '@/utils/weather/merge';
import { toInstant } from '@/utils/weather/reportTime';
import { type CacheNeeds, createSavedCache } from './savedCache';

/** By `reportKey`, the least recently received first. */
export type Reports = ReadonlyMap<string, WeatherReport>;

export interface ReportCache {
  store: Readable<Reports>;
  add(reports: WeatherReport[]): void;
  hear(report: WeatherReport): void;
}

const FORMAT = { key: 'weather.reports', version: 1, schema: z.array(weatherReportSchema) };
const KEEP_MS = 3 * DAY_MS;

/** For each source apart, so that ADS-B cannot push out what was fetched for the destination. */
export const MAX_REPORTS = { metar: 1200, taf: 500, winds: 450, pirep: 300 };

export function createReportCache(needs: CacheNeeds): ReportCache {
  function withReports(held: Reports, received: WeatherReport[]): Reports {
    const reports = new Map(held);
    for (const report of received) {
      const key = reportKey(report);
      const merged = mergeReport(reports.get(key), report);
      reports.delete(key);
      reports.set(key, merged);
    }
    if (reports.size === held.size) return reports;

    const keepFrom = toInstant(needs.clock.now() - KEEP_MS);
    const room = { internet: { ...MAX_REPORTS }, adsb: { ...MAX_REPORTS } };
    for (const [key, { source, kind, fetchedAt }] of [...reports].reverse()) {
      const isForgotten = fetchedAt < keepFrom && reports.get(key) === held.get(key);
      if (isForgotten || room[source][kind]-- <= 0) reports.delete(key);
    }
    return reports;
  }

  const { store, update, hear } = createSavedCache<Reports, WeatherReport[], WeatherReport>(needs, {
    format: FORMAT,
    restore: (saved = []) => new Map(saved.map((report) => [reportKey(report), report])),
    toSaved: (reports) => [...reports.values()],
    addHeard: withReports,
  });
  return { store, hear, add: (reports) => update((held) => withReports(held, reports)) };
}

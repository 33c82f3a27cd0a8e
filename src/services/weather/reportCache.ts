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
export const MAX_REPORTS = { metar: 2000, taf: 700, winds: 1800, pirep: 600 };

function withReports(held: Reports, received: WeatherReport[], now: number): Reports {
  const reports = new Map(held);
  for (const report of received) {
    const key = reportKey(report);
    const merged = mergeReport(reports.get(key), report, now);
    reports.delete(key);
    reports.set(key, merged);
  }
  if (reports.size === held.size) return reports;

  const room = { internet: { ...MAX_REPORTS }, adsb: { ...MAX_REPORTS } };
  for (const [key, { source, kind }] of [...reports].reverse()) {
    if (room[source][kind]-- <= 0) reports.delete(key);
  }
  return reports;
}

export function createReportCache(needs: CacheNeeds): ReportCache {
  const { clock } = needs;
  const { store, update, hear } = createSavedCache<Reports, WeatherReport[], WeatherReport>(needs, {
    format: FORMAT,
    restore: (saved = []) => withReports(new Map(), saved, Infinity),
    toSaved: (reports) => [...reports.values()],
    addHeard: (held, heard) => withReports(held, heard, clock.now()),
  });

  /** One clock may be wrong, so a report is forgotten only when the server's also finds it old. */
  function add(fetched: WeatherReport[]): void {
    if (fetched.length === 0) return;
    const now = clock.now();
    const keepFrom = toInstant(Math.min(now, Date.parse(fetched[0].fetchedAt)) - KEEP_MS);
    update((held) => {
      const recent = [...held].filter(([, { fetchedAt }]) => fetchedAt >= keepFrom);
      return withReports(new Map(recent), fetched, now);
    });
  }
  return { store, hear, add };
}

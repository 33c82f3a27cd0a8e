import { STALE_AFTER_MS } from '@/constants/weather';
import type { WeatherReport } from '@/models/weather';
import { isAheadOfClock } from '../age';

/** An observation ages from when it was made, and a forecast from when it was last confirmed. */
export function agesFrom({ kind, observedAt, fetchedAt }: WeatherReport): number {
  return Date.parse(kind === 'metar' || kind === 'pirep' ? observedAt : fetchedAt);
}

export const isStale = (at: number, now: number): boolean =>
  now - at > STALE_AFTER_MS || isAheadOfClock(at, now);

export const hasExpired = ({ valid }: WeatherReport, now: number): boolean =>
  valid !== null && Date.parse(valid.to) <= now;

export const isReportStale = (report: WeatherReport, now: number): boolean =>
  isStale(agesFrom(report), now) || hasExpired(report, now);

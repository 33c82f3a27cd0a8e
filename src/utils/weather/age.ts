import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import { STALE_AFTER_MS } from '@/constants/weather';
import type { WeatherReport } from '@/models/weather';
import { formatDuration } from '../format';

/** An observation ages from when it was made, and a forecast from when it was last confirmed. */
export function agesFrom({ kind, observedAt, fetchedAt }: WeatherReport): number {
  return Date.parse(kind === 'metar' || kind === 'pirep' ? observedAt : fetchedAt);
}

/** Something dated well ahead of the phone's clock has no age that can be trusted. */
const isAhead = (at: number, now: number): boolean => at - now > HOUR_MS;

export const isStale = (at: number, now: number): boolean =>
  now - at > STALE_AFTER_MS || isAhead(at, now);

export const hasExpired = ({ valid }: WeatherReport, now: number): boolean =>
  valid !== null && Date.parse(valid.to) <= now;

export const isReportStale = (report: WeatherReport, now: number): boolean =>
  isStale(agesFrom(report), now) || hasExpired(report, now);

/** "12 min ago". */
export function formatAge(at: number, now: number): string {
  if (isAhead(at, now)) return 'ahead of this clock';
  return now - at < MINUTE_MS ? '<1 min ago' : `${formatDuration(now - at)} ago`;
}

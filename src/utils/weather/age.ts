import { MINUTE_MS } from '@/constants/units';
import { STALE_AFTER_MS } from '@/constants/weather';
import type { WeatherReport } from '@/models/weather';
import { isAheadOfClock } from '../age';

/** More than the time between two pulls of a feed that is working. */
const CLOCKS_AGREE_MS = 10 * MINUTE_MS;

/** An observation ages from when it was made, and a forecast from when it was last confirmed. */
export function agesFrom({ kind, observedAt, fetchedAt }: WeatherReport): number {
  return Date.parse(kind === 'metar' || kind === 'pirep' ? observedAt : fetchedAt);
}

export const isStale = (at: number, now: number): boolean =>
  now - at > STALE_AFTER_MS || isAheadOfClock(at, now);

/**
 * The later of two confirmations, unless the phone and the server agree that the held one is in the
 * future.
 */
export function laterOf(heldAt: number, newAt: number, now: number): number {
  const wasMisdated = isAheadOfClock(heldAt, now) && Math.abs(newAt - now) < CLOCKS_AGREE_MS;
  return wasMisdated ? newAt : Math.max(heldAt, newAt);
}

export const hasExpired = ({ valid }: WeatherReport, now: number): boolean =>
  valid !== null && Date.parse(valid.to) <= now;

export const isReportStale = (report: WeatherReport, now: number): boolean =>
  isStale(agesFrom(report), now) || hasExpired(report, now);

import { MINUTE_MS } from '@/constants/units';
import { toInstant } from '@/utils/weather/reportTime';

/** Clocks that are set right may differ by this much. */
export const CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Among hundreds of records, the very newest may only be misdated. */
const MOST_MISDATED = 2;
const RECORDS_PER_MISDATED = 100;

export interface Confirmation {
  confirmedAt: number;
  problem?: string;
}

/**
 * Judges a source by the age of its records, since a frozen one goes on answering. If the newest is
 * older than `quietMs`, the source counts as confirmed only at that record's time.
 */
export function confirmByAge(recordTimes: number[], quietMs: number, now: number): Confirmation {
  const past = Float64Array.from(recordTimes.filter((at) => at <= now + CLOCK_SKEW_MS)).sort();
  const misdated = Math.min(MOST_MISDATED, Math.floor(past.length / RECORDS_PER_MISDATED));
  const newestAt = past.at(-1 - misdated) ?? now;
  if (now - newestAt <= quietMs) return { confirmedAt: now };
  return {
    confirmedAt: newestAt,
    problem: `nothing new since ${toInstant(newestAt)}: the source is frozen, or this machine's clock is ahead`,
  };
}

import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { Instant } from '@/models/time';

export const toInstant = (at: number): Instant => new Date(at).toISOString();

export const instantOrNull = (at: number | null): Instant | null =>
  at === null ? null : toInstant(at);

/** Reads DDHH or DDHHMM in whichever month puts it closest to `near`. Hour 24 ends the day. */
export function resolveDayTime(digits: string, near: number): number | null {
  const day = Number(digits.slice(0, 2));
  const hour = Number(digits.slice(2, 4));
  const minute = Number(digits.slice(4, 6));
  if (hour > 24 || minute > 59) return null;

  const today = new Date(near);
  let closest: number | null = null;
  for (let step = -1; step <= 1; step++) {
    const midnight = Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + step, day);
    if (new Date(midnight).getUTCDate() !== day) continue;
    const at = midnight + hour * HOUR_MS + minute * MINUTE_MS;
    if (closest === null || Math.abs(at - near) < Math.abs(closest - near)) closest = at;
  }
  return closest;
}

/** DDHHMM. */
export const toDayTime = (at: number): string => toInstant(at).slice(8, 16).replace(/\D/g, '');

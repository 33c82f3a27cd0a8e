import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import { formatDuration } from './format';

/** Something dated well ahead of the phone's clock has no age that can be trusted. */
export const isAheadOfClock = (at: number, now: number): boolean => at - now > HOUR_MS;

/** "12 min ago". Anything newer than `finestMs` is "just now", for a clock that ticks no faster. */
export function formatAge(at: number, now: number, finestMs = MINUTE_MS): string {
  if (isAheadOfClock(at, now)) return 'ahead of this clock';
  return now - at < finestMs ? 'just now' : `${formatDuration(now - at)} ago`;
}

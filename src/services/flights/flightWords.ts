import type { Flight } from '@/models/flights';
import { formatUtcDay, formatZulu } from '@/utils/format';

/** "BFI to OLM". */
export function flightName({ from, to }: Flight): string {
  if (from && to) return `${from} to ${to}`;
  return from ? `From ${from}` : to ? `To ${to}` : 'Flight';
}

/** From the first takeoff to the last landing, or to the last point of a flight that has none. */
export const flightMs = ({ takeoffAt, landedAt, endedAt }: Flight): number =>
  (landedAt ?? endedAt) - takeoffAt;

/** "7 Jan 2027, 1803Z to 1841Z". */
export function describeTimes({ takeoffAt, landedAt }: Flight): string {
  const landing = landedAt === null ? '' : ` to ${formatZulu(landedAt)}`;
  return `${formatUtcDay(takeoffAt)}, ${formatZulu(takeoffAt)}${landing}`;
}

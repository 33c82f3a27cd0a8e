import { z } from 'zod';
import { type Notam, notamSchema } from '@/models/weather';
import { laterOf } from '@/utils/weather/age';
import { mergeNotam } from '@/utils/weather/merge';
import { hasEnded } from '@/utils/weather/schedule';
import type { SourceCheck } from './coverage';

export const heldNotamSchema = notamSchema.extend({
  /** When a source last said that it stands, in epoch milliseconds. */
  confirmedAt: z.number(),
});
export type HeldNotam = z.infer<typeof heldNotamSchema>;

/** With no confirmation from the feed, a notice is known to stand only as of its issue. */
export const hold = (notam: Notam, confirmedAt: number | null): HeldNotam => ({
  ...notam,
  confirmedAt: confirmedAt ?? Date.parse(notam.issuedAt),
});

/** Merges by id, and deletes nothing. */
export function withNotams(held: HeldNotam[], received: HeldNotam[], now: number): HeldNotam[] {
  const byId = new Map(held.map((notam) => [notam.id, notam]));
  for (const copy of received) {
    const old = byId.get(copy.id);
    const confirmedAt = laterOf(old?.confirmedAt ?? 0, copy.confirmedAt, now);
    byId.set(copy.id, hold(mergeNotam(old, copy), confirmedAt));
  }
  return [...byId.values()];
}

/** A whole list withdraws what it leaves out, unless that was heard of since. */
export function isWithdrawn(
  notam: HeldNotam,
  list: Notam[],
  { confirmedAt, failing }: Omit<SourceCheck, 'stale'>,
  now: number,
): boolean {
  if (confirmedAt === null || list.some(({ id }) => id === notam.id)) return false;
  return failing
    ? notam.confirmedAt < confirmedAt
    : laterOf(notam.confirmedAt, confirmedAt, now) === confirmedAt;
}

/** One clock may be wrong, so a notice is deleted as ended only when the server's agrees. */
export const hasEndedByBoth = (notam: Notam, serverAt: number | null, now: number): boolean =>
  serverAt !== null && hasEnded(notam, Math.min(serverAt, now));

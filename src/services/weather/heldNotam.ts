import { z } from 'zod';
import { type Notam, notamSchema } from '@/models/weather';
import { mergeNotam } from '@/utils/weather/merge';
import { hasEnded } from '@/utils/weather/schedule';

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

/** Merges by id. What has ended is judged by the source's time, as the phone's may be wrong. */
export function withNotams(held: HeldNotam[], received: HeldNotam[]): HeldNotam[] {
  const now = Math.max(...received.map(({ confirmedAt }) => confirmedAt));
  const byId = new Map(held.map((notam) => [notam.id, notam]));
  for (const copy of received) {
    const old = byId.get(copy.id);
    byId.set(
      copy.id,
      hold(mergeNotam(old, copy), Math.max(copy.confirmedAt, old?.confirmedAt ?? 0)),
    );
  }
  return [...byId.values()].filter((notam) => !hasEnded(notam, now));
}

/** A whole list withdraws what it leaves out, unless that was heard of since. */
export function isWithdrawn(
  notam: HeldNotam,
  list: Notam[],
  listConfirmedAt: number | null,
): boolean {
  return (
    listConfirmedAt !== null &&
    notam.confirmedAt <= listConfirmedAt &&
    !list.some(({ id }) => id === notam.id)
  );
}

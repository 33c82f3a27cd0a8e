import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/units';
import { type Notam, notamSchema } from '@/models/weather';
import { errorMessage } from '@/utils/errorMessage';
import { mergeNotam } from '@/utils/weather/merge';
import { UpstreamError } from '../../upstream/upstreamError';
import { confirmByAge } from '../feeds/confirmation';
import type { FeedContext, FeedSource } from '../feeds/feed';
import type { Snapshot } from '../feeds/snapshotFile';
import { tfrListSchema, type TfrRow, unreadNotam } from './tfrList';
import { readTfrXml } from './tfrXml';

export const listedTfrSchema = z.object({
  /** Its row of the list. When that changes, its details must be read again. */
  row: z.string(),
  state: z.string().default(''),
  /** Null until its details have been read. */
  readAt: z.number().nullable(),
  /** While it is unread: when the list was last confirmed without this row. */
  knownAt: z.number().nullish(),
  notam: notamSchema,
});
export type ListedTfr = z.infer<typeof listedTfrSchema>;

const LIST_URL = 'https://tfr.faa.gov/tfrapi/exportTfrList';
const MAX_BYTES = 5e6;
const PERIOD_MS = 3 * MINUTE_MS;
/** TFRs are issued every day, weekends included. */
const QUIET_MS = 3 * DAY_MS;
/** Between requests to the FAA's own host. */
const PAUSE_MS = 500;
/** Details can change under an unchanged row, so a few are read again on each pull. */
const REREAD_AFTER_MS = HOUR_MS;
const REREADS_PER_PULL = 5;
/** After these the host is left alone until the next pull. */
const MAX_FAILURES_IN_A_ROW = 3;

/** Dozens of standing notices are always listed, so a list never loses most of its rows in a day. */
function isCutShort(rows: number, held: Snapshot<ListedTfr>, now: number): boolean {
  const isRecent = now - (held.confirmedAt ?? 0) < DAY_MS;
  return rows <= 1 || rows < held.items.length / (isRecent ? 2 : 5);
}

/** Until its details are read again, a reworded notice keeps its outline, and its end is an estimate. */
function unreadTfr(row: TfrRow, held: Snapshot<ListedTfr>, now: number): ListedTfr {
  const known = held.items.find(({ notam }) => notam.id === row.notam_id);
  return {
    row: JSON.stringify(row),
    state: row.state,
    readAt: null,
    knownAt: known?.readAt === null ? known.knownAt : held.confirmedAt,
    notam: known
      ? { ...known.notam, endIsEstimate: known.notam.endAt !== null }
      : unreadNotam(row, now),
  };
}

/** The national list at tfr.faa.gov, with the details of each notice that can be read. */
export function tfrSource({
  upstream,
  clock,
  settings,
  signal,
}: FeedContext): FeedSource<ListedTfr> {
  async function readDetails(row: TfrRow): Promise<Notam> {
    if (!/^\d+\/\d+$/.test(row.notam_id)) throw new Error('its row gives no NOTAM number');
    if (!settings.UPSTREAM_MIRROR) await sleep(PAUSE_MS, undefined, { signal });
    const url = `https://tfr.faa.gov/download/detail_${row.notam_id.replace('/', '_')}.xml`;
    const xml = await upstream.text(url, { maxBytes: MAX_BYTES });
    return { ...unreadNotam(row, clock.now()), ...readTfrXml(xml) };
  }

  return async (held) => {
    const now = clock.now();
    const rows = await upstream.json(LIST_URL, { maxBytes: MAX_BYTES }, tfrListSchema);
    const known = new Map(held.items.map((tfr) => [tfr.row, tfr]));
    const listed = new Map<string, ListedTfr>();
    let rereads = 0;
    let failuresInARow = 0;
    let problem: string | undefined;

    for (const row of rows) {
      if (listed.has(row.notam_id)) continue;
      let tfr = known.get(JSON.stringify(row)) ?? unreadTfr(row, held, now);
      const { readAt } = tfr;
      const isDue =
        readAt === null ||
        (Math.abs(now - readAt) > REREAD_AFTER_MS && rereads++ < REREADS_PER_PULL);
      if (isDue && failuresInARow < MAX_FAILURES_IN_A_ROW) {
        try {
          const notam = mergeNotam(readAt === null ? undefined : tfr.notam, await readDetails(row));
          tfr = { row: tfr.row, state: row.state, readAt: now, notam };
          failuresInARow = 0;
        } catch (error) {
          if (error instanceof UpstreamError && error.transient) failuresInARow++;
          problem ??= `TFR ${row.notam_id} could not be read: ${errorMessage(error)}`;
          if (readAt !== null) tfr = { ...tfr, readAt: now };
        }
      }
      listed.set(row.notam_id, tfr);
    }

    const items = [...listed.values()];
    if (isCutShort(items.length, held, now)) {
      return {
        items: [...held.items.filter(({ notam }) => !listed.has(notam.id)), ...items],
        confirmedAt: held.confirmedAt,
        nextPullMs: PERIOD_MS,
        problem: `${LIST_URL} is cut short: it lists ${items.length}`,
      };
    }
    const issued = items.map(({ notam }) => Date.parse(notam.issuedAt));
    return { items, nextPullMs: PERIOD_MS, problem, ...confirmByAge(issued, QUIET_MS, now) };
  };
}

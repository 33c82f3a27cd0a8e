import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { Notam } from '@/models/weather';
import { errorMessage } from '@/utils/errorMessage';
import { mergeNotam } from '@/utils/weather/merge';
import { toInstant } from '@/utils/weather/reportTime';
import { UpstreamError } from '../../upstream/upstreamError';
import type { FeedContext, FeedSource } from '../feeds/feed';
import { readTfrXml } from './tfrXml';

export interface ListedTfr {
  /** Its row of the list. A changed row is another notice. */
  row: string;
  /** Null until its details have been read. */
  readAt: number | null;
  notam: Notam;
}

const LIST_URL = 'https://tfr.faa.gov/tfrapi/exportTfrList';
const MAX_BYTES = 5e6;
const PERIOD_MS = 3 * MINUTE_MS;
/** Between requests to the FAA's own host. */
const PAUSE_MS = 500;
/** Details can change under an unchanged row, so a few are read again on each pull. */
const REREAD_AFTER_MS = HOUR_MS;
const REREADS_PER_PULL = 5;
/** After these the host is left alone until the next pull. */
const MAX_FAILURES_IN_A_ROW = 3;

const rowSchema = z.object({
  notam_id: z.string().regex(/^\d+\/\d+$/),
  type: z.string().catch('TFR'),
  facility: z.string().catch(''),
  description: z.string().catch(''),
});
type Row = z.infer<typeof rowSchema>;

// Standing notices are always listed, so an empty list is an outage.
const listSchema = z.array(rowSchema).min(1);

function unreadNotam({ notam_id: id, type, facility, description }: Row, now: number): Notam {
  const place = description.replace(/,\s*(Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day, .*/s, '').trim();
  return {
    id,
    location: facility,
    title: place ? `${type}: ${place}` : type,
    text: `${description.trim()}. The FAA lists this TFR, but its details could not be read. (INCMPL)`,
    issuedAt: toInstant(now),
    startAt: toInstant(now),
    endAt: null,
    endIsEstimate: false,
    isTfr: true,
    shape: null,
    source: 'internet',
  };
}

/** The national list at tfr.faa.gov. It counts as confirmed only when every notice on it is read. */
export function tfrSource({
  upstream,
  clock,
  settings,
  signal,
}: FeedContext): FeedSource<ListedTfr> {
  async function readDetails(row: Row): Promise<Notam> {
    if (!settings.UPSTREAM_MIRROR) await sleep(PAUSE_MS, undefined, { signal });
    const url = `https://tfr.faa.gov/download/detail_${row.notam_id.replace('/', '_')}.xml`;
    const xml = await upstream.text(url, { maxBytes: MAX_BYTES });
    return { ...unreadNotam(row, clock.now()), ...readTfrXml(xml) };
  }

  return async (held) => {
    const now = clock.now();
    const rows = await upstream.json(LIST_URL, { maxBytes: MAX_BYTES }, listSchema);
    const known = new Map(held.items.map((tfr) => [tfr.row, tfr]));
    const listed = new Map<string, ListedTfr>();
    let rereads = 0;
    let failuresInARow = 0;
    let problem: string | undefined;

    for (const row of rows) {
      if (listed.has(row.notam_id)) continue;
      const key = JSON.stringify(row);
      let tfr = known.get(key) ?? { row: key, readAt: null, notam: unreadNotam(row, now) };
      const { readAt } = tfr;
      const isDue =
        readAt === null || (now - readAt > REREAD_AFTER_MS && rereads++ < REREADS_PER_PULL);
      if (isDue && failuresInARow < MAX_FAILURES_IN_A_ROW) {
        try {
          const notam = mergeNotam(readAt === null ? undefined : tfr.notam, await readDetails(row));
          tfr = { row: key, readAt: now, notam };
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
    const isWhole = items.every(({ readAt }) => readAt !== null);
    return { items, confirmedAt: isWhole ? now : held.confirmedAt, nextPullMs: PERIOD_MS, problem };
  };
}

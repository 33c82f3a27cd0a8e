import { join } from 'node:path';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/units';
import { toInstant } from '@/utils/weather/reportTime';
import { UpstreamError } from '../../upstream/upstreamError';
import type { FeedContext, FeedSource, Pull } from '../feeds/feed';
import { loadSnapshot, saveSnapshot, type Snapshot } from '../feeds/snapshotFile';
import { readGzippedXml, recordParser } from '../feeds/xmlRecords';
import { aixmReader, applyMessages, type NmsNotice } from './aixm';

const HOST = 'https://api-nms.aim.faa.gov';
const NOTAMS_URL = `${HOST}/nmsapi/v1/notams`;

// The FAA's limits for one credential.
const PULL_PERIOD_MS = 3 * MINUTE_MS;
const BULK_PERIOD_MS = DAY_MS;
const LOOK_BACK_MS = DAY_MS - MINUTE_MS;

const OVERLAP_MS = 10 * MINUTE_MS;
/** Changes are pulled meanwhile, so that a broken bulk file does not age the rest. */
const BULK_RETRY_MS = 60 * MINUTE_MS;
const SMALL_BYTES = 1e5;
const UPDATES_BYTES = 250e6;
const BULK = { maxBytes: 300e6, timeoutMs: 30 * MINUTE_MS, retries: 2 };

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });
const bulkLinkSchema = z.object({ data: z.object({ url: z.string() }) });
const updatesSchema = z.object({
  status: z.literal('Success'),
  data: z.object({ aixm: z.array(z.string()).default([]) }),
});

/** When the FAA was last asked. It is saved before each request, so that a crash forgets none. */
interface Ledger {
  pulledAt: number;
  bulkAt: number;
}

/** The FAA's NOTAM Management Service: the whole set once a day, and changes in between. */
export function nmsSource({ upstream, clock, settings }: FeedContext): FeedSource<NmsNotice> {
  const { NMS_CLIENT_ID: clientId, NMS_CLIENT_SECRET: secret } = settings;
  const ledgerPath = join(settings.CACHE_DIR, 'feeds', 'notam-pulls.jsonl');
  const record = (ledger: Ledger): Promise<void> =>
    saveSnapshot(ledgerPath, { items: [ledger], confirmedAt: null });
  let token = { value: '', expiresAt: 0 };

  async function signIn(): Promise<Record<string, string>> {
    if (clock.now() >= token.expiresAt) {
      const request = {
        maxBytes: SMALL_BYTES,
        headers: {
          authorization: `Basic ${Buffer.from(`${clientId}:${secret}`).toString('base64')}`,
        },
        form: { grant_type: 'client_credentials' },
      };
      const grant = await upstream.json(`${HOST}/v1/auth/token`, request, tokenSchema);
      const lifeMs = grant.expires_in * SECOND_MS - PULL_PERIOD_MS;
      token = { value: grant.access_token, expiresAt: clock.now() + lifeMs };
    }
    return { authorization: `Bearer ${token.value}`, nmsResponseFormat: 'AIXM' };
  }

  async function pullEverything(held: Snapshot<NmsNotice>): Promise<Pull<NmsNotice>> {
    const headers = await signIn();
    const now = clock.now();
    await record({ pulledAt: now, bulkAt: now });
    const { data } = await upstream
      .json(
        `${NOTAMS_URL}/il?allowRedirect=false`,
        { maxBytes: SMALL_BYTES, headers },
        bulkLinkSchema,
      )
      .catch(async (error: unknown) => {
        // A request that plainly failed has not used up the day's one.
        const failed = error instanceof UpstreamError && error.status && error.status !== 429;
        const waitMs = held.confirmedAt === null ? 0 : BULK_RETRY_MS;
        if (failed) await record({ pulledAt: now, bulkAt: now - BULK_PERIOD_MS + waitMs });
        throw error;
      });

    const link = new URL(data.url, HOST);
    const request = { ...BULK, headers: link.origin === HOST ? headers : {} };
    const file = await upstream.read(link.href, request, async (body) => {
      const reader = aixmReader(held.items);
      await readGzippedXml(body, reader);
      return reader;
    });
    if (file.messages.length === 0) throw new Error('The bulk NOTAM file is empty');
    const confirmedAt = Math.min(file.madeAt() || now, now);
    const items = applyMessages([], file.messages, confirmedAt);
    return { items, confirmedAt, nextPullMs: PULL_PERIOD_MS };
  }

  async function pullChanges(ledger: Ledger, held: Snapshot<NmsNotice>): Promise<Pull<NmsNotice>> {
    const headers = await signIn();
    const now = clock.now();
    await record({ ...ledger, pulledAt: now });
    const wantedFrom = (held.confirmedAt ?? 0) - OVERLAP_MS;
    const since = Math.max(wantedFrom, now - LOOK_BACK_MS);
    const url = `${NOTAMS_URL}?lastUpdatedDate=${toInstant(since).replace(/\.\d+/, '')}`;
    const { data } = await upstream.json(url, { maxBytes: UPDATES_BYTES, headers }, updatesSchema);

    const reader = aixmReader();
    for (const xml of data.aixm) recordParser(reader).write(xml).close();
    const pull = {
      items: applyMessages(held.items, reader.messages, now),
      nextPullMs: PULL_PERIOD_MS,
    };
    return since === wantedFrom
      ? { ...pull, confirmedAt: now }
      : { ...pull, confirmedAt: held.confirmedAt, problem: 'waiting for the next bulk pull' };
  }

  return async (held) => {
    if (!clientId || !secret)
      return { ...held, nextPullMs: DAY_MS, problem: 'off, since no NMS credentials are set' };
    const [ledger = { pulledAt: 0, bulkAt: 0 }] = (await loadSnapshot<Ledger>(ledgerPath)).items;
    const waitMs = ledger.pulledAt + PULL_PERIOD_MS - clock.now();
    if (waitMs > 0) return { ...held, nextPullMs: Math.min(waitMs, PULL_PERIOD_MS) };

    const bulkIsDue = clock.now() - ledger.bulkAt >= BULK_PERIOD_MS;
    try {
      return await (bulkIsDue ? pullEverything(held) : pullChanges(ledger, held));
    } catch (error) {
      if (error instanceof UpstreamError && error.status === 401) token.expiresAt = 0;
      throw error;
    }
  };
}

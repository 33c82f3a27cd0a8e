import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/units';
import { toInstant } from '@/utils/weather/reportTime';
import type { FeedContext } from '../feeds/feed';

// The FAA's limits for one credential.
export const PULL_PERIOD_MS = 3 * MINUTE_MS;
export const BULK_PERIOD_MS = DAY_MS;
export const LOOK_BACK_MS = DAY_MS - MINUTE_MS;

const HOST = 'https://api-nms.aim.faa.gov';
const NOTAMS_URL = `${HOST}/nmsapi/v1/notams`;
const SMALL_BYTES = 1e5;
const UPDATES_BYTES = 250e6;
const BULK = { maxBytes: 300e6, timeoutMs: 30 * MINUTE_MS, retries: 2 };

const tokenSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });
const bulkLinkSchema = z.object({ data: z.object({ url: z.string() }) });
const updatesSchema = z.object({
  status: z.literal('Success'),
  data: z.object({ aixm: z.array(z.string().catch('')).default([]) }),
});

export interface NmsApi {
  /** Keeps a token for the calls below. It does not count as a pull. */
  signIn(): Promise<void>;
  signOut(): void;
  /** Where the file of every notice is, for the next five minutes. */
  bulkLink(): Promise<string>;
  /** Writes in place, so that a download that is cut leaves what it got. */
  download(link: string, path: string): Promise<void>;
  /** One AIXM document for each notice that has changed. */
  changesSince(at: number): Promise<string[]>;
}

export function createNmsApi({ upstream, clock, settings }: FeedContext): NmsApi {
  const { NMS_CLIENT_ID: clientId, NMS_CLIENT_SECRET: secret } = settings;
  let headers: Record<string, string> = {};
  let expiresAt = -Infinity;

  return {
    async signIn() {
      if (clock.monotonic() < expiresAt) return;
      const request = {
        maxBytes: SMALL_BYTES,
        headers: {
          authorization: `Basic ${Buffer.from(`${clientId}:${secret}`).toString('base64')}`,
        },
        form: { grant_type: 'client_credentials' },
      };
      const grant = await upstream.json(`${HOST}/v1/auth/token`, request, tokenSchema);
      headers = { authorization: `Bearer ${grant.access_token}`, nmsResponseFormat: 'AIXM' };
      expiresAt = clock.monotonic() + grant.expires_in * SECOND_MS - PULL_PERIOD_MS;
    },
    signOut: () => void (expiresAt = -Infinity),
    async bulkLink() {
      const url = `${NOTAMS_URL}/il?allowRedirect=false`;
      const { data } = await upstream.json(url, { maxBytes: SMALL_BYTES, headers }, bulkLinkSchema);
      return new URL(data.url, HOST).href;
    },
    download(link, path) {
      const request = { ...BULK, headers: new URL(link).origin === HOST ? headers : {} };
      return upstream.read(link, request, (body) => pipeline(body, createWriteStream(path)));
    },
    async changesSince(at) {
      const url = `${NOTAMS_URL}?lastUpdatedDate=${toInstant(at).replace(/\.\d+/, '')}`;
      const answer = await upstream.json(url, { maxBytes: UPDATES_BYTES, headers }, updatesSchema);
      return answer.data.aixm;
    },
  };
}

import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { Advisory } from '@/models/advisories';
import { formatCount } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';
import { confirmByAge, type Confirmation } from '../feeds/confirmation';
import type { FeedContext, FeedSource, Pull } from '../feeds/feed';
import type { Snapshot } from '../feeds/snapshotFile';
import { collectionSchema, readFeature } from './advisoryJson';
import { readGairmetXml } from './gairmetXml';

const HOST = 'https://aviationweather.gov';
const MAX_BYTES = 10e6;
const SIGMET_PERIOD_MS = 2 * MINUTE_MS;
const GAIRMET_PERIOD_MS = 5 * MINUTE_MS;
/** Each product is issued every 6 hours. */
const GAIRMET_QUIET_MS = 7 * HOUR_MS;
/** A source that is working drops each advisory soon after it ends. */
const LINGER_MS = 30 * MINUTE_MS;

const newestIssue = (advisories: Advisory[]): number =>
  Math.max(...advisories.map(({ issuedAt }) => Date.parse(issuedAt)));

/** An unreadable record could be anywhere, so the rest are served but the list is not confirmed. */
function pullOf(
  items: Advisory[],
  unread: number,
  confirmation: Confirmation,
  held: Snapshot<Advisory>,
): Omit<Pull<Advisory>, 'nextPullMs'> {
  if (unread === 0) return { items, ...confirmation };
  const problem = `${formatCount(unread, 'record')} could not be read`;
  return { items, confirmedAt: held.confirmedAt, problem };
}

/** SIGMETs or center advisories. On a quiet day there are none, so an empty list is an answer. */
export function advisoryListSource(
  product: 'airsigmet' | 'cwa',
  { upstream, clock }: FeedContext,
): FeedSource<Advisory> {
  return async (held) => {
    const now = clock.now();
    const url = `${HOST}/api/data/${product}?format=geojson`;
    const { features } = await upstream.json(url, { maxBytes: MAX_BYTES }, collectionSchema);
    const read = features.map((feature) => readFeature(feature, now));
    const items = read.flatMap((advisories) => advisories ?? []);
    const lingering = items.filter(({ endAt }) => now - Date.parse(endAt) > LINGER_MS);
    const isFrozen = lingering.length > items.length / 2;
    const confirmation = confirmByAge(isFrozen ? [newestIssue(items)] : [], 0, now);
    const unread = read.filter((advisories) => !advisories).length;
    return { ...pullOf(items, unread, confirmation, held), nextPullMs: SIGMET_PERIOD_MS };
  };
}

/** The freezing level is always drawn, so an empty file is an outage. */
export function gairmetSource({ upstream, clock }: FeedContext): FeedSource<Advisory> {
  return async (held) => {
    const now = clock.now();
    const url = `${HOST}/data/cache/gairmets.cache.xml.gz`;
    const packed = await upstream.bytes(url, { maxBytes: MAX_BYTES });
    const entries = readGairmetXml(
      String(await promisify(gunzip)(packed, { maxOutputLength: MAX_BYTES })),
    );
    const products = [...groupBy(entries, ({ product }) => product).values()]
      .map((group) => group.flatMap(({ advisory }) => advisory ?? []))
      .filter(({ length }) => length > 0);
    if (products.length === 0) throw new Error(`${url} holds no G-AIRMETs`);

    const items = products.flat();
    const stalest = Math.min(...products.map(newestIssue));
    const confirmation = confirmByAge([stalest], GAIRMET_QUIET_MS, now);
    const unread = entries.length - items.length;
    return { ...pullOf(items, unread, confirmation, held), nextPullMs: GAIRMET_PERIOD_MS };
  };
}

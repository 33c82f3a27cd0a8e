import { DAY_MS, HOUR_MS } from '@/constants/units';
import { errorMessage } from '@/utils/errorMessage';
import { UpstreamError } from '../../upstream/upstreamError';
import { cachePath, type FeedContext, type FeedSource } from '../feeds/feed';
import type { NmsNotice } from './aixm';
import { BULK_PERIOD_MS, createNmsApi, PULL_PERIOD_MS } from './nmsApi';
import { createNmsLedger, type Pulls } from './nmsLedger';
import { canCatchUp, changesFrom, type NmsList, withBulkFile, withChanges } from './nmsList';

/** Changes are pulled meanwhile, so that a broken bulk file does not age the rest. */
const BULK_RETRY_MS = HOUR_MS;

/**
 * The FAA's NOTAM Management Service: the whole set once a day, and changes in between. The day's
 * file stays on disk, since with the changes since then it can make the list again.
 */
export function nmsSource(context: FeedContext): FeedSource<NmsNotice> {
  const { clock, settings, signal } = context;
  const api = createNmsApi(context);
  const ledger = createNmsLedger(context);
  const bulkPath = cachePath(settings, 'notam-bulk.xml.gz');
  let isFirstPull = true;

  async function askForLink(held: NmsList): Promise<Pulls> {
    const now = clock.now();
    const pulls = await ledger.save({ pulledAt: now, bulkAt: now });
    try {
      return await ledger.save({ ...pulls, link: await api.bulkLink() });
    } catch (error) {
      // A request that plainly failed does not count as the day's one bulk pull.
      const failed = error instanceof UpstreamError && error.status && error.status !== 429;
      const waitMs = held.confirmedAt === null ? 0 : BULK_RETRY_MS;
      if (failed) await ledger.save({ ...pulls, bulkAt: now - BULK_PERIOD_MS + waitMs });
      throw error;
    }
  }

  /** The link is tried on every pull, after a restart too, until it works or is refused. */
  async function followLink(held: NmsList, link: string, pulls: Pulls): Promise<NmsList> {
    let list = held;
    let mayWorkLater = false;
    try {
      await api.download(link, bulkPath);
    } catch (error) {
      signal.throwIfAborted();
      list = { ...held, problem: errorMessage(error) };
      const isRefused = error instanceof UpstreamError && !error.transient;
      mayWorkLater = !isRefused && clock.now() - pulls.bulkAt < BULK_RETRY_MS;
    }
    if (!mayWorkLater) await ledger.save({ ...pulls, link: undefined });
    return withBulkFile(list, bulkPath, clock.now());
  }

  /** Makes whichever requests the FAA's limits allow now. */
  async function update(held: NmsList, last: Pulls): Promise<NmsList> {
    const mayPull = clock.now() - last.pulledAt >= PULL_PERIOD_MS;
    if (!mayPull && !last.link) return held;
    await api.signIn();
    const bulkIsDue = mayPull && clock.now() - last.bulkAt >= BULK_PERIOD_MS;
    const pulls = bulkIsDue ? await askForLink(held) : last;
    const list = pulls.link ? await followLink(held, pulls.link, pulls) : held;
    if (bulkIsDue || !mayPull) return list;
    return catchUp(list).catch((error: unknown) => keep(held, list, error));
  }

  async function catchUp(list: NmsList): Promise<NmsList> {
    const now = clock.now();
    await ledger.save({ ...(await loadPulls(list)), pulledAt: now });
    return withChanges(list, await api.changesSince(changesFrom(list, now)), now);
  }

  /** A failed request must not lose what was read from the bulk file before it. */
  function keep(held: NmsList, list: NmsList, error: unknown): NmsList {
    if (error instanceof UpstreamError && error.status === 401) api.signOut();
    if (list.items === held.items) throw error;
    return { ...list, problem: errorMessage(error) };
  }

  function loadPulls(held: NmsList): Promise<Pulls> {
    const now = clock.now();
    return ledger.load({ pulledAt: now, bulkAt: canCatchUp(held, now) ? now : 0 });
  }

  return async (held) => {
    if (!settings.NMS_CLIENT_ID || !settings.NMS_CLIENT_SECRET)
      return { ...held, nextPullMs: DAY_MS, problem: 'off, since no NMS credentials are set' };

    let pulls = await loadPulls(held);
    const now = clock.now();
    const clockWentBack = pulls.pulledAt > now;
    if (clockWentBack)
      pulls = await ledger.save({ ...pulls, pulledAt: now, bulkAt: Math.min(pulls.bulkAt, now) });
    const mayLackNotices = clockWentBack || (isFirstPull && !canCatchUp(held, now));
    isFirstPull = false;

    const restored = mayLackNotices ? await withBulkFile(held, bulkPath, now) : held;
    const list = await update(restored, pulls).catch((error) => keep(held, restored, error));
    const waitMs = pulls.pulledAt + PULL_PERIOD_MS - now;
    const partial = canCatchUp(list, now) ? undefined : 'partial until the next bulk pull';
    return {
      ...list,
      problem: list.problem ?? partial,
      nextPullMs: waitMs > 0 ? waitMs : PULL_PERIOD_MS,
    };
  };
}

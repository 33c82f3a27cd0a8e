import { join } from 'node:path';
import { MINUTE_MS } from '@/constants/units';
import type { Cancel } from '@/models/ports';
import type { FeedName } from '@/models/weather';
import { errorMessage } from '@/utils/errorMessage';
import type { Upstream } from '../../upstream/upstream';
import { UpstreamError } from '../../upstream/upstreamError';
import type { ServerContext } from '../context';
import { loadSnapshot, saveSnapshot, type Snapshot } from './snapshotFile';

export interface FeedContext extends ServerContext {
  upstream: Upstream;
  /** Aborted at shutdown. */
  signal: AbortSignal;
}

export interface Pull<Item> extends Snapshot<Item> {
  nextPullMs: number;
  /** Why the list is not whole, when it is not. */
  problem?: string;
}

/** A rejection leaves what is held as it was. */
export type FeedSource<Item> = (held: Snapshot<Item>) => Promise<Pull<Item>>;

/** A copy of one upstream source, pulled on its own schedule however many pilots ask. */
export interface Feed<Item> {
  name: FeedName;
  snapshot(): Snapshot<Item>;
  status(): { pulling: boolean; problem: string | null };
  /** Starts pulling, if it has not. Resolves when the first pull has ended, well or badly. */
  start(): Promise<void>;
  /** After the signal is aborted, resolves when nothing is left running. */
  stopped(): Promise<void>;
}

const FIRST_RETRY_MS = MINUTE_MS;
const LONGEST_RETRY_MS = 15 * MINUTE_MS;

export function createFeed<Item>(
  name: FeedName,
  source: FeedSource<Item>,
  { settings, clock, signal, log }: FeedContext,
): Feed<Item> {
  const path = join(settings.CACHE_DIR, 'feeds', `${name}.jsonl`);
  let snapshot: Snapshot<Item> = { items: [], confirmedAt: null };
  let problem: string | null = null;
  let failures = 0;
  let pulling = false;
  let firstPull: Promise<void> | undefined;
  let lastPull: Promise<void> | undefined;
  let cancelNext: Cancel | undefined;
  signal.addEventListener('abort', () => cancelNext?.());

  function setProblem(found: string | null): void {
    if (found !== problem && !signal.aborted) log?.(`${name}: ${found ?? 'working again'}`);
    problem = found;
  }

  async function pull(): Promise<void> {
    let waitMs: number;
    pulling = true;
    try {
      const { items, confirmedAt, nextPullMs, problem: found = null } = await source(snapshot);
      if (items !== snapshot.items || confirmedAt !== snapshot.confirmedAt) {
        snapshot = { items, confirmedAt };
        await saveSnapshot(path, snapshot);
      }
      setProblem(found);
      failures = 0;
      waitMs = nextPullMs;
    } catch (error) {
      setProblem(errorMessage(error));
      const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
      waitMs = Math.max(backoffMs, error instanceof UpstreamError ? error.retryAfterMs : 0);
    }
    pulling = false;
    if (!signal.aborted) cancelNext = clock.after(waitMs, () => void (lastPull = pull()));
  }

  async function restoreThenPull(): Promise<void> {
    pulling = true;
    try {
      snapshot = await loadSnapshot(path);
    } catch (error) {
      setProblem(errorMessage(error));
    }
    await pull();
  }

  return {
    name,
    snapshot: () => snapshot,
    status: () => ({ pulling, problem }),
    start: () => (firstPull ??= lastPull = restoreThenPull()),
    stopped: async () => lastPull,
  };
}

/** Something worked out from a feed's items, again only when they change. */
export function derived<Item, View>(feed: Feed<Item>, derive: (items: Item[]) => View): () => View {
  const views = new WeakMap<Item[], View>();
  return () => {
    const { items } = feed.snapshot();
    if (!views.has(items)) views.set(items, derive(items));
    return views.get(items) as View;
  };
}

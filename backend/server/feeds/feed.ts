import { join } from 'node:path';
import type { ZodType } from 'zod';
import { MINUTE_MS } from '@/constants/units';
import type { Cancel } from '@/models/ports';
import type { FeedName } from '@/models/weather';
import { errorMessage } from '@/utils/errorMessage';
import type { BackendSettings } from '../../settings';
import type { Upstream } from '../../upstream/upstream';
import { UpstreamError } from '../../upstream/upstreamError';
import type { ServerContext } from '../context';
import { CLOCK_SKEW_MS } from './confirmation';
import { loadSnapshot, saveSnapshot, type Snapshot } from './snapshotFile';

export interface FeedContext extends ServerContext {
  upstream: Upstream;
  /** Aborted at shutdown. */
  signal: AbortSignal;
}

export interface Pull<Item> extends Snapshot<Item> {
  nextPullMs: number;
  /** Why the list is not whole or not current, when it is not. */
  problem?: string;
}

/** A rejection leaves what is held as it was. */
export type FeedSource<Item> = (held: Snapshot<Item>) => Promise<Pull<Item>>;

/** A copy of one upstream source, pulled on its own schedule however many pilots ask. */
export interface Feed<Item> {
  name: FeedName;
  snapshot(): Snapshot<Item>;
  /** A feed is down when its last pull confirmed nothing. One unreadable row is only a problem. */
  status(): { pulling: boolean; problem: string | null; isDown: boolean };
  /** Starts pulling, if it has not. Resolves when the first pull has ended, well or badly. */
  start(): Promise<void>;
  /** After the signal is aborted, resolves when nothing is left running. */
  stopped(): Promise<void>;
}

const FIRST_RETRY_MS = MINUTE_MS;
const LONGEST_RETRY_MS = 15 * MINUTE_MS;

export const cachePath = ({ CACHE_DIR }: BackendSettings, file: string): string =>
  join(CACHE_DIR, 'feeds', file);

/** `itemSchema` checks what is read back from disk after a restart. */
export function createFeed<Item>(
  name: FeedName,
  itemSchema: ZodType<Item>,
  source: FeedSource<Item>,
  { settings, clock, signal, log }: FeedContext,
): Feed<Item> {
  const path = cachePath(settings, `${name}.jsonl`);
  let snapshot: Snapshot<Item> = { items: [], confirmedAt: null };
  let problem: string | null = null;
  let failures = 0;
  let pulling = false;
  let wasConfirmed = false;
  let firstPull: Promise<void> | undefined;
  let lastPull: Promise<void> | undefined;
  let cancelNext: Cancel | undefined;
  signal.addEventListener('abort', () => cancelNext?.());

  function setProblem(found: string | null): void {
    if (found !== problem && !signal.aborted) log?.(`${name}: ${found ?? 'working again'}`);
    problem = found;
  }

  /** A confirmation from the future would read as fresh for as long as the source stayed down. */
  function forgetFutureTimes(): void {
    const { items, confirmedAt, partialAt } = snapshot;
    if ((partialAt ?? confirmedAt ?? 0) <= clock.now() + CLOCK_SKEW_MS) return;
    snapshot = { items, confirmedAt: null };
    setProblem("this machine's clock has gone back");
  }

  async function pull(): Promise<void> {
    let waitMs: number;
    const startedAt = clock.now();
    pulling = true;
    try {
      forgetFutureTimes();
      const { nextPullMs, problem: found = null, ...pulled } = await source(snapshot);
      if (pulled.items !== snapshot.items || pulled.confirmedAt !== snapshot.confirmedAt) {
        snapshot = pulled;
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
    wasConfirmed = (snapshot.confirmedAt ?? 0) >= startedAt;
    if (!signal.aborted) cancelNext = clock.after(waitMs, () => void (lastPull = pull()));
  }

  async function restoreThenPull(): Promise<void> {
    pulling = true;
    try {
      snapshot = await loadSnapshot(path, itemSchema);
    } catch (error) {
      setProblem(errorMessage(error));
    }
    await pull();
  }

  return {
    name,
    snapshot: () => snapshot,
    status: () => ({ pulling, problem, isDown: problem !== null && !wasConfirmed }),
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

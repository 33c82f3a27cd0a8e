import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { errorMessage } from '@/utils/errorMessage';
import { inBatches } from '@/utils/inBatches';

export interface FetchStatus {
  /** The keys that are being asked for. */
  pending: ReadonlySet<string>;
  /** Why the last request failed. */
  problem: string | null;
  online: boolean;
}

/** Keeps fresh whatever is wanted, with one request for each key however many want it. */
export interface Fetcher {
  status: Readable<FetchStatus>;
  want(keys: string[]): Cancel;
  /** Asks at once for these keys, or for all that is wanted. It never rejects. */
  refresh(keys?: string[]): Promise<void>;
  /** Has these asked for again as soon as they are wanted. */
  expire(keys: string[]): void;
}

export type FetcherNeeds = Pick<Ports, 'clock' | 'network' | 'handset'>;

interface Job<Result> {
  refreshMs: number;
  fetch(key: string): Promise<Result>;
  /** Takes the answers that came together, so that they are saved once. */
  keep(answers: [key: string, result: Result][]): void;
  /** An answer that is not whole is asked for again sooner, as a failed request is. */
  isWhole(result: Result): boolean;
}

/** Long enough for the rows of a list to share one request. */
const GATHER_MS = 30;
const RETRY_MS = 30 * SECOND_MS;
const REQUESTS_AT_ONCE = 4;

export function createFetcher<Result>(
  { clock, network, handset }: FetcherNeeds,
  { refreshMs, fetch, keep, isWhole }: Job<Result>,
): Fetcher {
  const status = createStore<FetchStatus>(() => ({
    pending: new Set(),
    problem: null,
    online: network.current().online,
  }));
  const subscriptions = new Set<{ keys: string[] }>();
  // Wall time, since the monotonic clock stops while the phone sleeps.
  const attempts = new Map<string, { at: number; failures: number }>();
  const inFlight = new Map<string, Promise<string | null>>();
  let isGathering = false;
  let inForeground = true;

  const wanted = (): string[] => [...subscriptions].flatMap(({ keys }) => keys);

  function noteAttempt(key: string, succeeded: boolean): void {
    const failures = succeeded ? 0 : (attempts.get(key)?.failures ?? 0) + 1;
    attempts.set(key, { at: clock.now(), failures });
  }

  /** The wait doubles with each failure, up to the usual period. */
  function isDue(key: string): boolean {
    const { at = -Infinity, failures = 0 } = attempts.get(key) ?? {};
    const waitMs = failures > 0 ? (2 ** (failures - 1) - 0.5) * RETRY_MS : refreshMs;
    return Math.abs(clock.now() - at) >= Math.min(waitMs, refreshMs);
  }

  /** Resolves with why a request failed, if any did. */
  async function ask(keys: string[]): Promise<string | null> {
    const whole = new Set<string>();
    let problem: string | null = null;
    for (const batch of inBatches(keys, REQUESTS_AT_ONCE)) {
      const answers: [string, Result][] = [];
      (await Promise.allSettled(batch.map((key) => fetch(key)))).forEach((outcome, index) => {
        if (outcome.status === 'fulfilled') answers.push([batch[index], outcome.value]);
        else problem ??= errorMessage(outcome.reason);
      });
      // If none of these was answered, the server is down, so the rest are not tried.
      if (answers.length === 0) break;
      keep(answers);
      for (const [key, result] of answers) if (isWhole(result)) whole.add(key);
    }
    for (const key of keys) noteAttempt(key, whole.has(key));
    return problem;
  }

  async function refresh(keys = wanted()): Promise<void> {
    if (keys.length === 0) return;
    // Sorted, so that the order gives no position away.
    const fresh = [...new Set(keys)].filter((key) => !inFlight.has(key)).sort();
    const asking = ask(fresh)
      .catch(errorMessage)
      .finally(() => fresh.forEach((key) => inFlight.delete(key)));
    for (const key of fresh) inFlight.set(key, asking);
    status.setState({ pending: new Set(inFlight.keys()) });
    const problems = await Promise.all(keys.map((key) => inFlight.get(key)));
    status.setState({ pending: new Set(inFlight.keys()), problem: problems.find(Boolean) ?? null });
  }

  function fetchDue(): void {
    isGathering = false;
    const keys = new Set(wanted());
    for (const key of attempts.keys()) if (!keys.has(key) && isDue(key)) attempts.delete(key);
    if (inForeground && network.current().online) void refresh([...keys].filter(isDue));
  }

  clock.every(RETRY_MS, fetchDue);
  network.onChange(({ online }) => {
    status.setState({ online });
    for (const [key, { failures }] of attempts) if (failures > 0) attempts.delete(key);
    fetchDue();
  });
  handset.onForegroundChange((isInForeground) => {
    inForeground = isInForeground;
    fetchDue();
  });

  return {
    status,
    refresh,
    expire: (keys) => keys.forEach((key) => attempts.delete(key)),
    want(keys) {
      const subscription = { keys };
      subscriptions.add(subscription);
      if (!isGathering) clock.after(GATHER_MS, fetchDue);
      isGathering = true;
      return () => void subscriptions.delete(subscription);
    },
  };
}

import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { errorMessage } from '@/utils/errorMessage';

export interface FetchStatus {
  /** The keys that are being asked for. */
  pending: ReadonlySet<string>;
  /** Why the last request failed. */
  problem: string | null;
  online: boolean;
}

/** Keeps fresh whatever is wanted, in as few requests as it can. */
export interface Fetcher {
  status: Readable<FetchStatus>;
  want(keys: string[]): Cancel;
  /** Asks at once for these keys, or for all that is wanted. It never rejects. */
  refresh(keys?: string[]): Promise<void>;
}

interface Job {
  refreshMs: number;
  keysPerRequest: number;
  request(keys: string[]): Promise<void>;
}

/** Long enough for the rows of a list to share one request. */
const GATHER_MS = 30;
const RETRY_MS = 30 * SECOND_MS;

export function createFetcher(
  { clock, network, handset }: Pick<Ports, 'clock' | 'network' | 'handset'>,
  { refreshMs, keysPerRequest, request }: Job,
): Fetcher {
  const status = createStore<FetchStatus>(() => ({
    pending: new Set(),
    problem: null,
    online: network.current().online,
  }));
  const wishes = new Set<{ keys: string[] }>();
  // Wall time, since the monotonic clock stops while the phone sleeps.
  const answeredAt = new Map<string, number>();
  const inFlight = new Map<string, Promise<string | null>>();
  let isGathering = false;
  let inForeground = true;

  const wanted = (): string[] => [...wishes].flatMap(({ keys }) => keys);

  async function ask(keys: string[]): Promise<string | null> {
    try {
      await request(keys);
      for (const key of keys) answeredAt.set(key, clock.now());
      return null;
    } catch (error) {
      return errorMessage(error);
    }
  }

  async function refresh(keys = wanted()): Promise<void> {
    // Sorted, so that pilots near each other ask alike and the order gives no position away.
    const fresh = [...new Set(keys)].filter((key) => !inFlight.has(key)).sort();
    for (let start = 0; start < fresh.length; start += keysPerRequest) {
      const batch = fresh.slice(start, start + keysPerRequest);
      const asking = ask(batch).finally(() => batch.forEach((key) => inFlight.delete(key)));
      for (const key of batch) inFlight.set(key, asking);
    }
    if (keys.length === 0) return;
    status.setState({ pending: new Set(inFlight.keys()) });
    const problems = await Promise.all(keys.map((key) => inFlight.get(key)));
    status.setState({ pending: new Set(inFlight.keys()), problem: problems.find(Boolean) ?? null });
  }

  function fetchDue(): void {
    isGathering = false;
    for (const [key, at] of answeredAt)
      if (Math.abs(clock.now() - at) >= refreshMs) answeredAt.delete(key);
    if (inForeground && network.current().online)
      void refresh(wanted().filter((key) => !answeredAt.has(key)));
  }

  clock.every(RETRY_MS, fetchDue);
  network.onChange(({ online }) => {
    status.setState({ online });
    fetchDue();
  });
  handset.onForegroundChange((isInForeground) => {
    inForeground = isInForeground;
    fetchDue();
  });

  return {
    status,
    refresh,
    want(keys) {
      const wish = { keys };
      wishes.add(wish);
      if (!isGathering) clock.after(GATHER_MS, fetchDue);
      isGathering = true;
      return () => void wishes.delete(wish);
    },
  };
}

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { HOUR_MS } from '@/constants/units';
import { ApiError } from '@/models/apiError';
import type { PackageApi } from '@/models/packageApi';
import { manifestSchema, type Manifest } from '@/models/packages';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { readStored, writeStored } from '@/stores/storedStore';

const FRESH_FOR_MS = HOUR_MS;

const FORMAT = {
  key: 'packages.catalog',
  version: 1,
  schema: z.object({ manifest: manifestSchema, checkedAt: z.number() }),
};

export interface CatalogState {
  /** The last one received, kept so that a missing package can be named offline. */
  manifest: Manifest | null;
  checkedAt: number | null;
  checking: boolean;
  /** Why the latest check failed. */
  error: ApiError | null;
}

export interface Catalog {
  store: Readable<CatalogState>;
  /** Never rejects: a failure is in the store. */
  refresh(): Promise<void>;
  /**
   * A time that both the phone's clock and the server's have reached, or 0 until the server has
   * answered. Whatever deletes by date goes by it, so that a wrong clock destroys nothing.
   */
  agreedTime(): number;
}

export function createCatalog({
  api,
  keyValues,
  clock,
  network,
  handset,
}: Pick<Ports, 'keyValues' | 'clock' | 'network' | 'handset'> & { api: PackageApi }): Catalog {
  const store = createStore<CatalogState>(() => ({
    manifest: null,
    checkedAt: null,
    checking: false,
    error: null,
    ...readStored(keyValues, FORMAT),
  }));
  let serverTime = 0;
  let checking: Promise<void> | null = null;

  async function check(): Promise<void> {
    store.setState({ checking: true });
    try {
      const { servedAt = 0, ...manifest } = await api.fetchManifest();
      const answer = { manifest, checkedAt: clock.now() };
      serverTime = servedAt;
      store.setState({ ...answer, checking: false, error: null });
      writeStored(keyValues, FORMAT, answer);
    } catch (cause) {
      const error = cause instanceof ApiError ? cause : new ApiError('unreachable');
      store.setState({ checking: false, error });
    }
  }

  const refresh = (): Promise<void> => (checking ??= check().finally(() => (checking = null)));

  function refreshIfDue(): void {
    const { checkedAt, error } = store.getState();
    const isFresh = !error && checkedAt && Math.abs(clock.now() - checkedAt) < FRESH_FOR_MS;
    if (network.current().online && !isFresh) void refresh();
  }

  void refresh();
  network.onChange(refreshIfDue);
  handset.onForegroundChange((inForeground) => inForeground && refreshIfDue());
  return { store, refresh, agreedTime: () => Math.min(serverTime, clock.now()) };
}

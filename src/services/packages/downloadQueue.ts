import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { downloadSchema, type Download, type PackageListing } from '@/models/packages';
import type { Connection, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { errorMessage } from '@/utils/errorMessage';
import { fileNameOf } from './editions';
import type { Library } from './library';
import { startTransfer, type Transfer, type TransferPorts } from './transfer';
import type { Gate } from './updateGate';

const PROGRESS_PERIOD_MS = 200;

const FORMAT = {
  key: 'packages.queue',
  version: 1,
  schema: z.object({ downloads: z.array(downloadSchema) }),
};

export interface QueueProgress {
  activeFile: string | null;
  /** What has arrived of each file, by its name. */
  bytes: Record<string, number | undefined>;
}

interface Attempt {
  name: string;
  transfer?: Transfer;
  stopped: boolean;
}

export interface DownloadQueue {
  store: Readable<{ downloads: Download[] }>;
  progress: Readable<QueueProgress>;
  /** Also resumes and retries. Resolves when nothing more can be fetched. */
  add(listings: PackageListing[], mayUseMobileData: boolean): Promise<void>;
  /** Swaps each listing for what is now offered in its place. */
  relist(latestOf: (listing: PackageListing) => PackageListing): void;
  retryFailed(): void;
  pause(ids: string[]): void;
  cancel(ids: string[]): Promise<void>;
}

interface QueueParts extends TransferPorts, Pick<Ports, 'keyValues' | 'network' | 'handset'> {
  library: Library;
  /** What must be updated before an edition, asked when its turn comes. */
  gateOf(listing: PackageListing): Gate | null;
  onFailure(): void;
}

export function connectionAllows({ mayUseMobileData }: Download, connection: Connection): boolean {
  return connection.online && (mayUseMobileData || !connection.metered);
}

const isDatabase = ({ listing }: Download): boolean => listing.kind === 'database';

const nameOf = ({ listing }: Download): string => fileNameOf(listing);

/** Fetches one edition at a time, databases first. It outlives screens, and the app itself. */
export function createDownloadQueue(parts: QueueParts): DownloadQueue {
  const { keyValues, files, clock, network, handset, library, gateOf, onFailure } = parts;
  const store = createStoredStore(keyValues, FORMAT, { downloads: [] });
  const progress = createStore<QueueProgress>(() => ({ activeFile: null, bytes: {} }));
  let active: Attempt | null = null;
  let work = restore();

  const all = (): Download[] => store.getState().downloads;
  const runnable = (): Download[] =>
    all().filter((item) => item.state === 'queued' && connectionAllows(item, network.current()));

  // A repair has no partial file: it writes into the one that is installed.
  const isPartial = ({ listing }: Download): boolean => !library.holds(listing);

  function setBytes(name: string, count: number | undefined): void {
    progress.setState(({ bytes }) => ({ bytes: { ...bytes, [name]: count } }));
  }

  /** An edition that is listed twice keeps its first place in the queue, with its latest state. */
  function setList(wanted: Download[]): void {
    const missing = wanted.filter(({ listing }) => !library.holdsSound(listing));
    const unique = [...new Map(missing.map((item) => [item.listing.id, item])).values()];
    const downloads = [...unique.filter(isDatabase), ...unique.filter((item) => !isDatabase(item))];
    if (!shallow(downloads, all())) store.setState({ downloads });
  }

  const changed = (matches: (item: Download) => boolean, change: Partial<Download>): Download[] =>
    all().map((item) => (matches(item) ? { ...item, problem: null, ...change } : item));

  async function restore(): Promise<void> {
    await library.reconcile();
    setList(all());
    const measure = async (name: string): Promise<void> =>
      setBytes(name, (await files.sizeOf(name)) ?? 0);
    await Promise.allSettled(all().filter(isPartial).map(nameOf).map(measure));
  }

  async function fetchEdition(listing: PackageListing): Promise<void> {
    const name = fileNameOf(listing);
    const attempt: Attempt = (active = { name, stopped: false });
    let bytes = progress.getState().bytes[name];
    let shownAt = -Infinity;
    progress.setState({ activeFile: name });
    try {
      const needs = gateOf(listing)?.needs;
      if (needs === 'app') throw new Error('Update the app first');
      if (needs) return setList(changed((item) => nameOf(item) === name, { state: 'held' }));
      await library.reserve(name);
      if (attempt.stopped) return;
      attempt.transfer = startTransfer(parts, listing, (count) => {
        bytes = count;
        if (clock.monotonic() - shownAt < PROGRESS_PERIOD_MS) return;
        shownAt = clock.monotonic();
        setBytes(name, count);
      });
      await attempt.transfer.done;
      if (attempt.stopped) return;
      const replacing = library.install(listing);
      const isFreed = ({ state }: Download): boolean =>
        state === 'held' && listing.kind === 'database';
      setList(changed(isFreed, { state: 'queued' }));
      await replacing;
    } catch (error) {
      if (attempt.stopped) return;
      onFailure();
      const problem = errorMessage(error);
      setList(changed((item) => nameOf(item) === name, { state: 'failed', problem }));
    } finally {
      active = null;
      progress.setState({ activeFile: null });
      setBytes(name, all().map(nameOf).includes(name) ? bytes : undefined);
    }
  }

  async function discardUnlisted(downloads: Download[]): Promise<void> {
    const listed = new Set(all().map(nameOf));
    const unwanted = downloads
      .filter(isPartial)
      .map(nameOf)
      .filter((name) => !listed.has(name));
    for (const name of unwanted) setBytes(name, undefined);
    if (unwanted.length > 0) await library.discard(unwanted);
  }

  /** Changes the list, and brings the transfers and the partial files into line with it. */
  function applyList(wanted: Download[]): Promise<void> {
    const before = all();
    setList(wanted);
    if (active && !runnable().map(nameOf).includes(active.name)) {
      active.stopped = true;
      active.transfer?.stop();
    }
    const fileClosed = Promise.allSettled([active?.stopped && active.transfer?.done]);
    const discarded = fileClosed.then(() => discardUnlisted(before));
    work = Promise.allSettled([work, discarded]).then(async () => {
      for (let [next] = runnable(); next; [next] = runnable()) await fetchEdition(next.listing);
    });
    return work;
  }

  function retryFailed(): void {
    const { online } = network.current();
    const isStuck = ({ state }: Download): boolean => state === 'failed' || state === 'held';
    void applyList(online ? changed(isStuck, { state: 'queued' }) : all());
  }

  retryFailed();
  network.onChange(retryFailed);
  handset.onForegroundChange((inForeground) => inForeground && retryFailed());

  return {
    store,
    progress,
    retryFailed,

    add(listings, mayUseMobileData) {
      const added = listings.map((listing): Download => ({
        listing,
        state: 'queued',
        problem: null,
        mayUseMobileData,
      }));
      return applyList([...all(), ...added]);
    },

    relist(latestOf) {
      const relisted = (item: Download): Download => {
        const listing = latestOf(item.listing);
        if (fileNameOf(listing) === nameOf(item)) return item;
        return {
          ...item,
          listing,
          problem: null,
          state: item.state === 'paused' ? 'paused' : 'queued',
        };
      };
      void applyList(all().map(relisted));
    },

    pause: (ids) =>
      void applyList(changed(({ listing }) => ids.includes(listing.id), { state: 'paused' })),
    cancel: (ids) => applyList(all().filter(({ listing }) => !ids.includes(listing.id))),
  };
}

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { downloadSchema, type Download, type PackageListing } from '@/models/packages';
import type { Connection, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { errorMessage } from '@/utils/errorMessage';
import { fileNameOf } from './editions';
import type { Library } from './library';
import { startTransfer, type Transfer, type TransferPorts } from './transfer';

const PROGRESS_PERIOD_MS = 200;

const FORMAT = {
  key: 'packages.queue',
  version: 1,
  schema: z.object({ downloads: z.array(downloadSchema) }),
};

export interface QueueProgress {
  activeId: string | null;
  /** By edition id. */
  bytes: Record<string, number | undefined>;
}

export interface DownloadQueue {
  store: Readable<{ downloads: Download[] }>;
  progress: Readable<QueueProgress>;
  /** Also resumes and retries. Resolves when nothing more can be fetched. */
  add(listings: PackageListing[], mayUseMobileData: boolean): Promise<void>;
  pause(ids: string[]): void;
  cancel(ids: string[]): Promise<void>;
}

interface QueueParts extends TransferPorts, Pick<Ports, 'keyValues' | 'network' | 'handset'> {
  library: Library;
  /** Why an edition may not be fetched when its turn comes, if it may not. */
  refusalOf(listing: PackageListing): string | null;
}

export function connectionAllows({ mayUseMobileData }: Download, connection: Connection): boolean {
  return connection.online && (mayUseMobileData || !connection.metered);
}

const isDatabase = ({ listing }: Download): boolean => listing.kind === 'database';

/** Fetches one edition at a time, databases first. It outlives screens, and the app itself. */
export function createDownloadQueue(parts: QueueParts): DownloadQueue {
  const { keyValues, files, clock, network, handset, library, refusalOf } = parts;
  const store = createStoredStore(keyValues, FORMAT, { downloads: [] });
  const progress = createStore<QueueProgress>(() => ({ activeId: null, bytes: {} }));
  let active: { name: string; transfer?: Transfer; stopped: boolean } | null = null;
  let work = restore();

  const all = (): Download[] => store.getState().downloads;
  const runnable = (): Download[] =>
    all().filter((item) => item.state === 'queued' && connectionAllows(item, network.current()));

  function setBytes(id: string, count: number | undefined): void {
    progress.setState(({ bytes }) => ({ bytes: { ...bytes, [id]: count } }));
  }

  function mark(ids: string[], state: Download['state'], problem: string | null = null): void {
    if (ids.length === 0) return;
    const marked = (item: Download): Download =>
      ids.includes(item.listing.id) ? { ...item, state, problem } : item;
    store.setState({ downloads: all().map(marked) });
  }

  function drop(isUnwanted: (listing: PackageListing) => boolean): PackageListing[] {
    const dropped = all().filter(({ listing }) => isUnwanted(listing));
    if (dropped.length === 0) return [];
    store.setState({ downloads: all().filter((item) => !dropped.includes(item)) });
    for (const { listing } of dropped) setBytes(listing.id, undefined);
    return dropped.map(({ listing }) => listing);
  }

  async function restore(): Promise<void> {
    await library.reconcile();
    drop(library.holds);
    await Promise.allSettled(
      all().map(async ({ listing }) =>
        setBytes(listing.id, (await files.sizeOf(fileNameOf(listing))) ?? 0),
      ),
    );
  }

  async function fetchEdition(listing: PackageListing): Promise<void> {
    const attempt: typeof active = (active = { name: fileNameOf(listing), stopped: false });
    let bytes = progress.getState().bytes[listing.id];
    let shownAt = -Infinity;
    progress.setState({ activeId: listing.id });
    try {
      const refusal = refusalOf(listing);
      if (refusal) throw new Error(refusal);
      await library.reserve(attempt.name);
      if (attempt.stopped) return;
      attempt.transfer = startTransfer(parts, listing, (count) => {
        bytes = count;
        if (attempt.stopped || clock.monotonic() - shownAt < PROGRESS_PERIOD_MS) return;
        shownAt = clock.monotonic();
        setBytes(listing.id, count);
      });
      await attempt.transfer.done;
      if (attempt.stopped) return;
      const replacing = library.install(listing);
      drop(library.holds);
      await replacing;
    } catch (error) {
      if (!attempt.stopped) mark([listing.id], 'failed', errorMessage(error));
    } finally {
      active = null;
      progress.setState({ activeId: null });
      if (isListed(attempt.name, all())) setBytes(listing.id, bytes);
    }
  }

  const isListed = (name: string, downloads: Download[]): boolean =>
    downloads.some(({ listing }) => fileNameOf(listing) === name);

  /** Brings the transfers into line with the list. A partial file is deleted once it is closed. */
  function advance(abandoned: PackageListing[] = []): Promise<void> {
    if (active && !isListed(active.name, runnable())) {
      active.stopped = true;
      active.transfer?.stop();
    }
    const discard = async (): Promise<void> => {
      const names = abandoned.filter((listing) => !library.holds(listing)).map(fileNameOf);
      const unwanted = names.filter((name) => !isListed(name, all()));
      if (unwanted.length > 0) await library.discard(unwanted);
    };
    const discarding = active?.stopped ? active.transfer?.done.then(discard, discard) : undefined;
    work = Promise.all([work, discarding ?? discard()]).then(async () => {
      for (let [next] = runnable(); next; [next] = runnable()) await fetchEdition(next.listing);
    });
    return work;
  }

  function retryFailed(): void {
    const failed = all().filter(({ state }) => state === 'failed' && network.current().online);
    mark(
      failed.map(({ listing }) => listing.id),
      'queued',
    );
    void advance();
  }

  retryFailed();
  network.onChange(retryFailed);
  handset.onForegroundChange((inForeground) => inForeground && retryFailed());

  return {
    store,
    progress,

    add(listings, mayUseMobileData) {
      const wanted = new Map(
        listings.filter((listing) => !library.holds(listing)).map((item) => [item.id, item]),
      );
      const rebuilt = drop(
        ({ id, checksum }) => (wanted.get(id)?.checksum ?? checksum) !== checksum,
      );
      const byId = new Map(all().map((item) => [item.listing.id, item]));
      wanted.forEach((listing, id) =>
        byId.set(id, {
          listing,
          state: 'queued',
          problem: null,
          mayUseMobileData: mayUseMobileData || (byId.get(id)?.mayUseMobileData ?? false),
        }),
      );
      const downloads = [...byId.values()];
      store.setState({
        downloads: [
          ...downloads.filter(isDatabase),
          ...downloads.filter((item) => !isDatabase(item)),
        ],
      });
      return advance(rebuilt);
    },

    pause(ids) {
      mark(ids, 'paused');
      void advance();
    },

    cancel: (ids) => advance(drop(({ id }) => ids.includes(id))),
  };
}

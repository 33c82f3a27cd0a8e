import { LARGE_DOWNLOAD_BYTES } from '@/constants/downloads';
import type { PackageApi } from '@/models/packageApi';
import type { Download, InstalledPackage, PackageListing } from '@/models/packages';
import type { Ports } from '@/models/ports';
import type { RangeReader } from '@/models/storage';
import type { Readable } from '@/stores/readable';
import type { TimeStore } from '@/stores/timeStore';
import type { GuardedKeyValues } from '../saving/guardedKeyValues';
import { createCatalog, type CatalogState } from './catalog';
import { createDownloadQueue, type QueueProgress } from './downloadQueue';
import { editionAt, fileNameOf, groupBySeries, seriesOf, startOf } from './editions';
import { createLibrary, type Holdings } from './library';
import { createStorageCheck, type StorageState } from './storageCheck';
import { gateFor, type Gate } from './updateGate';

export interface PackageService {
  /**
   * The one edition of each package to fly with now, known from the first render. An edition's
   * record stays the same object until it is deleted or repaired.
   */
  inUse: Readable<{ packages: InstalledPackage[] }>;
  /** Reads a package in place. The service opens, shares and closes the file. */
  reader(edition: InstalledPackage): RangeReader;
  /** For whoever fails to read or decode a package. It shows as damaged until it is repaired. */
  reportDamage(edition: InstalledPackage): void;
  /** Every whole edition on the phone, the next cycle's too. */
  installed: Readable<Holdings>;
  catalog: Readable<CatalogState>;
  queue: Readable<{ downloads: Download[] }>;
  progress: Readable<QueueProgress>;
  storage: Readable<StorageState>;
  refreshCatalog(): Promise<void>;
  checkStorage(): Promise<void>;
  /** What must be updated before these. A database that is on its way counts. */
  gate(listings: PackageListing[]): Gate | null;
  /** Their size, less what is already on the phone. */
  bytesToFetch(listings: PackageListing[]): number;
  /**
   * Starts, resumes or repairs. Resolves when nothing more can be fetched; a failure is in `queue`.
   * Unless allowed, a large request waits for Wi-Fi.
   */
  download(listings: PackageListing[], options?: { overMobileData: boolean }): Promise<void>;
  pause(ids: string[]): void;
  /** Gives these downloads up, and deletes what they had fetched. */
  cancel(ids: string[]): Promise<void>;
  /** Deletes every edition of a package, whole or partial. */
  remove(series: string): Promise<void>;
}

type PackageParts = Pick<Ports, 'files' | 'clock' | 'network' | 'handset'> & {
  api: PackageApi;
  keyValues: GuardedKeyValues;
  time: TimeStore;
};

export function createPackageService(parts: PackageParts): PackageService {
  const catalog = createCatalog(parts);
  const library = createLibrary({ ...parts, agreedTime: catalog.agreedTime });
  const storage = createStorageCheck(parts);

  const gateNow = (listings: PackageListing[]): Gate | null =>
    gateFor(listings, {
      installed: library.installed.getState().editions,
      manifest: catalog.store.getState().manifest,
      appVersion: parts.handset.appVersion,
      now: parts.clock.now(),
    });

  const queue = createDownloadQueue({
    ...parts,
    library,
    // The cause may be a file that the server has replaced, or a full disk.
    onFailure: () => void Promise.all([catalog.refresh(), storage.check()]),
    gateOf: (listing) => gateNow([listing]),
  });

  const requested = (matches: (download: Download) => boolean): PackageListing[] =>
    queue.store
      .getState()
      .downloads.filter(matches)
      .map(({ listing }) => listing);

  /** The server may have rebuilt an edition, or moved on a cycle, since it was asked for. */
  function latestOf(listing: PackageListing): PackageListing {
    const offered = catalog.store.getState().manifest?.packages ?? [];
    const [series] = groupBySeries(
      offered.filter(
        (other) => other.kind === listing.kind && seriesOf(other) === seriesOf(listing),
      ),
    ).values();
    const latest = series && editionAt(series, Math.max(catalog.agreedTime(), startOf(listing)));
    return latest && startOf(latest) >= startOf(listing) ? latest : listing;
  }

  function bytesToFetch(listings: PackageListing[]): number {
    const { bytes } = queue.progress.getState();
    return listings
      .filter((listing) => !library.holdsSound(listing))
      .reduce((sum, listing) => sum + listing.sizeBytes - (bytes[fileNameOf(listing)] ?? 0), 0);
  }

  catalog.store.subscribe(({ manifest }, before) => {
    if (manifest === before.manifest) return;
    queue.relist(latestOf);
    void library.discardReplaced();
  });
  library.installed.subscribe(() => void storage.check());

  return {
    inUse: library.inUse,
    reader: library.reader,
    reportDamage: library.reportDamage,
    installed: library.installed,
    catalog: catalog.store,
    queue: queue.store,
    progress: queue.progress,
    storage: storage.store,
    refreshCatalog: catalog.refresh,
    checkStorage: storage.check,
    pause: queue.pause,
    cancel: queue.cancel,
    bytesToFetch,

    gate: (listings) =>
      gateNow([
        ...listings,
        ...requested(({ listing, state }) => listing.kind === 'database' && state === 'queued'),
      ]),

    download: (listings, options) =>
      queue.add(
        listings.map(latestOf),
        options?.overMobileData ?? bytesToFetch(listings) <= LARGE_DOWNLOAD_BYTES,
      ),

    async remove(series) {
      const partial = requested(({ listing }) => seriesOf(listing) === series);
      void queue.cancel(partial.map(({ id }) => id));
      const { editions } = library.installed.getState();
      const whole = editions.filter((edition) => seriesOf(edition) === series);
      await library.discard(whole.map(({ localPath }) => localPath));
      // The package may have been deleted to make room for a failed download.
      queue.retryFailed();
    },
  };
}

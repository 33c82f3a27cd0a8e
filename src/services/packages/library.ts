import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import {
  installedPackageSchema,
  type InstalledPackage,
  type PackageListing,
} from '@/models/packages';
import type { Ports } from '@/models/ports';
import type { RangeReader } from '@/models/storage';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import type { TimeStore } from '@/stores/timeStore';
import { editionAt, fileNameOf, groupBySeries, seriesOf, startOf } from './editions';
import { createOpenFiles } from './openFiles';

export interface Library {
  installed: Readable<{ editions: InstalledPackage[] }>;
  inUse: Readable<{ packages: InstalledPackage[] }>;
  reader(edition: InstalledPackage): RangeReader;
  holds(listing: PackageListing): boolean;
  /** Lists a verified file in place of the editions that it replaces, in one step. */
  install(listing: PackageListing): Promise<void>;
  /** Forgets these files, whole or partial, and then deletes them. */
  discard(names: string[]): Promise<void>;
  /** Waits for deletions under way, and calls off any that is still due for this file. */
  reserve(name: string): Promise<void>;
  /** At launch: forgets files that are gone or cut short, and finishes any deletion. */
  reconcile(): Promise<void>;
  /** Deletes the editions that a later one had taken over from before this launch. */
  discardReplaced(): Promise<void>;
}

const FORMAT = {
  key: 'packages.installed',
  version: 1,
  schema: z.object({
    editions: z.array(installedPackageSchema),
    /** Files still to delete. No other file ever is, so a damaged record costs no chart. */
    discarded: z.array(z.string()),
  }),
};

function superseded(editions: InstalledPackage[], now: number): InstalledPackage[] {
  return [...groupBySeries(editions).values()].flatMap((series) =>
    series.slice(0, series.indexOf(editionAt(series, now))),
  );
}

const namesOf = (editions: InstalledPackage[]): string[] =>
  editions.map(({ localPath }) => localPath);

export function createLibrary({
  keyValues,
  files,
  clock,
  time,
}: Pick<Ports, 'keyValues' | 'files' | 'clock'> & { time: TimeStore }): Library {
  const record = createStoredStore(keyValues, FORMAT, { editions: [], discarded: [] });
  const inUse = createStore<{ packages: InstalledPackage[] }>(() => ({ packages: [] }));
  const openFiles = createOpenFiles(files);
  const launchedAt = clock.now();
  let names = new Set<string>();
  let choiceHolds = { from: 0, until: 0 };
  let deleting = Promise.resolve();

  function chooseEditions(): void {
    const now = clock.now();
    const { editions } = record.getState();
    const starts = editions.map(startOf);
    names = new Set(namesOf(editions));
    choiceHolds = {
      from: Math.max(...starts.filter((start) => start <= now)),
      until: Math.min(...starts.filter((start) => start > now)),
    };
    const packages = [...groupBySeries(editions).values()].map((series) => editionAt(series, now));
    if (!shallow(packages, inUse.getState().packages)) inUse.setState({ packages });
  }

  const keep = (name: string): void =>
    record.setState(({ discarded }) => ({ discarded: discarded.filter((due) => due !== name) }));

  async function deleteDiscarded(): Promise<void> {
    // A file that cannot be deleted now stays on the list for the next launch.
    await Promise.allSettled(
      record.getState().discarded.map(async (name) => {
        await openFiles.close(name);
        await files.remove(name);
        keep(name);
      }),
    );
  }

  function commit(editions: InstalledPackage[], unwanted: string[]): Promise<void> {
    record.setState(({ discarded }) => ({
      editions: editions.filter(({ localPath }) => !unwanted.includes(localPath)),
      discarded: [...new Set([...discarded, ...unwanted])],
    }));
    return (deleting = deleting.then(deleteDiscarded));
  }

  const discard = (unwanted: string[]): Promise<void> =>
    commit(record.getState().editions, unwanted);

  chooseEditions();
  record.subscribe(chooseEditions);
  time.subscribe(({ now }) => {
    if (now < choiceHolds.from || now >= choiceHolds.until) chooseEditions();
  });

  return {
    installed: record,
    inUse,
    discard,
    holds: (listing) => names.has(fileNameOf(listing)),

    reader: ({ id, localPath }) => ({
      read: (offset, length) =>
        names.has(localPath)
          ? openFiles.read(localPath, offset, length)
          : Promise.reject(new Error(`${id} is not installed`)),
    }),

    install({ chunkChecksums, ...listing }) {
      const added = { ...listing, localPath: fileNameOf(listing) };
      const { editions } = record.getState();
      const earlier = editions.filter((edition) => seriesOf(edition) === seriesOf(added));
      const corrected = earlier.filter((edition) => startOf(edition) === startOf(added));
      const replaced = [...corrected, ...superseded([...earlier, added], clock.now())];
      return commit([...editions, added], namesOf(replaced));
    },

    async reserve(name) {
      await deleting;
      if (record.getState().discarded.includes(name)) keep(name);
    },

    async reconcile() {
      const { editions, discarded } = record.getState();
      const sizes = await Promise.allSettled(namesOf(editions).map((name) => files.sizeOf(name)));
      // A file that cannot be examined just now is not known to be lost.
      const lost = editions.filter(({ sizeBytes }, index) => {
        const size = sizes[index];
        return size.status === 'fulfilled' && size.value !== sizeBytes;
      });
      if (lost.length + discarded.length > 0) await discard(namesOf(lost));
    },

    async discardReplaced() {
      const replaced = superseded(record.getState().editions, Math.min(launchedAt, clock.now()));
      if (replaced.length > 0) await discard(namesOf(replaced));
    },
  };
}

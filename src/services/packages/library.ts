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
import type { GuardedKeyValues } from '../saving/guardedKeyValues';
import { editionAt, editionsAt, fileNameOf, groupBySeries, seriesOf, startOf } from './editions';
import { createOpenFiles } from './openFiles';

export interface Holdings {
  editions: InstalledPackage[];
  /** The files of those that failed to be read. They stay in use, since most of each may be sound. */
  damaged: string[];
}

export interface Library {
  installed: Readable<Holdings>;
  inUse: Readable<{ packages: InstalledPackage[] }>;
  reader(edition: InstalledPackage): RangeReader;
  holds(listing: PackageListing): boolean;
  holdsSound(listing: PackageListing): boolean;
  reportDamage(edition: InstalledPackage): void;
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
  version: 2,
  migrations: { 1: (record: unknown) => ({ ...(record as object), damaged: [] }) },
  schema: z.object({
    editions: z.array(installedPackageSchema),
    /** Files still to delete. No other file is ever deleted, so a damaged record loses no chart. */
    discarded: z.array(z.string()),
    damaged: z.array(z.string()),
  }),
};

function superseded(editions: InstalledPackage[], now: number): InstalledPackage[] {
  return [...groupBySeries(editions).values()].flatMap((series) =>
    series.slice(0, series.indexOf(editionAt(series, now))),
  );
}

const namesOf = (editions: InstalledPackage[]): string[] =>
  editions.map(({ localPath }) => localPath);

interface LibraryParts extends Pick<Ports, 'files' | 'clock'> {
  keyValues: GuardedKeyValues;
  time: TimeStore;
  agreedTime(): number;
}

export function createLibrary({
  keyValues,
  files,
  clock,
  time,
  agreedTime,
}: LibraryParts): Library {
  const record = createStoredStore(keyValues, FORMAT, { editions: [], discarded: [], damaged: [] });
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
    const packages = editionsAt(editions, now);
    if (!shallow(packages, inUse.getState().packages)) inUse.setState({ packages });
  }

  const keep = (name: string): void =>
    record.setState(({ discarded }) => ({ discarded: discarded.filter((due) => due !== name) }));

  async function deleteIfDue(name: string): Promise<void> {
    if (!record.getState().discarded.includes(name)) return;
    await openFiles.close(name);
    await files.remove(name);
    keep(name);
  }

  // A file that cannot be deleted now stays on the list for the next launch.
  const deleteFiles = (due: string[]): Promise<void> =>
    (deleting = deleting.then(async () => void (await Promise.allSettled(due.map(deleteIfDue)))));

  function commit(unwanted: string[], added: InstalledPackage[] = []): void {
    const stays = (name: string): boolean => ![...unwanted, ...namesOf(added)].includes(name);
    record.setState(({ editions, discarded, damaged }) => ({
      editions: [...editions.filter(({ localPath }) => stays(localPath)), ...added],
      discarded: [...new Set([...discarded, ...unwanted])],
      damaged: damaged.filter(stays),
    }));
  }

  function discard(unwanted: string[]): Promise<void> {
    commit(unwanted);
    return deleteFiles(unwanted);
  }

  const isSound = (name: string): boolean =>
    names.has(name) && !record.getState().damaged.includes(name);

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
    holdsSound: (listing) => isSound(fileNameOf(listing)),

    reportDamage(edition) {
      const { editions, damaged } = record.getState();
      if (editions.includes(edition) && isSound(edition.localPath))
        record.setState({ damaged: [...damaged, edition.localPath] });
    },

    reader: ({ id, localPath }) => ({
      read: (offset, length) =>
        names.has(localPath)
          ? openFiles.read(localPath, offset, length)
          : Promise.reject(new Error(`${id} is not installed`)),
    }),

    async install({ chunkChecksums, ...listing }) {
      const added = { ...listing, localPath: fileNameOf(listing) };
      const { editions } = record.getState();
      const others = editions.filter(
        (edition) => seriesOf(edition) === seriesOf(added) && edition.localPath !== added.localPath,
      );
      const outlived = superseded([...others, added], agreedTime());
      const replaced = namesOf(
        others.filter((other) => startOf(other) === startOf(added) || outlived.includes(other)),
      );
      // A repaired file is opened afresh.
      void openFiles.close(added.localPath);
      commit(replaced, [added]);
      // Until the record is saved, the next launch would look for the replaced files.
      if (!keyValues.saving.getState().failing) await deleteFiles(replaced);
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
      if (lost.length + discarded.length > 0) await discard([...namesOf(lost), ...discarded]);
    },

    async discardReplaced() {
      const replaced = superseded(record.getState().editions, Math.min(launchedAt, agreedTime()));
      if (replaced.length > 0) await discard(namesOf(replaced));
    },
  };
}

import { join } from 'node:path';
import { KIND_NAMES } from '@/constants/packageKinds';
import type { PackageListing } from '@/models/packages';
import { readDatabase } from '../database/readDatabase';
import { NASR, readRowCounts, shortTables, type PartCounts } from '../database/rowCounts';
import { publishDatabase } from '../database/writeDatabase';
import { wholePackages, type Run, type Step } from './run';
import { discard, trying } from './sourceCache';
import { nasrUrl } from './sourceUrls';

/** Builds the cycle's database, and builds it again for as long as it lacks a part. */
export function databaseStep({ out, now, edition, sources, nationalCounts, fail }: Run): Step {
  const gapsIn = (counts: PartCounts): string[] =>
    Object.keys(nationalCounts).filter(
      (part) => shortTables(counts[part] ?? {}, nationalCounts[part]).length > 0,
    );

  async function buildAnew(
    earlier: PartCounts[],
    gapsBefore?: string[],
  ): Promise<PackageListing[]> {
    const nasr = await sources.fetch(nasrUrl(edition), edition);
    const { contents, absentTables } = await trying([nasr], () =>
      readDatabase(nasr, {
        edition,
        usualCounts: [nationalCounts, ...earlier],
        async supply({ name, source }, add) {
          try {
            const path = source ? await source.fetch(sources, edition, now) : nasr;
            await trying([path], () => add(path));
          } catch (error) {
            fail(name, error);
          }
        },
      }),
    );
    if (absentTables.length > 0) {
      fail(NASR, `its zip lacks ${absentTables.join(', ')}`);
      await discard([nasr]);
    }

    // A published database is replaced only by one that has all of its parts, and more.
    if (gapsBefore) {
      const gaps = gapsIn(contents.counts);
      const losesNothing = gaps.every((part) => gapsBefore.includes(part));
      if (!losesNothing || gaps.length === gapsBefore.length) return [];
    }
    return [await publishDatabase(out, contents)];
  }

  async function work(): Promise<PackageListing[]> {
    const databases = await wholePackages(out, ({ kind }) => kind === 'database');
    const counts = databases.map(({ url }) => readRowCounts(join(out, url)));
    const standing = databases.findIndex(({ cycle }) => cycle === edition.cycle);
    if (standing < 0) return buildAnew(counts);

    const gaps = gapsIn(counts[standing]);
    if (gaps.length === 0) return [];
    // The cycle has a database, so a failure to complete it need not hold back the charts.
    return buildAnew(counts, gaps).catch((error: unknown) => {
      fail(KIND_NAMES.database, error);
      return [];
    });
  }
  return { name: KIND_NAMES.database, work };
}

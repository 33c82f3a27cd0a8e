import type { PackageListing } from '@/models/packages';
import { readDatabase } from './readDatabase';
import { publishDatabase } from './writeDatabase';

/** With the path of any part's source, by its option. */
export type DatabaseSources = { nasr: string; out: string } & Partial<Record<string, string>>;

/** From files on disk, which may be of any area. One that cannot be read stops the build. */
export async function buildDatabase(sources: DatabaseSources): Promise<PackageListing> {
  const { nasr, out } = sources;
  const { contents, absentTables } = await readDatabase(nasr, {
    async supply({ source }, add) {
      const path = source ? sources[source.option] : nasr;
      if (path !== undefined) await add(path);
    },
  });
  const listing = await publishDatabase(out, contents);
  if (absentTables.length > 0) {
    console.error(`Built without ${absentTables.join(', ')}, which ${nasr} lacks`);
  }
  return listing;
}

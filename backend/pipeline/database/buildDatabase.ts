import { existsSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { PackageListing } from '@/models/packages';
import { formatCount, formatWhole } from '@/utils/format';
import { readManifest } from '../../formats/manifestFile';
import { readObstacles } from '../obstacles/readObstacles';
import { addForeignAirports } from './foreignAirports';
import { readNasr } from './nasr/readNasr';
import { withNasr } from './nasr/tables';
import { readOurAirports } from './ourAirports';
import { publishDatabase } from './writeDatabase';

const LEAST_SHARE_OF_LAST_EDITION = 0.9;

export interface DatabaseSources {
  nasr: string;
  dof?: string;
  ourairports?: string;
  out: string;
  /** Refuses tables with far fewer airports than the newest database in `out`, as cut short. */
  refuseShrinking?: boolean;
}

function checkNotShrunk(out: string, count: number): void {
  const [newest] = readManifest(out)
    .packages.filter(({ kind, url }) => kind === 'database' && existsSync(join(out, url)))
    .sort((a, b) => b.effectiveAt.localeCompare(a.effectiveAt));
  if (!newest) return;
  const database = new Sqlite(join(out, newest.url), { readonly: true });
  const before = Number(database.prepare('SELECT count(*) FROM airports').pluck().get());
  database.close();
  if (count < before * LEAST_SHARE_OF_LAST_EDITION) {
    throw new Error(
      `The new database has ${formatCount(count, 'airport')}, under 90% of the ${formatWhole(before)} of cycle ${newest.cycle}, so it was not published`,
    );
  }
}

export async function buildDatabase(sources: DatabaseSources): Promise<PackageListing> {
  const { nasr, dof, ourairports, out, refuseShrinking } = sources;
  const obstacles = dof === undefined ? [] : await readObstacles(dof);
  const foreign = ourairports ? await readOurAirports(ourairports) : [];
  const absent = new Set<string>();
  const domestic = await withNasr(nasr, readNasr, (table) => absent.add(table));
  const airports = addForeignAirports(domestic.airports, foreign);
  if (refuseShrinking) checkNotShrunk(out, airports.length);
  const listing = await publishDatabase(out, {
    ...domestic,
    airports,
    obstacles,
    credit: ourairports ? 'FAA and OurAirports' : 'FAA',
  });
  if (absent.size > 0)
    console.error(`Built without ${[...absent].join(', ')}, which ${nasr} lacks`);
  return listing;
}

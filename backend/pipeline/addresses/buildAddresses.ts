import { existsSync } from 'node:fs';
import { copyFile, rename } from 'node:fs/promises';
import Sqlite, { type Database, type Statement } from 'better-sqlite3';
import { checkNotCutShort } from '../database/rowCounts';
import { withProgress } from '../progress';
import { withDraft } from '../scratch';
import { ADDRESS_SCHEMA, addressIndexPath, checkFormat } from '../../formats/addressIndex';
import { readGazetteer, type Gazetteer } from './gazetteer';
import { readTiger } from './tiger';

export interface AddressSources {
  /** One zip for each county. */
  tiger: string[];
  places: string;
  /** A gazetteer with far fewer is refused. */
  usualTowns?: number;
  out: string;
}

function insertInto(index: Database, table: string): Statement {
  const columns = index.prepare(`SELECT * FROM ${table}`).columns();
  return index.prepare(
    `INSERT INTO ${table} VALUES (${columns.map(({ name }) => `@${name}`).join()})`,
  );
}

async function fill(
  index: Database,
  tiger: string[],
  { towns, states }: Gazetteer,
): Promise<number> {
  const [addTown, addRange] = ['towns', 'ranges'].map((table) => insertInto(index, table));
  let count = 0;
  index.exec('BEGIN; DELETE FROM towns');
  for (const town of towns) addTown.run(town);
  await withProgress('Addresses', tiger.length, async (advance) => {
    for (const path of tiger) {
      const { county, sides } = await readTiger(path);
      const state = states.get(county.slice(0, 2)) ?? '';
      index.prepare('DELETE FROM ranges WHERE county = ?').run(county);
      for (const side of sides) addRange.run({ ...side, county, state });
      count += sides.length;
      advance();
    }
  });
  index.exec('COMMIT');
  return count;
}

/**
 * Adds counties to the folder's address index, or replaces them, and gives how many ranges they have.
 * It works on a copy, so the backend never reads half a change.
 */
export async function buildAddresses({
  tiger,
  places,
  usualTowns = 0,
  out,
}: AddressSources): Promise<number> {
  const gazetteer = await readGazetteer(places);
  checkNotCutShort('The gazetteer', { towns: gazetteer.towns.length }, { towns: usualTowns });
  const path = addressIndexPath(out);
  return withDraft(out, async (draft) => {
    const isNew = !existsSync(path);
    if (!isNew) await copyFile(path, draft);
    const index = new Sqlite(draft);
    let count: number;
    try {
      if (isNew) index.exec(ADDRESS_SCHEMA);
      checkFormat(index);
      count = await fill(index, tiger, gazetteer);
    } finally {
      index.close();
    }
    await rename(draft, path);
    return count;
  });
}

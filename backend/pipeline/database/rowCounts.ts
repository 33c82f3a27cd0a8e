import Sqlite from 'better-sqlite3';
import { formatCount, formatWhole } from '@/utils/format';

/** By table. */
export type RowCounts = Record<string, number>;
/** By the name of a part, or NASR for the essentials. */
export type PartCounts = Partial<Record<string, RowCounts>>;

export const NASR = 'NASR';
const LEAST_SHARE = 0.9;

/** What each part read. The app does not use it; a later build judges itself and this one by it. */
export const ROW_COUNTS_SCHEMA =
  'CREATE TABLE rowCounts (part TEXT PRIMARY KEY, counts TEXT NOT NULL) WITHOUT ROWID;';

export const rowCountRows = (counts: PartCounts): object[] =>
  Object.entries(counts).map(([part, own]) => ({ part, counts: JSON.stringify(own) }));

export function readRowCounts(path: string): PartCounts {
  const database = new Sqlite(path, { readonly: true });
  try {
    if (!database.prepare("SELECT 1 FROM sqlite_schema WHERE name = 'rowCounts'").get()) return {};
    const all = database.prepare('SELECT json_group_object(part, json(counts)) FROM rowCounts');
    return JSON.parse(String(all.pluck().get()));
  } finally {
    database.close();
  }
}

/** The tables that have under 90% of their usual rows. */
export const shortTables = (counts: RowCounts, usual: RowCounts = {}): string[] =>
  Object.keys(usual).filter((table) => (counts[table] ?? 0) < usual[table] * LEAST_SHARE);

/** A table that was not there to be read is not judged. */
export function checkNotCutShort(source: string, counts: RowCounts, usual: RowCounts = {}): void {
  const faults = shortTables(counts, usual)
    .filter((table) => table in counts)
    .map(
      (table) =>
        `${table} has ${formatCount(counts[table], 'row')}, under 90% of the usual ${formatWhole(usual[table])}`,
    );
  if (faults.length > 0) throw new Error(`${source} is cut short: ${faults.join('; ')}`);
}

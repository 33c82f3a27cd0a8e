import type { LatLon } from '@/models/geo';
import { readCsv, UNJOINED, type CsvRow } from '../../csv';
import { placeIn } from '../../csvCells';
import { findInput, withInputs } from '../../inputs';
import type { RowCounts } from '../rowCounts';
import { oneCycle } from './effectiveDays';
import { joinChecker } from './joins';
import { cellRestorer } from './spreadsheetCells';

export interface NasrTables {
  has(table: string): boolean;
  /** `take` may return UNJOINED. Rows whose facility is not in APT_BASE never reach it. */
  read<const Column extends string>(
    table: string,
    columns: readonly Column[],
    take: (row: CsvRow<Column>) => unknown,
  ): Promise<void>;
}

/** The tables that have been read so far, and those that were asked for and are missing. */
interface Tally {
  rowCounts: RowCounts;
  absent: Set<string>;
}

export const SITE = ['SITE_NO', 'SITE_TYPE_CODE'] as const;
export const PLACE = ['LAT_DECIMAL', 'LONG_DECIMAL'] as const;

/** What joins the airport tables. A site number alone repeats across types. */
export const siteOf = (row: CsvRow<(typeof SITE)[number]>): string =>
  row.SITE_NO + row.SITE_TYPE_CODE;

export function placeOf(row: CsvRow<(typeof PLACE)[number]>): LatLon {
  const place = placeIn(row, ...PLACE);
  if (!place) throw new Error('it has no position');
  return place;
}

/** Lends the CSV tables of one cycle of the FAA's NASR subscription. Read APT_BASE first. */
export function withNasr<Result>(
  path: string,
  use: (tables: NasrTables, tally: Tally) => Promise<Result>,
): Promise<Result> {
  const tally: Tally = { rowCounts: {}, absent: new Set() };
  const [dayOf, joins] = [oneCycle(), joinChecker()];
  return withInputs(path, (files) => {
    const tables: NasrTables = {
      has(table) {
        if (!findInput(files, `${table}.csv`)) tally.absent.add(table);
        return !tally.absent.has(table);
      },
      async read(table, wanted, take) {
        const file = findInput(files, `${table}.csv`);
        if (!file) throw new Error(`${path} has no ${table}.csv`);
        const columns = [...new Set([...wanted, 'EFF_DATE' as const])];
        const restore = cellRestorer(columns);
        const mustJoin = table.startsWith('APT_RWY');
        const layout = { columns, encoding: 'latin1', mustJoin } as const;
        tally.rowCounts[table] = await readCsv(file, layout, (row) => {
          restore(row);
          row.EFF_DATE = dayOf(table, row.EFF_DATE);
          return joins(table, row) ? take(row) : UNJOINED;
        });
      },
    };
    return use(tables, tally);
  });
}

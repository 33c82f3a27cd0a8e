import type { LatLon } from '@/models/geo';
import { placeIn, readCsv, type CsvRow } from '../../csv';
import { findInput, withInputs } from '../../inputs';

export interface NasrTables {
  has(table: string): boolean;
  read<const Column extends string>(
    table: string,
    columns: readonly Column[],
    take: (row: CsvRow<Column>) => void,
  ): Promise<void>;
}

// Their values are compared with capitals, where "o" for "O" would close an open field.
const CODE_COLUMN = /_(CODE|ID|STATUS|FLAG|TYPES?|USE|FACILITY|AIRSPACE)$/;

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

/** Lends the CSV tables of the FAA's 28-day NASR subscription. */
export function withNasr<Result>(
  path: string,
  use: (tables: NasrTables) => Promise<Result>,
  onAbsent?: (table: string) => void,
): Promise<Result> {
  return withInputs(path, (files) =>
    use({
      has(table) {
        const isThere = findInput(files, `${table}.csv`) !== undefined;
        if (!isThere) onAbsent?.(table);
        return isThere;
      },
      async read(table, columns, take) {
        const file = findInput(files, `${table}.csv`);
        if (!file) throw new Error(`${path} has no ${table}.csv`);
        const codes = columns.filter((column) => CODE_COLUMN.test(column));
        await readCsv(file, { columns, encoding: 'latin1' }, (row) => {
          for (const column of codes) row[column] = row[column].toUpperCase();
          take(row);
        });
      },
    }),
  );
}

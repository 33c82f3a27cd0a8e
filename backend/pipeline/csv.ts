import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { Writable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { errorMessage } from '@/utils/errorMessage';
import { formatWhole } from '@/utils/format';
import type { InputFile } from './inputs';

const MOST_TITLE_ROWS = 10;
const MOST_ROW_BYTES = 100_000;
const DELIMITERS = [',', '|', ';', '\t'];
const NO_BREAK_SPACE = '\u00A0';
const MOST_UNJOINED_SHARE = 0.01;

/** What a reader's `take` returns for a row that matches nothing in the table that it refers to. */
export const UNJOINED = Symbol('unjoined');

export type CsvRow<Column extends string> = Record<Column, string>;

export interface CsvLayout<Column extends string> {
  columns: readonly Column[];
  /** The publisher's. A Latin-1 file may also be saved in Unicode with a byte-order mark. */
  encoding: 'utf8' | 'latin1';
  /** Refuses the file if over 1% of its rows are unjoined. Otherwise they are only reported. */
  mustJoin?: boolean;
}

async function* strictUtf8(chunks: AsyncIterable<Buffer | string>): AsyncIterable<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) {
    try {
      yield decoder.decode(Buffer.from(chunk), { stream: true });
    } catch (cause) {
      throw new Error('it is not in UTF-8: save it as "CSV UTF-8"', { cause });
    }
  }
}

function checkLatin1(cell: string): void {
  if (/[\xC2-\xF4]/.test(cell) && isUtf8(Buffer.from(cell, 'latin1'))) {
    throw new Error('it is in UTF-8 with no byte-order mark: save it as "CSV UTF-8" or in Latin-1');
  }
}

/** Where each column is, or null for a row that names none of them, such as a title. */
function locateColumns(cells: string[], columns: readonly string[]): number[] | null {
  const names = cells.map((cell) => cell.trim().toUpperCase());
  const places = columns.map((column) => names.indexOf(column.toUpperCase()));
  const missing = columns.filter((_, index) => places[index] < 0);
  if (missing.length === columns.length) return null;
  if (missing.length > 0) throw new Error(`the column ${missing.join(', ')} is missing`);
  return places;
}

/** How many rows it took: none, where this delimiter gives no header. */
async function readDelimited<Column extends string>(
  file: InputFile,
  delimiter: string,
  { columns, encoding, mustJoin }: CsvLayout<Column>,
  take: (row: CsvRow<Column>) => unknown,
): Promise<number> {
  const noHeader = new Error();
  let places: number[] | null = null;
  let width = 0;
  let rowNumber = 0;
  let titleRows = 0;
  let rowCount = 0;
  const unjoined: number[] = [];

  function takeCells(cells: string[]): void {
    if (cells.every((cell) => cell.trim() === '')) return;
    if (!places) {
      if (titleRows++ > MOST_TITLE_ROWS) throw noHeader;
      places = locateColumns(cells, columns);
      width = cells.length;
      return;
    }
    try {
      if (cells.length !== width) throw new Error(`it has ${cells.length} of ${width} columns`);
      const row = {} as CsvRow<Column>;
      places.forEach(
        (place, index) =>
          (row[columns[index]] = cells[place].replaceAll(NO_BREAK_SPACE, ' ').trim()),
      );
      if (encoding === 'latin1') for (const place of places) checkLatin1(cells[place]);
      if (take(row) === UNJOINED) unjoined.push(rowNumber);
      rowCount += 1;
    } catch (cause) {
      throw new Error(`row ${rowNumber}: ${errorMessage(cause)}`, { cause });
    }
  }

  const rows = new Writable({
    objectMode: true,
    write(cells: string[], _, done) {
      rowNumber += 1;
      try {
        takeCells(cells);
      } catch (error) {
        return done(error as Error);
      }
      done();
    },
  });
  const parser = parse({
    bom: true,
    encoding,
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MOST_ROW_BYTES,
  });
  try {
    const bytes = await file.open();
    await pipeline(encoding === 'utf8' ? strictUtf8(bytes) : bytes, parser, rows);
  } catch (error) {
    const isMisread = error === noHeader || (!places && error instanceof CsvError);
    if (!isMisread) throw error;
  }
  // An empty table would be published as a country with no runways, or no frequencies.
  if (places && rowCount === 0) throw new Error('it has a header but no rows');
  if (unjoined.length > 0) {
    const loss = `${formatWhole(unjoined.length)} of its ${formatWhole(rowCount)} rows, from row ${unjoined[0]}, match nothing in the other tables`;
    if (mustJoin && unjoined.length > rowCount * MOST_UNJOINED_SHARE) {
      throw new Error(`${loss}, so one of those is cut short or changed`);
    }
    console.error(`${file.name}: ${loss} and are left out`);
  }
  return rowCount;
}

/**
 * Streams the named columns of each row, trimmed, and counts them. Blank rows and a title above the
 * header are passed over. Any failure, one thrown by `take` included, names the file and the row.
 */
export async function readCsv<const Column extends string>(
  file: InputFile,
  layout: CsvLayout<Column>,
  take: (row: CsvRow<Column>) => unknown,
): Promise<number> {
  try {
    for (const delimiter of DELIMITERS) {
      const rowCount = await readDelimited(file, delimiter, layout, take);
      if (rowCount > 0) return rowCount;
    }
    throw new Error(`no header has the column ${layout.columns[0]}`);
  } catch (cause) {
    throw new Error(`${file.name}: ${errorMessage(cause)}`, { cause });
  }
}

import { pipeline } from 'node:stream/promises';
import { Writable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { latLonSchema, type LatLon } from '@/models/geo';
import { errorMessage } from '@/utils/errorMessage';
import type { InputFile } from './inputs';

const MOST_TITLE_ROWS = 10;
const MOST_ROW_BYTES = 100_000;
const DELIMITERS = [',', '|', ';', '\t'];

export type CsvRow<Column extends string> = Record<Column, string>;

export interface CsvLayout<Column extends string> {
  columns: readonly Column[];
  encoding: 'utf8' | 'latin1';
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

/** False, with no row taken, where this delimiter gives no header. */
async function readDelimited<Column extends string>(
  file: InputFile,
  delimiter: string,
  { columns, encoding }: CsvLayout<Column>,
  take: (row: CsvRow<Column>) => void,
): Promise<boolean> {
  const noHeader = new Error();
  let places: number[] | null = null;
  let width = 0;
  let rowNumber = 0;
  let titleRows = 0;
  let hasRows = false;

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
      places.forEach((place, index) => (row[columns[index]] = cells[place].trim()));
      take(row);
      hasRows = true;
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
    await pipeline(await file.open(), parser, rows);
  } catch (error) {
    const isMisread = error === noHeader || (!places && error instanceof CsvError);
    if (!isMisread) throw error;
  }
  // An empty table would be published as a country with no runways, or no frequencies.
  if (places && !hasRows) throw new Error('it has a header but no rows');
  return hasRows;
}

/**
 * Streams the named columns of each row, trimmed. Blank rows and a title above the header are
 * passed over. Any failure, one thrown by `take` included, names the file and the row.
 */
export async function readCsv<const Column extends string>(
  file: InputFile,
  layout: CsvLayout<Column>,
  take: (row: CsvRow<Column>) => void,
): Promise<void> {
  try {
    for (const delimiter of DELIMITERS) {
      if (await readDelimited(file, delimiter, layout, take)) return;
    }
    throw new Error(`no header has the column ${layout.columns[0]}`);
  } catch (cause) {
    throw new Error(`${file.name}: ${errorMessage(cause)}`, { cause });
  }
}

/** Null for an empty cell. */
export function numberIn<Column extends string>(
  row: CsvRow<Column>,
  column: Column,
): number | null {
  const text = row[column];
  if (text === '') return null;
  if (!Number.isFinite(Number(text))) throw new Error(`${column} is "${text}", not a number`);
  return Number(text);
}

/** Decimal degrees. Null where either cell is empty. */
export function placeIn<Column extends string>(
  row: CsvRow<Column>,
  latColumn: Column,
  lonColumn: Column,
): LatLon | null {
  const lat = numberIn(row, latColumn);
  const lon = numberIn(row, lonColumn);
  if (lat === null || lon === null) return null;
  if (!latLonSchema.safeParse({ lat, lon }).success) {
    throw new Error(`${latColumn}, ${lonColumn} is ${lat}, ${lon}, which is not on the Earth`);
  }
  return { lat, lon };
}

import { latLonSchema, type LatLon } from '@/models/geo';
import type { CsvRow } from './csv';

/** For degrees and megahertz, where a point or a comma can only be the decimal mark. Null if empty. */
export function decimalIn<Column extends string>(
  row: CsvRow<Column>,
  column: Column,
): number | null {
  const text = row[column];
  if (text === '') return null;
  const value = Number(text.replace(/\s(?=\d{3})/g, '').replace(',', '.'));
  if (!Number.isFinite(value)) throw new Error(`${column} is "${text}", not a number`);
  return value;
}

/** For feet and other figures that run to thousands, where "5.000" must not pass for five. */
export function numberIn<Column extends string>(
  row: CsvRow<Column>,
  column: Column,
): number | null {
  if (/^[-+]?[1-9]\d{0,2}([.,]\d{3})+$/.test(row[column])) {
    throw new Error(`${column} is "${row[column]}": write it with no thousands separator`);
  }
  return decimalIn(row, column);
}

/** A numeric id, less the zeros, separators or ".0" that a spreadsheet adds or drops. */
export function idIn<Column extends string>(row: CsvRow<Column>, column: Column): number {
  const digits = /^(\d+|\d{1,3}(?:[.,\s]\d{3})+)(?:[.,]00?)?$/.exec(row[column])?.[1];
  if (!digits) throw new Error(`${column} is "${row[column]}", not a whole number`);
  return Number(digits.replace(/\D/g, ''));
}

/** Decimal degrees. Null where either cell is empty. */
export function placeIn<Column extends string>(
  row: CsvRow<Column>,
  latColumn: Column,
  lonColumn: Column,
): LatLon | null {
  const lat = decimalIn(row, latColumn);
  const lon = decimalIn(row, lonColumn);
  if (lat === null || lon === null) return null;
  if (!latLonSchema.safeParse({ lat, lon }).success) {
    throw new Error(`${latColumn}, ${lonColumn} is ${lat}, ${lon}, which is not on the Earth`);
  }
  return { lat, lon };
}

import type { CodedFix } from '@/models/approaches';

/** Columns count from 1 and include both ends, as in ARINC 424. */
export const columns = (record: string, first: number, last = first): string =>
  record.slice(first - 1, last).trim();

/** "D" for a VHF navaid, "PF" for an approach's leg. */
export function sectionOf(record: string): string {
  const section = columns(record, 5, 6);
  return section === 'P' ? section + columns(record, 13) : section;
}

export interface CifpPoint {
  fix: CodedFix;
  /** East positive. A VOR's or a localizer's is the one that it was aligned to, not today's. */
  variationDeg?: number;
}

const VARIATION_COLUMN: Partial<Record<string, number>> = { D: 75, DB: 75, PN: 75, PI: 91, PA: 52 };
const AIRPORTS_OWN = ['PC', 'PG', 'PI', 'PN'];
export const POINT_SECTIONS = ['D', 'DB', 'EA', ...AIRPORTS_OWN];
const POSITION = /^([NS])(\d\d)(\d\d)(\d{4})([EW])(\d{3})(\d\d)(\d{4})$/;

export const pointKey = (section: string, ident: string, region: string, airport: string): string =>
  [section, ident, region, AIRPORTS_OWN.includes(section) ? airport : ''].join();

const identOf = (record: string): string =>
  columns(record, 14, sectionOf(record) === 'PI' ? 17 : 18);

export function keyOfPoint(record: string): string {
  const section = sectionOf(record);
  const region = ['PG', 'PI'].includes(section) ? columns(record, 11, 12) : columns(record, 20, 21);
  return pointKey(section, identOf(record), region, columns(record, 7, 10));
}

// To five places, which is about a metre.
function degrees([side, whole, minutes, hundredths]: string[]): number {
  const size = Number(whole) + Number(minutes) / 60 + Number(hundredths) / 360_000;
  return Number(('SW'.includes(side) ? -size : size).toFixed(5));
}

export function readPoint(record: string): CifpPoint {
  const ident = identOf(record);
  // A DME with no VOR has only the second position.
  const parts = POSITION.exec(columns(record, 33, 51) || columns(record, 56, 74));
  if (!parts) throw new Error(`${ident} has no readable position`);
  const fix = { ident, lat: degrees(parts.slice(1, 5)), lon: degrees(parts.slice(5)) };
  const column = VARIATION_COLUMN[sectionOf(record)];
  const [, side, tenths] =
    (column && /^([EW])(\d{4})$/.exec(columns(record, column, column + 4))) || [];
  return side ? { fix, variationDeg: Number(tenths) / (side === 'W' ? -10 : 10) } : { fix };
}

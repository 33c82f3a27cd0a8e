import { join } from 'node:path';
import type { Database } from 'better-sqlite3';
import type { LatLon } from '@/models/geo';
import type { Street } from './addressWords';

const FORMAT = 1;

export const addressIndexPath = (folder: string): string => join(folder, 'addresses.sqlite');

export interface Town extends LatLon {
  /** One of its spellings, as `wordsOf` gives it. */
  words: string;
  label: string;
  state: string;
  /** The radius of a circle with the town's area. */
  radiusNm: number;
}

/** One side of one block. Its place is that of its first point. */
export interface AddressRange extends Street, LatLon {
  label: string;
  county: string;
  state: string;
  zip: string;
  low: number;
  high: number;
  /** 1 for odd house numbers, 0 for even, or null where it has both. */
  parity: number | null;
  /** JSON of [lon, lat] pairs, from the low number to the high. */
  line: string;
}

export const ADDRESS_SCHEMA = `
PRAGMA user_version = ${FORMAT};
CREATE TABLE towns (words TEXT, label TEXT, state TEXT, lat REAL, lon REAL, radiusNm REAL);
CREATE INDEX townsByWords ON towns (words);
CREATE TABLE ranges (
  name TEXT, type TEXT, direction TEXT, label TEXT, county TEXT, state TEXT, zip TEXT,
  low INTEGER, high INTEGER, parity INTEGER, lat REAL, lon REAL, line TEXT
);
CREATE INDEX rangesByStreet ON ranges (name, lat, lon, low, high, state, zip);
CREATE INDEX rangesByCounty ON ranges (county);
`;

export function checkFormat(index: Database): void {
  if (index.pragma('user_version', { simple: true }) !== FORMAT) {
    throw new Error('addresses.sqlite is of another format: delete it and build it again');
  }
}

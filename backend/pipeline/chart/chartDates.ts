import { isValid, parse } from 'date-fns';
import { KIND_LIFETIME_DAYS } from '@/constants/packageKinds';
import { DAY_MS } from '@/constants/units';
import type { PackageKind } from '@/models/packages';
import { editionInEffect, editionStarting, type Edition } from '@/utils/cycles';

const DAY_SPELLINGS = ['yyyy M d', 'yyyyMMdd', 'd MMMM yyyy', 'MMMM d yyyy', 'dMMMMyyyy'];

/** 0901Z on a day, which is when charts change over. */
export function changeoverOn(day: string): number {
  const words = day.replace(/[\s,./_-]+/g, ' ').trim();
  if (/^\d\d? \d\d? \d+$/.test(words)) {
    throw new Error(`In "${day}" either the day or the month could come first: write YYYY-MM-DD`);
  }
  const date = DAY_SPELLINGS.map((spelling) => parse(words, spelling, 0)).find(
    (parsed) => isValid(parsed) && parsed.getFullYear() >= 1900,
  );
  if (!date) throw new Error(`"${day}" is not a date: write YYYY-MM-DD`);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate(), 9, 1);
}

/** The edition that starts on a day. Any day but a changeover would outlast the FAA's chart. */
export function editionFrom(kind: PackageKind, day: string): Edition {
  const start = changeoverOn(day);
  if (KIND_LIFETIME_DAYS[kind] === null) return editionStarting(kind, start);
  const [current, next] = [0, 1].map((ahead) => editionInEffect(kind, start, ahead));
  if (Date.parse(current.effectiveAt) === start) return current;
  const [before, after] = [current, next].map(({ effectiveAt }) => effectiveAt.slice(0, 10));
  throw new Error(`No FAA chart starts on ${day}: the nearest start on ${before} and ${after}`);
}

/** The edition that the FAA's `.htm` beside a sheet states, if it states one. */
export function editionInMetadata(kind: PackageKind, html: string): Edition | null {
  const text = html.replace(/<[^<>]*>/g, ' ');
  const day = (tag: string, label: string): string | undefined =>
    new RegExp(`"dc\\.coverage\\.t\\.${tag}"[^<>]*content="\\s*(\\d{8})`, 'i').exec(html)?.[1] ??
    new RegExp(`${label}_Date:\\s*(\\d{8})`, 'i').exec(text)?.[1];
  const [first, last] = [day('min', 'Beginning'), day('max', 'Ending')];
  if (!first) return null;

  const edition = editionStarting(kind, changeoverOn(first));
  const { expiresAt } = editionInEffect(kind, changeoverOn(first));
  if (!expiresAt) return edition;
  // The file gives the last full day. It can shorten an edition's life, never lengthen it.
  const end = Math.min(last ? changeoverOn(last) + DAY_MS : Infinity, Date.parse(expiresAt));
  return { ...edition, expiresAt: new Date(end).toISOString() };
}

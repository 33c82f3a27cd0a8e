import { PLATE_REGIONS } from '@/constants/plateRegions';
import { wordsOf } from '../../formats/addressWords';

const LONGEST_STATE_WORDS = 3;
const LONGEST_TOWN_WORDS = 6;

const COUNTRY = /[\s,](usa?|u\.s\.(a\.)?|united states)$/i;
const ZIP = /[\s,](\d{5})(-\d{4})?[\s,]*$/;
const HOUSE = /^(\d+(?:-\d+)?[a-z]?)(?: 1\/2)?[\s,]+/i;
const UNIT = /(\b(apt|apartment|suite|ste|unit)\b\.? ?#?|#) ?([a-z]?\d\w*|[a-z])\b/i;

const STATES = new Map(
  Object.entries(PLATE_REGIONS).flatMap(([code, name = code]) =>
    [code, name].map((spelling) => [spelling.toLowerCase(), code] as const),
  ),
);

/** One way to divide a query's words. '' is not given. */
export interface Reading {
  street: string[];
  town: string;
  state: string;
  /** There are words between the street's comma and the town, such as a neighborhood. */
  hasUnknownWords: boolean;
}

export interface AddressQuery {
  house: string;
  zip: string;
  /** The longest town first, so that West Palm Beach is tried before Palm Beach. */
  readings: Reading[];
}

/** Each way to take up to `most` words off the end, with none first. */
function endings(words: string[], most: number): { before: string[]; end: string }[] {
  const kept = words.slice(0, words.findLastIndex((word) => word !== ',') + 1);
  return Array.from({ length: Math.min(most, kept.length) + 1 }, (_, count) => ({
    before: kept.slice(0, kept.length - count),
    end: kept.slice(kept.length - count).join(' '),
  })).filter(({ end }) => !end.includes(','));
}

/** Without commas only the index can tell where the street ends, so every division is offered. */
export function readQuery(typed: string): AddressQuery {
  const text = typed.replace(/\s+/g, ' ').trim().replace(COUNTRY, '');
  const words = text
    .replace(ZIP, '')
    .replace(HOUSE, '')
    .replace(UNIT, '')
    .split(',')
    .flatMap((part) => [...wordsOf(part), ',']);

  const readings = endings(words, LONGEST_STATE_WORDS)
    .filter(({ end }) => end === '' || STATES.has(end))
    .flatMap((state) =>
      endings(state.before, LONGEST_TOWN_WORDS).map(({ before, end }) => {
        const street = before.slice(0, [...before, ','].indexOf(','));
        const hasUnknownWords = before.slice(street.length).some((word) => word !== ',');
        return { street, town: end, state: STATES.get(state.end) ?? '', hasUnknownWords };
      }),
    )
    .sort((a, b) => b.town.length - a.town.length);
  return { house: HOUSE.exec(text)?.[1] ?? '', zip: ZIP.exec(text)?.[1] ?? '', readings };
}

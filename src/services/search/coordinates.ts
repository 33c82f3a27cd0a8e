import { latLonSchema, type LatLon } from '@/models/geo';
import { isMarkedAsPosition, tidyPosition } from './pastedPosition';

type Axis = 'lat' | 'lon';

interface Half {
  letter: string | null;
  figures: string;
}

const FIGURES = String.raw`[-+]?\.?\d[\d. ]*?`;
const LETTERS_FIRST = new RegExp(`^([NSEW]) ?(${FIGURES})[ ,]*([NSEW]) ?(${FIGURES})$`);
const LETTERS_LAST = new RegExp(`^(${FIGURES}) ?([NSEW])[ ,]*(${FIGURES}) ?([NSEW])$`);
const SIGNED = new RegExp(`^(${FIGURES})(?: ?, ?| (?=[-+]))(${FIGURES})$`);
const NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)$/;
// One half has a letter and the other a sign. A longitude with neither may have lost its W.
const LETTER_THEN_SIGN = new RegExp(
  `^([NS]?) ?(${FIGURES}) ?([NS]?)[ ,]+(?=[-+])()(${FIGURES})()$`,
);
const SIGN_THEN_LETTER = new RegExp(
  `^()(${FIGURES})()(?: ?, ?| (?=[EW]|\\d+\\.\\d+ ?[EW]))([EW]?) ?(${FIGURES}) ?([EW]?)$`,
);
// A last figure is an altitude only after two halves that are plainly complete.
const BEFORE_ALTITUDE = /^(.*\.\d.*\.\d+|\d.*[NS].*[EW])[ ,]+[-+]?[\d.]+$/;
const LOOKS_LIKE_ONE =
  /^[-+\d., ]*\d[, ]+[-+.]*\d[-+\d., ]*$|\d\.\d.*\d\.\d|^[NS]?\d{4,}[NS]?[ ,]*[EW]?\d{4,}[EW]$/;
const ANTARCTIC_LAT = -60;

function mixedHalves(text: string): [Half, Half] | null {
  const match = LETTER_THEN_SIGN.exec(text) ?? SIGN_THEN_LETTER.exec(text);
  if (!match || text.match(/[NSEW]/g)?.length !== 1) return null;
  // "100 W 200" begins an address, and "87 22.5W" is one half.
  if (!/[-+,]/.test(text) && !match[2].includes('.')) return null;
  return [1, 4].map((at) => ({
    letter: match[at] || match[at + 2] || null,
    figures: match[at + 1],
  })) as [Half, Half];
}

function halvesOf(text: string): [Half, Half] | null {
  const first = LETTERS_FIRST.exec(text);
  if (first)
    return [1, 3].map((at) => ({ letter: first[at], figures: first[at + 1] })) as [Half, Half];
  const last = LETTERS_LAST.exec(text);
  if (last)
    return [1, 3].map((at) => ({ letter: last[at + 1], figures: last[at] })) as [Half, Half];

  const words = text.split(' ');
  const isEvenRun = words.length % 2 === 0 && words.every((word) => NUMBER.test(word));
  const middle = words.length / 2;
  const sides =
    SIGNED.exec(text)?.slice(1) ??
    (isEvenRun && [words.slice(0, middle).join(' '), words.slice(middle).join(' ')]);
  return sides
    ? (sides.map((figures) => ({ letter: null, figures })) as [Half, Half])
    : mixedHalves(text);
}

/**
 * "3737" and "1222231.5" have their minutes, and then their seconds, in pairs of digits. Any digits
 * beyond those are a fraction of a second, as in "4130125".
 */
function unpack(word: string, axis: Axis): string[] {
  const digits = word.split('.')[0].length;
  const most = axis === 'lat' ? 6 : 7;
  if (digits > most) {
    const isFraction = digits <= most + 2 && !word.includes('.');
    return isFraction ? unpack(`${word.slice(0, most)}.${word.slice(most)}`, axis) : [word];
  }
  if (digits < 4 || (axis === 'lat' && digits === 5)) return [word];
  const end = digits - (digits < 6 ? 2 : 4);
  const rest = digits < 6 ? [word.slice(end)] : [word.slice(end, end + 2), word.slice(end + 2)];
  return [word.slice(0, end), ...rest];
}

/** Where one half has fractions of a second and the other is of another width, a digit is lost. */
function hasLostDigit({ figures: lat }: Half, { figures: lon }: Half): boolean {
  const hasFraction = /^\d{7,}$/.test(lat) || /^\d{8,}$/.test(lon);
  return hasFraction && lon.length !== lat.length + 1;
}

/** NaN unless the figures are degrees, then minutes and seconds under 60, with a fraction last. */
function toDegrees({ letter, figures }: Half, axis: Axis): number {
  const words = figures.trim().split(' ');
  const isNegative = letter === 'S' || letter === 'W';
  if (letter && figures.startsWith(isNegative ? '+' : '-')) return NaN;
  const parts = letter && words.length === 1 ? unpack(words[0].replace(/^[-+]/, ''), axis) : words;
  const isWellFormed = (part: string, index: number): boolean =>
    NUMBER.test(part) &&
    (index === parts.length - 1 || !part.includes('.')) &&
    (index === 0 || (/^[\d.]/.test(part) && Number(part) < 60));
  if (parts.length > 3 || !parts.every(isWellFormed)) return NaN;
  const size = parts.reduce((sum, part, index) => sum + Math.abs(Number(part)) / 60 ** index, 0);
  return isNegative || figures.startsWith('-') ? -size : size;
}

const axisOf = ({ letter }: Half): Axis | null =>
  letter ? ('NS'.includes(letter) ? 'lat' : 'lon') : null;

function placeOf(halves: [Half, Half] | null): LatLon | undefined {
  if (!halves) return undefined;
  const [north, east] = axisOf(halves[0]) === 'lon' ? [halves[1], halves[0]] : halves;
  if (axisOf(north) === 'lon' || axisOf(east) === 'lat' || hasLostDigit(north, east))
    return undefined;
  return latLonSchema.safeParse({ lat: toDegrees(north, 'lat'), lon: toDegrees(east, 'lon') }).data;
}

function placeBeforeAltitude(text: string): LatLon | undefined {
  const position = BEFORE_ALTITUDE.exec(text)?.[1];
  const place = position ? placeOf(halvesOf(position)) : undefined;
  // KML and GeoJSON put longitude first, which would move the eastern states to Antarctica.
  return place && place.lat > ANTARCTIC_LAT ? place : undefined;
}

/** Null for text that is no attempt at a position, such as an identifier or an address. */
export function parseCoordinates(typed: string): LatLon | 'invalid' | null {
  // The likes of "N1W2" and "5N5W" are identifiers.
  if (!/\d/.test(typed) || /^\w{1,4}$/.test(typed.trim())) return null;
  const text = tidyPosition(typed);
  const halves = halvesOf(text);
  const isAttempt = halves || LOOKS_LIKE_ONE.test(text) || isMarkedAsPosition(typed);
  return placeOf(halves) ?? placeBeforeAltitude(text) ?? (isAttempt ? 'invalid' : null);
}

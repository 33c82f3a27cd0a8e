import { latLonSchema, type LatLon } from '@/models/geo';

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

/** Leaves digits, signs, hemisphere letters, commas and single spaces. */
function tidy(text: string): string {
  const plain = text.toUpperCase().replace(/[\u2010-\u2015\u2212]/g, '-');
  const hasLetters = /[NSEW]/.test(plain);
  return (
    plain
      // "37-37-08N" joins its parts with hyphens; "37.62-122.37" has run two numbers together.
      .replace(/(\d)-(?=\d)/g, hasLetters ? '$1 ' : '$1 -')
      .replace(/[°º˚'"‘’“”′″´`:()]/g, ' ')
      .replace(/[;/]/g, ',')
      .replace(/\s+/g, ' ')
      .replace(/([-+]) /g, '$1')
      .trim()
  );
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
  return sides ? (sides.map((figures) => ({ letter: null, figures })) as [Half, Half]) : null;
}

/** "3737" and "1222231.5" have their minutes, and then their seconds, in pairs of digits. */
function unpack(word: string, axis: Axis): string[] {
  const digits = word.split('.')[0].length;
  const pairs = digits < 4 ? 0 : digits < 6 ? 1 : 2;
  if (axis === 'lat' && pairs > 0 && digits % 2 === 1) return [word];
  const end = digits - 2 * pairs;
  if (pairs === 0) return [word];
  return [
    word.slice(0, end),
    ...(pairs === 1 ? [word.slice(end)] : [word.slice(end, end + 2), word.slice(end + 2)]),
  ];
}

/** NaN unless the figures are degrees, then minutes and seconds under 60, with a fraction last. */
function toDegrees({ letter, figures }: Half, axis: Axis): number {
  const words = figures.trim().split(' ');
  if (letter && /^[-+]/.test(figures)) return NaN;
  const parts = letter && words.length === 1 ? unpack(words[0], axis) : words;
  const isWellFormed = (part: string, index: number): boolean =>
    NUMBER.test(part) &&
    (index === parts.length - 1 || !part.includes('.')) &&
    (index === 0 || (/^[\d.]/.test(part) && Number(part) < 60));
  if (parts.length > 3 || !parts.every(isWellFormed)) return NaN;
  const size = parts.reduce((sum, part, index) => sum + Math.abs(Number(part)) / 60 ** index, 0);
  return letter === 'S' || letter === 'W' || figures.startsWith('-') ? -size : size;
}

const axisOf = ({ letter }: Half): Axis | null =>
  letter ? ('NS'.includes(letter) ? 'lat' : 'lon') : null;

/** Null for text that is no attempt at a position, such as an identifier or an address. */
export function parseCoordinates(typed: string): LatLon | 'invalid' | null {
  const text = tidy(typed);
  const halves = halvesOf(text);
  if (!halves) return /^[-+\d., ]+$/.test(text) && /\d[, ]+[-+.]*\d/.test(text) ? 'invalid' : null;
  // The likes of "N1W2" and "5N5W" are identifiers.
  if (/^\w{1,4}$/.test(text)) return null;

  const [north, east] = axisOf(halves[0]) === 'lon' ? [halves[1], halves[0]] : halves;
  if (axisOf(north) === 'lon' || axisOf(east) === 'lat') return 'invalid';
  const place = latLonSchema.safeParse({
    lat: toDegrees(north, 'lat'),
    lon: toDegrees(east, 'lon'),
  });
  return place.data ?? 'invalid';
}

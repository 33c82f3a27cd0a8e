import { parseInformalAddress } from 'parse-address';
import { nameKey } from './nameKey';

const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ...ORDINALS.map(
    (word, index) => [word, `${index + 1}${['st', 'nd', 'rd'][index] ?? 'th'}`] as const,
  ),
]);

/** A street's name in parts, so that "West Main Street" and "Main St W" are equal. '' is not given. */
export interface Street {
  name: string;
  type: string;
  direction: string;
}

export interface StreetWord {
  /** Its postal abbreviation, if it has one. */
  text: string;
  role?: 'type' | 'direction';
}

export function wordsOf(text: string): string[] {
  const words = nameKey(text.replace(/['’]|(?<=\b[ns])\.(?=[ew]\b)/gi, '')).match(/\S+/g) ?? [];
  return words.map((word) => SHORT_FORMS.get(word) ?? word);
}

/** The parser is asked one word at a time, since it drops the end of "Hwy 360" and "N St NW". */
export function streetWord(word: string): StreetWord {
  const { street, type, suffix } = parseInformalAddress(`1 Elm ${word}`) ?? {};
  if (street === 'Elm' && type) return { text: type.toLowerCase(), role: 'type' };
  if (street === 'Elm' && suffix) return { text: suffix.toLowerCase(), role: 'direction' };
  return { text: word };
}

/** With `hasType` off, a last word such as "Creek" is read as part of the name. */
export function streetOf(words: StreetWord[], hasType = true): Street {
  const rest = [...words];
  const take = (index: number, role: StreetWord['role']): string =>
    rest.length > 1 && rest.at(index)?.role === role ? rest.splice(index, 1)[0].text : '';
  const suffix = take(-1, 'direction');
  const type = hasType ? take(-1, 'type') : '';
  const direction = `${take(0, 'direction')} ${suffix}`.trim();
  return { name: rest.map(({ text }) => text).join(' '), type, direction };
}

/** "50B" is 50. A block and lot as in Queens, "37-12", is 37012. Null for any other form. */
export function houseNumber(text: string): number | null {
  const [, whole, lot] = /^(\d{1,7})(?:-(\d{1,3}))?[a-z]?$/i.exec(text) ?? [];
  if (!whole) return null;
  return lot ? Number(whole) * 1000 + Number(lot) : Number(whole);
}

import { AS_LISTED, KINDS, LOOSE_WORDS, REGIONS, type Kind, type Region } from './vocabulary';

/** One thing that typed words may mean. */
export interface Reading {
  words: string[];
  /** Any one of these. */
  regions?: Region[];
  kind?: Kind;
  /** The words were typed as one, so a name must have them in this order. */
  wasJoined?: boolean;
}

const RESPELT = new RegExp(
  `\\b(${Object.keys(AS_LISTED)
    .sort((a, b) => b.length - a.length)
    .join('|')})\\b`,
  'g',
);
const KIND_FORMS = KINDS.map(([words, kind]) => ({
  form: new RegExp(`^(?:(.+?) (?:${words})|(?:${words}) (.+))$`),
  kind,
}));
const MOST_CUTS = 9;
const PARTICLE = /^(LA|LE|DE|DU|EL|MAC|MC)([A-Z]{3,})$/;
const LOOKALIKES: Record<string, string | undefined> = { 0: 'O', O: '0', 1: 'I', I: '1' };

function asListed(reading: Reading): Reading[] {
  const text = reading.words.join(' ');
  const listed = text.replace(RESPELT, (typed) => AS_LISTED[typed]);
  return listed === text ? [] : [{ ...reading, words: listed.split(' ') }];
}

function withKind(reading: Reading): Reading[] {
  if (reading.kind || reading.words.length < 2) return [];
  for (const { form, kind } of KIND_FORMS) {
    const [, before, after] = form.exec(reading.words.join(' ')) ?? [];
    if (before ?? after) return [{ ...reading, kind, words: (before ?? after).split(' ') }];
  }
  return [];
}

/** The last words as a state's code, or as its name so far as that has been typed. */
function withRegion(reading: Reading): Reading[] {
  const { words } = reading;
  if (reading.regions?.some(({ state }) => state)) return [];
  for (let from = Math.max(1, words.length - 3); from < words.length; from++) {
    const tail = words.slice(from).join(' ');
    // "St Lou" is not the start of "St, Louisiana".
    const mayBePart = tail.length > 2 && words.slice(0, from).join('').length > 3;
    const regions = REGIONS.filter(({ name, state }) =>
      mayBePart ? name.startsWith(tail) : tail === name || tail === state,
    );
    if (regions.length > 0) return [{ ...reading, regions, words: words.slice(0, from) }];
  }
  return [];
}

const replacing = (reading: Reading, at: number, count: number, ...words: string[]): Reading => ({
  ...reading,
  words: [...reading.words.slice(0, at), ...words, ...reading.words.slice(at + count)],
});

/** "La Guardia" is listed as one word, and "LaCrosse" as two. */
function respaced(reading: Reading): Reading[] {
  return reading.words.flatMap((word, at) => {
    const next = reading.words[at + 1] ?? '';
    const parts = PARTICLE.exec(word)?.slice(1);
    return [
      ...(next.length > 2 ? [replacing(reading, at, 2, word + next)] : []),
      ...(parts ? [{ ...replacing(reading, at, 1, ...parts), wasJoined: true }] : []),
    ];
  });
}

/** The words as typed, then each other way to take them. A state may come before or after a kind. */
export function readingsOf(words: string[]): Reading[] {
  return [asListed, withRegion, withKind, withRegion, respaced].reduce<Reading[]>(
    (readings, vary) => readings.concat(readings.flatMap(vary)),
    [{ words }],
  );
}

/** "seatac" is "sea" and "tac". The second part is cut short, as it may hold a third word. */
function cutsOf(reading: Reading): Reading[] {
  const [word, another] = reading.words;
  if (another || !/^[A-Z]{6,}$/.test(word)) return [];
  return Array.from({ length: Math.min(word.length - 4, MOST_CUTS) }, (_, index) => ({
    ...reading,
    words: [word.slice(0, index + 2), word.slice(index + 2, index + 6)],
    wasJoined: true,
  }));
}

/** Fallbacks for when the readings find little: any kind of place, no loose words, and words split up. */
export function guessesOf({ words: typed, regions, kind }: Reading): Reading[] {
  const plain = { words: typed.filter((word) => !LOOSE_WORDS.test(word)), regions };
  if (plain.words.length === 0) return [];
  const isNew = kind || plain.words.length < typed.length;
  return [...(isNew ? [plain] : []), ...cutsOf(plain).map((cut) => asListed(cut)[0] ?? cut)];
}

/** The identifiers that may be meant, likeliest first: "069" and "KO69" are O69, and "S-43" S43. */
export function identsOf({ words }: Reading): string[] {
  const code = words.join('');
  if (code.length > 4 || !/\d/.test(code)) return words.length === 1 ? words : [];
  const spellings = [...code].reduce(
    (starts, sign) =>
      starts.flatMap((start) => [...(sign + (LOOKALIKES[sign] ?? ''))].map((each) => start + each)),
    [''],
  );
  return /^K.../.test(code) ? [...spellings, ...spellings.map((each) => each.slice(1))] : spellings;
}

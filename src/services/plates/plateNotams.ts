import type { Plate, PlateCategory } from '@/models/plates';
import type { Notam } from '@/models/weather';
import { notamBody, PROCEDURE_NOTICE } from '@/utils/weather/notamGroups';

type NamedPlate = Pick<Plate, 'name' | 'category'>;

/** "ILS OR LOC RWY 9, AMDT 10B". The amendment tells a title from a mere mention of a procedure. */
const APPROACH_TITLE = /[.,:]([^.,:]+?)[,.]? ?\b(?:AMD?T|ORIG)/g;
const NUMBER = '(?:ONE|TWO|THREE|FOUR|FIVE|SIX|SEVEN|EIGHT|NINE|[1-9])';
const ROUTE_STEM = new RegExp(`^(.+) ${NUMBER}\\b`);
const ROUTE_KINDS: Partial<Record<PlateCategory, string>> = {
  arrival: 'ARR|STAR',
  departure: 'DEP|SID',
  obstacleDeparture: 'DEP|SID',
};
/** Pages of text that a notice names by their heading. */
const HEADINGS: Partial<Record<PlateCategory, RegExp>> = {
  takeoffMinimums: /^(?:ODP|SID)\b.*TAKE-? ?OFF MIN\w* AND|DIVERSE VECTOR/,
  alternateMinimums: /\bALTERNATE MIN/,
  radarMinimums: /\bRADAR[ -]+\d,? (?:AMDT|ORIG)/,
};
const TITLES = /^.*(?:\bAMDT ?\w+|\bORIG[-\w]*|DEPARTURE|ARRIVAL|\((?:RNAV|OBSTACLE)\)) ?\.{2,} ?/;

const wordsOf = (text: string): string[] => text.match(/[A-Z\d]+/g) ?? [];

/** The same for "ILS Y OR LOC Y RWY 04 (CAT II - III)" and "ILS OR LOC Y RWY 4 (CAT II AND III)". */
function approachKey(title: string): string {
  const words = wordsOf(title)
    .filter((word) => !/^(?:OR|AND|RWYS?|CATS?)$/.test(word))
    .map((word) => word.replace(/^0/, ''));
  return [...new Set(words)].sort().join(' ');
}

interface ProcedureNotice {
  body: string;
  words: string;
  approachKeys: string[];
}

// Cached, since each notice is compared with every plate of its airport.
const readNotices = new WeakMap<Notam, ProcedureNotice | null>();

function readNotice(notam: Notam): ProcedureNotice | null {
  const body = notamBody(notam);
  if (!PROCEDURE_NOTICE.test(body)) return null;
  const approachKeys = [...body.matchAll(APPROACH_TITLE)].map(([, title]) => approachKey(title));
  return { body, words: wordsOf(body).join(' '), approachKeys };
}

function matcherOf({ name, category }: NamedPlate): (notice: ProcedureNotice) => boolean {
  if (category === 'approach') {
    const key = approachKey(name);
    return ({ approachKeys }) => approachKeys.includes(key);
  }
  const kind = ROUTE_KINDS[category];
  const stem = ROUTE_STEM.exec(wordsOf(name).join(' '))?.[1];
  if (!kind || !stem) return ({ body }) => HEADINGS[category]?.test(body) ?? false;
  // Any number of the route counts: a notice for its next amendment must not be hidden.
  const title = new RegExp(`\\b${stem} ?${NUMBER} (?:RNAV |OBSTACLE )*(?:${kind})`);
  return ({ words }) => title.test(words);
}

/** Of its own airport's notices, those that name a plate. */
export function notamsOfPlate<Item extends Notam>(notams: Item[], plate: NamedPlate): Item[] {
  const namesPlate = matcherOf(plate);
  return notams.filter((notam) => {
    if (!readNotices.has(notam)) readNotices.set(notam, readNotice(notam));
    const notice = readNotices.get(notam);
    return notice && namesPlate(notice);
  });
}

/** What a procedure notice changes, without the airport and the titles that open it. */
export const changeOf = (notam: Notam): string =>
  notamBody(notam).replace(TITLES, '') || notamBody(notam);

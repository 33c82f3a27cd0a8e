export interface RouteWord {
  /** In capitals. */
  text: string;
  /** Where it stands in what was typed. */
  start: number;
  end: number;
  role: 'point' | 'airway' | 'departure' | 'arrival' | 'unknown';
  /** Why the route cannot be flown as typed. */
  problem?: string;
  /** What would put that right, where only one word could. */
  replacement?: string;
  /** How it was read, where the pilot might have expected otherwise. */
  note?: string;
  /** The note is something to weigh before flying. */
  isCaution?: boolean;
}

const FIGURE = String.raw`\d+(?:\.\d+)?`;
// The only words with a dot, a comma or a hyphen in them.
const WHOLE = [
  `${FIGURE}[NS](?:/|, ?| )?${FIGURE}[EW]`,
  `[NS]${FIGURE}(?:/|, ?)?[EW]${FIGURE}`,
  `-?${FIGURE}/-?${FIGURE}`,
  String.raw`-?\d+\.\d+, ?-?\d+\.\d+`,
  String.raw`[A-Z]{3}/?\d{3}/?\d{1,3}\.\d`,
  '[A-Z]+-(?:STAR|DP)',
  String.raw`[A-Z]{2}-\d{4}`,
];
const WORD = new RegExp(`(?:${WHOLE.join('|')})(?![A-Z\\d])|[^\\s.,;>→–—\\u200b-]+`, 'gi');
const DIRECT = /^(DCT|DIRECT)$/;

export const splitWords = (typed: string): RouteWord[] =>
  [...typed.matchAll(WORD)]
    .map((match): RouteWord => ({
      text: match[0].toUpperCase(),
      start: match.index,
      end: match.index + match[0].length,
      role: 'unknown',
    }))
    .filter(({ text }) => !DIRECT.test(text));

/** KSEA/16L is KSEA with a runway, which its departure or arrival then uses. */
export function splitRunway(text: string): { ident: string; runway: string | null } {
  const match = /^(\w+)\/(?:RWY?)?(\d\d?)([LCR]?)$/.exec(text);
  return match
    ? { ident: match[1], runway: match[2].padStart(2, '0') + match[3] }
    : { ident: text, runway: null };
}

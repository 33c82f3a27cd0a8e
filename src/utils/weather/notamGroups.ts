import type { Notam } from '@/models/weather';
import { groupBy } from '../groupBy';

export const PROCEDURE_NOTICE = /^(?:IAP|SID|STAR|ODP|SPECIAL|VFP|DVA|CHART)\b/;

/** In the order shown. A notice goes under the first pattern that its body matches. */
const GROUPS: [title: string, pattern: RegExp][] = [
  ['Closures', /^(?:AD|AERODROME)\b.*\bCL(?:SD|OSED)\b/],
  ['Closures', /^RWY\b.*\bCL(?:SD|OSED)\b/],
  ['Closures', /^(?:TWY|APRON|RAMP)\b.*\bCL(?:SD|OSED)\b/],
  ['Procedures', PROCEDURE_NOTICE],
  ['Runways and taxiways', /^(?:RWY|TWY|APRON|RAMP)\b/],
  ['Navaids, radios and services', /^(?:NAV|COM|SVC|AD)\b/],
  ['Airspace', /^AIRSPACE\b/],
  ['Other', /^(?!OBST\b)/],
  ['Obstacles', /^/],
];

/** The text on one line, less the heading and the closing dates, which are shown apart. */
export function notamBody({ text }: Notam): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^!\w+ \w+\/\d+ (?:\(\S+\) )?\w+ (?:PART 1 OF \d+ )?/, '')
    .replace(/ ?\d{10}-(?:\d{10}(?:EST)?|PERM)$/, '');
}

/** Closures first, and the newest first within each kind. */
export function groupNotams<Item extends Notam>(notams: Item[]): [title: string, notams: Item[]][] {
  const ranked = notams
    .map((notam) => {
      const body = notamBody(notam);
      return { notam, rank: GROUPS.findIndex(([, pattern]) => pattern.test(body)) };
    })
    .sort((a, b) => a.rank - b.rank || Date.parse(b.notam.issuedAt) - Date.parse(a.notam.issuedAt));
  return [...groupBy(ranked, ({ rank }) => GROUPS[rank][0])].map(([title, group]) => [
    title,
    group.map(({ notam }) => notam),
  ]);
}

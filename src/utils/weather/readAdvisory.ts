import { DAY_MS, HOUR_MS } from '@/constants/units';
import type { Advisory, AdvisoryKind, Hazard } from '@/models/advisories';
import type { AltitudeLimit, Receipt } from '@/models/weather';
import { resolveDayTime, toDayTime, toInstant } from './reportTime';

/** What a source says of an advisory beside its text. Any of it can be missing or wrong. */
export interface AdvisoryFields {
  kind: Exclude<AdvisoryKind, 'convective' | 'gairmet'>;
  startAt?: number | null;
  endAt?: number | null;
  floorFt?: number | null;
  ceilingFt?: number | null;
  shape: Advisory['shape'];
}

const SERIES = {
  convective: /CONVECTIVE SIGMET (\d+[ECW])/,
  sigmet: /SIGMET ([A-Z]+ ?\d{1,2}) VALID/,
  cwa: /(Z[A-Z]{2}) CWA( \d{3}) /,
  airmet: /AIRMET (SIERRA|TANGO|ZULU)/,
};

/** The longest that each may run, for one that does not say. */
const LIFE_HOURS = { convective: 2, sigmet: 6, cwa: 2, airmet: 6 };

/** The first that matches is taken, since a thunderstorm's text goes on to name what it brings. */
const HAZARD_WORDS: [Hazard, RegExp][] = [
  ['thunderstorms', /\b(?:TS(?:RA|GR|TMS?)?|THUNDERSTORMS?|TC)\b/],
  // "VA" alone is Virginia.
  ['ash', /\b(?:ASH|VA (?:CLD|ERUPTION))\b/],
  ['dust', /\b(?:DUST\w*|SANDSTORM|BLDU|BLSA|HVY [DS]S)\b/],
  ['icing', /\b(?:ICE|ICG|ICING|FZRA|FZDZ)\b/],
  ['turbulence', /\b(?:TURBC?|MTW)\b/],
  ['windShear', /\bLLWS\b/],
  ['mountains', /\bMTNS? OBSC/],
  ['ifr', /\b(?:L?IFR|CIGS?)\b/],
  ['surfaceWind', /\bSFC WNDS?\b/],
];

/** An AIRMET opens by listing the hazards of all its companions. */
const BULLETIN_HEADING = /^.*?VALID UNTIL \d+Z?/;
const LAYER =
  /\b(?:BTN (?:FL)?(\d{3}|SFC|FRZLVL) AND |(?<!(?:TOPS|FRZLVL|CIGS?) )(?:FL)?(\d{3}|SFC)[-/])(?:FL)?(\d{3})\b/;
const TOPS = /\b(?:TOPS?(?: EST| TO| ABV)*|(TURB|ICE) BLW) (?:FL)?(?:\d{3}-(?:FL)?)?(\d{3})\b/;

export function limitMsl(feet: number | null | undefined): AltitudeLimit | null {
  if (typeof feet !== 'number' || !(feet >= 0)) return null;
  return { feet, reference: feet === 0 ? 'AGL' : feet >= 18_000 ? 'FL' : 'MSL' };
}

function writtenLimits(body: string): { floorFt?: number; ceilingFt?: number } {
  const [, isFromSurface, tops] = TOPS.exec(body) ?? [];
  if (tops) return { floorFt: isFromSurface ? 0 : undefined, ceilingFt: Number(tops) * 100 };
  const [, between, from = between, to] = LAYER.exec(body) ?? [];
  return { floorFt: from === 'SFC' ? 0 : Number(from) * 100, ceilingFt: Number(to) * 100 };
}

/** A convective SIGMET gives only the hour and minute. */
function writtenEnd(words: string, issuedAt: number): number | null {
  const [, digits] = /VALID (?:UNTIL |\d{6}\/)(\d{6}|\d{4})/.exec(words) ?? [];
  if (digits?.length !== 4) return digits ? resolveDayTime(digits, issuedAt) : null;
  const sameDay = resolveDayTime(toDayTime(issuedAt).slice(0, 2) + digits, issuedAt);
  return sameDay && (sameDay < issuedAt ? sameDay + DAY_MS : sameDay);
}

const known = (...values: (number | null | undefined)[]): number[] =>
  values.filter((value): value is number => Number.isFinite(value));

/**
 * Reads a SIGMET, a center advisory or an AIRMET. Where the text and the fields disagree, the longer
 * time and the deeper layer stand. Null for a text that only cancels one, or says that there is none.
 */
export function readAdvisory(
  text: string,
  fields: AdvisoryFields,
  { source, receivedAt }: Receipt,
): Advisory | null {
  const [words] = text.replace(/\s+/g, ' ').split(/\b(?:OUTLOOK|OTLK) VALID/);
  if (!fields.shape && /\b(?:CANCEL|CNC?L)\b|\.\.\.NONE/.test(words)) return null;
  const isConvective = fields.kind === 'sigmet' && SERIES.convective.test(words.split('VALID')[0]);
  const kind = isConvective ? 'convective' : fields.kind;
  const series = SERIES[kind].exec(words)?.slice(1).join('') ?? null;
  const body = words.replace(BULLETIN_HEADING, '');

  const [heading] = /\b\d{6}\b/.exec(words.split('VALID')[0]) ?? [];
  const near = fields.startAt ?? receivedAt;
  const issuedAt = (heading && resolveDayTime(heading, near)) || near;
  // Stations have repeated SIGMETs for months, with 1 January in place of an end.
  const ends = known(writtenEnd(words, issuedAt), fields.endAt).filter((at) => at - near < DAY_MS);
  if (ends.length === 0) ends.push(issuedAt + LIFE_HOURS[kind] * HOUR_MS);

  const written = writtenLimits(body);
  const floors = known(written.floorFt, fields.floorFt);
  const ceilings = known(written.ceilingFt, fields.ceilingFt);
  const named = HAZARD_WORDS.find(([, pattern]) => pattern.test(body))?.[0] ?? null;
  return {
    // Numbers are used again each day. AIRMETs of one bulletin differ only in their words.
    id: series && kind !== 'airmet' ? `${series} ${toDayTime(ends[0])}` : words.trim(),
    kind,
    series,
    hazard: isConvective ? 'thunderstorms' : named,
    text: text.replace(/[\s=]+$/, ''),
    issuedAt: toInstant(issuedAt),
    startAt: toInstant(fields.startAt ?? issuedAt),
    endAt: toInstant(Math.max(...ends)),
    floor: floors.length > 0 ? limitMsl(Math.min(...floors)) : null,
    ceiling: limitMsl(Math.max(...ceilings)),
    shape: fields.shape,
    source,
  };
}

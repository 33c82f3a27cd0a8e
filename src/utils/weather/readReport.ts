import { HOUR_MS } from '@/constants/units';
import type { Receipt, WeatherReport } from '@/models/weather';
import { flightCategory } from './conditions';
import { decodeMetar } from './metar';
import { resolveDayTime, toInstant } from './reportTime';

const HEADING =
  /^(METAR|SPECI|TAF|PIREP|WINDS)(?:[.\s]+(?:AMD|COR)(?=\s+[A-Z]))*\s+(\S+)\s+(?:(\d{6})Z)?/;
const TAF_VALIDITY = /\s(\d{4})\/(\d{4})\s/;

const KINDS: Record<string, WeatherReport['kind']> = {
  METAR: 'metar',
  SPECI: 'metar',
  TAF: 'taf',
  PIREP: 'pirep',
  WINDS: 'winds',
};

/** A winds forecast names one instant, and is used for this long on each side of it. */
const WINDS_USE_MS = 3 * HOUR_MS;

/** ADS-B ends a text that was too long to send with this mark. */
export const isCutOff = (text: string): boolean => text.includes('(INCMPL)');

/** A report that lost only some of its remarks still tells all the weather. */
export const isCutOffBeforeRemarks = (raw: string): boolean => isCutOff(raw) && !/\sRMK/.test(raw);

export const windsValidity = (validAt: number): WeatherReport['valid'] => ({
  from: toInstant(validAt - WINDS_USE_MS),
  to: toInstant(validAt + WINDS_USE_MS),
});

function tafValidity(raw: string, near: number): WeatherReport['valid'] {
  const match = TAF_VALIDITY.exec(raw);
  const from = match && resolveDayTime(match[1], near);
  const to = match && resolveDayTime(match[2], near);
  return from && to ? { from: toInstant(from), to: toInstant(to) } : null;
}

/**
 * Reads `TYPE STATION DDHHMMZ ...`, as ADS-B sends a METAR, SPECI, TAF, PIREP or WINDS.
 * Null for any other text, and for one whose time cannot be told.
 */
export function readReport(text: string, { source, receivedAt }: Receipt): WeatherReport | null {
  const raw = text.trim().replace(/=$/, '');
  const heading = HEADING.exec(raw);
  if (!heading) return null;
  const [, type, location, dayTime] = heading;
  const kind = KINDS[type];
  // ADS-B makes up a PIREP's location from its free text.
  const stationId = (kind === 'pirep' && /(\w+) UU?A\b/.exec(raw)?.[1]) || location;

  let at = dayTime ? resolveDayTime(dayTime, receivedAt) : null;
  let valid = kind === 'taf' ? tafValidity(raw, receivedAt) : null;
  // Some military TAFs have no issue time, and winds give only the time that they are valid for.
  if (valid && at === null) at = Math.min(Date.parse(valid.from), receivedAt);
  if (at === null) return null;
  if (kind === 'winds') {
    valid = windsValidity(at);
    at = Math.min(at, receivedAt);
  }

  return {
    stationId,
    kind,
    raw,
    observedAt: toInstant(at),
    fetchedAt: toInstant(receivedAt),
    source,
    flightCategory: kind === 'metar' ? flightCategory(decodeMetar(raw)) : null,
    place: null,
    valid,
  };
}

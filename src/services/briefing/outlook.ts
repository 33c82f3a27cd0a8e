import { STALE_AFTER_MS } from '@/constants/weather';
import { FLIGHT_CATEGORIES, type FlightCategory, type WeatherReport } from '@/models/weather';
import { isReportStale } from '@/utils/weather/age';
import { ceilingFt, type Conditions, flightCategory } from '@/utils/weather/conditions';
import { decodeMetar } from '@/utils/weather/metar';
import { decodeTaf } from '@/utils/weather/taf';
import { overlaps, spanAround } from './trip';

/** A METAR, or one group of a TAF. */
export interface Reading {
  kind: 'forecast' | 'before' | 'after' | 'temporary' | 'observed';
  category: FlightCategory | null;
  conditions: Conditions;
  hasWindShear: boolean;
  stationId: string;
  stale: boolean;
}

/** All that bears on one place at one time, the prevailing forecast first. Empty is unknown. */
export type Outlook = Reading[];

const UNLIMITED = { miles: Infinity, bound: null };
const DANGEROUS = ['TS', 'FZRA', 'FZDZ', 'PL', 'GR', 'FC', 'SQ', 'VA'];

/** From 0 for VFR to 3. An unknown category is half a step worse than the best that it can be. */
export const lownessOf = (reading: Reading | undefined): number =>
  (reading ? FLIGHT_CATEGORIES.indexOf(categoryAtBest(reading)) : 0) +
  (reading?.category ? 0 : 0.5);

/** The weather codes that matter whatever the category. */
export const dangersOf = ({ conditions }: Reading): string[] =>
  (conditions.weather ?? [])
    .flatMap((group) => group.match(/(?:FZ)?\w\w/g) ?? [])
    .filter((code) => DANGEROUS.includes(code));

/** The lowest category; of two alike, the one with a danger, else the first. */
export function worstReading(outlook: Outlook): Reading | undefined {
  return [...outlook].sort(
    (a, b) => lownessOf(b) - lownessOf(a) || dangersOf(b).length - dangersOf(a).length,
  )[0];
}

export function forecastAt(taf: WeatherReport | undefined, at: number, now: number): Outlook {
  if (!taf?.valid || Date.parse(taf.valid.to) <= at) return [];
  return decodeTaf(taf)
    .filter((period) => period.from < period.to && overlaps(period, spanAround(at, now)))
    .map(({ from, to, isTemporary, category, conditions, text }): Reading => ({
      kind: isTemporary ? 'temporary' : to <= at ? 'before' : from > at ? 'after' : 'forecast',
      category,
      conditions,
      hasWindShear: /\bWS\d{3}\//.test(text),
      stationId: taf.stationId,
      stale: isReportStale(taf, now),
    }))
    .sort((a, b) => Number(b.kind === 'forecast') - Number(a.kind === 'forecast'));
}

/** The best that it can be, where the ceiling or the visibility is missing. */
export function categoryAtBest({ category, conditions }: Reading): FlightCategory {
  if (category) return category;
  const { clouds, visibility } = conditions;
  const whole = {
    ...conditions,
    clouds: ceilingFt(conditions) === null ? [] : clouds,
    visibility: visibility ?? UNLIMITED,
  };
  return flightCategory(whole) ?? 'VFR';
}

/** A fair METAR counts until it would be stale. A bad one counts for that same span from now. */
function observedFor(metar: WeatherReport | undefined, at: number, now: number): Outlook {
  if (!metar || isReportStale(metar, now) || at - now > STALE_AFTER_MS) return [];
  const { flightCategory: category, raw, stationId } = metar;
  const reading: Reading = {
    kind: 'observed',
    category,
    conditions: decodeMetar(raw),
    hasWindShear: false,
    stationId,
    stale: false,
  };
  const isFair = categoryAtBest(reading) === 'VFR' && dangersOf(reading).length === 0;
  return isFair && isReportStale(metar, at) ? [] : [reading];
}

export const outlookAt = (
  taf: WeatherReport | undefined,
  metar: WeatherReport | undefined,
  at: number,
  now: number,
): Outlook => [...forecastAt(taf, at, now), ...observedFor(metar, at, now)];

import { FLIGHT_CATEGORIES, type FlightCategory, type WeatherReport } from '@/models/weather';
import { isReportStale } from '@/utils/weather/age';
import type { Conditions } from '@/utils/weather/conditions';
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

const DANGEROUS = ['TS', 'FZRA', 'FZDZ', 'PL', 'GR', 'FC', 'SQ', 'VA'];

/** Higher is worse. Unknown lies between VFR and the rest, so that it hides neither. */
export const categoryRank = (category: FlightCategory | null | undefined): number =>
  category ? FLIGHT_CATEGORIES.indexOf(category) : 0.5;

/** The weather codes that matter whatever the category. */
export const dangersOf = ({ conditions }: Reading): string[] =>
  (conditions.weather ?? [])
    .flatMap((group) => group.match(/(?:FZ)?\w\w/g) ?? [])
    .filter((code) => DANGEROUS.includes(code));

/** The lowest category; of two alike, the one with a danger, else the first. */
export function worstReading(outlook: Outlook): Reading | undefined {
  return [...outlook].sort(
    (a, b) =>
      categoryRank(b.category) - categoryRank(a.category) ||
      dangersOf(b).length - dangersOf(a).length,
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

/** An observation speaks for a time only if it will not be stale by then. */
function observedFor(metar: WeatherReport | undefined, at: number, now: number): Outlook {
  if (!metar || isReportStale(metar, at) || isReportStale(metar, now)) return [];
  const { flightCategory: category, raw, stationId } = metar;
  const conditions = decodeMetar(raw);
  return [{ kind: 'observed', category, conditions, hasWindShear: false, stationId, stale: false }];
}

export const outlookAt = (
  taf: WeatherReport | undefined,
  metar: WeatherReport | undefined,
  at: number,
  now: number,
): Outlook => [...forecastAt(taf, at, now), ...observedFor(metar, at, now)];

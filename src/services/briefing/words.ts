import { format } from 'date-fns/format';
import { formatAge } from '@/utils/age';
import { DASH, formatFeet, formatZulu } from '@/utils/format';
import { agesFrom } from '@/utils/weather/age';
import { ceilingFt } from '@/utils/weather/conditions';
import { describeWeather, formatVisibility, formatWind } from '@/utils/weather/wording';
import type { FieldBriefing } from './fields';
import { hardWind } from './fieldWinds';
import { type Reading, worstReading } from './outlook';
import type { Passing } from './strip';

const READING_NAMES: Record<Reading['kind'], string> = {
  forecast: 'Forecast',
  before: 'Just before',
  after: 'Soon after',
  temporary: 'At times',
  observed: 'Observed',
};

const MOST_NAMED = 4;

/** In the phone's time zone. */
export const formatLocal = (at: number): string => format(at, 'HH:mm');

/** "1912Z (11:12 local)". */
export const formatBothTimes = (at: number): string =>
  `${formatZulu(at)} (${formatLocal(at)} local)`;

/** "Forecast at KNUW (stale)". The station is named when it is a neighbor's. */
export function readingName({ kind, stale, stationId }: Reading, { airport }: Passing): string {
  const whose = stationId === airport.weatherStationId ? '' : ` at ${stationId}`;
  return READING_NAMES[kind] + whose + (stale ? ' (stale)' : '');
}

/** "At times: ceiling 900 ft, 2 sm, rain, mist". */
export function describeReading(reading: Reading, passing: Passing): string {
  const { visibility, weather, wind } = reading.conditions;
  const ceiling = ceilingFt(reading.conditions);
  const parts = [
    ceiling !== null && (ceiling === Infinity ? 'no ceiling' : `ceiling ${formatFeet(ceiling)}`),
    visibility && formatVisibility(visibility),
    weather && describeWeather(weather).toLowerCase(),
    !reading.category && ceiling === null && 'ceiling unknown',
    !reading.category && !visibility && 'visibility unknown',
  ];
  const told = parts.filter(Boolean).join(', ');
  return `${readingName(reading, passing)}: ${told || (wind ? `wind ${formatWind(wind)}` : 'see the text')}`;
}

/** What prevails, and the worst where that is something else. */
export function describePassing(passing: Passing, now: number): string[] {
  const { outlook, metar } = passing;
  const worst = worstReading(outlook);
  if (worst) return [...new Set([outlook[0], worst])].map((one) => describeReading(one, passing));
  if (!metar?.flightCategory) return ['No forecast for then'];
  const age = formatAge(agesFrom(metar), now);
  return ['No forecast for then', `${metar.stationId} was ${metar.flightCategory} ${age}`];
}

/** To the nearest hundred, which is all that a whole-degree temperature can tell. */
export const formatDensityAltitude = (feet: number | null): string =>
  formatFeet(feet && Math.round(feet / 100) * 100).replace('-', '−');

/** The wind is the hardest of all that are forecast or observed. */
export function fieldFigures(field: FieldBriefing): Record<string, string> {
  const worst = hardWind(field.winds) ?? field.winds.at(0);
  const across =
    worst && `${worst.endId || worst.crossKt === 0 ? '' : 'Up to '}${worst.crossKt} kt`;
  return {
    [worst?.reading.stale ? 'Wind, stale' : 'Wind, true']: formatWind(worst?.wind ?? null),
    [worst?.endId ? `Across ${worst.endId}` : 'Crosswind']: across ?? DASH,
    'Density alt. now': formatDensityAltitude(field.densityAltitudeFt),
  };
}

/** "A, B, C, D and 3 more". */
export function listSome(all: string[]): string {
  const names = [...new Set(all)];
  const others = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (others > 0 ? ` and ${others} more` : '');
}

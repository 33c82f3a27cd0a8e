import { format } from 'date-fns/format';
import { formatFeet, formatZulu } from '@/utils/format';
import { ceilingFt } from '@/utils/weather/conditions';
import { describeWeather, formatVisibility, formatWind } from '@/utils/weather/wording';
import type { Reading } from './outlook';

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

export const readingName = ({ kind, stale }: Reading): string =>
  READING_NAMES[kind] + (stale ? ' (stale)' : '');

/** "At times: ceiling 900 ft, 2 sm, rain, mist". */
export function describeReading(reading: Reading): string {
  const { visibility, weather, wind } = reading.conditions;
  const ceiling = ceilingFt(reading.conditions);
  const parts = [
    ceiling !== null && (ceiling === Infinity ? 'no ceiling' : `ceiling ${formatFeet(ceiling)}`),
    visibility && formatVisibility(visibility),
    weather && describeWeather(weather).toLowerCase(),
  ];
  const told = parts.filter(Boolean).join(', ');
  return `${readingName(reading)}: ${told || (wind ? `wind ${formatWind(wind)}` : 'sky unknown')}`;
}

/** "A, B, C, D and 3 more". */
export function listSome(all: string[]): string {
  const names = [...new Set(all)];
  const others = names.length - MOST_NAMED;
  return names.slice(0, MOST_NAMED).join(', ') + (others > 0 ? ` and ${others} more` : '');
}

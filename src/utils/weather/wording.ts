import { DAY_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import type { DistanceUnit } from '@/models/settings';
import { compassPoint } from '../compassPoint';
import {
  DASH,
  formatBearing,
  formatDistance,
  formatFeet,
  formatUtcDay,
  formatZulu,
} from '../format';
import { distanceNm, initialBearing } from '../geodesy';
import { ceilingFt, type Conditions, type Visibility, type Wind } from './conditions';

const WEATHER_WORDS: Record<string, string> = {
  '-': 'light',
  '+': 'heavy',
  VC: 'nearby',
  MI: 'shallow',
  PR: 'partial',
  BC: 'patchy',
  DR: 'drifting',
  BL: 'blowing',
  SH: 'showers',
  TS: 'thunderstorm',
  FZ: 'freezing',
  DZ: 'drizzle',
  RA: 'rain',
  SN: 'snow',
  SG: 'snow grains',
  IC: 'ice crystals',
  PL: 'ice pellets',
  GR: 'hail',
  GS: 'snow pellets',
  UP: 'unknown precipitation',
  BR: 'mist',
  FG: 'fog',
  FU: 'smoke',
  VA: 'volcanic ash',
  DU: 'dust',
  SA: 'sand',
  HZ: 'haze',
  PY: 'spray',
  PO: 'dust whirls',
  SQ: 'squalls',
  FC: 'funnel cloud',
  SS: 'sandstorm',
  DS: 'duststorm',
};
const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const HALF_YEAR_MS = 180 * DAY_MS;

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function formatWind(wind: Wind | null): string {
  if (!wind) return DASH;
  if (wind.speedKt === 0 && !wind.gustKt) return 'Calm';
  const direction = wind.fromDeg === null ? 'Variable' : formatBearing(wind.fromDeg);
  return `${direction} ${wind.speedKt}${wind.gustKt ? `G${wind.gustKt}` : ''} kt`;
}

export function formatVisibility(visibility: Visibility | null): string {
  if (!visibility) return DASH;
  const { miles, bound } = visibility;
  const fraction = EIGHTHS[(miles % 1) * 8];
  // Rounded down, so that the figure never looks better than its category.
  const step = miles < 1 ? 100 : 10;
  const figure = fraction
    ? `${Math.floor(miles) || ''}${fraction}`
    : Math.floor(miles * step) / step;
  return `${bound === 'under' ? '<' : ''}${figure}${bound === 'over' ? '+' : ''} sm`;
}

export function formatCeiling(conditions: Conditions): string {
  const ceiling = ceilingFt(conditions);
  return ceiling === Infinity ? 'None' : formatFeet(ceiling);
}

export const formatCelsius = (degrees: number | null): string =>
  degrees === null ? DASH : `${String(degrees).replace('-', '−')} °C`;

/** "Thunderstorm, light rain, mist". A group's sign describes what falls, not the storm. */
export function describeWeather(groups: string[]): string {
  const phrases = groups
    .flatMap((group) =>
      group
        .replace(/^([-+]?)TS(?=.)/, 'TS $1')
        .replace(/SH(.+)/, '$1SH')
        .split(' '),
    )
    .map((group) =>
      group === '+FC'
        ? 'tornado'
        : group
            .match(/[-+]|\w\w/g)
            ?.map((code) => WEATHER_WORDS[code])
            .join(' '),
    );
  return capitalized(phrases.join(', '));
}

/** "1400Z" today, "8 Jan 1400Z" on another day, and with the year when that could be in doubt. */
export function formatWhen(at: number, now: number): string {
  const day = formatUtcDay(at);
  if (day === formatUtcDay(now)) return formatZulu(at);
  return `${Math.abs(at - now) < HALF_YEAR_MS ? day.slice(0, -5) : day} ${formatZulu(at)}`;
}

/** "12.4 nm NE". */
export function formatAway(from: LatLon, to: LatLon, unit: DistanceUnit): string {
  return `${formatDistance(distanceNm(from, to), unit)} ${compassPoint(initialBearing(from, to))}`;
}

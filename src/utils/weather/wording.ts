import { DAY_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import type { DistanceUnit } from '@/models/settings';
import type { AltitudeLimit, Notam, TfrArea, TfrPeriod } from '@/models/weather';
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
import type { Span } from './schedule';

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
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const HALF_YEAR_MS = 180 * DAY_MS;

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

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
  return capitalised(phrases.join(', '));
}

/** "1400Z" today, "8 Jan 1400Z" on another day, and with the year when that could be in doubt. */
export function formatWhen(at: number, now: number): string {
  const day = formatUtcDay(at);
  if (day === formatUtcDay(now)) return formatZulu(at);
  return `${Math.abs(at - now) < HALF_YEAR_MS ? day.slice(0, -5) : day} ${formatZulu(at)}`;
}

function formatSpan({ from, to }: Span, now: number): string {
  if (to === Infinity) return `${formatWhen(from, now)} until further notice`;
  return `${formatWhen(from, now)} to ${formatWhen(to, from)}`;
}

export function formatLimit(limit: AltitudeLimit | null): string {
  if (!limit) return 'unknown';
  if (limit.feet === 0) return 'surface';
  if (limit.reference === 'FL') return `FL${String(limit.feet / 100).padStart(3, '0')}`;
  return `${formatFeet(limit.feet)} ${limit.reference}`;
}

export function formatLimits({
  floor,
  ceiling,
}: Pick<TfrArea['properties'], 'floor' | 'ceiling'>): string {
  return floor || ceiling
    ? capitalised(`${formatLimit(floor)} to ${formatLimit(ceiling)}`)
    : 'Altitudes are in the text';
}

export function formatPeriod(
  { startAt, endAt, daily }: TfrPeriod,
  notice: Notam,
  now: number,
): string {
  const end = endAt ?? notice.endAt;
  const span = {
    from: Date.parse(startAt ?? notice.startAt),
    to: end ? Date.parse(end) : Infinity,
  };
  const dates = formatSpan(span, now) + (notice.endIsEstimate && !endAt ? ' (estimated)' : '');
  if (!daily) return dates;
  const days = daily.weekdays?.map((day) => WEEKDAYS[day]).join(', ') ?? 'Daily';
  const [opens, closes] = [daily.fromMinute, daily.toMinute].map((minute) =>
    formatZulu(minute * 60_000),
  );
  return `${days} ${opens} to ${closes}, from ${dates}`;
}

export const formatValidity = (notice: Notam, now: number): string =>
  formatPeriod({ startAt: null, endAt: null, daily: null }, notice, now);

/** National notices are all listed as "SECURITY: USA", so their text names them where it can. */
export function tfrTitle({ id, title, text, shape }: Notam): string {
  if (!shape && /SPORTING\s+EVENTS/.test(text)) return 'Stadiums and sporting events';
  const [kind, ...place] = (title ?? `TFR ${id}`).split(': ');
  return [/^(VIP|TFR|UAS)/.test(kind) ? kind : capitalised(kind.toLowerCase()), ...place].join(
    ': ',
  );
}

/** The altitudes of a TFR's areas, where they all agree. */
export function formatExtent({ shape }: Notam): string {
  const areas = shape?.features.map(({ properties }) => properties) ?? [];
  if (areas.length === 1) return formatLimits(areas[0]);
  const limits = new Set(areas.map(formatLimits));
  return `${areas.length} areas${limits.size === 1 ? `, ${[...limits][0].replace('Surface', 'surface')}` : ' at different altitudes'}`;
}

export function formatStatus(span: Span | null, now: number): string {
  if (!span) return 'Ended';
  if (span.from > now) return `From ${formatSpan(span, now)}`;
  return `Active until ${span.to === Infinity ? 'further notice' : formatWhen(span.to, now)}`;
}

/** "12.4 nm NE". */
export function formatAway(from: LatLon, to: LatLon, unit: DistanceUnit): string {
  return `${formatDistance(distanceNm(from, to), unit)} ${compassPoint(initialBearing(from, to))}`;
}

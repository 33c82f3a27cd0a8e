import { MINUTE_MS } from '@/constants/units';
import type { AltitudeLimit, Notam, TfrArea, TfrPeriod } from '@/models/weather';
import { formatFeet, formatZulu } from '../format';
import type { Span } from './schedule';
import { capitalized, formatWhen } from './wording';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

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
    ? capitalized(`${formatLimit(floor)} to ${formatLimit(ceiling)}`)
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
    formatZulu(minute * MINUTE_MS),
  );
  return `${days} ${opens} to ${closes}, from ${dates}`;
}

export const formatValidity = (notice: Notam, now: number): string =>
  formatPeriod({ startAt: null, endAt: null, daily: null }, notice, now);

/** National notices are all listed as "SECURITY: USA", so their text names them where it can. */
export function tfrTitle({ id, title, text, shape }: Notam): string {
  if (!shape && /SPORTING\s+EVENTS/.test(text)) return 'Stadiums and sporting events';
  const [kind, ...place] = (title ?? `TFR ${id}`).split(': ');
  return [/^(VIP|TFR|UAS)/.test(kind) ? kind : capitalized(kind.toLowerCase()), ...place].join(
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

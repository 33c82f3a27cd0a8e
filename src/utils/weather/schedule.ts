import { DAY_MS, MINUTE_MS } from '@/constants/units';
import type { Notam, TfrArea, TfrPeriod } from '@/models/weather';

/** Epoch milliseconds. `to` is Infinity for a notice with no end. */
export interface Span {
  from: number;
  to: number;
}

function spanOf({ startAt, endAt, endIsEstimate }: Notam): Span {
  return { from: Date.parse(startAt), to: endAt && !endIsEstimate ? Date.parse(endAt) : Infinity };
}

export const hasEnded = (notam: Notam, now: number): boolean => spanOf(notam).to <= now;

function nextInPeriod(
  { startAt, endAt, daily }: TfrPeriod,
  notice: Span,
  now: number,
): Span | null {
  const start = startAt ? Date.parse(startAt) : notice.from;
  const end = endAt ? Date.parse(endAt) : notice.to;
  if (!daily) return end > now ? { from: start, to: end } : null;

  const lengthMs = ((daily.toMinute - daily.fromMinute) * MINUTE_MS + DAY_MS) % DAY_MS || DAY_MS;
  // Yesterday's hours may run past midnight, and a weekday comes round within a week.
  const today = Math.floor(Math.max(now, start) / DAY_MS);
  for (let day = today - 1; day <= today + 7; day++) {
    const opens = day * DAY_MS + daily.fromMinute * MINUTE_MS;
    if (daily.weekdays && !daily.weekdays.includes(new Date(opens).getUTCDay())) continue;
    const span = { from: Math.max(opens, start), to: Math.min(opens + lengthMs, end) };
    if (span.from < span.to && span.to > now) return span;
  }
  return null;
}

export function isInForce(notam: Notam, daily: TfrPeriod['daily'], now: number): boolean {
  const span = nextInPeriod({ startAt: null, endAt: null, daily }, spanOf(notam), now);
  return span !== null && span.from <= now;
}

const earliest = (spans: (Span | null)[]): Span | null =>
  spans.filter((span) => span !== null).sort((a, b) => a.from - b.from || b.to - a.to)[0] ?? null;

/** The hours that an area is active in now, else its next. Null once it has none left. */
export function nextAreaSpan(tfr: Notam, { properties }: TfrArea, now: number): Span | null {
  const notice = spanOf(tfr);
  if (properties.schedule.length === 0) return notice.to > now ? notice : null;
  return earliest(properties.schedule.map((period) => nextInPeriod(period, notice, now)));
}

/** The same for a whole notice, which is active while any of its areas is. */
export function nextSpan(notam: Notam, now: number): Span | null {
  if (!notam.shape) return hasEnded(notam, now) ? null : spanOf(notam);
  const spans = notam.shape.features.map((area) => nextAreaSpan(notam, area, now));
  const first = earliest(spans);
  if (!first) return null;
  const overlapping = spans.map((span) => (span && span.from <= first.to ? span.to : 0));
  return { from: first.from, to: Math.max(...overlapping) };
}

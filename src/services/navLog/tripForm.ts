import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/units';
import { ALTITUDE_LIMITS_FT } from '@/models/navLog';
import { clamp } from '@/utils/clamp';
import { formatWhole } from '@/utils/format';
import type { Reading } from '../aircraft/aircraftForm';

const ALTITUDE_STEP_FT = 500;
const FIRST_ALTITUDE_FT = 3000;
const DEPARTURE_STEP_MS = 30 * MINUTE_MS;

export type Step = 1 | -1;

const stepped = (value: number, size: number, step: Step): number =>
  ((step > 0 ? Math.floor : Math.ceil)(value / size) + step) * size;

/** "5500", "5,500 ft" or "FL180". Empty is not chosen. */
export function readAltitude(typed: string): Reading<number | null> {
  const text = typed.replace(/\s|[,.](?=\d{3}(?!\d))/g, '').toUpperCase();
  if (text === '') return { value: null };
  const [, level, digits] = /^(FL)?(\d+)(?:FT|FEET|')?(?:MSL)?$/.exec(text) ?? [];
  const value = Number(digits) * (level ? 100 : 1);
  const [least, most] = ALTITUDE_LIMITS_FT;
  return value >= least && value <= most
    ? { value }
    : { problem: `Not used. Give feet from ${least} to ${formatWhole(most)}, such as 5500.` };
}

export const stepAltitude = (altitudeFt: number | null, step: Step): number =>
  altitudeFt === null
    ? FIRST_ALTITUDE_FT
    : clamp(stepped(altitudeFt, ALTITUDE_STEP_FT, step), ALTITUDE_STEP_FT, ALTITUDE_LIMITS_FT[1]);

/** "1430" or "14:30Z": the next such time, from the local day of the last choice on. Empty is now. */
export function readDeparture(
  typed: string,
  before: number | null,
  now: number,
): Reading<number | null> {
  const text = typed.replace(/\s/g, '').toUpperCase();
  if (text === '' || text === 'NOW') return { value: null };
  const match = /^([01]?\d|2[0-3])[:.]?([0-5]\d)(?:Z|UTC)?$/.exec(text);
  if (!match) return { problem: 'Not used. Give a Zulu time, such as 1430.' };
  const earliest = Math.max(now, startOfDay(before ?? now).getTime());
  const at =
    earliest - (earliest % DAY_MS) + Number(match[1]) * HOUR_MS + Number(match[2]) * MINUTE_MS;
  return { value: at > earliest - MINUTE_MS ? at : at + DAY_MS };
}

const unlessPast = (at: number, now: number): number | null => (at > now ? at : null);

export const stepDeparture = (departAt: number | null, step: Step, now: number): number | null =>
  unlessPast(stepped(departAt ?? now, DEPARTURE_STEP_MS, step), now);

/** In the phone's own days: 0 is today. */
export const daysAheadOf = (departAt: number | null, now: number): number =>
  differenceInCalendarDays(departAt ?? now, now);

/** At the same local time. */
export const departureOnDay = (
  departAt: number | null,
  daysAhead: number,
  now: number,
): number | null =>
  unlessPast(addDays(departAt ?? now, daysAhead - daysAheadOf(departAt, now)).getTime(), now);

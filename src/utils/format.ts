import {
  DAY_MS,
  HOUR_MS,
  METRES_PER_NM,
  METRES_PER_SM,
  MINUTE_MS,
  SECOND_MS,
} from '@/constants/units';
import type { LatLon } from '@/models/geo';
import type { DistanceUnit } from '@/models/settings';
import type { Instant } from '@/models/time';
import { wrap360 } from './angles';

/** What an unknown value reads as, everywhere. */
export const DASH = '—';

/** Joins the parts that are there: "KSEA · Seattle, WA". */
export const dotted = (...parts: (string | null | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export function nmToUnit(nm: number, unit: DistanceUnit): number {
  return unit === 'nm' ? nm : (nm * METRES_PER_NM) / METRES_PER_SM;
}

/** "3,500". */
export function formatWhole(value: number | null): string {
  return value === null ? DASH : String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatFeet(feet: number | null): string {
  return feet === null ? DASH : `${formatWhole(feet)} ft`;
}

export function formatDistance(nm: number | null, unit: DistanceUnit): string {
  return nm === null ? DASH : `${nmToUnit(nm, unit).toFixed(1)} ${unit}`;
}

/** Three digits, with north as 360, the way it is spoken. */
export function formatBearing(degrees: number | null): string {
  return degrees === null
    ? DASH
    : `${String(wrap360(Math.round(degrees)) || 360).padStart(3, '0')}°`;
}

/** Never rounded: 122.725, 118.3, 119.0. */
export function formatMhz(mhz: number): string {
  return mhz.toFixed(3).replace(/0{1,2}$/, '');
}

/** "45 s", "12 min", "2 h 05 min", "3 days". */
export function formatDuration(ms: number | null): string {
  if (ms === null) return DASH;
  if (ms < MINUTE_MS) return `${Math.max(0, Math.floor(ms / SECOND_MS))} s`;
  if (ms >= 2 * DAY_MS) return `${Math.floor(ms / DAY_MS)} days`;
  const minutes = Math.round(ms / MINUTE_MS);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')} min`;
}

// Below a brisk taxi, a time to go means nothing.
const MIN_TIMING_SPEED_KT = 20;

export function formatTimeEnRoute(nm: number | null, groundSpeedKt: number | null): string {
  if (nm === null || groundSpeedKt === null || groundSpeedKt < MIN_TIMING_SPEED_KT) return DASH;
  return formatDuration((nm / groundSpeedKt) * HOUR_MS);
}

/** "1412Z". */
export function formatZulu(at: number | Instant): string {
  return `${new Date(at).toISOString().slice(11, 16).replace(':', '')}Z`;
}

/** "21 Jan 2027", in UTC, since cycles turn at 0901Z wherever the phone is. */
export function formatUtcDay(at: number | Instant): string {
  return new Date(at).toUTCString().slice(5, 16).replace(/^0/, '');
}

export function formatBytes(bytes: number): string {
  if (bytes >= 1e9) return `${(bytes / 1e9).toFixed(1)} GB`;
  if (bytes >= 1e6) return `${(bytes / 1e6).toFixed(bytes >= 1e7 ? 0 : 1)} MB`;
  return `${Math.ceil(bytes / 1e3)} kB`;
}

function degreesAndMinutes(degrees: number, [positive, negative]: string): string {
  const hundredths = Math.round(Math.abs(degrees) * 6000);
  const minutes = ((hundredths % 6000) / 100).toFixed(2).padStart(5, '0');
  return `${degrees < 0 ? negative : positive}${Math.floor(hundredths / 6000)}°${minutes}′`;
}

/** "N47°26.99′ W122°18.71′". */
export function formatLatLon({ lat, lon }: LatLon): string {
  return `${degreesAndMinutes(lat, 'NS')} ${degreesAndMinutes(lon, 'EW')}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatWhole(count)} ${count === 1 ? singular : plural}`;
}

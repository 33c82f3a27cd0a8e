import { getPosition, getTimes } from 'suncalc';
import { DAY_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';

/** Epoch milliseconds. Null where the sun does not cross that line today, as in an Arctic winter. */
export type Daylight = Record<'dawn' | 'sunrise' | 'sunset' | 'dusk', number | null>;

/** For the place's own solar day. Dawn and dusk are the limits of civil twilight. */
export function daylightAt({ lat, lon }: LatLon, now: number): Daylight {
  const aheadOfUtcMs = (lon / 360) * DAY_MS;
  const noon = (Math.floor((now + aheadOfUtcMs) / DAY_MS) + 0.5) * DAY_MS - aheadOfUtcMs;
  const times = getTimes(new Date(noon), lat, lon);
  const at = (event: keyof Daylight): number | null => times[event]?.getTime() ?? null;
  return { dawn: at('dawn'), sunrise: at('sunrise'), sunset: at('sunset'), dusk: at('dusk') };
}

export const isSunDown = ({ lat, lon }: LatLon, now: number): boolean =>
  getPosition(new Date(now), lat, lon).altitude < 0;

import type { TrueDeg } from '@/models/geo';

/** Into 0 up to, but not including, 360. */
export function wrap360(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** Into -180 up to, but not including, 180: a longitude, or the shorter way round a turn. */
export function wrap180(degrees: number): number {
  'worklet';
  return degrees >= -180 && degrees < 180 ? degrees : wrap360(degrees + 180) - 180;
}

export function trueDeg(degrees: number): TrueDeg {
  return (degrees >= 0 && degrees < 360 ? degrees : wrap360(degrees)) as TrueDeg;
}

/** 1 to 12, for a direction given in degrees right of the nose. */
export const clockHour = (offNoseDeg: number): number => Math.round(wrap360(offNoseDeg) / 30) || 12;

import type { DistanceUnit } from '@/models/settings';
import { formatCount, nmToUnit } from './format';

/** As a controller says it: whole miles, or half of one. */
export function spokenDistance(distanceNm: number, unit: DistanceUnit): string {
  const miles = nmToUnit(distanceNm, unit);
  if (miles < 0.4) return 'less than half a mile';
  return miles < 0.75 ? 'half a mile' : formatCount(Math.round(miles), 'mile');
}

/** "KSEA" as four letters, which a voice would otherwise try to say as a word. */
export const spelledOut = (letters: string): string => [...letters].join(' ');

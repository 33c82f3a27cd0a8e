import type { RunwayEnd } from '@/models/airports';
import type { TrueDeg } from '@/models/geo';
import { trueDeg } from './angles';
import { initialBearing } from './geodesy';

/** From one end: by the survey, else by its number. Null for such as a helipad. */
export function runwayHeading(
  ends: RunwayEnd[],
  index: number,
  variationEastDeg: number,
): TrueDeg | null {
  const [near, far] = [ends[index]?.surveyed, ends[1 - index]?.surveyed];
  if (near && far) return initialBearing(near, far);
  const number = /^(\d\d?)[A-Z]?$/.exec(ends[index]?.id ?? '')?.[1];
  return number ? trueDeg(Number(number) * 10 + variationEastDeg) : null;
}

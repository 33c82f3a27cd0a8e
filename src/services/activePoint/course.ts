import type { ActiveCourse } from '@/models/activePoint';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { wrap180 } from '@/utils/angles';
import { DASH, formatTimeEnRoute } from '@/utils/format';
import { distanceNm, initialBearing } from '@/utils/geodesy';

/** Where the course is shown to start. A placed position stands in for as long as it is placed. */
export function courseStart(
  { origin, leg }: ActiveCourse,
  position: Position | null,
): LatLon | null {
  return leg?.from ?? (position?.source === 'manual' ? position : origin);
}

/** At the present ground speed, and a dash while the point is abeam or behind. */
export function timeToGo(position: Position | null, point: LatLon): string {
  if (!position) return DASH;
  const { trackDeg, groundSpeedKt } = position;
  const isReceding =
    trackDeg !== null && Math.abs(wrap180(initialBearing(position, point) - trackDeg)) >= 90;
  return isReceding ? DASH : formatTimeEnRoute(distanceNm(position, point), groundSpeedKt);
}

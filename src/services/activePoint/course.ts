import type { ActiveCourse } from '@/models/activePoint';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';

/** Where the course is shown to start. A placed position stands in for as long as it is placed. */
export function courseStart({ origin }: ActiveCourse, position: Position | null): LatLon | null {
  return position?.source === 'manual' ? position : origin;
}

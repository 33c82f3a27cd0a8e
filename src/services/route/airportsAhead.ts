import type { ActivePoint } from '@/models/activePoint';
import type { WayAhead } from './wayAhead';

/** The airports that the way leaves, passes and ends at. */
export function airportsAhead({ start, points, destination }: WayAhead): ActivePoint[] {
  return [...new Set([start, ...points, destination])].flatMap((point) =>
    point?.waypoint?.kind === 'airport' ? point : [],
  );
}

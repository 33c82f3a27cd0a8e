import type { Point } from '@/models/geo';
import type { LabelSpot } from '@/models/labels';

const isSame = (a: LabelSpot, b: LabelSpot): boolean => a.at?.x === b.at?.x && a.at?.y === b.at?.y;

/**
 * The placer remembers a label's spot by its index. This renews a list of spots on the plane so that
 * those still wanted keep theirs, and the label stays where it is.
 */
export function steadySpots(
  before: LabelSpot[],
  next: LabelSpot[],
  isWanted: (at: Point) => boolean,
): LabelSpot[] {
  const fresh = next.filter((spot) => !before.some((old) => isSame(old, spot)));
  const kept = before.map((old) => (old.at && isWanted(old.at) ? old : (fresh.shift() ?? old)));
  return [...kept, ...fresh].slice(0, Math.max(before.length, 2 * next.length));
}

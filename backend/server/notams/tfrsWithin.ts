import type { Bounds } from '@/models/geo';
import type { Notam } from '@/models/weather';
import { boundsOverlap } from '@/utils/bounds';
import { mayTouch } from '@/utils/weather/tfrAreas';
import type { Snapshot } from '../feeds/snapshotFile';
import { centreBounds } from './centres';
import { stateBounds } from './states';
import type { ListedTfr } from './tfrSource';

/** By its row of the list alone: in its state, or else its center, or else anywhere. */
function mayLieIn({ state, notam }: ListedTfr, bounds: Bounds): boolean {
  const region = stateBounds(state) ?? centreBounds(notam.location);
  return !region || boundsOverlap(region, bounds);
}

/** The listed TFRs that may touch a box. An unread one leaves only such boxes unconfirmed. */
export function tfrsWithin(
  { items, confirmedAt }: Snapshot<ListedTfr>,
  bounds: Bounds,
): { notams: Notam[]; confirmedAt: number | null } {
  const unread = items.filter((tfr) => tfr.readAt === null && mayLieIn(tfr, bounds));
  const isInBox = (tfr: ListedTfr): boolean =>
    tfr.readAt === null && !tfr.notam.shape ? unread.includes(tfr) : mayTouch(tfr.notam, bounds);
  return {
    notams: items.filter(isInBox).map(({ notam }) => notam),
    confirmedAt: Math.min(confirmedAt ?? 0, ...unread.map(({ knownAt }) => knownAt ?? 0)) || null,
  };
}

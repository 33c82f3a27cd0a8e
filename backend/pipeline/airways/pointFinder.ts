import type { PublishedPoint } from '@/models/airways';
import { groupBy } from '@/utils/groupBy';
import type { WaypointRecord } from '../database/records';

/** Null for a point that is not listed, or that cannot be told from a namesake. */
export type FindPoint = (ident: string, type: string, state?: string) => PublishedPoint | null;

/** The route tables name their points and give no positions. */
export function pointFinder(waypoints: WaypointRecord[]): FindPoint {
  const listed = waypoints.map(({ ident, kind, lat, lon, type, state }) => {
    const point: PublishedPoint = { ident, kind: kind === 'navaid' ? kind : 'fix', lat, lon };
    return { point, type, state };
  });
  const byIdent = groupBy(listed, ({ point }) => point.ident);
  return (ident, type, state) => {
    let found = byIdent.get(ident.toUpperCase()) ?? [];
    if (found.length > 1) found = found.filter((each) => each.type === type);
    if (found.length > 1) found = found.filter((each) => each.state === state);
    return found.length === 1 ? found[0].point : null;
  };
}

import type { RouteState } from '../route/follower';
import { isApproachPoint } from '../route/routePoints';

/** "missed" begins with the pilot's tap, which may come before the missed approach point. */
export type ApproachStage = 'loaded' | 'initial' | 'final' | 'missed';

export function approachStage({ route, progress, isFollowed }: RouteState): ApproachStage | null {
  if (!route?.approach) return null;
  const { points } = route;
  if (!isFollowed || !isApproachPoint(points[progress.next])) return 'loaded';
  if (progress.next <= points.findIndex(({ role }) => role === 'FAF')) return 'initial';
  return progress.next <= points.findIndex(({ waits }) => waits) ? 'final' : 'missed';
}

/** How far off course the needle reaches its end: as on a panel GPS, finer as the runway nears. */
export const FULL_SCALE_NM: Record<ApproachStage, number> = {
  loaded: 2,
  initial: 1,
  final: 0.3,
  missed: 1,
};

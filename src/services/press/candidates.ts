import type { Waypoint } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import { distanceNm } from '@/utils/geodesy';

const MOST_LANDMARKS = 6;
const MOST_OTHERS = 4;

// Each handicap is a share of the reach. A public runway 20 pt from a 32 pt fingertip still beats a
// private strip right under it, and an airport beats the VOR on its field.
const NAVAID_HANDICAP = 0.35;
const MINOR_FIELD_HANDICAP = 0.7;

/** Null for what is only offered: helipads, and the fixes that no VFR chart shows. */
function handicap({ kind, type, isPublic }: Waypoint): number | null {
  if (kind === 'fix' || type === 'heliport') return null;
  if (kind !== 'airport') return NAVAID_HANDICAP;
  return type === 'airport' && isPublic ? 0 : MINOR_FIELD_HANDICAP;
}

export interface Candidates {
  /** What the press most likely meant. Null is the exact point. */
  waypoint: Waypoint | null;
  candidates: Waypoint[];
}

/** `nearby` is nearest first, and may go beyond the reach within which a press snaps. */
export function rankCandidates(nearby: Waypoint[], place: LatLon, reachNm: number): Candidates {
  const landmarks: { waypoint: Waypoint; cost: number }[] = [];
  const others: Waypoint[] = [];
  for (const waypoint of nearby) {
    const extra = handicap(waypoint);
    const share = extra === null ? Infinity : distanceNm(place, waypoint) / reachNm;
    if (extra !== null && share <= 1) landmarks.push({ waypoint, cost: share + extra });
    else others.push(waypoint);
  }
  const best = landmarks
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MOST_LANDMARKS)
    .map(({ waypoint }) => waypoint);
  return { waypoint: best[0] ?? null, candidates: [...best, ...others.slice(0, MOST_OTHERS)] };
}

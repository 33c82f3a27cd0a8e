import { FIX_CHARTS } from '@/constants/fixCharts';
import type { Waypoint } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { ChartLayer } from '@/models/packages';
import type { Settings } from '@/models/settings';
import { distanceNm } from '@/utils/geodesy';

const MOST_LANDMARKS = 6;
const MOST_OTHERS = 4;

// Each handicap is a share of the reach. A public runway 20 pt from a 32 pt fingertip still beats a
// private strip right under it, and an airport beats the VOR on its field.
const NAVAID_HANDICAP = 0.35;
const MINOR_FIELD_HANDICAP = 0.7;
// An enroute chart is read for its fixes and navaids, so there an airport yields to them.
const ENROUTE_FIELD_HANDICAP = 0.35;

/** Null for what is only offered: helipads, and the fixes that the chart does not print. */
function handicap({ kind, type, isPublic }: Waypoint, layer: ChartLayer | null): number | null {
  const enroute = layer && FIX_CHARTS[layer];
  if (kind === 'fix') {
    if (!enroute) return null;
    // An older database does not say which are printed.
    return type === null ? ENROUTE_FIELD_HANDICAP : type.includes(enroute) ? 0 : null;
  }
  if (type === 'heliport' || (enroute && kind === 'visualWaypoint')) return null;
  if (kind !== 'airport') return enroute ? 0 : NAVAID_HANDICAP;
  if (type !== 'airport' || !isPublic) return MINOR_FIELD_HANDICAP;
  return enroute ? ENROUTE_FIELD_HANDICAP : 0;
}

/** With its airways on, the Aeronautical layer shows the low chart's fixes. */
export function snapLayer({ layer, showAirways }: Settings): ChartLayer {
  return layer !== 'aeronautical' ? layer : showAirways ? 'ifrLow' : 'sectional';
}

export interface Candidates {
  /** What the press most likely meant. Null is the exact point. */
  waypoint: Waypoint | null;
  candidates: Waypoint[];
}

/** `nearby` is nearest first, and may go beyond the reach within which a press snaps. */
export function rankCandidates(
  nearby: Waypoint[],
  place: LatLon,
  reachNm: number,
  layer: ChartLayer | null,
): Candidates {
  const landmarks: { waypoint: Waypoint; cost: number }[] = [];
  const others: Waypoint[] = [];
  for (const waypoint of nearby) {
    const extra = handicap(waypoint, layer);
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

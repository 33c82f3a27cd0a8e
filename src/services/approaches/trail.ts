import type { CodedFix, CodedLeg } from '@/models/approaches';
import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { initialBearing } from '@/utils/geodesy';
import { isSamePlace } from '@/utils/legs';
import type { Pose } from './curves';

/** Route points in the making. Bends gather until a point ends the leg that they belong to. */
export interface Trail {
  points: RoutePoint[];
  pose(): Pose;
  /** The fix at which the trail ends, if it ends at one. */
  fixHere(): RoutePoint | undefined;
  bend(places: LatLon[]): void;
  reach(fix: CodedFix, leg: CodedLeg, more?: Partial<RoutePoint>): void;
  /** Ends a leg that has no fix. */
  estimate(label: string, place: LatLon, leg: CodedLeg, more?: Partial<RoutePoint>): void;
}

/** The altitude coded at a missed approach point is that of the glide path there, and no minimum. */
export function limitsOf({ role, minFt, maxFt }: CodedLeg): RoutePoint['altitude'] {
  if (role === 'MAP' || (minFt ?? maxFt) === undefined) return undefined;
  return { minFt: minFt ?? null, maxFt: maxFt ?? null };
}

export function startTrail(start: LatLon): Trail {
  const points: RoutePoint[] = [];
  let bends: LatLon[] = [];
  let [before, place] = [start, start];

  function moveTo(next: LatLon): void {
    if (!isSamePlace(place, next)) before = place;
    place = next;
  }

  const reach: Trail['reach'] = ({ ident, lat, lon }, leg, more) => {
    points.push({
      lat,
      lon,
      label: ident,
      word: ident,
      waypoint: null,
      role: leg.role,
      altitude: limitsOf(leg),
      isFlyOver: leg.isFlyOver,
      waits: leg.role === 'MAP' || undefined,
      shape: bends.length > 0 ? bends : undefined,
      ...more,
    });
    bends = [];
    moveTo({ lat, lon });
  };

  return {
    points,
    reach,
    pose: () => ({ place, heading: initialBearing(place, before) + 180 }),
    fixHere: () => (bends.length > 0 || points.at(-1)?.isEstimate ? undefined : points.at(-1)),
    bend(places) {
      bends.push(...places);
      places.slice(-2).forEach(moveTo);
    },
    estimate: (ident, at, leg, more) =>
      reach({ ...at, ident }, leg, { role: undefined, isEstimate: true, ...more }),
  };
}

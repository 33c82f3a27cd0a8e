import { MINUTE_MS, SECOND_MS } from '@/constants/units';
import type { TrackPoint } from '@/models/flights';
import type { Position } from '@/models/position';
import { distanceNm } from '@/utils/geodesy';
import type { AirportService } from '../airports/airportService';

/** How long the signs of flight must last: longer than a car is on the high part of a bridge. */
export const PROOF_MS = 30 * SECOND_MS;
/** No runway or ramp is further than this from its airport's reference point. */
export const FIELD_NM = 3;

const ALOFT_FT = 300;
const FASTER_THAN_TRAFFIC_KT = 90;
const CLIMB_OUT = { feet: 500, withinMs: 3 * MINUTE_MS };
// A rougher fix may come from cell towers, with an altitude from long ago.
const ROUGHEST_M = 50;

/** Where the airplane, or the car, reached flying speed. */
export interface Run {
  start: TrackPoint;
  isFromField: boolean;
}

/** Whether this fix shows something that a car does not do. */
export function showsFlight(
  fix: Position,
  aboveGroundFt: number | null,
  { start, isFromField }: Run,
  now: number,
): boolean {
  if (fix.source === 'simulator') return true;
  if ((fix.accuracyM ?? 0) > ROUGHEST_M) return false;
  const isFast = (fix.groundSpeedKt ?? 0) >= FASTER_THAN_TRAFFIC_KT;
  if (aboveGroundFt !== null) return aboveGroundFt >= ALOFT_FT || (isFast && isFromField);
  const climbedFt = (fix.altitudeFtMsl ?? NaN) - (start.altitudeFt ?? NaN);
  return (
    isFast || (isFromField && climbedFt >= CLIMB_OUT.feet && now - start.at <= CLIMB_OUT.withinMs)
  );
}

/** How many points there are up to the longest stop after a landing, which is taken for parking. */
export function countToParking(track: TrackPoint[], landedAt: number): number {
  let longest = { count: track.length, ms: 0 };
  for (let count = 1; count < track.length; count++) {
    const ms = track[count].at - track[count - 1].at;
    if (track[count].at > landedAt && ms > longest.ms) longest = { count, ms };
  }
  return longest.count;
}

/** The field that a point is on, and not over. A runway comes before a hospital's pad beside it. */
export async function fieldAt(
  airports: Pick<AirportService, 'nearest'>,
  point: TrackPoint,
): Promise<string | null> {
  for (const kinds of [{}, { heliports: true, seaplaneBases: true }]) {
    // With no database a flight is still recorded, and has no names.
    const [field] = await airports.nearest(point, 1, kinds).catch(() => []);
    if (!field || distanceNm(field, point) > FIELD_NM) continue;
    const overFt = (point.altitudeFt ?? NaN) - (field.elevationFt ?? NaN);
    return overFt > CLIMB_OUT.feet ? null : field.ident;
  }
  return null;
}

import { FLYING_KT } from '@/constants/terrain';
import { HOUR_MS, MINUTE_MS, RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import { isTall, type Obstacle } from '@/models/obstacles';
import type { Position } from '@/models/position';
import { distanceNm, initialBearing } from '@/utils/geodesy';

const MARKED_WITHIN_FT = 200;
const LOOK_AHEAD_MS = MINUTE_MS;
const CORRIDOR_NM = 1;

export interface ObstacleAhead {
  obstacle: Obstacle;
  distanceNm: number;
  topAboveFt: number;
}

/** In whole feet, as the strip shows it, so that a conversion from metres cannot tip an edge. */
const topAbove = ({ mslFt }: Obstacle, altitudeFt: number): number =>
  mslFt - Math.round(altitudeFt);

export function isMarked(obstacle: Obstacle, altitudeFt: number): boolean {
  return isTall(obstacle) && Math.abs(topAbove(obstacle, altitudeFt)) <= MARKED_WITHIN_FT;
}

const lookAheadNm = ({ groundSpeedKt }: Position): number =>
  ((groundSpeedKt ?? 0) * LOOK_AHEAD_MS) / HOUR_MS;

export const cautionReachNm = (fix: Position): number => lookAheadNm(fix) + CORRIDOR_NM;

/** The nearest tall obstacle that rises above the aircraft within a mile of its next minute. */
export function obstacleAhead(nearby: Obstacle[], fix: Position): ObstacleAhead | null {
  const { altitudeFtMsl, trackDeg, groundSpeedKt } = fix;
  if (altitudeFtMsl === null || trackDeg === null || (groundSpeedKt ?? 0) < FLYING_KT) return null;
  let nearest: ObstacleAhead | null = null;
  for (const obstacle of nearby) {
    const topAboveFt = topAbove(obstacle, altitudeFtMsl);
    if (!isTall(obstacle) || topAboveFt <= 0) continue;
    const rangeNm = distanceNm(fix, obstacle);
    const offTrack = (initialBearing(fix, obstacle) - trackDeg) * RAD;
    const aheadNm = rangeNm * Math.cos(offTrack);
    const missNm = Math.hypot(
      rangeNm * Math.sin(offTrack),
      Math.max(0, aheadNm - lookAheadNm(fix)),
    );
    if (aheadNm >= 0 && missNm <= CORRIDOR_NM && rangeNm < (nearest?.distanceNm ?? Infinity)) {
      nearest = { obstacle, distanceNm: rangeNm, topAboveFt };
    }
  }
  return nearest;
}

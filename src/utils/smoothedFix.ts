import { FIX_LIFETIME_MS, TRACK_UP_MIN_KT } from '@/constants/thresholds';
import { HOUR_MS, METRES_PER_NM, MINUTE_MS } from '@/constants/units';
import type { GroundProjection, Point } from '@/models/geo';
import type { Position } from '@/models/position';
import { trueDeg, wrap180 } from './angles';
import { planeDirection } from './planeDirection';

// A late fix is bridged for this long. After that the airplane waits where it is.
const MAX_COAST_MS = 1500;
const BLEND_MS = 600;

/** Where the airplane is drawn. Its angle is clockwise from the plane's top; null is unknown. */
export interface Pose extends Point {
  angleDeg: number | null;
  /** In plane units: the accuracy circle's radius, and a minute of flight. 0 draws neither. */
  accuracy: number;
  minuteReach: number;
  /** The next fix is overdue. The drawing side tells for itself, since JavaScript may be stuck. */
  isOverdue: boolean;
}

/** A fix on the plane, with its velocity in plane units per millisecond. */
export interface PlaneFix extends Omit<Pose, 'isOverdue'> {
  velocity: Point;
}

/** The airplane carried on from its last fix, while the jump that the fix made fades out. */
export interface SmoothedFix {
  fix: PlaneFix;
  ageMs: number;
  jump: { x: number; y: number; angleDeg: number };
}

export function toPlaneFix(ground: GroundProjection, position: Position): PlaneFix {
  const { trackDeg, accuracyM } = position;
  const speedKt = trackDeg === null ? 0 : (position.groundSpeedKt ?? 0);
  const { perNm, unitsPerNm, angleDeg } = planeDirection(ground, position, trackDeg ?? trueDeg(0));
  const nmPerMs = speedKt / HOUR_MS;
  return {
    ...ground.toPlane(position),
    angleDeg: trackDeg === null ? null : angleDeg,
    accuracy: ((accuracyM ?? 0) / METRES_PER_NM) * unitsPerNm,
    minuteReach: speedKt >= TRACK_UP_MIN_KT ? nmPerMs * MINUTE_MS * unitsPerNm : 0,
    velocity: { x: perNm.x * nmPerMs, y: perNm.y * nmPerMs },
  };
}

export function smoothedPose({ fix, ageMs, jump }: SmoothedFix): Pose {
  'worklet';
  const coastMs = Math.min(ageMs, MAX_COAST_MS);
  const share = Math.max(0, 1 - ageMs / BLEND_MS);
  return {
    x: fix.x + fix.velocity.x * coastMs + jump.x * share,
    y: fix.y + fix.velocity.y * coastMs + jump.y * share,
    angleDeg: fix.angleDeg === null ? null : fix.angleDeg + jump.angleDeg * share,
    accuracy: fix.accuracy,
    minuteReach: fix.minuteReach,
    isOverdue: ageMs >= FIX_LIFETIME_MS,
  };
}

/** False once the pose will change no more. */
export function isSmoothing({ ageMs }: SmoothedFix): boolean {
  'worklet';
  return ageMs < FIX_LIFETIME_MS;
}

export function smoothTo(previous: SmoothedFix | null, fix: PlaneFix): SmoothedFix {
  'worklet';
  const from = previous ? smoothedPose(previous) : fix;
  const x = from.x - fix.x;
  const y = from.y - fix.y;
  const angleDeg =
    from.angleDeg === null || fix.angleDeg === null ? 0 : wrap180(from.angleDeg - fix.angleDeg);
  // Sliding across more than flight explains would draw the airplane where it never was.
  const isFlight = Math.hypot(x, y) <= Math.hypot(fix.velocity.x, fix.velocity.y) * MAX_COAST_MS;
  return { fix, ageMs: 0, jump: isFlight ? { x, y, angleDeg } : { x: 0, y: 0, angleDeg: 0 } };
}

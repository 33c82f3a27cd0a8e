import { FEET_PER_NM, RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { AirportDetails, Runway } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import { clamp } from '@/utils/clamp';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { trackFrame, type TrackFrame } from '@/utils/trackFrame';
import { usableRunways } from '@/utils/usableRunways';

export interface SurveyedRunway {
  runway: Runway;
  ends: [LatLon, LatLon];
  /** Measures from the runway's first end, as do the heading and the length. */
  frame: TrackFrame;
  headingDeg: number;
  lengthFt: number;
}

export interface Taxi extends LatLon {
  trackDeg: number;
  speedKt: number;
}

export type RunwayEncounter =
  | { stage: 'approaching'; endId: string }
  | { stage: 'linedUp'; endId: string; remainingFt: number };

const NARROW_FT = 60;
const LINED_UP_DEG = 20;
const LEAD = { seconds: 5, leastFt: 50 };
// An entrance at the very end may aim a little past it.
const PAST_END_FT = 120;
// A track that meets the runway at less than about 25° runs alongside it.
const MOST_SLANT = 2.4;

/** Where the hold line usually is, from the centerline. */
const holdLineFt = (widthFt: number): number => (widthFt >= 150 ? 250 : widthFt >= 75 ? 200 : 125);

export function surveyedRunways(field: AirportDetails): SurveyedRunway[] {
  if (field.type !== 'airport') return [];
  return usableRunways(field).flatMap((runway): SurveyedRunway[] => {
    const [first, second] = runway.ends.map(({ surveyed }) => surveyed);
    if (!first || !second) return [];
    const lengthFt = distanceNm(first, second) * FEET_PER_NM;
    const headingDeg = initialBearing(first, second);
    const frame = trackFrame(first, headingDeg);
    return lengthFt > 0 ? [{ runway, ends: [first, second], frame, headingDeg, lengthFt }] : [];
  });
}

/** Null while the airplane is clear of the runway, crossing it, leaving it or alongside it. */
export function encounterWith(surveyed: SurveyedRunway, taxi: Taxi): RunwayEncounter | null {
  const { runway, frame, headingDeg, lengthFt } = surveyed;
  const widthFt = runway.widthFt ?? NARROW_FT;
  const { aheadNm, rightNm } = frame(taxi.lat, taxi.lon);
  const [alongFt, rightFt] = [aheadNm * FEET_PER_NM, rightNm * FEET_PER_NM];
  const pastEndFt = alongFt - clamp(alongFt, 0, lengthFt);
  const turn = (taxi.trackDeg - headingDeg) * RAD;
  const [onward, rightward] = [Math.cos(turn), Math.sin(turn)];

  if (pastEndFt === 0 && Math.abs(rightFt) <= widthFt / 2) {
    if (Math.abs(onward) < Math.cos(LINED_UP_DEG * RAD)) return null;
    const remainingFt = onward > 0 ? lengthFt - alongFt : alongFt;
    return { stage: 'linedUp', endId: runway.ends[onward > 0 ? 0 : 1].id, remainingFt };
  }

  const gapFt = Math.hypot(pastEndFt, rightFt);
  const closing = -(onward * pastEndFt + rightward * rightFt) / gapFt;
  const leadFt = (closing * taxi.speedKt * FEET_PER_NM * LEAD.seconds) / 3600;
  if (closing < 1 / MOST_SLANT || gapFt > holdLineFt(widthFt) + Math.max(LEAD.leastFt, leadFt)) {
    return null;
  }
  const meetsAlongFt = alongFt - (onward * rightFt) / rightward;
  const meetsSide =
    rightFt * rightward < 0 && Math.abs(meetsAlongFt - lengthFt / 2) <= lengthFt / 2 + PAST_END_FT;
  const meetsEnd =
    pastEndFt * onward < 0 && Math.abs(rightFt - (rightward * pastEndFt) / onward) <= widthFt;
  const endId = runway.ends[alongFt < lengthFt / 2 ? 0 : 1].id;
  return meetsSide || meetsEnd ? { stage: 'approaching', endId } : null;
}

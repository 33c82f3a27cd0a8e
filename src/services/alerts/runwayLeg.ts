import { METRES_PER_FOOT, METRES_PER_NM } from '@/constants/units';
import type { AirportDetails } from '@/models/airports';
import type { Position } from '@/models/position';
import { wrap180 } from '@/utils/angles';
import { nmPerSecond } from '@/utils/deadReckoning';
import { runwayHeading } from '@/utils/runwayHeading';
import { trackFrame, type TrackFrame } from '@/utils/trackFrame';

/** A part of a flight in which the ground is near on purpose. The closest to a runway is first. */
const LEG_NAMES = ['pattern', 'final', 'climbOut', 'arrival'] as const;

export interface RunwayLeg {
  name: (typeof LEG_NAMES)[number];
  fieldFt: number;
  /** To the nearest part of the runway. */
  runwayNm: number;
}

export interface Strip {
  /** Measures from the runway's middle. */
  frame: TrackFrame;
  headingDeg: number | null;
  lengthFt: number;
  fieldFt: number;
}

const ON_THE_FIELD_NM = 0.5;
const PATTERN = { withinNm: 2, belowFt: 1600 };
export const LEG_REACH_NM = 6;
// About 2° and 7°, either side of the usual 3°.
const SLOPE_FT_PER_NM = { least: 200, most: 750 };
const GPS_ERROR_FT = 200;
const CENTERLINE = { offDeg: 25, asideNm: 0.3, splay: 0.1 };
const CLIMB_FPM = { level: 150, dive: 1500 };
// Short strips are everywhere, and must not quiet the alerts of an airplane that cruises over them.
const fastestKt = ({ lengthFt }: Strip): number => (lengthFt < 4000 ? 125 : 180);

export function stripsOf(field: AirportDetails, variationEastDeg: number): Strip[] {
  const { elevationFt: fieldFt, runways } = field;
  if (fieldFt === null) return [];
  return (runways.length > 0 ? runways : [{ ends: [], lengthFt: 0 }]).map(({ ends, lengthFt }) => {
    const headingDeg = runwayHeading(ends, 0, variationEastDeg);
    const [one, other] = ends.map(({ surveyed }) => surveyed);
    const middle =
      one && other ? { lat: (one.lat + other.lat) / 2, lon: (one.lon + other.lon) / 2 } : field;
    return {
      frame: trackFrame(middle, headingDeg ?? 0),
      headingDeg,
      lengthFt: headingDeg === null ? 0 : (lengthFt ?? 0),
      fieldFt,
    };
  });
}

function legAt(strip: Strip, fix: Position, climbFpm: number): RunwayLeg | null {
  const { altitudeFtMsl, trackDeg, groundSpeedKt } = fix;
  if (altitudeFtMsl === null || (groundSpeedKt ?? 0) > fastestKt(strip)) return null;
  const { fieldFt, headingDeg, lengthFt } = strip;
  const { aheadNm, rightNm } = strip.frame(fix.lat, fix.lon);
  const pastEndNm = Math.abs(aheadNm) - (lengthFt * METRES_PER_FOOT) / METRES_PER_NM / 2;
  const runwayNm = Math.hypot(Math.max(0, pastEndNm), rightNm);
  if (runwayNm > LEG_REACH_NM) return null;

  const heightFt = altitudeFtMsl - fieldFt;
  const isTooLow = heightFt < runwayNm * SLOPE_FT_PER_NM.least - GPS_ERROR_FT;
  if (runwayNm > ON_THE_FIELD_NM && (isTooLow || climbFpm < -CLIMB_FPM.dive)) return null;
  if (runwayNm <= PATTERN.withinNm && heightFt <= PATTERN.belowFt) {
    return { name: 'pattern', fieldFt, runwayNm };
  }

  const isDescending = climbFpm < -CLIMB_FPM.level;
  const isInLine = Math.abs(rightNm) <= CENTERLINE.asideNm + CENTERLINE.splay * pastEndNm;
  if (isInLine && headingDeg !== null && trackDeg !== null) {
    const offOutboundDeg = Math.abs(wrap180(trackDeg - headingDeg + (aheadNm > 0 ? 0 : 180)));
    const isInbound = offOutboundDeg >= 180 - CENTERLINE.offDeg;
    if (isInbound && isDescending && heightFt <= runwayNm * SLOPE_FT_PER_NM.most) {
      return { name: 'final', fieldFt, runwayNm };
    }
    if (offOutboundDeg <= CENTERLINE.offDeg && climbFpm > CLIMB_FPM.level) {
      return { name: 'climbOut', fieldFt, runwayNm };
    }
  }
  return isDescending ? { name: 'arrival', fieldFt, runwayNm } : null;
}

const closeness = ({ name, runwayNm }: RunwayLeg): number =>
  LEG_NAMES.indexOf(name) * LEG_REACH_NM + runwayNm;

export function runwayLeg(strips: Strip[], fix: Position, climbFpm: number): RunwayLeg | null {
  let closest: RunwayLeg | null = null;
  for (const strip of strips) {
    const leg = legAt(strip, fix, climbFpm);
    if (leg && (!closest || closeness(leg) < closeness(closest))) closest = leg;
  }
  return closest;
}

// In the pattern a turn is never far off, and least of all on the way down.
const LOOK_AHEAD_S = { usual: 60, climbingInPattern: 20, inPattern: 10 };

/** How long the airplane can be expected to hold its track. A final ends at the runway. */
export function lookAheadS(flight: Position & { leg: RunwayLeg | null; climbFpm: number }): number {
  const { leg, climbFpm } = flight;
  if (leg?.name === 'pattern') {
    return climbFpm > CLIMB_FPM.level ? LOOK_AHEAD_S.climbingInPattern : LOOK_AHEAD_S.inPattern;
  }
  const toRunwayS = leg?.name === 'final' ? leg.runwayNm / nmPerSecond(flight) : Infinity;
  return Math.min(LOOK_AHEAD_S.usual, toRunwayS);
}

/** Whether the usual room round the airplane is given up, so that only what it would hit counts. */
export const isCloseOnPurpose = (leg: RunwayLeg | null): leg is RunwayLeg =>
  leg !== null && leg.name !== 'arrival';

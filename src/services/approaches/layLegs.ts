import type { CodedLeg, LegType } from '@/models/approaches';
import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { clamp } from '@/utils/clamp';
import { crossTrackNm, distanceNm } from '@/utils/geodesy';
import { alongToGoNm, offLegNm } from '@/utils/legs';
import {
  arc,
  firstCrossing,
  NM_PER_MINUTE,
  outboundOf,
  placeFrom,
  procedureTurn,
  racetrack,
  turnToHeading,
  turnToPlace,
  type Pose,
} from './curves';
import { limitsOf, startTrail, type Trail } from './trail';

const CLIMB = { ftPerNm: 400, leastNm: 1, mostNm: 8 };
/** A fix this near a course, or 3° from it, is on it. */
const ON_COURSE = { nm: 0.3, perNm: 0.05 };
/** How far a procedure turn is drawn outbound, and how much further its loop reaches. */
const REVERSAL = { outboundNm: 3, loopNm: 2.5 };
const SHARPEST_CORNER_DEG = 120;
const OPEN_HEADING_NM = 5;
/** A beacon and the fix over it have two names and two surveys. */
export const SAME_FIX_NM = 0.3;

/** The database holds no leg that lacks a field which its type is laid with. */
type Leg = Required<CodedLeg>;
type Lay = (trail: Trail, leg: Leg, around: { before: CodedLeg[]; after: CodedLeg[] }) => void;

/** A place on the course that leads to a fix. */
const leadIn = (fix: LatLon, course: number): LatLon => placeFrom(fix, course + 180, 10);

function startAt(trail: Trail, leg: Leg): void {
  if (trail.fixHere()?.label !== leg.fix.ident) trail.reach(leg.fix, leg);
}

function overfly(trail: Trail, leg: Leg): void {
  startAt(trail, leg);
  const point = trail.points[trail.points.length - 1];
  point.isFlyOver = true;
  point.role ??= leg.role;
}

function takeHeading(trail: Trail, { course, turn }: Leg): Pose {
  trail.bend(turnToHeading(trail.pose(), course, turn));
  return { place: trail.pose().place, heading: course };
}

/** A leg with no fix needs no point of its own, unless that would lose its altitude. */
function endUnnamed(trail: Trail, place: LatLon, leg: CodedLeg, next?: CodedLeg): void {
  const addsLimit = limitsOf(leg) && (leg.minFt !== next?.minFt || leg.maxFt !== next?.maxFt);
  if (addsLimit || !next) trail.estimate('Intercept', place, leg);
  else if (!next.fix || offLegNm(trail.pose().place, next.fix, place) > ON_COURSE.nm)
    trail.bend([place]);
}

const initialFix: Lay = (trail, leg, { before, after }) => {
  const point = trail.fixHere();
  if (point && distanceNm(point, leg.fix) <= SAME_FIX_NM) {
    // The transition has arrived here, and its own altitude holds up to the fix.
    point.role = leg.role ?? point.role;
    point.altitude ??= limitsOf(leg);
    return;
  }
  const next = after.at(0)?.fix ?? leg.fix;
  const isJoinedBeyond =
    ['CI', 'VI'].includes(before.at(-1)?.type ?? '') &&
    distanceNm(trail.pose().place, next) < distanceNm(leg.fix, next);
  if (!isJoinedBeyond || leg.role === 'FAF') trail.reach(leg.fix, leg);
};

const courseToFix: Lay = (trail, leg) => {
  const { fix, course, turn } = leg;
  const pose = trail.pose();
  const offNm = Math.abs(crossTrackNm(leadIn(fix, course), fix, pose.place));
  const toGoNm = alongToGoNm(leadIn(fix, course), fix, pose.place);
  const isOnCourse = toGoNm > 0 && offNm <= Math.max(ON_COURSE.nm, ON_COURSE.perNm * toGoNm);
  if (!isOnCourse) {
    // At 45°, which the procedure leaves to the pilot.
    const join = placeFrom(
      fix,
      course + 180,
      Math.max(toGoNm - offNm - 1, Math.abs(toGoNm) / 3, 1),
    );
    trail.bend([...turnToPlace(pose, join, turn), join]);
  } else if (
    trail.points.length > 1 &&
    Math.abs(wrap180(course - pose.heading)) > SHARPEST_CORNER_DEG
  ) {
    trail.bend(turnToPlace(pose, fix, turn));
  }
  trail.reach(fix, leg);
};

const directToFix: Lay = (trail, leg) => {
  trail.bend(turnToPlace(trail.pose(), leg.fix, leg.turn));
  trail.reach(leg.fix, leg, { path: 'direct' });
};

const arcToFix: Lay = (trail, leg) => {
  trail.bend(arc(leg.centre, trail.pose().place, leg.fix, leg.turn));
  trail.reach(leg.fix, leg, { path: 'arc' });
};

const hold: Lay = (trail, leg) => {
  overfly(trail, leg);
  const { nm, minutes = 1 }: CodedLeg = leg;
  trail.bend(racetrack(leg.fix, leg.course, leg.turn, nm ?? minutes * NM_PER_MINUTE));
  trail.reach(leg.fix, leg, { path: 'hold', role: undefined });
};

const reversal: Lay = (trail, leg, { after }) => {
  overfly(trail, leg);
  const { fix, course, turn, nm } = leg;
  const inbound = outboundOf(course, turn) + 180;
  const nextFixNm = alongToGoNm(leadIn(fix, inbound), fix, after.at(0)?.fix ?? fix);
  const outboundNm = Math.max(clamp(nm - REVERSAL.loopNm, 1, REVERSAL.outboundNm), nextFixNm - 1);
  const places = procedureTurn(fix, course, turn, outboundNm);
  trail.bend(places.slice(0, -1));
  trail.estimate('Proc turn', places[places.length - 1], leg, { path: 'procedureTurn' });
};

const courseFromFix: Lay = (trail, leg, { after }) => {
  startAt(trail, leg);
  endUnnamed(trail, placeFrom(leg.fix, leg.course, leg.nm), leg, after.at(0));
};

const climb: Lay = (trail, leg, { before }) => {
  const { place, heading } = takeHeading(trail, leg);
  const gainFt = leg.minFt - (before.at(-1)?.minFt ?? leg.minFt);
  const nm = clamp(gainFt / CLIMB.ftPerNm, CLIMB.leastNm, CLIMB.mostNm);
  trail.estimate('Climb', placeFrom(place, heading, nm), leg, { endsAtAltitudeFt: leg.minFt });
};

const until =
  (name: (leg: Leg) => string, measure: (leg: Leg, place: LatLon) => number): Lay =>
  (trail, leg) => {
    const pose = takeHeading(trail, leg);
    const end = firstCrossing(pose, (place) => measure(leg, place));
    trail.estimate(name(leg), end ?? placeFrom(pose.place, pose.heading, 1), leg, {
      isFlyOver: true,
    });
  };

const toDistance = until(
  ({ nm }) => `${nm} DME`,
  ({ centre, nm }, place) => distanceNm(centre, place) - nm,
);

const toRadial = until(
  ({ centre }) => `${centre.ident} radial`,
  ({ centre, radial }, place) => crossTrackNm(leadIn(centre, radial), centre, place),
);

const intercept: Lay = (trail, leg, { before, after }) => {
  // A transition's first fix is crossed from any direction, so there is no turn to draw.
  const pose =
    before.length > 1 ? takeHeading(trail, leg) : { ...trail.pose(), heading: leg.course };
  const { type, fix, course, centre } = after.find((next) => next.type !== 'IF') ?? {};
  if (!fix) return;
  const from = course === undefined ? (after[0].fix ?? pose.place) : leadIn(fix, course);
  const end = firstCrossing(pose, (place) =>
    centre ? distanceNm(centre, place) - distanceNm(centre, fix) : crossTrackNm(from, fix, place),
  );
  const isShortOfFix = end && (type !== 'CF' || alongToGoNm(from, fix, end) > 0);
  if (isShortOfFix) endUnnamed(trail, end, leg, after[0]);
};

const openHeading: Lay = (trail, leg) => {
  const { place, heading } = takeHeading(trail, leg);
  trail.estimate('Vectors', placeFrom(place, heading, OPEN_HEADING_NM), leg);
};

const LAYS: Record<LegType, Lay> = {
  IF: initialFix,
  TF: startAt,
  CF: courseToFix,
  DF: directToFix,
  AF: arcToFix,
  RF: arcToFix,
  HF: hold,
  HM: hold,
  PI: reversal,
  FC: courseFromFix,
  CA: climb,
  FA: climb,
  VA: climb,
  CD: toDistance,
  VD: toDistance,
  VR: toRadial,
  CI: intercept,
  VI: intercept,
  VM: openHeading,
};

/** Turns coded legs, the first of which has a fix, into the points of a route. */
export function layLegs(legs: CodedLeg[]): RoutePoint[] {
  const trail = startTrail((legs[0] as Leg).fix);
  legs.forEach((leg, index) =>
    LAYS[leg.type](trail, leg as Leg, {
      before: legs.slice(0, index),
      after: legs.slice(index + 1),
    }),
  );
  return trail.points;
}

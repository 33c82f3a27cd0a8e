import type { Turn } from '@/models/approaches';
import type { LatLon } from '@/models/geo';
import { trueDeg, wrap180, wrap360 } from '@/utils/angles';
import { destination, distanceNm, initialBearing } from '@/utils/geodesy';

/** Turns and timed legs are drawn for 120 knots, at the standard rate, with no wind. */
export const NM_PER_MINUTE = 2;
const TURN_RADIUS_NM = NM_PER_MINUTE / Math.PI;
/** A straight piece strays no further than this from the curve that it stands for. */
const CHORD_ERROR_NM = 0.01;
/** A smaller change of direction is drawn as a corner. */
const SLIGHT_TURN_DEG = 25;
const SEARCH = { stepNm: 0.5, limitNm: 40 };

/** A place, and the true direction of flight there. */
export interface Pose {
  place: LatLon;
  heading: number;
}

const signOf = (turn: Turn): number => (turn === 'R' ? 1 : -1);

export const placeFrom = (place: LatLon, heading: number, nm: number): LatLon =>
  destination(place, trueDeg(heading), nm);

/** Without its start. The radius changes evenly, since a published arc's ends differ a little. */
function curve(centre: LatLon, start: LatLon, sweepDeg: number, endRadiusNm: number): LatLon[] {
  const [radiusNm, startDeg] = [distanceNm(centre, start), initialBearing(centre, start)];
  const stepDeg = (Math.sqrt((8 * CHORD_ERROR_NM) / endRadiusNm) * 180) / Math.PI;
  const steps = Math.ceil(Math.abs(sweepDeg) / stepDeg);
  return Array.from({ length: steps }, (_, step) => {
    const share = (step + 1) / steps;
    return placeFrom(
      centre,
      startDeg + share * sweepDeg,
      radiusNm + share * (endRadiusNm - radiusNm),
    );
  });
}

const sweep = (fromDeg: number, toDeg: number, turn: Turn): number =>
  signOf(turn) * wrap360(signOf(turn) * (toDeg - fromDeg));

/** The bends between an arc's two ends. */
export function arc(centre: LatLon, from: LatLon, to: LatLon, turn: Turn): LatLon[] {
  const sweepDeg = sweep(initialBearing(centre, from), initialBearing(centre, to), turn);
  return curve(centre, from, sweepDeg, distanceNm(centre, to)).slice(0, -1);
}

const turnCentre = ({ place, heading }: Pose, turn: Turn): LatLon =>
  placeFrom(place, heading + 90 * signOf(turn), TURN_RADIUS_NM);

const shorterTurn = (fromDeg: number, toDeg: number): Turn =>
  wrap180(toDeg - fromDeg) < 0 ? 'L' : 'R';

const isSlight = (fromDeg: number, toDeg: number): boolean =>
  Math.abs(wrap180(toDeg - fromDeg)) < SLIGHT_TURN_DEG;

export function turnToHeading(
  pose: Pose,
  heading: number,
  turn = shorterTurn(pose.heading, heading),
): LatLon[] {
  if (isSlight(pose.heading, heading)) return [];
  return curve(
    turnCentre(pose, turn),
    pose.place,
    sweep(pose.heading, heading, turn),
    TURN_RADIUS_NM,
  );
}

export function turnToPlace(pose: Pose, target: LatLon, wanted?: Turn): LatLon[] {
  const bearing = initialBearing(pose.place, target);
  if (isSlight(pose.heading, bearing)) return [];
  const turn = wanted ?? shorterTurn(pose.heading, bearing);
  const centre = turnCentre(pose, turn);
  const awayNm = distanceNm(centre, target);
  if (awayNm < 1.2 * TURN_RADIUS_NM) {
    // No turn reaches a place within its own circle.
    const place = placeFrom(pose.place, pose.heading, TURN_RADIUS_NM);
    return [place, ...turnToPlace({ ...pose, place }, target, turn)];
  }
  const tangentDeg = (Math.asin(TURN_RADIUS_NM / awayNm) * 180) / Math.PI;
  return turnToHeading(pose, initialBearing(centre, target) + signOf(turn) * tangentDeg, turn);
}

/** One circuit from the fix, up to where the inbound leg starts. */
export function racetrack(fix: LatLon, inbound: number, turn: Turn, legNm: number): LatLon[] {
  const first = turnToHeading({ place: fix, heading: inbound }, inbound + 180, turn);
  const place = placeFrom(first[first.length - 1], inbound + 180, legNm);
  return [...first, place, ...turnToHeading({ place, heading: inbound + 180 }, inbound, turn)];
}

/** The outbound course of a procedure turn whose 45° leg is on `heading`. */
export const outboundOf = (heading: number, turn: Turn): number => heading + 45 * signOf(turn);

/** A 45° and 180° reversal, which leaves the course `outboundNm` from the fix and ends back on it. */
export function procedureTurn(
  fix: LatLon,
  heading: number,
  turn: Turn,
  outboundNm: number,
): LatLon[] {
  const onCourse = (nm: number): LatLon => placeFrom(fix, outboundOf(heading, turn), nm);
  const place = placeFrom(onCourse(outboundNm), heading, NM_PER_MINUTE);
  return [
    onCourse(outboundNm),
    place,
    ...turnToHeading({ place, heading }, heading + 180, turn),
    onCourse(outboundNm + 2 * Math.SQRT2 * TURN_RADIUS_NM),
  ];
}

/** The first place straight ahead at which a measure changes its sign. */
export function firstCrossing(
  { place, heading }: Pose,
  measure: (place: LatLon) => number,
): LatLon | null {
  let before = measure(place);
  for (let nm = SEARCH.stepNm; nm <= SEARCH.limitNm; nm += SEARCH.stepNm) {
    const value = measure(placeFrom(place, heading, nm));
    if (value > 0 !== before > 0) {
      return placeFrom(place, heading, nm - (SEARCH.stepNm * value) / (value - before));
    }
    before = value;
  }
  return null;
}

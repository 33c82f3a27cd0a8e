import type { ApproachLegs, CodedLeg, LegType } from '@/models/approaches';
import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { offLegNm, pathLengthNm } from '@/utils/legs';
import {
  finalCourse,
  fixesOf,
  legsToMissedPoint,
  transitionPoints,
  vectorPoints,
} from './approachPoints';

/** A way onto an approach: a transition, or vectors to final. */
export interface Entry {
  /** Unique within the approach. Two transitions from one fix are PAE1 and PAE2. */
  id: string;
  title: string;
  /** What is flown up to the final approach fix: "Then ISOGE, hold, TOGAE". */
  detail: string;
  /** Null for vectors. */
  start: LatLon | null;
  points(): RoutePoint[];
}

const REVERSALS: Partial<Record<LegType, string>> = { HF: 'hold', PI: 'procedure turn' };
/** What a course reversal adds to the way, and what a first turn too sharp to be cleared for counts as. */
const REVERSAL_NM = 6;
const SHARP_TURN_NM = 20;
/** An airplane this near the final course is already being led onto it. */
const VECTORED_NM = 3;

// NASR and the CIFP may round one fix differently.
const startsAt = (place: LatLon, start: LatLon | null): boolean =>
  start !== null && distanceNm(place, start) < 0.1;

function describe(legs: CodedLeg[]): string {
  const words = legs
    .slice(0, legs.findIndex(({ role }) => role === 'FAF') + 1)
    .flatMap(({ type, fix }) => [type === 'AF' && 'arc', fix?.ident, REVERSALS[type]]);
  const [, ...onward] = new Set(words.filter(Boolean));
  return onward.length > 0 ? `Then ${onward.join(', ')}` : 'The final approach fix';
}

function lengthNm(legs: CodedLeg[], from: LatLon): number {
  const fixes = fixesOf(legs);
  const [start] = fixes;
  if (startsAt(from, start)) return 0;
  const second = fixes.find(({ ident }) => ident !== start.ident) ?? start;
  const turnDeg = wrap180(initialBearing(start, second) - initialBearing(from, start));
  const isSharp = Math.abs(turnDeg) > 90 && !REVERSALS[legs[0].type];
  const reverses = legs.some(({ type }) => REVERSALS[type]);
  return (
    pathLengthNm([from, ...fixes]) + (reverses ? REVERSAL_NM : 0) + (isSharp ? SHARP_TURN_NM : 0)
  );
}

/**
 * The transitions as coded, and the final from its first fix where none of them offers just that.
 * A hold there is coded as always flown, though most arrivals are cleared straight in.
 */
function waysIn({ transitions, final }: ApproachLegs): ApproachLegs['transitions'] {
  const [{ fix, role }] = final;
  const holdsThere = transitions.some(
    ({ legs }) => legs.at(-1)?.type === 'HF' && legs.at(-1)?.fix?.ident === fix?.ident,
  );
  const isOffered = transitions.length === 0 || (holdsThere && role !== 'FAF');
  return isOffered ? [...transitions, { name: 'STRAIGHT', legs: [] }] : transitions;
}

/**
 * The likeliest first, for an airplane that comes from a place: one that starts there, else the
 * shortest. Vectors come second, or first when it is near the final course or nowhere known.
 */
export function entriesOf(approach: ApproachLegs, from: LatLon | null): Entry[] {
  const entries = waysIn(approach)
    .map(({ name, legs }) => {
      const whole = legsToMissedPoint(legs, approach.final);
      const [start] = fixesOf(whole);
      const entry: Entry = {
        id: name,
        title: legs.length > 0 ? start.ident : `${start.ident}, straight in`,
        detail:
          describe(whole) +
          (legs.length === 0 && approach.transitions.length > 0
            ? '. No hold: only if cleared, or NoPT'
            : ''),
        start,
        points: () => transitionPoints(legs, approach),
      };
      return { entry, nm: from ? lengthNm(whole, from) : 0 };
    })
    .sort((a, b) => a.nm - b.nm)
    .map(({ entry }) => entry);

  const course = finalCourse(approach.final);
  if (!course) return entries;
  const isVectored =
    !from ||
    (offLegNm(course.start, course.faf, from) <= VECTORED_NM && !startsAt(from, entries[0].start));
  entries.splice(isVectored ? 0 : 1, 0, {
    id: 'VECTORS',
    title: 'Vectors to final',
    detail: `The final course to ${course.faf.ident}`,
    start: null,
    points: () => vectorPoints(course, approach),
  });
  return entries;
}

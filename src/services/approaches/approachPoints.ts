import type { ApproachLegs, CodedFix, CodedLeg } from '@/models/approaches';
import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { crossTrackNm, distanceNm, initialBearing } from '@/utils/geodesy';
import { offLegNm } from '@/utils/legs';
import { placeFrom } from './curves';
import { layLegs, SAME_FIX_NM } from './layLegs';

/** How far the final course is drawn beyond its first fix, for vectors. */
const EXTENSION_NM = 8;
const IN_LINE_NM = 0.2;

export const fixesOf = (legs: CodedLeg[]): CodedFix[] => legs.flatMap(({ fix }) => fix ?? []);

const fafIndex = (final: CodedLeg[]): number => final.findIndex(({ role }) => role === 'FAF');

/** Every leg of a final runs from fix to fix, whatever its coded course rounds to. */
const finalFrom = (final: CodedLeg[], first: number): CodedLeg[] =>
  final.slice(first).map((leg, index) => ({
    ...leg,
    type: index === 0 ? 'IF' : leg.type === 'CF' ? 'TF' : leg.type,
  }));

/** The first fix of the final that a transition has not already passed. */
function joiningIndex({ type, fix, nm = 0 }: CodedLeg, final: CodedLeg[]): number {
  if (!fix) return 0;
  const fixes = fixesOf(final).slice(0, fafIndex(final) + 1);
  const gapsNm = fixes.map((other) => distanceNm(fix, other));
  const indexes = [
    fixes.findIndex(({ ident }) => ident === fix.ident),
    fixes.findIndex((to, index) => offLegNm(fixes[index - 1] ?? to, to, fix) <= SAME_FIX_NM),
    // A procedure turn from a navaid on the field comes back inside its limit.
    type === 'PI' ? gapsNm.findIndex((gapNm) => gapNm < nm - 1) : -1,
    // A hold over a beacon beside the final leads to the fix that is nearest.
    type === 'HF' ? gapsNm.indexOf(Math.min(...gapsNm)) : -1,
  ];
  return indexes.find((index) => index >= 0) ?? 0;
}

export function legsToMissedPoint(transition: CodedLeg[], final: CodedLeg[]): CodedLeg[] {
  const last = transition.at(-1);
  return [...transition, ...finalFrom(final, last ? joiningIndex(last, final) : 0)];
}

export const transitionPoints = (
  transition: CodedLeg[],
  { final, missed }: ApproachLegs,
): RoutePoint[] => layLegs([...legsToMissedPoint(transition, final), ...missed]);

/** The straight course into the final approach fix. Null where that is reached or left on a curve. */
export function finalCourse(
  final: CodedLeg[],
): { start: LatLon; faf: CodedFix; first: number } | null {
  const [fixes, at] = [fixesOf(final), fafIndex(final)];
  if (final[at > 0 ? at : 1].centre) return null;
  const faf = fixes[at];
  const outbound =
    at > 0 ? initialBearing(faf, fixes[at - 1]) : initialBearing(faf, fixes[1]) + 180;
  const outside = placeFrom(faf, outbound, EXTENSION_NM);
  const isInLine = (index: number): boolean =>
    !final[index + 1].centre && Math.abs(crossTrackNm(outside, faf, fixes[index])) <= IN_LINE_NM;
  let first = at;
  while (first > 0 && isInLine(first - 1)) first--;
  return {
    start: placeFrom(faf, outbound, distanceNm(faf, fixes[first]) + EXTENSION_NM),
    faf,
    first,
  };
}

/** The fixes on the final course are kept, so that their step-down altitudes still show. */
export function vectorPoints(
  { start, first }: { start: LatLon; first: number },
  { final, missed }: ApproachLegs,
): RoutePoint[] {
  const points = layLegs([...finalFrom(final, first), ...missed]);
  const at = points.findIndex(({ role }) => role === 'FAF');
  return [
    {
      ...start,
      label: 'Vectors',
      word: 'Vectors',
      waypoint: null,
      isEstimate: true,
      path: 'vectors',
    },
    ...points.map((point, index) => (index <= at ? { ...point, path: 'vectors' as const } : point)),
  ];
}

import type { Point } from '@/models/geo';
import type { Affine } from '@/models/plates';
import { applyAffine } from '@/utils/affine';
import type { Strip } from './drawnRunways';
import { apart, fitTrueToShape, miss, sum, type Pair } from './leastSquares';

export interface RunwayFit {
  toPage: Affine;
  metresPerPt: number;
  /** How many surveyed ends lie on drawn ones. */
  ends: number;
  /** For each runway with both ends matched, the miss of the worse one, in metres. */
  wholeRunways: number[];
}

const METRES_PER_PT = { least: 1.5, most: 40 };
const SAME_END_M = 25;
const SAME_LINE_M = 40;
const REFITS = 3;
// The share of the drawn runways' length that must match. The rest may be sheds or closed runways.
const LEAST_EXPLAINED = 0.55;

const scaleOf = ({ a, d }: Affine): number => 1 / Math.hypot(a, d);

function offLine({ ends: [from, to], length }: Strip, point: Point): number {
  return (
    Math.abs((to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x)) / length
  );
}

/** For each surveyed runway, the drawn ones that lie along it and the ends that coincide. */
function match(
  toPage: Affine,
  surveyed: Strip[],
  drawn: Strip[],
): { along: Strip[]; pairs: Pair[] }[] {
  const metresPerPt = scaleOf(toPage);
  return surveyed.map(({ ends, length }) => {
    const [from, to] = ends.map((end) => applyAffine(toPage, end));
    const placed: Strip = { ends: [from, to], length: length / metresPerPt };
    const along = drawn.filter((strip) =>
      strip.ends.every((end) => offLine(placed, end) * metresPerPt <= SAME_LINE_M),
    );
    const pairs = ends.flatMap((end, index): Pair[] => {
      const twin = along
        .flatMap((strip) => strip.ends)
        .find((point) => apart(point, placed.ends[index]) * metresPerPt <= SAME_END_M);
      return twin ? [[end, twin]] : [];
    });
    return { along, pairs };
  });
}

function grow(seed: Pair[], surveyed: Strip[], drawn: Strip[]): RunwayFit | null {
  let toPage = fitTrueToShape(seed);
  if (!(scaleOf(toPage) >= METRES_PER_PT.least && scaleOf(toPage) <= METRES_PER_PT.most))
    return null;

  let matches = match(toPage, surveyed, drawn);
  for (let round = 0; round < REFITS; round++) {
    const pairs = matches.flatMap((runway) => runway.pairs);
    if (pairs.length <= seed.length) break;
    toPage = fitTrueToShape(pairs);
    matches = match(toPage, surveyed, drawn);
  }

  const lengthOf = (strips: Strip[]): number => sum(strips, ({ length }) => length);
  const explained = [...new Set(matches.flatMap(({ along }) => along))];
  if (lengthOf(explained) < LEAST_EXPLAINED * lengthOf(drawn)) return null;
  const metresPerPt = scaleOf(toPage);
  return {
    toPage,
    metresPerPt,
    ends: sum(matches, ({ pairs }) => pairs.length),
    wholeRunways: matches
      .filter(({ pairs }) => pairs.length === 2)
      .map(({ pairs }) => Math.max(...pairs.map((pair) => miss(toPage, pair))) * metresPerPt),
  };
}

/**
 * Lays each surveyed runway on each drawn one, both ways round, and keeps the trials that put most
 * of the drawing on surveyed runways. One runway always fits, so none of these is yet a proof.
 */
export function findRunwayFits(surveyed: Strip[], drawn: Strip[]): RunwayFit[] {
  const seeds = surveyed.flatMap(({ ends: [first, second] }) =>
    drawn.flatMap(({ ends }) =>
      [0, 1].map((way): Pair[] => [
        [first, ends[way]],
        [second, ends[1 - way]],
      ]),
    ),
  );
  return seeds.flatMap((seed) => grow(seed, surveyed, drawn) ?? []);
}

import { RADIANS_PER_DEGREE } from '@/constants/units';
import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { pointGap } from '@/utils/camera';
import { nearestOnOutline } from '@/utils/polygon';
import type { SketchedRunway } from './runwaySketch';

export interface RunwayNumber {
  id: string;
  middle: Point;
  /** Clockwise from level. A number lies along its runway, and is never upside down. */
  angleDeg: number;
}

/** A line with round ends, which stands for a number or a runway. */
interface Bar {
  ends: Point[];
  radius: number;
}

// Bold type of 12 pt.
const LETTER_PT = 8;
const HALF_HEIGHT_PT = 5.5;
const END_GAP_PT = 4;

const STEPS_OUT_PT = [0, 4, 8, 13, 18, 24, 30, 38];
const STEPS_ASIDE_PT = [0, -3, 3, -6, 6, -10, 10];
/** What a point of overlap costs, against a point of distance from the number's own end. */
const COST = { number: 100, edge: 100, runway: 8, aside: 2, beside: 22 };

function overlap(a: Bar, b: Bar): number {
  const [start, end] = a.ends;
  const gaps = [0, 0.25, 0.5, 0.75, 1].map((share) => {
    const at = { x: start.x + (end.x - start.x) * share, y: start.y + (end.y - start.y) * share };
    return pointGap(at, nearestOnOutline(b.ends, at));
  });
  return Math.max(0, a.radius + b.radius - Math.min(...gaps));
}

const overhang = (
  { ends, radius }: Bar,
  { width, height }: Pick<Box, 'width' | 'height'>,
): number => Math.max(0, ...ends.map(({ x, y }) => radius - Math.min(x, y, width - x, height - y)));

/** Where one end's number may go: on past the end, or else beside it. */
function placesFor(
  { runway, ends, widthPt }: SketchedRunway,
  index: number,
): { number: RunwayNumber; bar: Bar; cost: number }[] {
  const { id } = runway.ends[index];
  const [end, other] = [ends[index], ends[1 - index]];
  const outward = Math.atan2(end.y - other.y, end.x - other.x);
  const [cos, sin] = [Math.cos(outward), Math.sin(outward)];
  const at = (out: number, aside: number): Point => ({
    x: end.x + out * cos - aside * sin,
    y: end.y + out * sin + aside * cos,
  });
  const half = (id.length * LETTER_PT) / 2;
  const reach = Math.max(0, half - HALF_HEIGHT_PT / 2);
  const angleDeg = outward / RADIANS_PER_DEGREE + (cos < 0 ? 180 : 0);
  const beside = widthPt / 2 + HALF_HEIGHT_PT + 1;
  return STEPS_OUT_PT.flatMap((step) => [
    ...STEPS_ASIDE_PT.map((aside) => [
      END_GAP_PT + half + step,
      aside,
      step + COST.aside * Math.abs(aside),
    ]),
    ...[-beside, beside].map((aside) => [-half - step, aside, COST.beside + step]),
  ]).map(([out, aside, cost]) => ({
    number: { id, middle: at(out, aside), angleDeg },
    bar: { ends: [at(out - reach, aside), at(out + reach, aside)], radius: HALF_HEIGHT_PT },
    cost,
  }));
}

/** Each end's number, as near to its end as it can be without printing over anything. */
export function placeRunwayNumbers(
  runways: SketchedRunway[],
  size: Pick<Box, 'width' | 'height'>,
): RunwayNumber[] {
  const paved = runways.map(({ ends, widthPt }) => ({ ends, radius: widthPt / 2 }));
  const overlaps = (bar: Bar, others: Bar[]): number =>
    others.reduce((sum, other) => sum + overlap(bar, other), 0);
  const options = runways
    .flatMap((runway) => [placesFor(runway, 0), placesFor(runway, 1)])
    .map((places) => places.sort((a, b) => a.cost - b.cost));
  const chosen = options.map(([nearest]) => nearest);

  // A second round lets a number come back to room that another has left.
  for (const index of [...options.keys(), ...options.keys()]) {
    const others = chosen.filter((_, other) => other !== index).map(({ bar }) => bar);
    let least = Infinity;
    for (const place of options[index]) {
      if (place.cost >= least) break;
      const cost =
        place.cost +
        COST.number * overlaps(place.bar, others) +
        COST.runway * overlaps(place.bar, paved) +
        COST.edge * overhang(place.bar, size);
      if (cost < least) [least, chosen[index]] = [cost, place];
    }
  }
  return chosen.map(({ number }) => number);
}

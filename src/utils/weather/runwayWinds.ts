import { RADIANS_PER_DEGREE } from '@/constants/units';
import type { Runway } from '@/models/airports';
import { runwayHeading } from '../runwayHeading';

export interface RunwayWind {
  endId: string;
  /** Negative for a tailwind. */
  headKt: number;
  /** Positive from the right. */
  crossKt: number;
  /** The crosswind in the gusts, as a size. */
  gustCrossKt: number | null;
  /** The runway's direction was taken from its number, so it may be 10° out. */
  isApproximate: boolean;
}

/** A METAR's wind is true and a runway's number magnetic, so both are brought to true. */
export function runwayWinds(
  runways: Pick<Runway, 'ends'>[],
  wind: { fromDeg: number; speedKt: number; gustKt: number | null },
  variationEastDeg: number,
): RunwayWind[] {
  return runways.flatMap(({ ends }) =>
    ends.flatMap(({ id, surveyed }, index) => {
      const farEnd = ends[1 - index]?.surveyed;
      const trueHeading = runwayHeading(ends, index, variationEastDeg);
      if (trueHeading === null) return [];
      const angle = (wind.fromDeg - trueHeading) * RADIANS_PER_DEGREE;
      return {
        endId: id,
        headKt: wind.speedKt * Math.cos(angle),
        crossKt: wind.speedKt * Math.sin(angle),
        gustCrossKt: wind.gustKt && Math.abs(wind.gustKt * Math.sin(angle)),
        isApproximate: !surveyed || !farEnd,
      };
    }),
  );
}

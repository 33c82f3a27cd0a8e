import type { ApproachLegs, ApproachRow, CodedFix, CodedLeg } from '@/models/approaches';
import type { LatLon } from '@/models/geo';
import { trueDeg } from '@/utils/angles';
import { variationDeg } from '@/utils/magnetic';
import { packLegs } from '@/utils/packedLegs';
import type { Airfield } from '../land/airfields';
import { approachesAt, FEEDER_ABOVE_FT, MISSED, type Approach } from '../plates/approaches';
import { sampleField, waypointNamed } from '../plates/field';
import { LAYOUTS } from '../plates/layouts';

const fixAt = (ident: string, { lat, lon }: LatLon = waypointNamed(ident)): CodedFix => ({
  ident,
  lat,
  lon,
});

function legsOf({ fixes, feeder, missedTo, end, course }: Approach, now: number): ApproachLegs {
  const [start, final] = fixes.map((fix) => ({ fix: fixAt(fix.name, fix), minFt: fix.altitudeFt }));
  const hold: CodedLeg = { type: 'HF', ...start, role: 'IAF', course, turn: 'R', minutes: 1 };
  const holding = { fix: fixAt(missedTo), minFt: MISSED.holdFt };
  const inbound = trueDeg(MISSED.outboundDeg + 180 + variationDeg(end, now));
  return {
    transitions: [
      {
        name: feeder,
        legs: [
          { type: 'IF', fix: fixAt(feeder) },
          { type: 'TF', ...start, minFt: start.minFt + FEEDER_ABOVE_FT },
          hold,
        ],
      },
      { name: start.fix.ident, legs: [hold] },
    ],
    final: [
      { type: 'IF', ...start, role: 'IF' },
      { type: 'TF', ...final, role: 'FAF' },
      { type: 'TF', fix: fixAt(`RW${end.id}`, end), role: 'MAP', isFlyOver: true },
    ],
    missed: [
      { type: 'CA', course, minFt: MISSED.turnFt },
      { type: 'DF', fix: holding.fix },
      { type: 'HM', ...holding, course: inbound, turn: 'R', minutes: 1 },
    ],
  };
}

/** The approaches on the sample plates, coded from the same designs. */
export function sampleApproachRows(
  airports: Airfield[],
  cycle: string,
  now: number,
): ApproachRow[] {
  return airports
    .filter(({ faaId }) => faaId in LAYOUTS)
    .flatMap((airfield) => approachesAt(sampleField(airfield, now)))
    .flatMap((approach) =>
      (approach.isIls ? ['I', 'L'] : ['R']).map((letter) => ({
        airport: approach.field.faaId,
        id: letter + approach.end.id,
        cycle,
        problem: null,
        legs: packLegs(legsOf(approach, now)),
      })),
    );
}

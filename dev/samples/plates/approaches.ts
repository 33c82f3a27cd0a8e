import type { LatLon, TrueDeg } from '@/models/geo';
import { destination, initialBearing } from '@/utils/geodesy';
import { reciprocal } from '@/utils/magnetic';
import type { End, Field, FieldRunway } from './field';
import { FINAL } from './flightPath';

type Design = [
  runway: string,
  kind: 'ILS' | 'RNAV',
  intermediate: string,
  final: string,
  feeder: string,
  missedTo: string,
];

// The fixes on final are invented. Feeders and holding fixes are in the sample database.
const DESIGNS: Record<string, Design[]> = {
  BFI: [
    ['14R', 'ILS', 'SHILS', 'MAGNO', 'PAE', 'BLAKO'],
    ['32L', 'ILS', 'AUBRN', 'TUKWA', 'TCM', 'LOFAL'],
    ['14R', 'RNAV', 'SHILS', 'ELIOT', 'PAE', 'BLAKO'],
  ],
  SEA: [
    ['16L', 'ILS', 'DENNY', 'GEORG', 'WOODI', 'CIDUG'],
    ['34R', 'RNAV', 'MILTN', 'REDON', 'OLM', 'LOFAL'],
  ],
  RNT: [['16', 'RNAV', 'LAURL', 'MERCR', 'WOODI', 'BLAKO']],
  TIW: [['17', 'ILS', 'OLALA', 'HARBR', 'WOODI', 'CARRO']],
};

/** How much higher than the intermediate fix a feeder route is flown. */
export const FEEDER_ABOVE_FT = 800;
/** Every missed approach climbs ahead, then turns to a hold with this magnetic outbound course. */
export const MISSED = { turnFt: 2000, holdFt: 5000, outboundDeg: 104 };

export interface Fix extends LatLon {
  name: string;
  nm: number;
  altitudeFt: number;
}

export interface Approach {
  field: Field;
  title: string;
  isIls: boolean;
  runway: FieldRunway;
  end: End;
  touchdownFt: number;
  course: TrueDeg;
  inbound: string;
  outbound: string;
  fixes: [intermediate: Fix, final: Fix];
  feeder: string;
  missedTo: string;
}

export function approachesAt(field: Field): Approach[] {
  return DESIGNS[field.faaId].map(([id, kind, intermediate, final, feeder, missedTo]) => {
    const runway = field.runways.find(({ ends }) => ends.some((end) => end.id === id))!;
    const [end, farEnd] = runway.ends[0].id === id ? runway.ends : [...runway.ends].reverse();
    const course = initialBearing(end, farEnd);
    const touchdownFt = Math.round(end.tdzElevationFt ?? field.elevationFt);
    const finalFt = FINAL.finalHeightFt + 100 * Math.round(touchdownFt / 100);
    const fix = (name: string, nm: number, altitudeFt: number): Fix => ({
      ...destination(end, reciprocal(course), nm),
      name,
      nm,
      altitudeFt,
    });
    return {
      field,
      title: `${kind === 'ILS' ? 'ILS or LOC' : 'RNAV (GPS)'} RWY ${id}`,
      isIls: kind === 'ILS',
      runway,
      end,
      touchdownFt,
      course,
      inbound: field.magnetic(course),
      outbound: field.magnetic(reciprocal(course)),
      fixes: [
        fix(intermediate, FINAL.intermediateNm, finalFt + FINAL.stepUpFt),
        fix(final, FINAL.finalNm, finalFt),
      ],
      feeder,
      missedTo,
    };
  });
}

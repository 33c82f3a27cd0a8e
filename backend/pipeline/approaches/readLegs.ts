import { LEG_TYPES, type CodedLeg, type FixRole, type LegType } from '@/models/approaches';
import type { TrueDeg } from '@/models/geo';
import { wrap360 } from '@/utils/angles';
import { columns, pointKey, readPoint, type CifpPoint } from './points';

const ROLES: Partial<Record<string, FixRole>> = {
  A: 'IAF',
  C: 'IAF',
  D: 'IAF',
  B: 'IF',
  F: 'FAF',
  M: 'MAP',
};

/** What each type cannot be drawn without. Of the fields named here, a leg keeps only its own. */
const NEEDS: Record<LegType, (keyof CodedLeg)[]> = {
  IF: ['fix'],
  TF: ['fix'],
  DF: ['fix'],
  CF: ['fix', 'course'],
  AF: ['fix', 'centre', 'turn'],
  RF: ['fix', 'centre', 'turn'],
  HF: ['fix', 'course', 'turn'],
  HM: ['fix', 'course', 'turn'],
  PI: ['fix', 'course', 'turn', 'nm'],
  FC: ['fix', 'course', 'nm'],
  FA: ['fix', 'course', 'minFt'],
  CA: ['course', 'minFt'],
  VA: ['course', 'minFt'],
  CD: ['course', 'centre', 'nm'],
  VD: ['course', 'centre', 'nm'],
  VR: ['course', 'centre', 'radial'],
  CI: ['course'],
  VI: ['course'],
  VM: ['course'],
};

function numberIn(record: string, first: number, last: number, per = 1): number | undefined {
  const text = columns(record, first, last);
  if (text && !/^-?\d+$/.test(text)) throw new Error(`"${text}" is not a number`);
  return text ? Number(text) / per : undefined;
}

/** Beside G, H, I, J, V and X, the second altitude is the glide path's and limits nothing. */
function limitsOf(record: string): Pick<CodedLeg, 'minFt' | 'maxFt'> {
  const [kind, feet] = [record[82], numberIn(record, 85, 89)];
  if (kind === 'B') return { minFt: numberIn(record, 90, 94), maxFt: feet };
  if (kind === '-') return { maxFt: feet };
  if ('+HJV'.includes(kind)) return { minFt: feet };
  if (' GIX'.includes(kind)) return { minFt: feet, maxFt: feet };
  throw new Error(`it has an altitude of the unknown kind "${kind}"`);
}

/** The legs of one transition, or of a final and its missed approach. `points` holds records by key. */
export function readLegs(
  records: string[],
  points: Map<string, string>,
  airportVariationDeg: number,
): CodedLeg[] {
  let navaidBefore: CifpPoint | undefined;

  return records.map((record) => {
    function pointAt(first: number, last: number, section: number): CifpPoint | undefined {
      const ident = columns(record, first, last);
      if (!ident) return undefined;
      const region = columns(record, last + 1, last + 2);
      const key = pointKey(
        columns(record, section, section + 1),
        ident,
        region,
        columns(record, 7, 10),
      );
      const found = points.get(key);
      if (!found) throw new Error(`it names ${ident}, which the file lacks`);
      return readPoint(found);
    }

    const type = LEG_TYPES.find((known) => known === columns(record, 48, 49));
    if (!type) throw new Error(`it has a leg of the unknown type "${columns(record, 48, 49)}"`);
    const needs = NEEDS[type];
    const isHold = type === 'HF' || type === 'HM';
    const isTimed = columns(record, 75) === 'T';
    const point = pointAt(30, 34, 37);
    const navaid = columns(record, 79, 80) ? pointAt(51, 54, 79) : undefined;

    // A hold or a climb names no navaid, but lies along a radial of the one that led to it.
    const reference = navaid ?? (point?.variationDeg === undefined ? navaidBefore : point);
    navaidBefore = navaid;
    function trueIn(first: number, by?: CifpPoint): TrueDeg | undefined {
      const magnetic = numberIn(record, first, first + 3, 10);
      if (magnetic === undefined) return undefined;
      const bearing = wrap360(magnetic + (by?.variationDeg ?? airportVariationDeg));
      return Number(bearing.toFixed(1)) as TrueDeg;
    }

    const role = ROLES[columns(record, 43)];
    const leg: CodedLeg = {
      type,
      fix: point?.fix,
      role,
      ...limitsOf(record),
      turn: (['L', 'R'] as const).find((side) => side === columns(record, 44)),
    };
    if ('YB'.includes(record[40])) leg.isFlyOver = true;
    if (needs.includes('course')) leg.course = trueIn(71, type[0] === 'V' ? undefined : reference);
    if (needs.includes('radial')) leg.radial = trueIn(63, navaid);
    if (needs.includes('centre'))
      leg.centre = (type === 'RF' ? pointAt(107, 112, 115) : navaid)?.fix;
    if (isHold && isTimed) leg.minutes = numberIn(record, 76, 78, 10);
    else if (isHold || needs.includes('nm')) leg.nm = numberIn(record, 75, 78, 10);

    const lacking = needs.find((field) => leg[field] === undefined);
    if (lacking) throw new Error(`its ${type} leg ${columns(record, 27, 29)} has no ${lacking}`);
    return leg;
  });
}

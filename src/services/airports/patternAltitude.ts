import type { AirportDetails } from '@/models/airports';
import { formatFeet } from '@/utils/format';

// Remarks round, and some date from an earlier survey of the field.
const SAME_WITHIN_FT = 20;
const USUAL_FT_AGL = { least: 500, most: 1200 };

const ABOUT_THE_PATTERN = /\bPAT(TERN)? ALT/;
const OTHER_TRAFFIC =
  /ULTRA?[- ]?L\w+|TURB\w*[- ]?(PROP)?|\bHEL|ROT[AO]R|JET|TBJT|HVY|HEAVY|LRG|LARGE|MULT|TWIN|HI(GH)? (PER|SPD)|OV?HD|OVERHEAD|NIGHT|\bNGT|UAS|GLDR|GLIDER|CAT C|OVE?R [\d,]+ ?LBS|LBS & ABV/g;
const LIGHT_AIRPLANES = /\b(LGT|LIGHT|LT) (ACFT|SNGL)|\bSI?NGLE?[- ]ENG|PISTON|RECIP/;
// "1500(1153)" is an altitude and then its height above the field.
const FIGURE = /\b(\d{3,5})(?!\d| ?LBS)(?: ?FT|')? ?(MSL|AGL|\(\d)?/g;

/** Whether the remarks bear out the figure for a light airplane. Null where they do not say. */
function remarksAgree(remarks: string[], ftMsl: number, ftAgl: number): boolean | null {
  const clauses = remarks
    .flatMap((remark) => remark.replace(/(\d),(\d{3})\b/g, '$1$2').split(/[;,]|\. /))
    .filter((clause) => clause.match(FIGURE) && !clause.includes('CLIMB'));
  const agrees = (clause: string): boolean =>
    [...clause.matchAll(FIGURE)].some(([, feet, datum]) => {
      const meant = datum === 'AGL' ? [ftAgl] : datum ? [ftMsl] : [ftAgl, ftMsl];
      return meant.some((filed) => Math.abs(filed - Number(feet)) <= SAME_WITHIN_FT);
    });
  const forLight = clauses.filter((each) => LIGHT_AIRPLANES.test(each.replace(OTHER_TRAFFIC, '')));
  if (forLight.length > 0) return forLight.some(agrees);
  const forAll = clauses.filter((clause) => !clause.match(OTHER_TRAFFIC));
  if (forAll.length > 0) return forAll.every(agrees);
  // Some fields have filed the pattern of their ultralights or helicopters.
  return clauses.some(agrees) ? false : null;
}

/** Such as 1,500 at a field of 669 ft: high as a height, and ordinary as an altitude. */
function couldBeAltitude(filedFt: number, elevationFt: number): boolean {
  const { least, most } = USUAL_FT_AGL;
  const ftAgl = filedFt - elevationFt;
  return filedFt > most && filedFt % 50 === 0 && ftAgl >= least && ftAgl <= most;
}

/** Keeps the filed pattern altitude only where nothing puts it in doubt. The remarks always stay. */
export function withCheckedPattern(airport: AirportDetails): AirportDetails {
  const { patternAltitudeFtMsl: ftMsl, elevationFt, notes } = airport;
  const strays = notes.general?.filter((remark) => ABOUT_THE_PATTERN.test(remark)) ?? [];
  const pattern = [...(notes.pattern ?? []), ...strays.filter((remark) => remark.match(FIGURE))];
  let isSure = true;
  if (ftMsl !== null && elevationFt !== null) {
    const filedFt = ftMsl - elevationFt;
    const verdict = remarksAgree(pattern, ftMsl, filedFt);
    isSure = verdict ?? !couldBeAltitude(filedFt, elevationFt);
    if (!isSure && verdict === null) {
      pattern.unshift(`Listed as ${formatFeet(filedFt)}, which may be MSL or AGL.`);
    }
  }
  if (pattern.length === 0) return airport;
  return { ...airport, patternAltitudeFtMsl: isSure ? ftMsl : null, notes: { ...notes, pattern } };
}

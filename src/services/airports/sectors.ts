import { wrap360 } from '@/utils/angles';

/** Clockwise, in magnetic bearings from the field. `slackDeg` is how far outside it still holds. */
interface Sector {
  from: number;
  to: number;
  slackDeg: number;
}

const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const POINT = '([NS][EW]?|[EW])';
const SIDES = new RegExp(`\\b${POINT}(?:-${POINT})?\\b`, 'g');
// "070-250", or between two stations' radials: "VNY 280-BUR 050".
const BEARINGS = /\b([0-3]\d\d) ?- ?(?:[A-Z]{3} )?([0-3]\d\d)\b/g;

function sectorsIn(qualifier: string): Sector[] {
  const exact = [...qualifier.matchAll(BEARINGS)];
  if (exact.length > 0) {
    return exact.map(([, from, to]) => ({ from: Number(from), to: Number(to), slackDeg: 0.5 }));
  }
  // "W/N 5 NM" is "within".
  const initials = qualifier.replace(/W\/N \d/, '').replace(/NORTH|SOUTH|EAST|WEST/g, ([n]) => n);
  return [...initials.matchAll(SIDES)].map(([, from, to = from]) => ({
    from: 45 * POINTS.indexOf(from),
    to: 45 * POINTS.indexOf(to),
    slackDeg: 90,
  }));
}

const NO_SECTOR = 180;
const OTHER_SECTOR = 360;

/** Lowest for a sector that holds the bearing, then for a qualifier that names none. */
export function sectorMisfit(qualifier: string, bearing: number | null): number {
  const sectors = sectorsIn(qualifier);
  if (bearing === null || sectors.length === 0) return NO_SECTOR;
  return Math.min(
    ...sectors.map(({ from, to, slackDeg }) => {
      const isInside = wrap360(bearing - from) <= wrap360(to - from);
      const offDeg = isInside ? 0 : Math.min(wrap360(from - bearing), wrap360(bearing - to));
      return offDeg <= slackDeg ? offDeg : OTHER_SECTOR + offDeg;
    }),
  );
}

/** Reads "ABV 4000 FT", "4000 FT & BLW" and "4000-12000 FT". One with no heights holds at all. */
export function holdsAtAltitude(qualifier: string, feet: number): boolean {
  const text = qualifier.replace(/(\d),(\d{3})\b/g, '$1$2');
  const band = /(\d{4,5})(?: FT)?-(\d{4,5})/.exec(text);
  if (band) return feet >= Number(band[1]) && feet <= Number(band[2]);
  const limit = /(\d{4,5}) FT/.exec(text);
  if (limit && /\bABV\b/.test(text)) return feet >= Number(limit[1]);
  return !limit || !/\bBLW\b/.test(text) || feet <= Number(limit[1]);
}

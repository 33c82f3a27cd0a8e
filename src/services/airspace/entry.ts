import { ceilingFt, floorFt, type ShelfStretch } from './stack';

export interface Motion {
  /** How far along the surveyed line the airplane is. */
  alongNm: number;
  nmPerMinute: number;
  altitudeFt: number | null;
  climbFpm: number;
  forMinutes: number;
}

export interface Entry {
  minutes: number;
  /** Where the airspace is from the airplane. */
  where: 'inside' | 'ahead' | 'above' | 'below';
  /** The airplane is higher than its top now. */
  isFromAbove: boolean;
}

/** When the present track and climb first put the airplane in a shelf. An unknown altitude is in it. */
export function entryInto(
  { shelf, fromNm, toNm }: ShelfStretch,
  groundFt: number | null,
  { alongNm, nmPerMinute, altitudeFt, climbFpm, forMinutes }: Motion,
): Entry | null {
  let first = Math.max(0, (fromNm - alongNm) / nmPerMinute);
  let last = Math.min(forMinutes, (toNm - alongNm) / nmPerMinute);
  if (first > last) return null;
  const isWithinOutline = first === 0;
  let isFromAbove = false;
  if (altitudeFt !== null) {
    const upToFloor = floorFt(shelf, groundFt) + Number(!shelf.floor.isIncluded) - altitudeFt;
    const upToTop = ceilingFt(shelf, groundFt) - Number(!shelf.ceiling.isIncluded) - altitudeFt;
    isFromAbove = upToTop < 0;
    if (climbFpm !== 0) {
      first = Math.max(first, (climbFpm > 0 ? upToFloor : upToTop) / climbFpm);
      last = Math.min(last, (climbFpm > 0 ? upToTop : upToFloor) / climbFpm);
    } else if (upToFloor > 0 || isFromAbove) return null;
  }
  if (first > last) return null;
  const overOrUnder = isFromAbove ? 'below' : 'above';
  const where = !isWithinOutline ? 'ahead' : first === 0 ? 'inside' : overOrUnder;
  return { minutes: first, where, isFromAbove };
}

import type { FacilityType, Runway } from '@/models/airports';

type Strip = Pick<Runway, 'ids' | 'surface' | 'lengthFt'>;

export const longestFirst = (a: Strip, b: Strip): number => (b.lengthFt ?? 0) - (a.lengthFt ?? 0);

/** The runways that the field's own kind of aircraft can use, longest first. */
export function usableRunways<Item extends Strip>(field: {
  type: FacilityType;
  runways: Item[];
}): Item[] {
  const suits = ({ ids, surface }: Strip): boolean =>
    field.type !== 'airport' || (surface !== 'Water' && !/^[HB]|\d[WX]$/.test(ids));
  return field.runways.filter(suits).sort(longestFirst);
}

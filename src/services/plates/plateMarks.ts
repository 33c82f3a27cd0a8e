import { CATEGORY_FACTS } from '@/constants/plateCategories';
import { airportMarkSchema, type AirportMark, type PlateMark } from '@/models/plateBookmarks';
import type { Plate } from '@/models/plates';

export function markOf(airport: AirportMark, { id, name, category }: Plate): PlateMark {
  const { packageKind } = CATEGORY_FACTS[category];
  return { airport: airportMarkSchema.parse(airport), plateId: id, packageKind, name };
}

/** "BFI ILS 14R", short enough for a chip. */
export function shortPlateName({ airport, name }: PlateMark): string {
  const short = name
    .replace(/^AIRPORT DIAGRAM/, 'Diagram')
    // The letter that tells two approaches apart may follow ILS, LOC or both.
    .replace(/^(ILS [A-Z]) OR LOC.* RWY/, '$1')
    .replace(/^ILS OR LOC\S*/, 'ILS')
    .replace(/ RWY| \(GPS\)/g, '');
  return `${airport.ident} ${short}`;
}

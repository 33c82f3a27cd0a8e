import { FACILITY_NAMES } from '@/constants/facilityTypes';
import type { ActivePoint } from '@/models/activePoint';
import type { Airport, AirportListing } from '@/models/airports';
import type { SearchResult } from '@/models/search';
import { dotted, formatFeet, formatMhz } from '@/utils/format';
import type { Call } from './calling';

/** Ties each dot to the words on both sides, so that no line ends or starts with one. */
export const withDotsTied = (text: string): string => text.replaceAll(' · ', '\u00A0·\u00A0');

export function pointOfAirport({ ident, lat, lon }: Airport): ActivePoint {
  return { lat, lon, label: ident, waypoint: { kind: 'airport', ident } };
}

export function restrictionOf(airport: AirportListing): SearchResult['restriction'] {
  if (!airport.isOpen) return 'Closed';
  // Only the FAA says who may use a field.
  if (airport.faaId === null) return 'May be private';
  if (airport.isPublic) return null;
  return airport.isMilitary ? 'Military' : 'Private';
}

/** "KSEA · Seattle, WA", with the kind of field where it is no ordinary airport. */
export function describePlace({ ident, icaoId, type, city, state, country }: Airport): string {
  const town = [city, state ?? (country !== 'US' && country)].filter(Boolean).join(', ');
  return dotted(icaoId !== ident && icaoId, type !== 'airport' && FACILITY_NAMES[type], town);
}

export function describeLongestRunway(
  airport: Pick<AirportListing, 'longestRunwayFt' | 'longestRunwaySurface'>,
): string {
  if (!airport.longestRunwayFt) return 'Runway length unknown';
  return `${formatFeet(airport.longestRunwayFt)} ${airport.longestRunwaySurface?.toLowerCase() ?? ''}`.trim();
}

export function describeFuel({ fuel }: Airport): string {
  return fuel === null ? 'Fuel unknown' : fuel.join(', ') || 'No fuel listed';
}

/** "Tower 120.2" and, where it differs for the hours when that is shut, the CTAF. */
export function describeCalling({ type, mhz }: Call, ctafMhz: number | null): string {
  const name = type === 'Tower' && mhz === ctafMhz ? 'Tower/CTAF' : type;
  return dotted(
    `${name} ${formatMhz(mhz)}`,
    ctafMhz !== null && ctafMhz !== mhz && `CTAF ${formatMhz(ctafMhz)}`,
  );
}

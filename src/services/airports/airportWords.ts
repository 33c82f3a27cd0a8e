import { FACILITY_NAMES } from '@/constants/facilityTypes';
import type { ActivePoint } from '@/models/activePoint';
import type { Airport, AirportListing } from '@/models/airports';
import type { SearchResult } from '@/models/search';
import { formatFeet, formatMhz } from '@/utils/format';

export const dotted = (...parts: (string | null | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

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

export function describeLongestRunway(airport: AirportListing): string {
  if (!airport.longestRunwayFt) return 'Runway length unknown';
  return `${formatFeet(airport.longestRunwayFt)} ${airport.longestRunwaySurface?.toLowerCase() ?? ''}`.trim();
}

export function describeFuel({ fuel }: Airport): string {
  return fuel === null ? 'Fuel unknown' : fuel.join(', ') || 'No fuel listed';
}

/** Whom to call: the tower and, where it differs for the hours when that is shut, the CTAF. */
export function describeCalling({ towerMhz, ctafMhz, unicomMhz }: AirportListing): string | null {
  const named = (name: string, mhz: number | null): string | null =>
    mhz === null ? null : `${name} ${formatMhz(mhz)}`;
  if (towerMhz === ctafMhz) return named('Tower/CTAF', towerMhz) ?? named('UNICOM', unicomMhz);
  return dotted(named('Tower', towerMhz), named('CTAF', ctafMhz));
}

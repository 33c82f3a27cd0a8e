import type { AirportListing, WaypointListing } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { SearchResult } from '@/models/search';
import { dotted, formatMhz } from '@/utils/format';
import { describePlace, pointOfAirport, restrictionOf } from '../airports/airportWords';

// No VOR is tuned this high in MHz, and no NDB this low in kHz.
const LOWEST_NDB_KHZ = 150;

export function airportResult(airport: AirportListing): SearchResult {
  return {
    point: pointOfAirport(airport),
    kind: 'airport',
    title: dotted(airport.ident, airport.name),
    detail: describePlace(airport),
    restriction: restrictionOf(airport),
  };
}

export function waypointResult(waypoint: WaypointListing): SearchResult {
  const { kind, ident, name, type, state, frequency, lat, lon } = waypoint;
  const what = kind === 'navaid' ? type : kind === 'fix' ? 'Fix' : 'Visual waypoint';
  const tuned =
    frequency !== null && (frequency < LOWEST_NDB_KHZ ? formatMhz(frequency) : `${frequency} kHz`);
  return {
    point: { lat, lon, label: ident, waypoint: { kind, ident } },
    kind,
    title: dotted(ident, name),
    detail: dotted(what, tuned, state),
    restriction: null,
  };
}

export function placeResult(
  kind: 'position' | 'address',
  { lat, lon }: LatLon,
  title: string,
  detail: string,
): SearchResult {
  return {
    point: { lat, lon, label: title, waypoint: null },
    kind,
    title,
    detail,
    restriction: null,
  };
}

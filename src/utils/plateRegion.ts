import { PACIFIC_REGION, PLATE_REGIONS } from '@/constants/plateRegions';
import type { Airport } from '@/models/airports';
import type { Bounds } from '@/models/geo';
import { boundsContain } from './bounds';

const PACIFIC_ISLANDS: Bounds = { west: 130, south: -15, east: -165, north: 30 };

export type PlateAirport = Pick<Airport, 'faaId' | 'state' | 'lat' | 'lon'>;

/** The region whose packages hold an airport's plates. Null where the FAA publishes none. */
export function plateRegion(airport: PlateAirport): string | null {
  if (airport.faaId === null) return null;
  const pacific = boundsContain(PACIFIC_ISLANDS, airport) ? PACIFIC_REGION : null;
  return PLATE_REGIONS[airport.state ?? ''] ?? pacific;
}

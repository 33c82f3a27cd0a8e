import type { Airport, AirportDetails, Waypoint } from '@/models/airports';
import type { Bounds, LatLon } from '@/models/geo';

export interface AirportService {
  /** By FAA or ICAO id. */
  details(id: string): Promise<AirportDetails | null>;
  /** Open landplane fields, nearest first. */
  nearest(
    place: LatLon,
    count: number,
    only?: { publicUse?: boolean; withWeather?: boolean },
  ): Promise<Airport[]>;
  /** Open public landplane fields, longest runway first. */
  largestWithin(bounds: Bounds, count: number): Promise<Airport[]>;
  /** Airports of every type, navaids and fixes, nearest first. */
  waypointsNear(place: LatLon, radiusNm: number): Promise<Waypoint[]>;
}

export function createAirportService(): AirportService {
  const missing = (): Promise<never> =>
    Promise.reject(new Error('The aviation database is not installed'));
  return { details: missing, nearest: missing, largestWithin: missing, waypointsNear: missing };
}

import type { AirportDetails, AirportListing, FacilityType, Waypoint } from '@/models/airports';
import type { Bounds, LatLon } from '@/models/geo';
import { boundsAround } from '@/utils/bounds';
import { distanceNm } from '@/utils/geodesy';
import { withinBands, type SqlCondition } from '@/utils/spatialIndex';
import type { DatabaseService } from '../database/databaseService';
import { selectAirports, selectDetails, selectWaypoints, withDetails } from './airportRows';
import { nearestFirst, selectNearest } from './nearestQuery';

export interface AirportFilter {
  publicUse?: boolean;
  withWeather?: boolean;
  withFuel?: boolean;
  paved?: boolean;
  /** With `paved`, one runway must be both. */
  minRunwayFt?: number;
  /** These two add to the landplane fields. */
  heliports?: boolean;
  seaplaneBases?: boolean;
}

export interface AirportService {
  /** By FAA, ICAO or weather station id. */
  details(id: string): Promise<AirportDetails | null>;
  detailsOf(fields: AirportListing[]): Promise<AirportDetails[]>;
  /** Open landplane fields, nearest first. */
  nearest(place: LatLon, count: number, only?: AirportFilter): Promise<AirportListing[]>;
  /** Open public landplane fields, longest runway first. */
  largestWithin(bounds: Bounds, count: number): Promise<AirportListing[]>;
  /** Fields of every type that may report weather, nearest first. */
  stationsNear(place: LatLon, radiusNm: number): Promise<AirportListing[]>;
  /** Airports of every type, navaids and fixes, nearest first. */
  waypointsNear(place: LatLon, radiusNm: number): Promise<Waypoint[]>;
}

function conditionOf(only: AirportFilter): SqlCondition {
  const types: FacilityType[] = ['airport'];
  if (only.heliports) types.push('heliport');
  if (only.seaplaneBases) types.push('seaplaneBase');
  const terms = ['isOpen', `type IN (${types.map(() => '?').join()})`];
  if (only.publicUse) terms.push('isPublic');
  if (only.withWeather) terms.push('weatherStationId IS NOT NULL');
  if (only.withFuel) terms.push("fuel <> ''");
  if (!only.paved && !only.minRunwayFt) return { sql: terms.join(' AND '), values: types };
  terms.push(`${only.paved ? 'longestPavedFt' : 'longestRunwayFt'} >= ?`);
  return { sql: terms.join(' AND '), values: [...types, only.minRunwayFt ?? 0] };
}

function waypointOf({ ident, name, type, lat, lon, isPublic, isOpen }: AirportListing): Waypoint {
  return {
    kind: 'airport',
    ident,
    name,
    type,
    lat,
    lon,
    isPublic: isPublic && isOpen,
    stationVariationDeg: null,
  };
}

const within = <Place extends LatLon>(from: LatLon, radiusNm: number, places: Place[]): Place[] =>
  nearestFirst(
    from,
    places.filter((place) => distanceNm(from, place) <= radiusNm),
  );

export function createAirportService({ database }: { database: DatabaseService }): AirportService {
  return {
    details: (id) => database.read((query) => selectDetails(query, id.trim().toUpperCase())),

    detailsOf: (fields) => database.read((query) => withDetails(query, fields)),

    nearest: (place, count, only = {}) =>
      database.read((query) => selectNearest(query, place, count, conditionOf(only))),

    largestWithin(bounds, count) {
      const box = withinBands(bounds);
      const wanted = conditionOf({ publicUse: true });
      return selectAirports(
        database.all,
        `${box.sql} AND ${wanted.sql} AND lat BETWEEN ? AND ? ORDER BY longestRunwayFt DESC LIMIT ?`,
        [...box.values, ...wanted.values, bounds.south, bounds.north, count],
      );
    },

    async stationsNear(place, radiusNm) {
      const { sql, values } = withinBands(boundsAround(place, radiusNm));
      const hasStation = 'coalesce(icaoId, weatherStationId) IS NOT NULL';
      return within(
        place,
        radiusNm,
        await selectAirports(database.all, `${sql} AND ${hasStation}`, values),
      );
    },

    async waypointsNear(place, radiusNm) {
      const { sql, values } = withinBands(boundsAround(place, radiusNm));
      const [airports, others] = await Promise.all([
        selectAirports(database.all, sql, values),
        selectWaypoints(database.all, sql, values),
      ]);
      return within(place, radiusNm, [...airports.map(waypointOf), ...others]);
    },
  };
}

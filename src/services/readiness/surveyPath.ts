import type { LatLon } from '@/models/geo';
import type { InstalledPackage } from '@/models/packages';
import { plateRegion } from '@/utils/plateRegion';
import type { AirportService } from '../airports/airportService';
import type { AirspaceService } from '../airspace/airspaceService';
import type { PlateLibrary } from '../plateLibrary/plateLibrary';
import type { TerrainService } from '../terrain/terrainService';

export interface EndAirport {
  ident: string;
  /** The name of its plate packages. Null where the FAA publishes none. */
  region: string | null;
  /** Plates that the FAA lists for it, and that its packages lack. */
  leftOut: string[];
}

/** What only the inside of the packages can tell. */
export interface Survey {
  /** Those nearest the two ends of the path, and its stops. Null when no database can say. */
  ends: EndAirport[] | null;
  hasAllHeights: boolean;
  /** How much airspace the database in use was built without. Those of release 1.0 have none. */
  lacksAirspace: 'all' | 'some' | null;
}

interface Needs {
  airports: Pick<AirportService, 'nearest'>;
  airspace: Pick<AirspaceService, 'at' | 'store'>;
  plateLibrary: Pick<PlateLibrary, 'platesOf'>;
  terrain: Pick<TerrainService, 'profile'>;
}

async function findEnds(
  { airports, plateLibrary }: Needs,
  places: LatLon[],
  editions: InstalledPackage[],
): Promise<EndAirport[]> {
  const nearest = await Promise.all(places.map((place) => airports.nearest(place, 1)));
  const distinct = new Map(nearest.flat().map((airport) => [airport.ident, airport]));
  return Promise.all(
    [...distinct.values()].map(async (airport) => ({
      ident: airport.ident,
      region: plateRegion(airport),
      leftOut: (await plateLibrary.platesOf(airport, editions)).leftOut,
    })),
  );
}

async function findAirspaceLack(
  { airspace }: Needs,
  place: LatLon,
): Promise<Survey['lacksAirspace']> {
  if ((await airspace.at(place)) === null) return 'all';
  return airspace.store.getState().missing.length > 0 ? 'some' : null;
}

/**
 * Reads the ground, the airspace and the plates of the day's editions, for a path of one point or more.
 * It never rejects: a package that fails is marked as damaged by its reader.
 */
export async function surveyPath(
  needs: Needs,
  path: LatLon[],
  editions: InstalledPackage[],
  stops: LatLon[] = [],
): Promise<Survey> {
  const [ends, ground] = await Promise.allSettled([
    findEnds(needs, [path[0], ...stops, path[path.length - 1]], editions),
    needs.terrain.profile(path),
  ]);
  return {
    ends: ends.status === 'fulfilled' ? ends.value : null,
    hasAllHeights: ground.status === 'fulfilled' && !ground.value.columnsFt.includes(null),
    lacksAirspace: await findAirspaceLack(needs, path[0]),
  };
}

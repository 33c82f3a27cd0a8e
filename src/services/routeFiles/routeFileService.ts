import type { PickedFile, SharedFile } from '@/models/documents';
import type { Route, RoutePoint } from '@/models/flightRoute';
import type { Ports } from '@/models/ports';
import { fileName } from '@/utils/fileName';
import type { AirportService } from '../airports/airportService';
import { enRoutePoints, routeName } from '../route/routePoints';
import type { RouteReader } from '../routeReader/routeReader';
import type { FilePlaces } from './filePlaces';
import { writeGarmin, type GarminPoint } from './garmin';
import { GPX_TYPE, writeGpx } from './gpx';
import { MAX_ROUTE_FILE_BYTES, readRouteFile } from './readRouteFile';

export type RouteFormat = 'fpl' | 'gpx' | 'text';

export interface OpenedRoute extends Omit<FilePlaces, 'places'> {
  route: Route;
}

/** None of these changes the route that is being flown. Each rejects with words for the pilot. */
export interface RouteFileService {
  read(file: PickedFile): Promise<OpenedRoute>;
  /** Null when the pilot picks nothing. */
  pick(): Promise<OpenedRoute | null>;
  share(route: Route, format: RouteFormat): Promise<void>;
}

interface Needs extends Pick<Ports, 'clock' | 'documents'> {
  airports: Pick<AirportService, 'waypointsNear'>;
  routeReader: Pick<RouteReader, 'fromPlaces'>;
}

const SAME_NAVAID_NM = 0.1;

export function createRouteFileService({
  airports,
  clock,
  documents,
  routeReader,
}: Needs): RouteFileService {
  async function read(file: PickedFile): Promise<OpenedRoute> {
    const { places, ...rest } = readRouteFile(file);
    return { ...rest, route: await routeReader.fromPlaces(places) };
  }

  async function forGarmin(point: RoutePoint): Promise<GarminPoint> {
    const near =
      point.waypoint?.kind === 'navaid' ? await airports.waypointsNear(point, SAME_NAVAID_NM) : [];
    const navaid = near.find(({ kind, ident }) => kind === 'navaid' && ident === point.word);
    return { ...point, isNdb: navaid?.type?.includes('NDB') ?? false };
  }

  async function write(route: Route, format: 'fpl' | 'gpx'): Promise<SharedFile> {
    const [title, points] = [routeName(route), enRoutePoints(route)];
    const name = fileName(title, format);
    if (format === 'gpx') return { name, mimeType: GPX_TYPE, text: writeGpx(title, points) };
    const text = writeGarmin(title, await Promise.all(points.map(forGarmin)), clock.now());
    return { name, mimeType: 'application/octet-stream', text };
  }

  return {
    read,
    async pick() {
      const file = await documents.pick(MAX_ROUTE_FILE_BYTES);
      return file && read(file);
    },
    share: async (route, format) =>
      format === 'text'
        ? documents.shareText(route.text.toUpperCase())
        : documents.shareFile(await write(route, format)),
  };
}

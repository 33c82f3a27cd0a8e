import {
  MAX_ROUTE_POINTS,
  type NamedPlace,
  type Route,
  type RoutePoint,
} from '@/models/flightRoute';
import { formatWhole } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { mercator } from '@/utils/mercator';
import type { DatabaseService } from '../database/databaseService';
import type { MapService } from '../map/mapService';
import type { OwnshipService } from '../ownship/ownshipService';
import { positionWord, routeText } from '../route/routeText';
import { parseRadial } from '../search/radial';
import { BARE_RADIAL } from './bareRadial';
import { least } from './choosePoint';
import { expand } from './expand';
import { airportPoint, lookUpPlaces, lookUpWays, waypointPoint, type KnownPlaces } from './lookUp';
import { splitRunway, splitWords, type RouteWord } from './words';

export interface RouteReading {
  words: RouteWord[];
  /** Null if there is a problem. */
  route: Route | null;
  /** The first problem of any word, or else that of the whole route. */
  problem: string | null;
}

export interface RouteReader {
  /** Rejects if the database cannot be read. Positions keep the names that they have in `former`. */
  read(text: string, former?: RoutePoint[]): Promise<RouteReading>;
  /**
   * A place becomes the database's point of that name only if it lies there too. Any other keeps
   * its name as a point of the pilot's own. Rejects with none, or more than a route holds.
   */
  fromPlaces(places: NamedPlace[]): Promise<Route>;
}

interface Needs {
  database: Pick<DatabaseService, 'store' | 'read'>;
  map: Pick<MapService, 'view'>;
  ownship: Pick<OwnshipService, 'store'>;
}

/** Room for every point as a position. */
const LONGEST_ROUTE_TEXT = 8000;
/** Programs differ on where a large airport is. */
const SAME_POINT_NM = 1;

const NO_PLACES: KnownPlaces = { airport: () => undefined, waypoints: () => [] };

function whyNotHeld(count: number): string | null {
  if (count === 0) return 'A route needs at least one point';
  return count > MAX_ROUTE_POINTS
    ? `A route holds at most ${MAX_ROUTE_POINTS} points, and this has ${formatWhole(count)}`
    : null;
}

function pointAt({ name, lat, lon }: NamedPlace, known: KnownPlaces): RoutePoint {
  const own: RoutePoint = {
    lat,
    lon,
    label: name,
    waypoint: null,
    word: positionWord({ lat, lon }),
  };
  const ident = name?.toUpperCase() ?? '';
  const airport = known.airport(ident);
  const namesakes = [
    ...(airport ? [airportPoint(airport)] : []),
    ...known.waypoints(ident).map(waypointPoint),
  ];
  const nearest = least(namesakes, (point) => distanceNm(own, point));
  return nearest && distanceNm(own, nearest) <= SAME_POINT_NM ? nearest : own;
}

export function createRouteReader({ database, map, ownship }: Needs): RouteReader {
  const editionId = (): string | null => database.store.getState().edition?.id ?? null;

  return {
    async read(text, former = []) {
      if (text.length > LONGEST_ROUTE_TEXT) {
        return {
          words: [],
          route: null,
          problem: `A route takes up to ${formatWhole(LONGEST_ROUTE_TEXT)} characters`,
        };
      }
      const words = splitWords(text);
      const texts = [...new Set(words.map((word) => word.text))];
      const idents = texts.map(
        (word) =>
          parseRadial(word)?.ident ?? BARE_RADIAL.exec(word)?.[1] ?? splitRunway(word).ident,
      );
      const databaseId = editionId();
      const [places, ways] = await database.read((query) =>
        Promise.all([lookUpPlaces(query, idents), lookUpWays(query, texts)]),
      );
      const here =
        ownship.store.getState().position ?? mercator.toGround(map.view.getState().camera);
      const points = expand(words, { ...places, ...ways, former }, here);
      const faulty = words.find((word) => word.problem);
      const problem = faulty ? `${faulty.text}: ${faulty.problem}` : whyNotHeld(points.length);
      return { words, problem, route: problem ? null : { text: text.trim(), points, databaseId } };
    },

    async fromPlaces(places) {
      const problem = whyNotHeld(places.length);
      if (problem) throw new Error(problem);
      const databaseId = editionId();
      const names = places.flatMap(({ name }) => name?.toUpperCase() ?? []);
      const known = databaseId
        ? await database.read((query) => lookUpPlaces(query, names))
        : NO_PLACES;
      const points = places.map((place) => pointAt(place, known));
      return { text: routeText(points), points, databaseId };
    },
  };
}

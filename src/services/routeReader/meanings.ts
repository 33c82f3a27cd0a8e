import type { Airway, TerminalRoute } from '@/models/airways';
import type { RoutePoint } from '@/models/flightRoute';
import { parseCoordinates } from '../search/coordinates';
import { parseRadial, radialResult } from '../search/radial';
import { BARE_RADIAL } from './bareRadial';
import {
  AIRWAY_NAME,
  airportPoint,
  PROCEDURE_NAME,
  waypointPoint,
  type KnownPlaces,
  type KnownWays,
} from './lookUp';
import { splitRunway, type RouteWord } from './words';

/** What a word can mean before its neighbors are looked at. At most one field is set. */
export interface Meaning {
  candidates?: RoutePoint[];
  airways?: Airway[];
  procedure?: TerminalRoute;
}

export interface Known extends KnownPlaces, KnownWays {
  /** The points of an earlier reading, whose positions keep their names. */
  former: RoutePoint[];
}

function candidatesOf(text: string, known: Known): RoutePoint[] {
  const { ident, runway } = splitRunway(text);
  const airport = known.airport(ident);
  const fields = airport ? [airportPoint(airport)] : [];
  const named = runway
    ? fields.map((field) => ({ ...field, word: `${field.word}/${runway}` }))
    : [...fields, ...known.waypoints(ident).map(waypointPoint)];
  if (named.length > 0) return named;

  const radial = parseRadial(text);
  if (radial) {
    return known
      .waypoints(radial.ident)
      .filter(({ stationVariationDeg }) => stationVariationDeg !== null && radial.degrees <= 360)
      .map((station) => ({ ...radialResult(station, radial).point, word: text }));
  }
  const own = known.former.find(({ word, waypoint }) => word === text && !waypoint);
  const place = own ?? parseCoordinates(text);
  if (!place || place === 'invalid') return [];
  return [
    { lat: place.lat, lon: place.lon, label: own?.label ?? null, waypoint: null, word: text },
  ];
}

function whyUnknown(text: string, known: Known): string {
  const radial = parseRadial(text);
  if (radial)
    return radial.degrees > 360 ? 'A radial is from 001 to 360' : `${radial.ident} is not a VOR`;
  if (BARE_RADIAL.test(text)) return `A radial needs a distance, as in ${text}010 for 10 nm`;
  if (parseCoordinates(text) === 'invalid') return 'Not a valid position. Write it as 4730N12218W';
  if (/(^|\/)[NKM]\d{3,4}([AF]\d{3}|VFR)$/.test(text)) return 'Leave out the speed and the level';
  if (/^[A-Z]{3}/.test(text) && PROCEDURE_NAME.test(text)) {
    return known.procedures
      ? 'No US departure or arrival has this name'
      : 'This database has no departures or arrivals. Update it in Downloads';
  }
  if (/^[VJTQ]/.test(text) && AIRWAY_NAME.test(text)) {
    return known.airways
      ? 'No airway or airport has this name'
      : 'This database has no airways. Update it in Downloads';
  }
  return 'No airport, navaid or fix has this identifier';
}

/** Also gives the word its role, or its problem. */
export function meaningOf(
  word: RouteWord,
  neighbors: (RouteWord | undefined)[],
  known: Known,
): Meaning {
  const { text } = word;
  const isBetween = neighbors.every(Boolean);
  const airways = known.airways?.get(text);
  const editions = known.procedures?.get(PROCEDURE_NAME.exec(text)?.[1] ?? '') ?? [];
  const procedure = editions.find(({ name }) => name === text);
  // A few private strips are named like an airway or a departure.
  const isWay = isBetween || !known.airport(text);
  const touches = ({ points }: Airway): boolean =>
    points.some(({ ident }) => neighbors.some((other) => other?.text === ident));
  if (airways && (!known.airport(text) || (isBetween && airways.some(touches)))) {
    word.role = 'airway';
    return { airways };
  }
  if (procedure && isWay) {
    word.role = procedure.kind;
    return { procedure };
  }
  const candidates = candidatesOf(text, known);
  if (candidates.length > 0) {
    word.role = 'point';
    return { candidates };
  }
  const [current] = editions;
  word.problem = current
    ? `The current ${current.kind} is ${current.name}`
    : whyUnknown(text, known);
  word.replacement = current?.name;
  return {};
}

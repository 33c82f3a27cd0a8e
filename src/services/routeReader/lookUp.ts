import type { WaypointListing } from '@/models/airports';
import type { Airway, TerminalRoute } from '@/models/airways';
import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { groupBy } from '@/utils/groupBy';
import { selectWaypoints } from '../airports/airportRows';
import { hasRows, placeholders, selectAirways, selectTerminalRoutes } from '../airways/airwayRows';
import type { Query } from '../database/databaseService';

export const AIRWAY_NAME = /^[A-Z]{1,3}\d{1,3}[A-Z]?$/;
/** SUMMA2, or SUMMA-DP for whichever edition is current. */
export const PROCEDURE_NAME = /^(\w{3,5})(?:\d|-STAR|-DP)$/;

export interface AirportRow extends LatLon {
  ident: string;
  icaoId: string | null;
  isOpen: number;
}

export interface KnownPlaces {
  airport(word: string): AirportRow | undefined;
  waypoints(ident: string): WaypointListing[];
}

/** Each is null in a database that was built without them. */
export interface KnownWays {
  airways: Map<string, Airway[]> | null;
  /** By name less its edition's number. */
  procedures: Map<string, TerminalRoute[]> | null;
}

export function waypointPoint({
  ident,
  kind,
  lat,
  lon,
}: Pick<WaypointListing, 'ident' | 'kind' | 'lat' | 'lon'>): RoutePoint {
  return { lat, lon, label: ident, waypoint: { kind, ident }, word: ident };
}

export function airportPoint(airport: Omit<AirportRow, 'isOpen'>): RoutePoint {
  const { ident, icaoId } = airport;
  // An airport's three letters alone could be read back as a navaid.
  const word = icaoId ?? (/^[A-Z]{3}$/.test(ident) ? `K${ident}` : ident);
  return { ...waypointPoint({ ...airport, kind: 'airport' }), word };
}

const withoutK = (word: string): string => word.replace(/^K(?=\w{3}$)/, '');

/** Two queries, however many the words. */
export async function lookUpPlaces(query: Query, idents: string[]): Promise<KnownPlaces> {
  const codes = [...new Set([...idents, ...idents.map(withoutK)])];
  const [airports, waypoints] = await Promise.all([
    query<AirportRow>(
      `SELECT ident, icaoId, lat, lon, isOpen FROM airports
       WHERE ident IN (${placeholders(codes)}) OR icaoId IN (${placeholders(idents)})`,
      [...codes, ...idents],
    ),
    selectWaypoints(query, `ident IN (${placeholders(idents)})`, idents),
  ]);
  const byIdent = new Map(airports.map((row) => [row.ident, row]));
  const byIcaoId = new Map(airports.map((row) => [row.icaoId, row]));
  const namesakes = groupBy(waypoints, ({ ident }) => ident);
  return {
    airport: (word) => byIcaoId.get(word) ?? byIdent.get(word) ?? byIdent.get(withoutK(word)),
    waypoints: (ident) => namesakes.get(ident) ?? [],
  };
}

export async function lookUpWays(query: Query, words: string[]): Promise<KnownWays> {
  const airwayNames = words.filter((word) => AIRWAY_NAME.test(word));
  const editions = words.flatMap((word) => {
    const name = PROCEDURE_NAME.exec(word)?.[1];
    return name ? [...'123456789'].map((number) => name + number) : [];
  });
  const airways =
    airwayNames.length === 0
      ? []
      : (await hasRows(query, 'airways')) && (await selectAirways(query, 'name', airwayNames));
  const procedures =
    editions.length === 0
      ? []
      : (await hasRows(query, 'terminalRoutes')) && (await selectTerminalRoutes(query, editions));
  return {
    airways: airways ? groupBy(airways, ({ name }) => name) : null,
    procedures: procedures ? groupBy(procedures, ({ name }) => name.slice(0, -1)) : null,
  };
}

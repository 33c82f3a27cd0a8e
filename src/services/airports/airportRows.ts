import type {
  AirportDetails,
  AirportListing,
  Frequency,
  Runway,
  RunwayEnd,
  WaypointListing,
} from '@/models/airports';
import type { SqlValue } from '@/models/ports';
import { groupBy } from '@/utils/groupBy';
import type { Query } from '../database/databaseService';
import { withCheckedPattern } from './patternAltitude';
import { withRemarkedFrequency } from './radioRemarks';

type Flags = 'isPublic' | 'isOpen' | 'isMilitary';
type ListingRow = Omit<AirportListing, Flags | 'fuel'> &
  Record<Flags, number> & { fuel: string | null };
type RunwayRow = Omit<Runway, 'lighted' | 'ends'> & { lighted: number | null };
type EndRow = Omit<RunwayEnd, 'surveyed' | 'rightTraffic'> &
  Record<'runway' | 'lat' | 'lon' | 'rightTraffic', number | null>;

const flagOrUnknown = (value: number | null): boolean | null => (value === null ? null : value > 0);

/** `clauses` is what follows WHERE. */
export async function selectAirports(
  query: Query,
  clauses: string,
  values: SqlValue[] = [],
): Promise<AirportListing[]> {
  // The FAA's tables miss some stations, so any field with an ICAO id is asked for under it.
  const rows = await query<ListingRow>(
    `SELECT ident, faaId, icaoId, coalesce(icaoId, weatherStationId) AS weatherStationId,
       name, type, city, state, country, lat, lon,
       isPublic, isOpen, isMilitary, elevationFt, patternAltitudeFtMsl, fuel,
       longestRunwayFt, longestRunwaySurface, towerMhz, ctafMhz, unicomMhz
     FROM airports WHERE ${clauses}`,
    values,
  );
  // Each row is new and ours, and copying its 22 fields would cost as much as the query.
  return rows.map((row) =>
    Object.assign(row as Omit<ListingRow, Flags | 'fuel'>, {
      isPublic: row.isPublic > 0,
      isOpen: row.isOpen > 0,
      isMilitary: row.isMilitary > 0,
      fuel: row.fuel === '' ? [] : (row.fuel?.split(',') ?? null),
    }),
  );
}

export async function selectWaypoints(
  query: Query,
  clauses: string,
  values: SqlValue[],
): Promise<WaypointListing[]> {
  const rows = await query<Omit<WaypointListing, 'isPublic'>>(
    `SELECT kind, ident, name, type, state, lat, lon, frequency, stationVariationDeg
     FROM waypoints WHERE ${clauses}`,
    values,
  );
  return rows.map((row) => Object.assign(row, { isPublic: true }));
}

function runwaysOf(rows: RunwayRow[], ends: EndRow[]): Runway[] {
  return rows.map((runway, position) => ({
    ...runway,
    lighted: flagOrUnknown(runway.lighted),
    ends: ends
      .filter((end) => end.runway === position)
      .map(({ lat, lon, ...end }) => ({
        id: end.id,
        surveyed: lat === null || lon === null ? null : { lat, lon },
        rightTraffic: flagOrUnknown(end.rightTraffic),
        displacedThresholdFt: end.displacedThresholdFt,
        aids: end.aids,
      })),
  }));
}

/** Four queries however many the fields, since on a phone each is a trip to another thread. */
export async function withDetails(
  query: Query,
  fields: AirportListing[],
): Promise<AirportDetails[]> {
  if (fields.length === 0) return [];
  const idents = fields.map(({ ident }) => ident);
  async function rowsOf<Row>(
    table: string,
    columns: string,
    order: string,
  ): Promise<(ident: string) => Row[]> {
    const rows = await query<Row & { airportIdent: string }>(
      `SELECT airportIdent, ${columns} FROM (
         SELECT id AS airportId, ident AS airportIdent FROM airports
         WHERE ident IN (${idents.map(() => '?').join()})
       ) JOIN ${table} USING (airportId) ORDER BY ${order}`,
      idents,
    );
    const byIdent = groupBy(rows, ({ airportIdent }) => airportIdent);
    return (ident) => byIdent.get(ident) ?? [];
  }

  const [entries, runways, ends, frequencies] = await Promise.all([
    rowsOf<{ directoryText: string; notes: string }>(
      'directory',
      'directoryText, notes',
      'airportIdent',
    ),
    rowsOf<RunwayRow>(
      'runways',
      'ids, lengthFt, widthFt, surface, condition, lighted, lights',
      'position',
    ),
    rowsOf<EndRow>(
      'runwayEnds',
      'runway, id, lat, lon, rightTraffic, displacedThresholdFt, aids',
      'runway, position',
    ),
    rowsOf<Frequency>('frequencies', 'type, description, mhz', 'position'),
  ]);
  return fields.flatMap((field) =>
    entries(field.ident).map(({ directoryText, notes }) => {
      const details = {
        ...field,
        directoryText,
        notes: JSON.parse(notes),
        runways: runwaysOf(runways(field.ident), ends(field.ident)),
        frequencies: frequencies(field.ident),
      };
      return withRemarkedFrequency(withCheckedPattern(details));
    }),
  );
}

export async function selectDetails(query: Query, code: string): Promise<AirportDetails | null> {
  const found = await selectAirports(
    query,
    `ident = ? OR icaoId = ? OR airports.weatherStationId = ?
     ORDER BY ident = ? DESC, icaoId IS ? DESC LIMIT 1`,
    [code, code, code, code, code],
  );
  return (await withDetails(query, found))[0] ?? null;
}

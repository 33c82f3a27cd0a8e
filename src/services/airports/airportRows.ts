import type {
  AirportDetails,
  AirportListing,
  Frequency,
  Runway,
  RunwayEnd,
  WaypointListing,
} from '@/models/airports';
import type { SqlValue } from '@/models/ports';
import type { Query } from '../database/databaseService';
import { withCheckedPattern } from './patternAltitude';
import { withRemarkedFrequency } from './radioRemarks';

type Flags = 'isPublic' | 'isOpen' | 'isMilitary';
type ListingRow = Omit<AirportListing, Flags | 'fuel'> &
  Record<Flags, number> & { fuel: string | null };
type RunwayRow = Omit<Runway, 'airportIdent' | 'lighted' | 'ends'> & { lighted: number | null };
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

async function selectRunways(query: Query, id: number, airportIdent: string): Promise<Runway[]> {
  const [runways, ends] = await Promise.all([
    query<RunwayRow>(
      `SELECT ids, lengthFt, widthFt, surface, condition, lighted, lights
       FROM runways WHERE airportId = ? ORDER BY position`,
      [id],
    ),
    query<EndRow>(
      `SELECT runway, id, lat, lon, rightTraffic, displacedThresholdFt, aids
       FROM runwayEnds WHERE airportId = ? ORDER BY runway, position`,
      [id],
    ),
  ]);
  return runways.map((runway, position) => ({
    ...runway,
    airportIdent,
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

export async function selectDetails(query: Query, code: string): Promise<AirportDetails | null> {
  const [entry] = await query<{ id: number; ident: string; directoryText: string; notes: string }>(
    `SELECT id, ident, directoryText, notes FROM airports JOIN directory ON airportId = id
     WHERE ident = ? OR icaoId = ? OR weatherStationId = ?
     ORDER BY ident = ? DESC, icaoId IS ? DESC LIMIT 1`,
    [code, code, code, code, code],
  );
  if (!entry) return null;
  const { id, ident, directoryText, notes } = entry;
  const [[airport], runways, frequencies] = await Promise.all([
    selectAirports(query, 'id = ?', [id]),
    selectRunways(query, id, ident),
    query<Frequency>(
      `SELECT ? AS airportIdent, type, description, mhz
       FROM frequencies WHERE airportId = ? ORDER BY position`,
      [ident, id],
    ),
  ]);
  const details = { ...airport, directoryText, notes: JSON.parse(notes), runways, frequencies };
  return withRemarkedFrequency(withCheckedPattern(details));
}

import type { FacilityType } from '@/models/airports';
import type { Bounds, LatLon } from '@/models/geo';
import { boundsContain } from '@/utils/bounds';
import { withinBands, type SqlCondition } from '@/utils/spatialIndex';
import type { Query } from '../database/databaseService';

type Flag = 0 | 1;

/** An airport of any type, with what its symbol and label show. */
export interface ChartedField extends LatLon {
  id: number;
  ident: string;
  name: string;
  city: string | null;
  type: FacilityType;
  isPublic: Flag;
  isOpen: Flag;
  isMilitary: Flag;
  isTowered: Flag;
  isPaved: Flag;
  hasFuel: Flag;
  elevationFt: number | null;
  longestRunwayFt: number | null;
  /** The lowest zoom at which it shows. */
  fromZoom: number;
}

const UNTOWERED_ZOOM = 5.5;
/** From here on, a field is one that most pilots cannot use. */
export const MINOR_FIELD_ZOOM = 8.5;

const serves = (airspace: string): string =>
  `EXISTS (SELECT 1 FROM frequencies WHERE airportId = airports.id AND type = '${airspace}')`;
// A very long runway also marks a hub, since Atlanta lists no Class B frequency.
const LONG_RUNWAYS =
  '(SELECT count(*) FROM runways WHERE airportId = airports.id AND lengthFt >= 9000)';

// Abroad, the source calls every strip public, so there only paved ones show from far out.
const FROM_ZOOM = `CASE
  WHEN type = 'heliport' THEN CASE WHEN NOT isOpen THEN 99 WHEN isPublic THEN 10 ELSE 11 END
  WHEN NOT isOpen THEN 10
  WHEN NOT isPublic AND NOT isMilitary THEN CASE WHEN type = 'airport' THEN 9 ELSE 10 END
  WHEN type <> 'airport' THEN ${MINOR_FIELD_ZOOM}
  WHEN towerMhz IS NOT NULL THEN CASE
    WHEN NOT isPublic THEN 5
    WHEN longestPavedFt >= 9000 AND (${serves('Class B')} OR ${LONG_RUNWAYS} >= 4) THEN 0
    WHEN longestPavedFt >= 7000 AND ${serves('Class C')} THEN 3
    WHEN longestPavedFt >= 10500 THEN 3.5
    WHEN longestPavedFt >= 6000 THEN 4
    ELSE 5 END
  WHEN longestPavedFt >= 5000 THEN ${UNTOWERED_ZOOM}
  WHEN longestPavedFt IS NOT NULL THEN 6
  WHEN country = 'US' THEN 6.5
  ELSE 8 END`;

const select = (
  query: Query,
  { sql, values }: SqlCondition,
  zoom: number,
): Promise<ChartedField[]> =>
  query<ChartedField>(
    `SELECT id, ident, name, city, type, lat, lon, isPublic, isOpen, isMilitary, elevationFt,
       longestRunwayFt, towerMhz IS NOT NULL AS isTowered, longestPavedFt IS NOT NULL AS isPaved,
       coalesce(fuel, '') <> '' AS hasFuel, ${FROM_ZOOM} AS fromZoom
     FROM airports WHERE ${sql} AND fromZoom <= ? ORDER BY fromZoom, longestRunwayFt DESC, id`,
    [...values, zoom],
  );

/** For one edition. Gives the fields that show at a zoom, the most important first. */
export function createFieldReader(
  query: Query,
): (bounds: Bounds, zoom: number) => Promise<ChartedField[]> {
  let towered: ChartedField[] | undefined;
  return async (bounds, zoom) => {
    // From afar, one pass over the table is quicker than its index, and need not be made again.
    if (zoom < UNTOWERED_ZOOM) {
      towered ??= await select(query, { sql: 'towerMhz IS NOT NULL', values: [] }, UNTOWERED_ZOOM);
      return towered.filter((field) => field.fromZoom <= zoom && boundsContain(bounds, field));
    }
    const { sql, values } = withinBands(bounds);
    // The index knows these two, so it saves reading most rows.
    const only = zoom < MINOR_FIELD_ZOOM ? "AND type = 'airport' AND isOpen" : '';
    return select(query, { sql: `${sql} ${only}`, values }, zoom);
  };
}

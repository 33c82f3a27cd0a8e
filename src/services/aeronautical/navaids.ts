import type { WaypointListing } from '@/models/airports';
import type { Bounds } from '@/models/geo';
import { withinBands } from '@/utils/spatialIndex';
import { selectWaypoints } from '../airports/airportRows';
import type { Query } from '../database/databaseService';

const FROM_ZOOM = { vor: 6.5, other: 8.5, visualWaypoint: 9.5 };

/** Navaids and VFR waypoints, the VORs first. */
export async function selectNavaids(
  query: Query,
  bounds: Bounds,
  zoom: number,
): Promise<WaypointListing[]> {
  if (zoom < FROM_ZOOM.vor) return [];
  const { sql, values } = withinBands(bounds);
  const fromZoom = `CASE WHEN kind = 'visualWaypoint' THEN ${FROM_ZOOM.visualWaypoint}
    WHEN type LIKE 'VOR%' THEN ${FROM_ZOOM.vor} ELSE ${FROM_ZOOM.other} END`;
  return selectWaypoints(
    query,
    `${sql} AND kind <> 'fix' AND ${fromZoom} <= ? ORDER BY ${fromZoom}, ident`,
    [...values, zoom],
  );
}

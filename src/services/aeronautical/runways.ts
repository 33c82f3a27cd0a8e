import type { Bounds, Point } from '@/models/geo';
import { mercator } from '@/utils/mercator';
import { withinBands } from '@/utils/spatialIndex';
import { isPaved } from '@/utils/runwaySurface';
import type { Query } from '../database/databaseService';

// A runway can reach this far from its field's reference point.
const REACH_DEG = 0.1;

export interface ChartedRunway {
  airportId: number;
  surface: 'paved' | 'soft' | 'water';
  /** Its width as a share of its length. */
  slimness: number;
  /** On the Mercator square. */
  ends: [RunwayTip, RunwayTip];
}

interface RunwayTip extends Point {
  id: string;
}

interface Row extends Record<'airportId' | 'lat' | 'lon' | 'farLat' | 'farLon', number> {
  id: string;
  farId: string;
  surface: string | null;
  slimness: number | null;
}

/** The runways of open fields that may reach into a box. One with no surveyed ends is left out. */
export async function selectRunways(query: Query, bounds: Bounds): Promise<ChartedRunway[]> {
  const { sql, values } = withinBands({
    west: bounds.west - REACH_DEG,
    south: bounds.south - REACH_DEG,
    east: bounds.east + REACH_DEG,
    north: bounds.north + REACH_DEG,
  });
  const rows = await query<Row>(
    `SELECT runways.airportId, surface, 1.0 * widthFt / lengthFt AS slimness,
       near.id, near.lat, near.lon, far.id AS farId, far.lat AS farLat, far.lon AS farLon
     FROM runways
     JOIN runwayEnds near ON (near.airportId, near.runway, near.position) = (runways.airportId, runways.position, 0)
     JOIN runwayEnds far ON (far.airportId, far.runway, far.position) = (runways.airportId, runways.position, 1)
     WHERE runways.airportId IN (SELECT id FROM airports WHERE ${sql} AND isOpen)
       AND (near.lat <> far.lat OR near.lon <> far.lon)
       AND abs(near.lat - far.lat) + abs(near.lon - far.lon) < ${2 * REACH_DEG}`,
    values,
  );
  return rows.map(({ airportId, surface, slimness, id, farId, farLat, farLon, ...near }) => ({
    airportId,
    surface: isPaved(surface) ? 'paved' : surface === 'Water' ? 'water' : 'soft',
    slimness: slimness ?? 0,
    ends: [
      { id, ...mercator.toPlane(near) },
      { id: farId, ...mercator.toPlane({ lat: farLat, lon: farLon }) },
    ],
  }));
}

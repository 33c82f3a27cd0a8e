import {
  ONWARD,
  type Airway,
  type AirwayPoint,
  type PackedAirwayPoint,
  type PackedPoint,
  type PublishedPoint,
  type TerminalRoute,
} from '@/models/airways';
import type { SqlValue } from '@/models/ports';
import type { Query } from '../database/databaseService';

type RouteTable = 'airways' | 'terminalRoutes' | 'preferredRoutes' | 'approaches';

/** False for a database that was built without it, as those of release 1.0 were. */
export async function hasRows(query: Query, table: RouteTable): Promise<boolean> {
  const tables = await query('SELECT 1 FROM sqlite_master WHERE name = ?', [table]);
  return tables.length > 0 && (await query(`SELECT 1 FROM ${table} LIMIT 1`)).length > 0;
}

export const placeholders = (values: SqlValue[]): string => values.map(() => '?').join();

const kindOf = (packed: PackedPoint | PackedAirwayPoint): PublishedPoint['kind'] =>
  packed[1] ? 'navaid' : 'fix';

// By index, since taking an array apart is several times slower with no JIT.
const unpackAirwayPoint = (packed: PackedAirwayPoint): AirwayPoint => ({
  ident: packed[0],
  kind: kindOf(packed),
  lat: packed[2],
  lon: packed[3],
  onward: ONWARD[packed[4]],
  meaFt: packed[5],
  reverseMeaFt: packed[6] ?? packed[5],
});

export async function selectAirways(
  query: Query,
  column: 'id' | 'name',
  values: SqlValue[],
): Promise<(Airway & { id: number })[]> {
  const rows = await query<{ id: number; name: string; points: string }>(
    `SELECT id, name, points FROM airways WHERE ${column} IN (${placeholders(values)})`,
    values,
  );
  return rows.map((row) => ({ ...row, points: JSON.parse(row.points).map(unpackAirwayPoint) }));
}

export async function selectTerminalRoutes(
  query: Query,
  names: string[],
): Promise<TerminalRoute[]> {
  const rows = await query<Record<'name' | 'points' | 'paths', string>>(
    `SELECT name, points, paths FROM terminalRoutes WHERE name IN (${placeholders(names)})`,
    names,
  );
  return rows.map((row) => {
    const points = (JSON.parse(row.points) as PackedPoint[]).map((packed): PublishedPoint => ({
      ident: packed[0],
      kind: kindOf(packed),
      lat: packed[2],
      lon: packed[3],
    }));
    const paths: Omit<TerminalRoute<number>, 'name'> = JSON.parse(row.paths);
    const placed = (path: number[]): PublishedPoint[] => path.map((index) => points[index]);
    return {
      ...paths,
      name: row.name,
      bodies: paths.bodies.map(({ serves, path }) => ({ serves, path: placed(path) })),
      transitions: paths.transitions.map(placed),
    };
  });
}

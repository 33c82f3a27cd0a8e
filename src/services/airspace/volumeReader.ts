import type { AirspaceKind, OutlinedVolume } from '@/models/airspace';
import type { Bounds } from '@/models/geo';
import { unpackRings } from '@/utils/packedRings';
import type { Query } from '../database/databaseService';

export type OutlineColumn = 'rings' | 'coarseRings';

export type VolumeReader = (
  query: Query,
  bounds: Bounds,
  kinds?: readonly AirspaceKind[],
) => Promise<OutlinedVolume[]>;

type Row = Bounds & { id: number; facts: string; rings: string };

/** For one edition. A volume that was read lately is given again as the same object. */
export function createVolumeReader(column: OutlineColumn, mostKept: number): VolumeReader {
  const kept = new Map<number, OutlinedVolume>();

  return async (query, { west, south, east, north }, kinds) => {
    const listed = await query<{ id: number }>(
      `SELECT id FROM airspace INDEXED BY airspaceByPlace
       WHERE (west <= ? ${west <= east ? 'AND' : 'OR'} east >= ?) AND south <= ? AND north >= ?
       ${kinds ? `AND kind IN (${kinds.map(() => '?').join()})` : ''}`,
      [east, west, north, south, ...(kinds ?? [])],
    );
    const volumes = listed.flatMap(({ id }) => kept.get(id) ?? []);
    const unread = listed.map(({ id }) => id).filter((id) => !kept.has(id));
    if (unread.length > 0) {
      const rows = await query<Row>(
        `SELECT id, west, south, east, north, facts, ${column} AS rings
         FROM airspace WHERE id IN (${unread.join()})`,
      );
      for (const { id, facts, rings, ...bounds } of rows) {
        volumes.push(
          kept.get(id) ?? { ...JSON.parse(facts), id, bounds, rings: unpackRings(rings) },
        );
      }
      if (kept.size + rows.length > mostKept) kept.clear();
      for (const volume of volumes) kept.set(volume.id, volume);
    }
    return volumes.sort((a, b) => a.id - b.id);
  };
}

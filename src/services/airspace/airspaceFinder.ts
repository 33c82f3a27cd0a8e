import type { AirspaceCrossing, OutlinedVolume } from '@/models/airspace';
import type { Bounds, LatLon } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { distanceNm } from '@/utils/geodesy';
import { keepRecent } from '@/utils/keepRecent';
import { pointsAlong } from '@/utils/pointsAlong';
import { indexEdges, type EdgeIndex } from './edgeIndex';

const CELL_DEG = 0.5;
// Enough for a line from coast to coast.
const CELLS_KEPT = 256;
// Over this length a great circle strays about 10 m from a line that is straight in degrees.
const STEP_NM = 10;

export interface AirspaceFinder {
  at(place: LatLon): Promise<OutlinedVolume[]>;
  along(path: LatLon[]): Promise<AirspaceCrossing[]>;
}

interface Entry extends Bounds {
  volume: OutlinedVolume;
  edges?: EdgeIndex;
}

const cellOf = (degrees: number): number => Math.floor(degrees / CELL_DEG);

/** Keeps the squares of airspace last asked about in memory, so that a flight seldom needs a query. */
export function createAirspaceFinder(
  read: (bounds: Bounds) => Promise<OutlinedVolume[]>,
): AirspaceFinder {
  const cells = new Map<string, Entry[]>();
  const entries = new WeakMap<OutlinedVolume, Entry>();
  let latest = { row: NaN, column: NaN, cell: [] as Entry[] };

  function entryOf(volume: OutlinedVolume): Entry {
    const entry = entries.get(volume) ?? { ...volume.bounds, volume, edges: undefined };
    entries.set(volume, entry);
    return entry;
  }

  async function cellAt(row: number, column: number): Promise<Entry[]> {
    const [south, west] = [row * CELL_DEG, column * CELL_DEG];
    const bounds = { west, south, east: west + CELL_DEG, north: south + CELL_DEG };
    const key = `${row} ${column}`;
    const cell = cells.get(key) ?? (await read(bounds)).map(entryOf);
    keepRecent(cells, key, cell, CELLS_KEPT);
    latest = { row, column, cell };
    return cell;
  }

  async function nearLine(from: LatLon, to: LatLon): Promise<Entry[]> {
    const [south, north] = [Math.min(from.lat, to.lat), Math.max(from.lat, to.lat)];
    const [west, east] = [Math.min(from.lon, to.lon), Math.max(from.lon, to.lon)];
    const near = new Map<number, Entry>();
    for (let row = cellOf(south); row <= cellOf(north); row++) {
      for (let column = cellOf(west); column <= cellOf(east); column++) {
        for (const box of await cellAt(row, column)) {
          if (box.west > east || box.east < west || box.south > north || box.north < south)
            continue;
          near.set(box.volume.id, box);
        }
      }
    }
    return [...near.values()];
  }

  return {
    async at({ lat, lon }) {
      const row = cellOf(lat);
      const column = cellOf(lon);
      const isLatest = row === latest.row && column === latest.column;
      const cell = isLatest ? latest.cell : await cellAt(row, column);
      const found: OutlinedVolume[] = [];
      for (let index = 0; index < cell.length; index++) {
        const entry = cell[index];
        if (lat < entry.south || lat > entry.north || lon < entry.west || lon > entry.east)
          continue;
        if ((entry.edges ??= indexEdges(entry.volume)).contains(lat, lon)) found.push(entry.volume);
      }
      return found;
    },

    async along(path) {
      const points = pointsAlong(path, STEP_NM);
      const crossings: AirspaceCrossing[] = [];
      const newest = new Map<number, AirspaceCrossing>();
      let startNm = 0;
      for (let step = 1; step < points.length; step++) {
        const from = points[step - 1];
        const [up, east] = [points[step].lat - from.lat, wrap180(points[step].lon - from.lon)];
        const to = { lat: from.lat + up, lon: from.lon + east };
        const nm = distanceNm(from, to);
        for (const entry of await nearLine(from, to)) {
          const { volume } = entry;
          const edges = (entry.edges ??= indexEdges(volume));
          const shares = [...new Set([0, 1, ...edges.cuts(from, to)])].sort((a, b) => a - b);
          for (let at = 1; at < shares.length; at++) {
            const middle = (shares[at - 1] + shares[at]) / 2;
            if (!edges.contains(from.lat + middle * up, from.lon + middle * east)) continue;
            const [fromNm, toNm] = [startNm + shares[at - 1] * nm, startNm + shares[at] * nm];
            const before = newest.get(volume.id);
            if (before?.toNm === fromNm) before.toNm = toNm;
            else {
              const crossing = { volume, fromNm, toNm };
              crossings.push(crossing);
              newest.set(volume.id, crossing);
            }
          }
        }
        startNm += nm;
      }
      return crossings.sort((a, b) => a.fromNm - b.fromNm);
    },
  };
}

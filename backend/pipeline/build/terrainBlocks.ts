import type { Bounds, LatLon } from '@/models/geo';
import { boundsContain, covers } from '@/utils/bounds';
import type { Atlas, Territory } from './atlas';

const BLOCK_DEG = 5;

/** Terrain is cut on one fixed grid, so that neighbouring regions share packages and never overlap. */
export interface TerrainBlock {
  /** As in "Missouri and Arkansas, 35°N 95°W". */
  region: string;
  /** The end of `region`: its south-west corner. */
  corner: string;
  /** The south-west corners of its one-degree cells. */
  cells: LatLon[];
}

/** The two states or countries that fill most of a block. */
function chiefNames(bounds: Bounds, cells: LatLon[], { states, countries }: Atlas): string[] {
  const middles = cells.map(({ lat, lon }) => ({ lat: lat + 0.5, lon: lon + 0.5 }));
  const share = ({ parts }: Territory): number => {
    const held = middles.filter((middle) => parts.some((part) => covers(part, middle))).length;
    const touches = parts.some(({ outline = [] }) =>
      outline.some(([lon, lat]) => boundsContain(bounds, { lat, lon })),
    );
    return held + (touches ? 0.5 : 0);
  };
  const names = [...states, ...countries]
    .filter(({ name }) => name !== 'United States of America')
    .map((territory) => ({ name: territory.name, share: share(territory) }))
    .filter((named) => named.share > 0)
    .sort((a, b) => b.share - a.share)
    .map(({ name }) => name);
  return [...new Set(names)].slice(0, 2);
}

function blockAt(south: number, west: number, atlas: Atlas): TerrainBlock {
  const cells = Array.from({ length: BLOCK_DEG ** 2 }, (_, index) => ({
    lat: south + Math.floor(index / BLOCK_DEG),
    lon: west + (index % BLOCK_DEG),
  }));
  const bounds = { west, south, east: west + BLOCK_DEG, north: south + BLOCK_DEG };
  const corner = `${Math.abs(south)}°${south < 0 ? 'S' : 'N'} ${Math.abs(west)}°${west < 0 ? 'W' : 'E'}`;
  const names = chiefNames(bounds, cells, atlas).join(' and ') || 'Offshore';
  return { region: `${names}, ${corner}`, corner, cells };
}

export function terrainBlocksOver(places: LatLon[], atlas: Atlas): TerrainBlock[] {
  const onGrid = (degrees: number): number => Math.floor(degrees / BLOCK_DEG) * BLOCK_DEG;
  const corners = new Map<string, [south: number, west: number]>();
  for (const { lat, lon } of places) {
    const [south, west] = [onGrid(lat), lon === 180 ? -180 : onGrid(lon)];
    corners.set(`${south} ${west}`, [south, west]);
  }
  return [...corners.values()].map(([south, west]) => blockAt(south, west, atlas));
}

import type { Bounds, LatLon } from '@/models/geo';
import { boundsContain, boundsOverlap, covers } from '@/utils/bounds';
import type { Atlas, Territory } from './atlas';

const BLOCK_DEG = 5;

/** Terrain is cut on one fixed grid, so that neighboring regions share packages and never overlap. */
export interface TerrainBlock {
  /** As in "Missouri and Arkansas, 35°N 95°W". */
  region: string;
  /** The end of `region`: its south-west corner. */
  corner: string;
  /** The south-west corners of its one-degree cells. */
  cells: LatLon[];
  /** Those in which the atlas shows no land. */
  landless: LatLon[];
}

/** The cells in which a territory has land: those that it fills, and those that its edge runs through. */
function cellsHeld({ parts }: Territory, block: Bounds, cells: LatLon[]): LatLon[] {
  const near = parts.filter(({ bounds }) => boundsOverlap(bounds, block));
  const edge = near
    .flatMap(({ outline = [] }) => outline)
    .filter(([lon, lat]) => boundsContain(block, { lat, lon }));
  return cells.filter(
    (cell) =>
      edge.some(([lon, lat]) => Math.floor(lat) === cell.lat && Math.floor(lon) === cell.lon) ||
      near.some((part) => covers(part, { lat: cell.lat + 0.5, lon: cell.lon + 0.5 })),
  );
}

function blockAt(south: number, west: number, { states, countries }: Atlas): TerrainBlock {
  const cells = Array.from({ length: BLOCK_DEG ** 2 }, (_, index) => ({
    lat: south + Math.floor(index / BLOCK_DEG),
    lon: west + (index % BLOCK_DEG),
  }));
  const bounds = { west, south, east: west + BLOCK_DEG, north: south + BLOCK_DEG };
  const holders = [...states, ...countries]
    .filter(({ name }) => name !== 'United States of America')
    .map((territory) => ({ name: territory.name, held: cellsHeld(territory, bounds, cells) }))
    .filter(({ held }) => held.length > 0)
    .sort((a, b) => b.held.length - a.held.length);

  const names = [...new Set(holders.map(({ name }) => name))].slice(0, 2).join(' and ');
  const corner = `${Math.abs(south)}°${south < 0 ? 'S' : 'N'} ${Math.abs(west)}°${west < 0 ? 'W' : 'E'}`;
  const landless = cells.filter((cell) => !holders.some(({ held }) => held.includes(cell)));
  return { region: `${names || 'Offshore'}, ${corner}`, corner, cells, landless };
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

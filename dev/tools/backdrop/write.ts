import { writeFileSync } from 'node:fs';
import { clipPolygon, clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { BACKDROP_PARTS, BACKDROP_STEPS, type BackdropFile } from '@/models/backdrop';
import type { Point } from '@/models/geo';
import { createCellGrid, peel } from '@/services/aeronautical/cellGrid';
import { childrenOf, type TileAddress } from '@/services/charts/visibleTiles';
import { overlap, tileBox } from '@/services/charts/wantedTiles';
import { growBox } from '@/utils/boxes';
import { mercatorBox } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { boxAround } from '@/utils/polygon';
import { readBackdrop, readStates } from './sources';

type Line = [x: number, y: number][];

const WORLD = [{ west: -180, south: -80, east: 180, north: 85 }];
const WITH_AIRPORTS = [
  { west: 170, south: 6, east: -50, north: 72 },
  { west: 144, south: 13, east: 147, north: 21 },
  { west: -173, south: -15, east: -169, north: -13 },
];
const LEVELS = [
  { zoom: 1, scale: '50m', areas: WORLD, toleranceSteps: 1.5 },
  { zoom: 4, scale: '10m', areas: WITH_AIRPORTS, toleranceSteps: 2 },
  { zoom: 6, scale: '10m', areas: WITH_AIRPORTS, toleranceSteps: 0.5 },
] as const;
/** Keeps the cut edges, and the curves that round them, out of a tile's own square. */
const BLEED = 0.04;
const NAME_CELL = 1 / 4000;
const LEAST_NAME_DEPTH = 5;

function clip(parts: Line[][], address: TileAddress): Line[][] {
  const { x, y, width, height } = growBox(tileBox(address), BLEED / 2 ** address.z);
  const edges: [number, number, number, number] = [x, y, x + width, y + height];
  return parts.map((lines, part) =>
    lines
      .flatMap((line) => (part < 2 ? [clipPolygon(line, edges)] : clipPolyline(line, edges)))
      .filter((line) => line.length > 1),
  );
}

function pack(parts: Line[][], { z, x, y }: TileAddress, toleranceSteps: number): string {
  const inSteps = ([east, south]: Line[number]): Point => ({
    x: Math.round((east * 2 ** z - x) * BACKDROP_STEPS),
    y: Math.round((south * 2 ** z - y) * BACKDROP_STEPS),
  });
  const asSteps = (line: Point[]): number[] =>
    line.flatMap((to, at) => [to.x - (line[at - 1]?.x ?? 0), to.y - (line[at - 1]?.y ?? 0)]);
  return JSON.stringify(
    parts.map((lines, part) =>
      lines
        .map((line) => simplify(line.map(inSteps), toleranceSteps, true))
        .filter((line) => part > 1 || new Set(line.map((at) => `${at.x} ${at.y}`)).size > 2)
        .map(asSteps),
    ),
  );
}

const file: BackdropFile = { tiles: {}, states: [] };

for (const { zoom, scale, areas, toleranceSteps } of LEVELS) {
  const backdrop = readBackdrop(scale);
  const worlds = BACKDROP_PARTS.map((part) =>
    [-1, 0, 1].flatMap((shift) =>
      backdrop[part].map((line): Line => line.map(({ x, y }) => [x + shift, y])),
    ),
  );
  const cut = (outer: Line[][], address: TileAddress): void => {
    if (!areas.some((area) => overlap(mercatorBox(area), tileBox(address)))) return;
    const parts = clip(outer, address);
    if (address.z < zoom) childrenOf(address).forEach((child) => cut(parts, child));
    else file.tiles[`${zoom}/${address.x}/${address.y}`] = pack(parts, address, toleranceSteps);
  };
  cut(worlds, { z: 0, x: 0, y: 0 });
}

// A state is named where it is widest, if it is wide enough anywhere.
for (const { name, rings } of readStates()) {
  const grid = createCellGrid(growBox(boxAround(rings.flat()), 2 * NAME_CELL), NAME_CELL);
  const cores = peel(grid, grid.cellsIn(rings), 250);
  if (cores.length < LEAST_NAME_DEPTH) continue;
  const core = cores[cores.length - 1];
  const { lat, lon } = mercator.toGround(grid.middleOf(core[core.length >> 1]));
  file.states.push([name, Number(lat.toFixed(2)), Number(lon.toFixed(2))]);
}

writeFileSync('src/services/charts/backdropTiles.json', `${JSON.stringify(file)}\n`);

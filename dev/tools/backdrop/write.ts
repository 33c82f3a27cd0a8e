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
import { areaOf } from './riverBeds';
import { readBackdrop, readStates } from './sources';

type Line = [x: number, y: number][];

const WORLD = [{ west: -180, south: -80, east: 180, north: 85 }];
const NORTH_AMERICA = { west: 170, south: 6, east: -50, north: 72 };
const ALASKA = { west: 170, south: 51, east: -129, north: 72 };
/** With a wide margin, and the Caribbean. */
const OTHER_STATES = [
  { west: -129, south: 16, east: -59, north: 51 },
  { west: -178, south: 18, east: -154, north: 29 },
  { west: 144, south: 13, east: 147, north: 21 },
  { west: -173, south: -15, east: -169, north: -13 },
];
/** A later one replaces an earlier one's tiles. A step is half as long in Alaska. */
const LEVELS = [
  { zoom: 1, areas: WORLD, toleranceSteps: 2 },
  { zoom: 4, areas: [NORTH_AMERICA], toleranceSteps: 7 },
  { zoom: 4, areas: OTHER_STATES, toleranceSteps: 3.5 },
  { zoom: 7, areas: [ALASKA], toleranceSteps: 4 },
  { zoom: 7, areas: OTHER_STATES, toleranceSteps: 1.5 },
];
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
        .filter((line) => part > 1 || areaOf(line) > (3 * toleranceSteps) ** 2)
        .map(asSteps),
    ),
  );
}

const file: BackdropFile = {
  license:
    'Contains data © OpenStreetMap contributors. Open Database License 1.0: https://opendatacommons.org/licenses/odbl/1-0/',
  tiles: {},
  states: [],
};

const backdrop = readBackdrop();
const worlds = BACKDROP_PARTS.map((part) =>
  [-1, 0, 1].flatMap((shift) =>
    backdrop[part]
      .filter((line) => line.some(({ x }) => Math.abs(x + shift - 0.5) < 0.5 + BLEED))
      .map((line): Line => line.map(({ x, y }) => [x + shift, y])),
  ),
);

for (const { zoom, areas, toleranceSteps } of LEVELS) {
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

import type { Bounds, LatLon, LonLatRing } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { boundsAround, boundsCentre } from '@/utils/bounds';
import { clamp } from '@/utils/clamp';
import { pointsAlong } from '@/utils/pointsAlong';
import { ringBounds } from '@/utils/weather/tfrAreas';

/** Cells of a size in degrees, with an edge at `edgeDeg` of latitude and of longitude. */
export interface Grid {
  sizeDeg: number;
  edgeDeg: number;
}

/** Everyone in one square asks alike, so the square is all that the server learns of a place. */
const SQUARES: Grid = { sizeDeg: 2, edgeDeg: 1 };

/** Their four cells round a square reach at least 2° past it for weather, and 1° for NOTAMs. */
export const WEATHER_GRID: Grid = { sizeDeg: 4, edgeDeg: 1 };
export const NOTAM_GRID: Grid = { sizeDeg: 2, edgeDeg: 0 };

/** Under the width of a square anywhere in the country. */
const STEP_NM = 30;

/** A fetcher's key for an area, and its `bbox` in a request. */
export const areaKey = ({ west, south, east, north }: Bounds): string =>
  [west, south, east, north].join();

export function keyBounds(key: string): Bounds {
  const [west, south, east, north] = key.split(',').map(Number);
  return { west, south, east, north };
}

export function cellAt({ sizeDeg, edgeDeg }: Grid, { lat, lon }: LatLon): Bounds {
  const [south, west] = [lat, lon].map(
    (degrees) => edgeDeg + sizeDeg * Math.floor((degrees - edgeDeg) / sizeDeg),
  );
  return {
    west: wrap180(west),
    south: clamp(south, -90, 90),
    east: wrap180(west + sizeDeg),
    north: clamp(south + sizeDeg, -90, 90),
  };
}

/** Those on the line through the squares of the route's points. The true way is within 1° of it. */
function squaresAlong(route: LatLon[]): Bounds[] {
  const centres = route.map((place) => boundsCentre(cellAt(SQUARES, place)));
  return pointsAlong(centres, STEP_NM).map((point) => cellAt(SQUARES, point));
}

/** The keys of the four cells round each square of the way. */
export function cellsAlong(grid: Grid, route: LatLon[]): string[] {
  const shifts = [-grid.sizeDeg / 2, grid.sizeDeg / 2];
  const cells = squaresAlong(route)
    .map(boundsCentre)
    .flatMap(({ lat, lon }) =>
      shifts.flatMap((north) =>
        shifts.map((east) => cellAt(grid, { lat: lat + north, lon: lon + east })),
      ),
    );
  return [...new Set(cells.map(areaKey))];
}

const cornersOf = ({ west, south, east, north }: Bounds): LonLatRing => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

export const WORLD: Bounds = { west: -180, south: -90, east: 180, north: 90 };
/** Beyond this a box could pass a pole, or be too wide to tell its east from its west. */
const WIDEST_REACH_NM = 1000;

/** The key of one box, in whole degrees, that reaches this far past each square of the way. */
export function boxAlong(route: LatLon[], reachNm: number): string {
  if (reachNm > WIDEST_REACH_NM) return areaKey(WORLD);
  const { west, south, east, north } = ringBounds(
    squaresAlong(route)
      .flatMap(cornersOf)
      .flatMap(([lon, lat]) => cornersOf(boundsAround({ lat, lon }, reachNm))),
  );
  return [Math.floor(west), Math.floor(south), Math.ceil(east), Math.ceil(north)].join();
}

import { CLEAR, ECHOES, FIRST_ECHO, UNKNOWN } from '@/constants/radar';
import type { Box, Viewport } from '@/models/camera';
import type { RadarPatch } from '@/models/radar';
import { mercator } from '@/utils/mercator';
import { countOf, levelOf } from '@/utils/radar/runs';

/** Texels each way. One is always over a point wide, so none falls between a screen's pixels. */
export const RASTER_SIDE = 768;

/** In diagonals of the screen: a new raster's width, and the range in which one is kept. */
const WIDTH = { usual: 1.5, most: 2, leastReach: 0.55 };

/** The box of the Mercator square to paint for a view. It stays the same object while it serves. */
export function rasterBox(view: Viewport, held: Box | null): Box {
  const diagonal = Math.max(RASTER_SIDE, Math.hypot(view.width, view.height)) / view.scale;
  if (held && held.width <= WIDTH.most * diagonal) {
    const [x, y] = [view.x - held.x, view.y - held.y];
    const reach = Math.min(x, y, held.width - x, held.height - y);
    if (reach >= WIDTH.leastReach * diagonal) return held;
  }
  const width = WIDTH.usual * diagonal;
  // On whole texels, so that an echo's edge stands still as the map is moved.
  const snap = (at: number): number => at - (at % (width / RASTER_SIDE)) - width / 2;
  return { x: snap(view.x), y: snap(view.y), width, height: width };
}

/** Keeps an edge that lies on a texel's from spilling into the next by a rounding error. */
const SLACK = 1e-6;

/** The level of each texel of a box: the highest of all the cells that touch it. */
export function rasterize(patches: RadarPatch[], box: Box): Uint8Array {
  const side = RASTER_SIDE;
  const { floor, ceil, round, min, max } = Math;
  const texels = new Uint8Array(side * side).fill(UNKNOWN);
  const scale = side / box.width;
  /** For each level, four edges for each rectangle to paint. */
  const marks = Array.from({ length: FIRST_ECHO + ECHOES.length }, (): number[] => []);

  function fill(level: number, left: number, top: number, right: number, bottom: number): void {
    const from = max(0, left);
    const to = min(side, right);
    if (from >= to) return;
    for (let at = max(0, top) * side, end = min(side, bottom) * side; at < end; at += side) {
      texels.fill(level, at + from, at + to);
    }
  }

  // Cached, since patches side by side have the same rows.
  const edgesByBand = new Map<string, number[]>();
  function rowEdges({ bounds: { north, south }, rows }: RadarPatch): number[] {
    const band = `${north},${south},${rows}`;
    const edges =
      edgesByBand.get(band) ??
      Array.from({ length: rows + 1 }, (_, row) => {
        const { y } = mercator.toPlane({ lat: north - ((north - south) * row) / rows, lon: 0 });
        return (y - box.y) * scale;
      });
    edgesByBand.set(band, edges);
    return edges;
  }

  for (const patch of patches) {
    const { bounds, columns, rows, runs } = patch;
    const edges = rowEdges(patch);
    const x = (bounds.west + 180) / 360 - box.x;
    const left = (x - round(x - box.width / 2)) * scale;
    const step = (((bounds.east - bounds.west) / 360) * scale) / columns;
    fill(CLEAR, round(left), round(edges[0]), round(left + columns * step), round(edges[rows]));

    for (let index = 0, end = 0; index < runs.length; index++) {
      let at = end;
      end += countOf(runs[index]);
      const level = levelOf(runs[index]);
      while (level !== CLEAR && at < end) {
        const row = floor(at / columns);
        const first = at - row * columns;
        at = min(end, (row + 1) * columns);
        if (edges[row + 1] <= 0 || edges[row] >= side) continue;
        marks[level].push(
          floor(left + first * step + SLACK),
          floor(edges[row] + SLACK),
          ceil(left + (at - row * columns) * step - SLACK),
          ceil(edges[row + 1] - SLACK),
        );
      }
    }
  }
  marks.forEach((edges, level) => {
    for (let at = 0; at < edges.length; at += 4) {
      fill(level, edges[at], edges[at + 1], edges[at + 2], edges[at + 3]);
    }
  });
  return texels;
}

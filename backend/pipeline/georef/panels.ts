import type { Box } from '@/models/camera';
import type { Point } from '@/models/geo';
import { boxAround } from '@/utils/polygon';
import type { Stroke } from '../plates/pdf/linework';

/** An area of the page that upright and level rules close in. */
export interface Panel {
  area: number;
  box: Box;
  outline: Point[];
  holes: Point[][];
}

/** An upright rule at x = `at`, or a level one at y = `at`. */
interface Rule {
  at: number;
  from: number;
  to: number;
}

const SAME_LINE_PT = 0.8;
const SHORTEST_PIECE_PT = 2;
const SHORTEST_RULE_PT = 7;
// Rules stop a little short of each other, and some insets are framed in dashes.
const CORNER_GAP_PT = 1.5;
const BREAK_PT = 4;

/** Sorts items, and splits them wherever one lies more than `spread` past the first of its group. */
function groupNear<Item>(items: Item[], at: (item: Item) => number, spread: number): Item[][] {
  const groups: Item[][] = [];
  for (const item of [...items].sort((a, b) => at(a) - at(b))) {
    const group = groups.at(-1);
    if (group && at(item) - at(group[0]) <= spread) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** The rules that run along one axis, gathered by the line that they lie on. */
function findRules(strokes: Stroke[], along: 'x' | 'y'): Rule[][] {
  const across = along === 'x' ? 'y' : 'x';
  const pieces = strokes
    .filter(({ from, to }) => Math.abs(from[across] - to[across]) < SAME_LINE_PT / 2)
    .map(({ from, to }) => ({
      at: (from[across] + to[across]) / 2,
      from: Math.min(from[along], to[along]),
      to: Math.max(from[along], to[along]),
    }))
    .filter(({ from, to }) => to - from >= SHORTEST_PIECE_PT);

  const rules = groupNear(pieces, ({ at }) => at, SAME_LINE_PT / 2).flatMap((line) => {
    const joined: Rule[] = [];
    for (const piece of line.sort((a, b) => a.from - b.from)) {
      const last = joined.at(-1);
      if (last && piece.from - last.to <= BREAK_PT) last.to = Math.max(last.to, piece.to);
      else joined.push(piece);
    }
    return joined.filter(({ from, to }) => to - from >= SHORTEST_RULE_PT);
  });
  return groupNear(rules, ({ at }) => at, SAME_LINE_PT);
}

function blocks(line: Rule[], from: number, to: number): boolean {
  let reached = from;
  for (const rule of line) {
    if (rule.from - CORNER_GAP_PT <= reached) reached = Math.max(reached, rule.to + CORNER_GAP_PT);
  }
  return reached >= to;
}

/** Joins edges, given as corner numbers, into rings. */
function traceRings(edges: [number, number][], cornerAt: (corner: number) => Point): Point[][] {
  const leaving = new Map<number, number[]>();
  for (const [from, to] of edges) leaving.set(from, [...(leaving.get(from) ?? []), to]);
  const rings: Point[][] = [];
  for (const [start] of edges) {
    const ring: Point[] = [];
    for (let at = leaving.get(start)?.pop(); at !== undefined; at = leaving.get(at)?.pop()) {
      ring.push(cornerAt(at));
    }
    const turns = ring.filter((_, index) => {
      const [before, after] = [ring.at(index - 1)!, ring[(index + 1) % ring.length]];
      return before.x !== after.x && before.y !== after.y;
    });
    if (turns.length > 0) rings.push(turns);
  }
  return rings;
}

/** Largest first. The rules cut the page into cells, and cells with no rule between them join. */
export function findPanels(strokes: Stroke[], leastArea: number): Panel[] {
  const [upright, level] = [findRules(strokes, 'y'), findRules(strokes, 'x')];
  for (const line of [...upright, ...level]) line.sort((a, b) => a.from - b.from);
  const [xs, ys] = [upright, level].map((lines) => lines.map(([{ at }]) => Number(at.toFixed(1))));
  // A cell has the number of its top left corner.
  const stride = xs.length;
  const cornerAt = (corner: number): Point => ({
    x: xs[corner % stride],
    y: ys[Math.floor(corner / stride)],
  });
  const seen = new Uint8Array(stride * ys.length);

  function flood(first: number): Panel | null {
    const walls: { next: number; edge: [number, number] }[] = [];
    let [area, closed] = [0, true];
    const cells = [first];
    seen[first] = 1;
    for (const cell of cells) {
      const [column, row] = [cell % stride, Math.floor(cell / stride)];
      const [left, right, top, bottom] = [xs[column], xs[column + 1], ys[row], ys[row + 1]];
      area += (right - left) * (bottom - top);
      const cross = (
        walled: boolean,
        last: boolean,
        next: number,
        edge: [number, number],
      ): void => {
        if (walled) return void walls.push({ next: last ? -1 : next, edge });
        if (last) closed = false;
        else if (!seen[next]++) cells.push(next);
      };
      const below = cell + stride;
      cross(blocks(level[row], left, right), row === 0, cell - stride, [cell, cell + 1]);
      cross(blocks(upright[column + 1], top, bottom), column === stride - 2, cell + 1, [
        cell + 1,
        below + 1,
      ]);
      cross(blocks(level[row + 1], left, right), row === ys.length - 2, below, [below + 1, below]);
      cross(blocks(upright[column], top, bottom), column === 0, cell - 1, [below, cell]);
    }
    if (!closed || area < leastArea) return null;

    const own = new Set(cells);
    const edges = walls.filter(({ next }) => !own.has(next)).map(({ edge }) => edge);
    const [outline, ...holes] = traceRings(edges, cornerAt).sort(
      (a, b) => boxAround(b).width - boxAround(a).width,
    );
    return { area, box: boxAround(outline), outline, holes };
  }

  const panels: Panel[] = [];
  for (let cell = 0; cell < stride * (ys.length - 1); cell++) {
    const panel = seen[cell] || cell % stride === stride - 1 ? null : flood(cell);
    if (panel) panels.push(panel);
  }
  return panels.sort((a, b) => b.area - a.area);
}

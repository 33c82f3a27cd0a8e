import type { Box, Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { LABEL_PRIORITIES, type LabelOf, type LabelSpot, type PlacedArt } from '@/models/labels';
import { boxesOverlap, createBoxIndex, shiftBox } from './boxes';
import { planeToScreen } from './camera';

// What a spot for a text costs. Each outweighs any number of the one before it that could fit.
const OVER_LESSER_SYMBOL = 1;
const LAST_RESORT = 100;
const OVER_ANOTHER = 1000;
const OUT_OF_SIGHT = 1_000_000;

/** Symbols are placed this far past the screen, so that they slide into sight. */
const SYMBOL_MARGIN_PT = 100;
const ON_THE_POINT: LabelSpot[] = [{ x: 0, y: 0 }];

export interface LabelScene {
  view: Viewport;
  /** On the plane. */
  airplane: Point | null;
  /** Text lies wholly inside this box of the screen, since half a figure is a wrong figure. */
  sight: Box;
  controls: Box[];
  /** The spot that each label had last time, by id. It stays there unless another is better. */
  lastSpots: Map<string, number>;
}

export interface Placement<Art> {
  /** The most important first. */
  symbols: PlacedArt<Art>[];
  texts: PlacedArt<Art>[];
  spots: Map<string, number>;
}

/** Null for one that rides with an airplane that is not there. */
export function labelPointOnScreen(
  view: Viewport,
  airplane: Point | null,
  at: Point,
  ridesAlong: boolean | undefined,
): Point | null {
  'worklet';
  if (!ridesAlong) return planeToScreen(view, at);
  if (!airplane) return null;
  const { x, y } = planeToScreen(view, airplane);
  return { x: x + at.x * view.scale, y: y + at.y * view.scale };
}

const holds = (outer: Box, { x, y, width, height }: Box): boolean =>
  x >= outer.x &&
  y >= outer.y &&
  x + width <= outer.x + outer.width &&
  y + height <= outer.y + outer.height;

const isNear = ({ width, height }: Viewport, { x, y }: Point): boolean =>
  Math.abs(x - width / 2) < width / 2 + SYMBOL_MARGIN_PT &&
  Math.abs(y - height / 2) < height / 2 + SYMBOL_MARGIN_PT;

/**
 * Decides which labels are drawn, and where: by priority, and then in the order given. A symbol
 * gives way only to an earlier one of its own priority, so passing traffic never hides a tower.
 * Text gives way to all that came before it, and covers a lesser symbol only if it has to.
 */
export function placeLabels<Art extends { box: Box }>(
  labels: LabelOf<Art>[],
  { view, airplane, sight, controls, lastSpots }: LabelScene,
): Placement<Art> {
  type Label = LabelOf<Art>;
  const taken = createBoxIndex<{ box: Box; rank: number; label: Label; symbol?: PlacedArt<Art> }>();
  const placement: Placement<Art> = { symbols: [], texts: [], spots: new Map() };
  const rankThatNamed = new Map<string, number>();

  const isHidden = (box: Box): boolean =>
    !holds(sight, box) || controls.some((control) => boxesOverlap(control, box));

  function placeSymbol(label: Label, rank: number): boolean {
    const { at, symbol: art, room = art?.box } = label;
    if (!room) return true;
    const point = labelPointOnScreen(view, airplane, at, label.ridesAlong);
    if (!point || !isNear(view, point)) return false;
    const box = shiftBox(room, point);
    const rival = art && !label.isVital && taken.find(box, (other) => other.rank === rank);
    if (rival) {
      if (rival.symbol) rival.symbol.art = rival.label.groupSymbol ?? rival.symbol.art;
      return false;
    }
    const symbol = art && { label, art, at, x: 0, y: 0 };
    if (symbol) placement.symbols.push(symbol);
    taken.add({ box, rank, label, symbol });
    return true;
  }

  function costOf(label: Label, rank: number, box: Box, { x, y }: Point): number {
    let cost = isHidden(box) ? OUT_OF_SIGHT : 0;
    // Text whose own point cannot be seen would seem to name something else.
    if (!label.isVital && (cost > 0 || isHidden({ x, y, width: 0, height: 0 })))
      return OUT_OF_SIGHT;
    taken.find(box, (other) => {
      if (other.label !== label) cost += other.rank > rank ? OVER_LESSER_SYMBOL : OVER_ANOTHER;
      return cost >= OVER_ANOTHER && !label.isVital;
    });
    return cost;
  }

  function placeText(label: Label, rank: number): void {
    const { text: art, spots = ON_THE_POINT, ident } = label;
    if (!art || (ident && (rankThatNamed.get(ident) ?? rank) < rank)) return;
    const last = Math.min(lastSpots.get(label.id) ?? 0, spots.length - 1);
    let best: { index: number; box: Box } | null = null;
    let lowest = label.isVital ? Infinity : OVER_ANOTHER;
    for (let turn = 0; turn < spots.length && lowest > 0; turn++) {
      // The last spot first, and then the others in order.
      const index = turn === 0 ? last : turn <= last ? turn - 1 : turn;
      const { x, y, at = label.at, isLastResort } = spots[index];
      const point = labelPointOnScreen(view, airplane, at, label.ridesAlong);
      if (!point) return;
      const box = shiftBox(art.box, { x: point.x + x, y: point.y + y });
      const cost = costOf(label, rank, box, point) + (isLastResort ? LAST_RESORT : 0);
      if (cost >= lowest) continue;
      lowest = cost;
      best = { index, box };
    }
    if (!best) return;
    const { x, y, at = label.at } = spots[best.index];
    placement.texts.push({ label, art, at, x, y });
    placement.spots.set(label.id, best.index);
    if (ident) rankThatNamed.set(ident, rank);
    taken.add({ box: best.box, rank, label });
  }

  const ranks = LABEL_PRIORITIES.map((): Label[] => []);
  for (const label of labels) {
    const rank = LABEL_PRIORITIES.indexOf(label.priority);
    if (placeSymbol(label, rank)) ranks[rank].push(label);
  }
  ranks.forEach((standing, rank) => standing.forEach((label) => placeText(label, rank)));
  return placement;
}

import type { Box } from './camera';
import type { Point } from './geo';

/** The most important first. */
export const LABEL_PRIORITIES = [
  'airplane',
  'threat',
  'measure',
  'traffic',
  'route',
  'station',
  'obstacle',
  'ring',
  'outline',
  'callsign',
  'place',
  'distantObstacle',
] as const;

/** Screen points from the label's own point, or from another point of the plane, as along a line. */
export interface LabelSpot extends Point {
  at?: Point;
  /** Taken only while the others are blocked by more than lesser symbols. */
  isLastResort?: boolean;
}

/** Something on a surface that stays upright and one size: a symbol, a text, or both. */
export interface LabelOf<Art> {
  /** Unique on its surface, and the same from one placing to the next. */
  id: string;
  priority: (typeof LABEL_PRIORITIES)[number];
  /** On the plane. */
  at: Point;
  /** Its points are measured from the airplane, right and down the screen, in plane units. */
  ridesAlong?: boolean;
  /** Drawn however crowded it is there, in the least bad spot. */
  isVital?: boolean;
  symbol?: Art;
  /** Takes the symbol's place when it has crowded out others. */
  groupSymbol?: Art;
  /**
   * The box that other labels keep clear of, if not the symbol's own, or round what a layer draws
   * itself.
   */
  room?: Box;
  text?: Art;
  /** The identifier, if the text says little more. A lower priority does not write it again. */
  ident?: string;
  /** Where the text may go, the best first. Without any, it is on the point. */
  spots?: LabelSpot[];
  onTap?: () => void;
}

/** A label's symbol or text, and where it went. */
export interface PlacedArt<Art> extends Point {
  at: Point;
  label: LabelOf<Art>;
  art: Art;
}

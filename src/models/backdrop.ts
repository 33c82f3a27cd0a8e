import type { Point } from './geo';

/** The first two are rings, filled by the even-odd rule. The rest are lines. */
export const BACKDROP_PARTS = ['seas', 'lakes', 'rivers', 'countries', 'states'] as const;
export type BackdropPart = (typeof BACKDROP_PARTS)[number];

/** On the Mercator square. */
export type Backdrop = Record<BackdropPart, Point[][]>;

/** A tile's side, in the steps that its corners are counted in. */
export const BACKDROP_STEPS = 4096;

export interface BackdropFile {
  license: string;
  /** By "z/x/y". Each is JSON: the lines of each part, as each corner's steps from the one before. */
  tiles: Record<string, string>;
  states: [name: string, lat: number, lon: number][];
}

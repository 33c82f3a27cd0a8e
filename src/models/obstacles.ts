import type { LatLon } from './geo';

export interface Obstacle extends LatLon {
  /** The FAA's number, such as "53-000123". */
  id: string;
  aglFt: number;
  mslFt: number;
}

/** Nothing this tall or shorter is ever marked or cautioned for. */
const UNMARKED_AGL_FT = 500;

export const isTall = ({ aglFt }: Pick<Obstacle, 'aglFt'>): boolean => aglFt > UNMARKED_AGL_FT;

import { isTall, type Obstacle } from '@/models/obstacles';

const MARKED_WITHIN_FT = 200;

/** In whole feet, as the strip shows it, so that a conversion from metres cannot tip an edge. */
export const topAbove = ({ mslFt }: Obstacle, altitudeFt: number): number =>
  mslFt - Math.round(altitudeFt);

export function isMarked(obstacle: Obstacle, altitudeFt: number): boolean {
  return isTall(obstacle) && Math.abs(topAbove(obstacle, altitudeFt)) <= MARKED_WITHIN_FT;
}

import type { AirspaceVolume, Limit } from '@/models/airspace';
import { isSurface } from '../airspace/stack';

const isInHundreds = ({ feet, datum }: Limit): boolean =>
  datum === 'msl' && feet !== null && feet % 100 === 0;

/**
 * Each ceiling and floor as the sectional prints them, in hundreds of feet and the highest shelf
 * first. Null for what it gives in words, and for heights that hundreds above sea level cannot tell.
 */
export function chartFigures(shelves: AirspaceVolume[]): [ceiling: string, floor: string][] | null {
  const fits = shelves.every(
    ({ kind, floor, ceiling }) =>
      /^class[BCD]/.test(kind) &&
      isInHundreds(ceiling) &&
      (isSurface(floor) || isInHundreds(floor)),
  );
  if (!fits) return null;
  const figure = ({ feet, isIncluded }: Limit, sign: string): string =>
    `${isIncluded ? '' : sign}${feet! / 100}`;
  return [...shelves]
    .reverse()
    .map(({ floor, ceiling }) => [
      figure(ceiling, '−'),
      isSurface(floor) ? 'SFC' : figure(floor, '+'),
    ]);
}

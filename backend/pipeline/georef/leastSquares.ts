import type { Point } from '@/models/geo';
import type { Affine } from '@/models/plates';
import { applyAffine } from '@/utils/affine';

export type Pair = [from: Point, to: Point];

export const apart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const sum = <Item>(items: Item[], value: (item: Item) => number): number =>
  items.reduce((total, item) => total + value(item), 0);

export const miss = (affine: Affine, [from, to]: Pair): number =>
  apart(applyAffine(affine, from), to);

/** Solves about the centroids, given the sums of products of (x, y) from and (u, v) to. */
function fit(
  pairs: Pair[],
  solve: (sums: Record<'xx' | 'xy' | 'yy' | 'xu' | 'yu' | 'xv' | 'yv', number>) => number[],
): Affine {
  const rows = pairs.map(([from, to]) => [from.x, from.y, to.x, to.y]);
  const means = [0, 1, 2, 3].map((column) => sum(rows, (row) => row[column]) / rows.length);
  const product = (i: number, j: number): number =>
    sum(rows, (row) => (row[i] - means[i]) * (row[j] - means[j]));
  const [a, b, d, e] = solve({
    xx: product(0, 0),
    xy: product(0, 1),
    yy: product(1, 1),
    xu: product(0, 2),
    yu: product(1, 2),
    xv: product(0, 3),
    yv: product(1, 3),
  });
  const [x, y, u, v] = means;
  return { a, b, c: u - a * x - b * y, d, e, f: v - d * x - e * y };
}

export const fitAffine = (pairs: Pair[]): Affine =>
  fit(pairs, ({ xx, xy, yy, xu, yu, xv, yv }) =>
    [xu * yy - yu * xy, yu * xx - xu * xy, xv * yy - yv * xy, yv * xx - xv * xy].map(
      (term) => term / (xx * yy - xy * xy),
    ),
  );

/** One scale, a turn and a shift, from the ground (y north) to a page (y down). */
export const fitTrueToShape = (pairs: Pair[]): Affine =>
  fit(pairs, ({ xx, yy, xu, yu, xv, yv }) => {
    const [cos, sin] = [(xu - yv) / (xx + yy), (yu + xv) / (xx + yy)];
    return [cos, sin, sin, -cos];
  });

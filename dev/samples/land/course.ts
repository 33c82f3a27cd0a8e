import type { LatLon, Point } from '@/models/geo';

/** Reads "47.6,-122.3 47.7,-122.4": long lines of places are easier to read and edit as text. */
export function course(text: string): LatLon[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number))
    .map(([lat, lon]) => ({ lat, lon }));
}

export const between = (a: Point, b: Point, share: number): Point => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** Chaikin's corner cutting. An open line keeps its ends. */
export function rounded(points: Point[], closed: boolean, passes = 2): Point[] {
  if (passes === 0) return points;
  const cut = (closed ? points : points.slice(0, -1)).flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    return [between(point, next, 0.25), between(point, next, 0.75)];
  });
  return rounded(closed ? cut : [points[0], ...cut, points[points.length - 1]], closed, passes - 1);
}

import type { LatLon, LonLatRing, Point } from '@/models/geo';
import { wrap180 } from './angles';
import { unwrapRing } from './unwrapRing';
import { polygonContains } from './polygon';

const sideOf = (a: Point, b: Point, { x, y }: Point): number =>
  Math.sign((b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x));

const segmentsCross = (a: Point, b: Point, c: Point, d: Point): boolean =>
  sideOf(a, b, c) !== sideOf(a, b, d) && sideOf(c, d, a) !== sideOf(c, d, b);

/** Whether any part of a line of short straight legs is in a ring. Either may cross 180°. */
export function pathEntersRing(path: LatLon[], ring: LonLatRing): boolean {
  const { originLon, corners, box } = unwrapRing(ring);
  const [south, north] = [box.y, box.y + box.height];
  return path.some((place, index) => {
    const next = path[index + 1] ?? place;
    if (place.lat < south ? next.lat < south : place.lat > north && next.lat > north) return false;
    const from = { x: wrap180(place.lon - originLon), y: place.lat };
    const to = { x: from.x + wrap180(next.lon - place.lon), y: next.lat };
    if (Math.max(from.x, to.x) < box.x || Math.min(from.x, to.x) > box.x + box.width) return false;
    return (
      polygonContains(corners, from) ||
      corners.some((corner, at) =>
        segmentsCross(from, to, corner, corners[(at + 1) % corners.length]),
      )
    );
  });
}

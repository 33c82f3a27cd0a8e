import type { LatLon, LonLatRing, Point } from '@/models/geo';
import { wrap180 } from './angles';
import { boxAround, polygonContains } from './polygon';

const sideOf = (a: Point, b: Point, { x, y }: Point): number =>
  Math.sign((b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x));

const segmentsCross = (a: Point, b: Point, c: Point, d: Point): boolean =>
  sideOf(a, b, c) !== sideOf(a, b, d) && sideOf(c, d, a) !== sideOf(c, d, b);

/** Whether any part of a line of short straight legs is in a ring. Either may cross 180°. */
export function pathEntersRing(path: LatLon[], ring: LonLatRing): boolean {
  const origin = ring[0][0];
  const corners = ring.map(([lon, y]) => ({ x: wrap180(lon - origin), y }));
  const box = boxAround(corners);
  return path.some((place, index) => {
    const next = path[index + 1] ?? place;
    const from = { x: wrap180(place.lon - origin), y: place.lat };
    const to = { x: from.x + wrap180(next.lon - place.lon), y: next.lat };
    const isClear =
      Math.max(from.x, to.x) < box.x ||
      Math.min(from.x, to.x) > box.x + box.width ||
      Math.max(from.y, to.y) < box.y ||
      Math.min(from.y, to.y) > box.y + box.height;
    if (isClear) return false;
    return (
      polygonContains(corners, from) ||
      corners.some((corner, at) =>
        segmentsCross(from, to, corner, corners[(at + 1) % corners.length]),
      )
    );
  });
}

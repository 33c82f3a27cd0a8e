import type { Bounds, LatLon, LonLatRing } from '@/models/geo';
import { wrap360 } from '@/utils/angles';
import { boundsAround, boundsContain, lonSpan } from '@/utils/bounds';
import { distanceNm, greatCirclePoints } from '@/utils/geodesy';
import { ringBounds } from '@/utils/weather/tfrAreas';

/** An area for which the whole list of TFRs was known at a time. */
export interface CheckedArea {
  bounds: Bounds;
  confirmedAt: number;
}

/** The middle of each stretch between the cuts that fall within a length. */
function middles(length: number, cuts: number[]): number[] {
  const edges = [0, ...new Set(cuts.filter((cut) => cut > 0 && cut < length)), length].sort(
    (a, b) => a - b,
  );
  return edges.slice(1).map((edge, index) => (edges[index] + edge) / 2);
}

/** The oldest check that any part of the box relies on. Null when some part has had none. */
export function checkedAt(areas: CheckedArea[], box: Bounds): number | null {
  const lons = areas.flatMap(({ bounds }) => [bounds.west, bounds.east]);
  const lats = areas.flatMap(({ bounds }) => [bounds.south, bounds.north]);
  const norths = middles(
    box.north - box.south,
    lats.map((lat) => lat - box.south),
  );
  let oldest = Infinity;
  for (const east of middles(
    lonSpan(box),
    lons.map((lon) => wrap360(lon - box.west)),
  )) {
    for (const north of norths) {
      const place = { lat: box.south + north, lon: box.west + east };
      const over = areas.filter(({ bounds }) => boundsContain(bounds, place));
      if (over.length === 0) return null;
      oldest = Math.min(oldest, Math.max(...over.map(({ confirmedAt }) => confirmedAt)));
    }
  }
  return oldest;
}

/** All that the backend learns of a position. */
export function wholeDegrees({ west, south, east, north }: Bounds): Bounds {
  const closesRing = west > east && Math.floor(west) <= Math.ceil(east);
  return {
    west: closesRing ? -180 : Math.floor(west),
    south: Math.floor(south),
    east: closesRing ? 180 : Math.ceil(east),
    north: Math.ceil(north),
  };
}

/** The route's own points, with more between them so that none is over a step from the next. */
export function pointsAlong(route: LatLon[], stepNm: number): LatLon[] {
  return route.flatMap((to, index) => {
    if (index === 0) return to;
    const steps = Math.ceil(distanceNm(route[index - 1], to) / stepNm) || 1;
    return greatCirclePoints(route[index - 1], to, steps).slice(1);
  });
}

export function boundsAroundAll(places: LatLon[], radiusNm: number): Bounds {
  const boxes = places.map((place) => boundsAround(place, radiusNm));
  const corners: LonLatRing = boxes.flatMap(
    ({ west, south, east, north }) =>
      [
        [west, south],
        [east, north],
      ] as LonLatRing,
  );
  return ringBounds(corners);
}

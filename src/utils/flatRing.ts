import type { Box } from '@/models/camera';
import type { LonLatRing, Point } from '@/models/geo';
import { wrap180 } from './angles';
import { boxAround } from './polygon';

/** In degrees, with x east of `originLon` and y the latitude, so that 180° makes no break in it. */
interface FlatRing {
  originLon: number;
  corners: Point[];
  box: Box;
}

const flattened = new WeakMap<LonLatRing, FlatRing>();

/** For rings less than 180° wide. It is worked out once for each, so a ring must not be changed. */
export function flatRing(ring: LonLatRing): FlatRing {
  const known = flattened.get(ring);
  if (known) return known;
  const originLon = ring[0][0];
  const corners = ring.map(([lon, y]) => ({ x: wrap180(lon - originLon), y }));
  const flat = { originLon, corners, box: boxAround(corners) };
  flattened.set(ring, flat);
  return flat;
}

import type { Box } from '@/models/camera';
import type { LonLatRing, Point } from '@/models/geo';
import { wrap180 } from './angles';
import { boxAround } from './polygon';

/** In degrees, with x east of `originLon` and y the latitude, so that 180° makes no break in it. */
interface UnwrappedRing {
  originLon: number;
  corners: Point[];
  box: Box;
}

const unwrapped = new WeakMap<LonLatRing, UnwrappedRing>();

/** For rings less than 180° wide. It is worked out once for each, so a ring must not be changed. */
export function unwrapRing(ring: LonLatRing): UnwrappedRing {
  const known = unwrapped.get(ring);
  if (known) return known;
  const originLon = ring[0][0];
  const corners = ring.map(([lon, y]) => ({ x: wrap180(lon - originLon), y }));
  const made = { originLon, corners, box: boxAround(corners) };
  unwrapped.set(ring, made);
  return made;
}

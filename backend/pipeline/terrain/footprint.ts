import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Bounds } from '@/models/geo';
import { wrap180, wrap360 } from '@/utils/angles';
import { lonSpan } from '@/utils/bounds';
import { boundsOfPlaces } from '@/utils/boundsOfPlaces';
import { clamp } from '@/utils/clamp';
import { mercator } from '@/utils/mercator';
import { MIN_ZOOM } from '../chart/pyramid';
import type { Survey } from './survey';

// Its pixels are 2.5" wide, which keeps every post of a 3" survey.
const MAX_ZOOM = 10;
const EDGE_STEPS = 32;

export function footprintOf({ width, height, toGround }: Survey): Bounds {
  const shares = Array.from({ length: EDGE_STEPS + 1 }, (_, step) => step / EDGE_STEPS);
  const rim = shares.flatMap((share) =>
    [0, 1].flatMap((side) => [
      { x: share * width, y: side * height },
      { x: side * width, y: share * height },
    ]),
  );
  return boundsOfPlaces([{ x: width / 2, y: height / 2 }, ...rim].map(toGround));
}

/** The narrowest box round them all, whichever way round the world that is. */
export function boundsRound(boxes: Bounds[]): Bounds {
  const south = Math.max(-90, Math.min(...boxes.map((box) => box.south)));
  const north = Math.min(90, Math.max(...boxes.map((box) => box.north)));
  const [{ west, span }] = [...new Set(boxes.map((box) => box.west))]
    .map((from) => ({
      west: from,
      span: Math.max(...boxes.map((box) => wrap360(box.west - from) + lonSpan(box))),
    }))
    .sort((a, b) => a.span - b.span);
  if (span >= 360) return { west: -180, south, east: 180, north };
  return { west, south, east: west + span > 180 ? wrap180(west + span) : west + span, north };
}

/** The first zoom whose pixels are no further apart than the survey's posts. */
export function fullDetailZoom({ width, height, toGround }: Survey): number {
  const planeAt = (right: number, down: number) =>
    mercator.toPlane(toGround({ x: width / 2 + right, y: height / 2 + down }));
  const middle = planeAt(0, 0);
  const gaps = [planeAt(1, 0), planeAt(0, 1)].map(({ x, y }) =>
    Math.hypot(x - middle.x - Math.round(x - middle.x), y - middle.y),
  );
  return clamp(Math.ceil(-Math.log2(Math.min(...gaps) * TILE_PIXELS) - 0.01), MIN_ZOOM, MAX_ZOOM);
}

import { MINUTE_MS } from '@/constants/units';
import type { TrackPoint } from '@/models/flights';
import type { Point } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { mercator } from '@/utils/mercator';
import { boxAround } from '@/utils/polygon';

const MOST_POINTS = 1500;
const LOST_FIX_MS = MINUTE_MS;

interface Size {
  width: number;
  height: number;
}

/** Evenly spread, with both ends. */
function sampled<Item>(items: Item[], total = items.length): Item[] {
  const stride = Math.ceil(total / MOST_POINTS);
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}

/** From above with north up, in the middle of a box. */
export function fromAbove(track: TrackPoint[], { width, height }: Size, margin: number): Point[] {
  const plane = sampled(track).map(({ lat, lon }) =>
    mercator.toPlane({ lat, lon: wrap180(lon - track[0].lon) }),
  );
  const box = boxAround(plane);
  const unitsPerPoint =
    Math.max(box.width / (width - 2 * margin), box.height / (height - 2 * margin)) || 1;
  return plane.map(({ x, y }) => ({
    x: width / 2 + (x - box.x - box.width / 2) / unitsPerPoint,
    y: height / 2 + (y - box.y - box.height / 2) / unitsPerPoint,
  }));
}

export const highestFt = (track: TrackPoint[]): number | null =>
  track.reduce<number | null>(
    (most, { altitudeFt }) =>
      altitudeFt !== null && altitudeFt > (most ?? -Infinity) ? altitudeFt : most,
    null,
  );

/** Altitude against time, from sea level to `topFt`. The line breaks where the altitude or the fix was lost. */
export function fromTheSide(
  track: TrackPoint[],
  { width, height }: Size,
  topFt: number,
): Point[][] {
  const spanMs = track[track.length - 1].at - track[0].at || 1;
  const lines: Point[][] = [[]];
  track.forEach(({ at, altitudeFt }, index) => {
    const isBroken = altitudeFt === null || at - (track[index - 1]?.at ?? at) > LOST_FIX_MS;
    if (isBroken && lines[lines.length - 1].length > 0) lines.push([]);
    if (altitudeFt === null) return;
    lines[lines.length - 1].push({
      x: (width * (at - track[0].at)) / spanMs,
      y: height * (1 - Math.max(0, altitudeFt) / topFt),
    });
  });
  return lines.filter(({ length }) => length > 1).map((line) => sampled(line, track.length));
}

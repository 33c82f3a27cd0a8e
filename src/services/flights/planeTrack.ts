import type { TrackPoint } from '@/models/flights';
import type { Point } from '@/models/geo';
import { pointGap } from '@/utils/camera';
import { mercator } from '@/utils/mercator';

const POINTS_IN_A_PART = 48;

/** A piece of a track, which starts where the last one ends and strays `reach` from there at most. */
export interface TrackPart {
  line: Point[];
  reach: number;
}

interface Thinned {
  parts: TrackPart[];
  read: number;
}

const prepared = new WeakMap<TrackPoint[], { plane: Point[]; byGap: Map<number, Thinned> }>();

/**
 * A track on the Mercator square, with points no nearer than about `gap`. Its x runs on past 180°
 * without a jump. The work is kept, so a growing track costs only its new points.
 */
export function planeTrack(track: TrackPoint[], gap: number): TrackPart[] {
  const kept = prepared.get(track) ?? { plane: [] as Point[], byGap: new Map<number, Thinned>() };
  prepared.set(track, kept);
  const { plane, byGap } = kept;
  for (const place of track.slice(plane.length)) {
    const { x, y } = mercator.toPlane(place);
    plane.push({ x: x + Math.round((plane.at(-1)?.x ?? x) - x), y });
  }

  const roundGap = 2 ** Math.floor(Math.log2(gap));
  const thinned = byGap.get(roundGap) ?? { parts: [], read: 0 };
  byGap.set(roundGap, thinned);
  for (const { parts } = thinned; thinned.read < plane.length; thinned.read++) {
    const point = plane[thinned.read];
    const part = parts.at(-1);
    if (part) {
      if (pointGap(part.line[part.line.length - 1], point) < roundGap) continue;
      part.line.push(point);
      part.reach = Math.max(part.reach, pointGap(part.line[0], point));
    }
    if (!part || part.line.length === POINTS_IN_A_PART) parts.push({ line: [point], reach: 0 });
  }
  return thinned.parts;
}

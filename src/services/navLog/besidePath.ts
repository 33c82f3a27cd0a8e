import { HOUR_MS } from '@/constants/units';
import type { Bounds, LatLon } from '@/models/geo';
import type { NavLog } from '@/models/navLog';
import type { Obstacle } from '@/models/obstacles';
import type { Notam, TfrArea } from '@/models/weather';
import { boundsAround, boundsOverlap } from '@/utils/bounds';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { alongToGoNm, consecutivePairs, offLegNm } from '@/utils/legs';
import { pointsAlong } from '@/utils/pointsAlong';
import { crossingsNm, trackFrame } from '@/utils/trackFrame';
import { nextAreaSpan } from '@/utils/weather/schedule';
import { ringBounds } from '@/utils/weather/tfrAreas';
import { isForDronesOnly } from '@/utils/weather/tfrKinds';
import type { ObstacleService } from '../obstacles/obstacleService';

/** Ground and obstacles count this far to each side, since nobody flies exactly on the line. */
export const CORRIDOR_NM = 2;

// The Earth is flat enough for this far.
const PIECE_NM = 10;
// A trip with no times is given as long as a slow airplane takes, and any trip may run late.
const SLOW_KT = 60;
const LATE_MS = HOUR_MS;

export interface PathPiece {
  from: LatLon;
  to: LatLon;
  fromNm: number;
  nm: number;
  reach: Bounds;
}

export interface ObstacleBeside extends Obstacle {
  alongNm: number;
}

export interface TfrStretch extends Pick<TfrArea['properties'], 'floor' | 'ceiling'> {
  id: string;
  fromNm: number;
  toNm: number;
  /** At some time during the trip. Otherwise it starts later. */
  isActive: boolean;
}

export const pathOf = ({ legs }: NavLog): LatLon[] => [
  legs[0].line[0],
  ...legs.flatMap(({ line }) => line.slice(1)),
];

export function piecesOf(path: LatLon[]): PathPiece[] {
  let endNm = 0;
  return consecutivePairs(pointsAlong(path, PIECE_NM)).map(([from, to]) => {
    const [fromNm, nm] = [endNm, distanceNm(from, to)];
    endNm += nm;
    return { from, to, fromNm, nm, reach: boundsAround(from, nm + CORRIDOR_NM) };
  });
}

/** The highest first. One may come twice, where pieces meet or the path comes back. */
export function obstaclesBeside(
  pieces: PathPiece[],
  { within }: Pick<ObstacleService, 'within'>,
): ObstacleBeside[] {
  return pieces
    .flatMap(({ from, to, fromNm, nm, reach }) =>
      within(reach, (obstacle) => offLegNm(from, to, obstacle) <= CORRIDOR_NM).map((obstacle) => ({
        ...obstacle,
        alongNm: fromNm + nm - alongToGoNm(from, to, obstacle),
      })),
    )
    .sort((a, b) => b.mslFt - a.mslFt);
}

function stretchesInside(pieces: PathPiece[], area: TfrArea): [fromNm: number, toNm: number][] {
  const ring = area.geometry?.coordinates[0];
  if (!ring) return [];
  const bounds = ringBounds(ring);
  const stretches: [number, number][] = [];
  for (const { from, to, fromNm, nm, reach } of pieces) {
    if (!boundsOverlap(bounds, reach)) continue;
    const edges = crossingsNm(ring, trackFrame(from, initialBearing(from, to)));
    if (edges.length % 2 === 1) edges.unshift(0);
    for (let index = 0; index < edges.length && edges[index] < nm; index += 2) {
      const [enters, leaves] = [fromNm + edges[index], fromNm + Math.min(nm, edges[index + 1])];
      const last = stretches.at(-1);
      if (last?.[1] === enters) last[1] = leaves;
      else stretches.push([enters, leaves]);
    }
  }
  return stretches;
}

/** Where the path is within a TFR that has not ended by the departure, at any altitude. */
export function tfrsCrossed(
  pieces: PathPiece[],
  tfrs: Notam[],
  { departAt, arriveAt, nm }: Pick<NavLog, 'departAt' | 'arriveAt' | 'nm'>,
): TfrStretch[] {
  const latest = (arriveAt ?? departAt + (nm / SLOW_KT) * HOUR_MS) + LATE_MS;
  return tfrs.flatMap((tfr) =>
    (tfr.shape?.features ?? []).flatMap((area) => {
      const span = nextAreaSpan(tfr, area, departAt);
      if (!span || isForDronesOnly(tfr)) return [];
      const { floor, ceiling } = area.properties;
      const facts = { id: tfr.id, floor, ceiling, isActive: span.from <= latest };
      return stretchesInside(pieces, area).map(([fromNm, toNm]) => ({ ...facts, fromNm, toNm }));
    }),
  );
}

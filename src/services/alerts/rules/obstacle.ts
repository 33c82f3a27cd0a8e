import { SECOND_MS } from '@/constants/units';
import { isTall, type Obstacle } from '@/models/obstacles';
import { clockHour } from '@/utils/angles';
import { boundsAround } from '@/utils/bounds';
import { nmPerSecond } from '@/utils/deadReckoning';
import { formatDistance, formatFeet } from '@/utils/format';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { spokenDistance } from '@/utils/spoken';
import { trackFrame } from '@/utils/trackFrame';
import type { ObstacleService } from '../../obstacles/obstacleService';
import { topAbove } from '../../obstacles/rules';
import type { AlertRule, Flight } from '../rule';
import { isCloseOnPurpose, lookAheadS } from '../runwayLeg';

// Less than this above a top is within the error of GPS.
const CLEAR_ABOVE_FT = 200;
const CORRIDOR_NM = 1;
const IN_THE_WAY = { asideNm: 0.25, withinS: 30 };

interface Needs {
  obstacles: Pick<ObstacleService, 'within'>;
}

interface Conflict {
  tower: Obstacle;
  rangeNm: number;
  /** Near, and straight ahead. */
  isInTheWay: boolean;
}

function worstConflict(flight: Flight, obstacles: Needs['obstacles']): Conflict | undefined {
  const { altitudeFtMsl, trackDeg, leg } = flight;
  if (altitudeFtMsl === null || trackDeg === null) return undefined;
  const speed = nmPerSecond(flight);
  const reachNm = speed * lookAheadS(flight);
  const corridorNm = isCloseOnPurpose(leg) ? IN_THE_WAY.asideNm : CORRIDOR_NM;
  const frame = trackFrame(flight, trackDeg);
  const isHigh = (tower: Obstacle): boolean =>
    isTall(tower) && topAbove(tower, altitudeFtMsl) >= -CLEAR_ABOVE_FT;
  return obstacles
    .within(boundsAround(flight, reachNm + corridorNm), isHigh)
    .flatMap((tower) => {
      const { aheadNm, rightNm } = frame(tower.lat, tower.lon);
      const missNm = Math.hypot(rightNm, Math.max(0, aheadNm - reachNm));
      if (aheadNm < 0 || missNm > corridorNm) return [];
      const isInTheWay = missNm <= IN_THE_WAY.asideNm && aheadNm <= speed * IN_THE_WAY.withinS;
      return { tower, rangeNm: distanceNm(flight, tower), isInTheWay };
    })
    .sort((a, b) => Number(b.isInTheWay) - Number(a.isInTheWay) || a.rangeNm - b.rangeNm)[0];
}

const topInWords = (aboveFt: number): string =>
  aboveFt === 0
    ? 'level with you'
    : `${formatFeet(Math.abs(aboveFt))} ${aboveFt > 0 ? 'above' : 'below'} you`;

export function obstacleRule({ obstacles }: Needs): AlertRule {
  return {
    kind: 'obstacle',
    switch: {
      setting: 'obstacleCaution',
      title: 'Obstacles',
      detail: 'Over 500 ft tall, in the next minute',
      sample: "Obstacle, 12 o'clock, 2 miles",
    },
    rearmsAfterMs: 10 * SECOND_MS,
    check({ flight, unit }) {
      const conflict = flight && worstConflict(flight, obstacles);
      if (!conflict) return [];
      const { tower, rangeNm, isInTheWay } = conflict;
      const direction = `${clockHour(initialBearing(flight, tower) - flight.trackDeg!)} o'clock`;
      const top = topInWords(topAbove(tower, flight.altitudeFtMsl!));
      return [
        {
          // One id for all, or a wind farm would be called out mast by mast.
          id: 'ahead',
          level: 'caution',
          severity: Number(isInTheWay),
          message: `Obstacle ${direction}, ${formatDistance(rangeNm, unit)}, top ${top}`,
          spoken: `Obstacle, ${direction}, ${spokenDistance(rangeNm, unit)}`,
          leadsTo: { focus: { place: tower, withAirplane: true } },
          tower,
        },
      ];
    },
  };
}

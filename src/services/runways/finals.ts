import type { AirportDetails } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import { trueDeg } from '@/utils/angles';
import { destination, initialBearing } from '@/utils/geodesy';
import type { RunwayWind } from '@/utils/weather/runwayWinds';
import { closureOf, type ClosedRunway } from './closures';
import { plainEndId } from './readClosure';
import { surveyedRunways } from './taxiing';

/** A runway end's extended centerline. */
export interface Final {
  endId: string;
  /** From the threshold outward. */
  line: [LatLon, LatLon];
  /** The corner of downwind and base, ending on the line. Empty where the pattern's side is not listed. */
  pattern: LatLon[];
  /** The first is the runway's number. */
  words: string[];
  isFavored: boolean;
}

const FINAL_NM = 5;
const PATTERN_NM = { base: 1, abeam: 0.8, downwind: 0.6 };

/** For each surveyed end that is not closed, the favored first. */
export function finalsOf(
  field: AirportDetails,
  closed: ClosedRunway[],
  favored: RunwayWind[],
): Final[] {
  const finals = surveyedRunways(field).flatMap(({ runway, ends }) =>
    ends.flatMap((threshold, index): Final[] => {
      const { id, rightTraffic } = runway.ends[index];
      const closure = closureOf(closed, runway);
      if (closure?.closedEndIds.includes(plainEndId(id))) return [];
      const landingDeg = initialBearing(threshold, ends[1 - index]);
      const go = (from: LatLon, turnDeg: number, nm: number): LatLon =>
        destination(from, trueDeg(landingDeg + turnDeg), nm);
      const turnIn = go(threshold, 180, PATTERN_NM.base);
      const corner = go(turnIn, rightTraffic ? 90 : -90, PATTERN_NM.abeam);
      const wind = favored.find(({ endId }) => endId === id);
      const words = [
        rightTraffic === null ? id : `${id} ${rightTraffic ? 'right' : 'left'} traffic`,
        closure && 'May be closed',
        wind && `${Math.round(wind.headKt)} kt headwind`,
      ];
      return [
        {
          endId: id,
          line: [threshold, go(threshold, 180, FINAL_NM)],
          pattern:
            rightTraffic === null ? [] : [go(corner, 0, PATTERN_NM.downwind), corner, turnIn],
          words: words.filter((line) => line !== undefined),
          isFavored: wind !== undefined,
        },
      ];
    }),
  );
  return finals.sort((a, b) => Number(b.isFavored) - Number(a.isFavored));
}

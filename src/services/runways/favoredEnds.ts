import type { AirportDetails } from '@/models/airports';
import type { WeatherReport } from '@/models/weather';
import { variationDeg } from '@/utils/magnetic';
import { isReportStale } from '@/utils/weather/age';
import { decodeMetar } from '@/utils/weather/metar';
import { runwayWinds, type RunwayWind } from '@/utils/weather/runwayWinds';
import { openRunways, type ClosedRunway } from './closures';
import { plainEndId } from './readClosure';

const LEAST_HEADWIND_KT = 3;
// Parallel runways are surveyed a little apart.
const SAME_KT = 0.3;

/** The open ends with the most headwind. None in a calm, variable or square wind, or from an old report. */
export function favoredEnds(
  field: AirportDetails,
  closed: ClosedRunway[],
  metar: WeatherReport | undefined,
  now: number,
): RunwayWind[] {
  const wind = metar && !isReportStale(metar, now) ? decodeMetar(metar.raw).wind : null;
  if (!wind || wind.fromDeg === null) return [];
  const closedEndIds = closed.flatMap((closure) => closure.closedEndIds);
  const blowing = { ...wind, fromDeg: wind.fromDeg };
  const winds = runwayWinds(openRunways(field, closed), blowing, variationDeg(field, now)).filter(
    ({ endId }) => !closedEndIds.includes(plainEndId(endId)),
  );
  const mostKt = Math.max(...winds.map(({ headKt }) => headKt));
  return mostKt < LEAST_HEADWIND_KT ? [] : winds.filter(({ headKt }) => headKt > mostKt - SAME_KT);
}

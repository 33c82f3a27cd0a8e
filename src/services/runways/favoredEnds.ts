import type { AirportDetails } from '@/models/airports';
import type { WeatherReport } from '@/models/weather';
import { variationDeg } from '@/utils/magnetic';
import { isReportStale } from '@/utils/weather/age';
import type { Wind } from '@/utils/weather/conditions';
import { decodeMetar } from '@/utils/weather/metar';
import { runwayWinds, type RunwayWind } from '@/utils/weather/runwayWinds';
import { endIdsOf, openRunways, type ClosedRunway } from './closures';
import { plainEndId } from './readClosure';

const LEAST_HEADWIND_KT = 3;
// Parallel runways are surveyed a little apart.
const SAME_KT = 0.3;

/** A wind's parts on each end that is not surely closed, the longest runway's first. */
export function openEndWinds(
  field: AirportDetails,
  closed: ClosedRunway[],
  wind: Wind & { fromDeg: number },
  now: number,
): RunwayWind[] {
  const closedEndIds = closed.flatMap((closure) => closure.closedEndIds);
  return runwayWinds(openRunways(field, closed), wind, variationDeg(field, now)).filter(
    ({ endId }) => !closedEndIds.includes(plainEndId(endId)),
  );
}

/** The open ends with the most headwind. None in a calm, variable or square wind, or from an old report. */
export function favoredEnds(
  field: AirportDetails,
  closed: ClosedRunway[],
  metar: WeatherReport | undefined,
  now: number,
): RunwayWind[] {
  const wind = metar && !isReportStale(metar, now) ? decodeMetar(metar.raw).wind : null;
  if (!wind || wind.fromDeg === null) return [];
  const winds = openEndWinds(field, closed, { ...wind, fromDeg: wind.fromDeg }, now);
  const mostKt = Math.max(...winds.map(({ headKt }) => headKt));
  if (mostKt < LEAST_HEADWIND_KT) return [];
  const best = winds.filter(({ headKt }) => headKt > mostKt - SAME_KT);
  const doubtful = closed.flatMap(({ runway }) => endIdsOf(runway));
  const sure = best.filter(({ endId }) => !doubtful.includes(plainEndId(endId)));
  return sure.length > 0 ? sure : best;
}

import { MINUTE_MS } from '@/constants/units';
import type { Airport, AirportDetails } from '@/models/airports';
import type { Notam, WeatherReport } from '@/models/weather';
import { isReportStale } from '@/utils/weather/age';
import { densityAltitudeFt } from '@/utils/weather/densityAltitude';
import { decodeMetar } from '@/utils/weather/metar';
import type { Span } from '@/utils/weather/schedule';
import { type ClosedRunway, closedRunways, closureOf, openRunways } from '../runways/closures';
import { readClosure } from '../runways/readClosure';
import { type FieldNotams, notamListOf, standingNotams } from '../weather/airportNotams';
import { reportingField } from '../weather/fieldStation';
import type { NotamLists } from '../weather/notamCache';
import type { Reports } from '../weather/reportCache';
import { stationReport } from '../weather/selectors';
import { type FieldWind, windsOn } from './fieldWinds';
import { forecastAt, outlookAt } from './outlook';
import type { Passing } from './strip';
import type { Field } from './survey';
import { spanAround } from './trip';

export interface FieldBriefing extends Passing, FieldNotams {
  airport: AirportDetails;
  taf: WeatherReport | undefined;
  /** At any moment round that time. */
  closed: ClosedRunway[];
  /** No runway is left at some such moment. */
  isClosed: boolean;
  /** One for each reading with a wind, the most crosswind first. */
  winds: FieldWind[];
  /** From the latest METAR, since a TAF forecasts no temperature. */
  densityAltitudeFt: number | null;
}

const CLOSURE_STEP_MS = 5 * MINUTE_MS;

function closuresDuring(
  airport: AirportDetails,
  notams: Notam[],
  { from, to }: Span,
): Pick<FieldBriefing, 'closed' | 'isClosed'> {
  const closing = notams.filter(readClosure);
  const moments = Array.from({ length: Math.ceil((to - from) / CLOSURE_STEP_MS) + 1 }, (_, step) =>
    closedRunways(airport.runways, closing, Math.min(to, from + step * CLOSURE_STEP_MS)),
  );
  const surestFirst = moments.flat().sort((a, b) => Number(b.isCertain) - Number(a.isCertain));
  return {
    closed: airport.runways.flatMap((runway) => closureOf(surestFirst, runway) ?? []),
    isClosed:
      !airport.isOpen ||
      moments.some((closed) => closed.length > 0 && openRunways(airport, closed).length === 0),
  };
}

export function briefField(
  { airport, neighbors }: Field,
  { reports, notams }: { reports: Reports; notams: NotamLists },
  at: number,
  now: number,
): FieldBriefing {
  const metarOf = (id: string | null) => stationReport(reports, id, 'metar');
  const tafOf = ({ weatherStationId }: Airport) => stationReport(reports, weatherStationId, 'taf');
  const observer = reportingField(airport, neighbors, metarOf, now);
  const forecaster = [airport, ...neighbors].find(
    (station) => forecastAt(tafOf(station), at, now).length > 0,
  );
  const metar = observer && metarOf(observer.weatherStationId);
  const taf = forecaster && tafOf(forecaster);
  const outlook = outlookAt(taf, metar, at, now);
  const standing = standingNotams(notamListOf(notams, airport), now);
  const closures = closuresDuring(airport, standing.notams, spanAround(at, now));
  const { elevationFt } = airport;
  return {
    ...standing,
    ...closures,
    airport,
    at,
    outlook,
    metar,
    taf,
    winds: windsOn(airport, closures.closed, outlook, at),
    densityAltitudeFt:
      metar && elevationFt !== null && !isReportStale(metar, now)
        ? densityAltitudeFt(decodeMetar(metar.raw), elevationFt, observer.elevationFt ?? undefined)
        : null,
  };
}

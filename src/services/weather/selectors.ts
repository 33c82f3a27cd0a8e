import type { Bounds, LatLon, LonLatRing } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { ringContains } from '@/utils/bounds';
import { pointGap } from '@/utils/camera';
import { distanceNm } from '@/utils/geodesy';
import { mercator } from '@/utils/mercator';
import { pointsAlong } from '@/utils/pointsAlong';
import { nearestOnOutline } from '@/utils/polygon';
import { hasExpired, isReportStale } from '@/utils/weather/age';
import { stationKey } from '@/utils/weather/merge';
import { nextSpan } from '@/utils/weather/schedule';
import { mayTouch } from '@/utils/weather/tfrAreas';
import { checkAreas, type SourceCheck } from './coverage';
import type { Reports } from './reportCache';
import type { TfrState } from './tfrCache';

export interface TfrCheck extends SourceCheck {
  /** Drawn TFRs near the way that have not ended. */
  count: number;
}

const WINDS_REACH_NM = 150;

/** The newest METAR, or the whole TAF if there is one, else a cut-off copy. */
export function stationReport(
  reports: Reports,
  stationId: string | null,
  kind: 'metar' | 'taf',
): WeatherReport | undefined {
  if (!stationId) return undefined;
  return (
    reports.get(stationKey(stationId, kind, false)) ??
    reports.get(stationKey(stationId, kind, true))
  );
}

/** A later TAF that came cut off, and so is shown beside the whole one. */
export function laterCutOff(
  reports: Reports,
  { stationId, kind, observedAt }: WeatherReport,
): WeatherReport | undefined {
  const report = reports.get(stationKey(stationId, kind, true));
  return report && report.observedAt > observedAt ? report : undefined;
}

/** One station's forecasts in time order: the nearest with a current one, else the nearest. */
export function windsNear(reports: Reports, place: LatLon, now: number): WeatherReport[] {
  const away = (report: WeatherReport): number =>
    report.place ? distanceNm(place, report.place) : Infinity;
  const inReach = [...reports.values()].filter(
    (report) => report.kind === 'winds' && away(report) <= WINDS_REACH_NM,
  );
  const current = inReach.filter((report) => !isReportStale(report, now));
  const [nearest] = (current.length > 0 ? current : inReach).sort((a, b) => away(a) - away(b));
  const forecasts = inReach
    .filter(({ stationId }) => stationId === nearest.stationId)
    .sort((a, b) => Date.parse(a.valid?.from ?? '') - Date.parse(b.valid?.from ?? ''));
  const unexpired = forecasts.filter((report) => !hasExpired(report, now));
  return unexpired.length > 0 ? unexpired : forecasts.slice(-1);
}

/** Those within reach of the way, and those with no position. Stale ones follow the rest. */
export function pirepsAlong(
  reports: Reports,
  route: LatLon[],
  reachNm: number,
  now: number,
): WeatherReport[] {
  const points = pointsAlong(route, reachNm / 2);
  return [...reports.values()]
    .filter(
      ({ kind, place }) =>
        kind === 'pirep' && (!place || points.some((point) => distanceNm(point, place) <= reachNm)),
    )
    .map((report) => ({
      report,
      stale: Number(isReportStale(report, now)),
      away: report.place ? distanceNm(route[0], report.place) : Number.MAX_VALUE,
    }))
    .sort((a, b) => a.stale - b.stale || a.away - b.away)
    .map(({ report }) => report);
}

export function checkTfrs({ tfrs, areas }: TfrState, boxes: Bounds[], now: number): TfrCheck {
  const near = tfrs.filter((tfr) => tfr.shape && nextSpan(tfr, now) && mayTouch(tfr, ...boxes));
  return { ...checkAreas(areas, boxes, now), count: near.length };
}

/** The point of some outlines that is nearest to a place, or the place itself from inside. */
export function nearestPartOf(rings: LonLatRing[], place: LatLon): LatLon {
  if (rings.some((ring) => ringContains(ring, place))) return place;
  const target = mercator.toPlane(place);
  const [edge] = rings
    .map((ring) =>
      nearestOnOutline(
        ring.map(([lon, lat]) => mercator.toPlane({ lat, lon })),
        target,
      ),
    )
    .sort((a, b) => pointGap(a, target) - pointGap(b, target));
  return mercator.toGround(edge);
}

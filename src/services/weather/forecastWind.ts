import { RADIANS_PER_DEGREE as RAD } from '@/constants/units';
import type { LatLon, TrueDeg } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { trueDeg } from '@/utils/angles';
import { boundsAround, boundsContain } from '@/utils/bounds';
import { distanceNm } from '@/utils/geodesy';
import { decodeWinds, type WindAloft } from '@/utils/weather/windsAloft';
import type { Reports } from './reportCache';

export interface Wind {
  fromDeg: TrueDeg;
  /** Zero where the forecast says light and variable. */
  speedKt: number;
}

export interface ForecastWind extends Wind {
  /** Where it was read, for its station and its age. */
  report: WeatherReport;
}

export const WINDS_REACH_NM = 150;

/** The nearest station's forecast for a time, in epoch milliseconds; of two, the later made. */
export function windsForecastAt(reports: Reports, place: LatLon, at: number): WeatherReport | null {
  let best: WeatherReport | null = null;
  let bestNm = WINDS_REACH_NM;
  for (const report of reports.values()) {
    if (report.kind !== 'winds' || !report.place || !report.valid) continue;
    // A degree of latitude is a little over 60 nm, which rules most stations out cheaply.
    if (Math.abs(report.place.lat - place.lat) * 60 > bestNm) continue;
    const nm = distanceNm(place, report.place);
    if (nm > bestNm || (best && nm === bestNm && best.observedAt >= report.observedAt)) continue;
    if (at < Date.parse(report.valid.from) || at >= Date.parse(report.valid.to)) continue;
    [best, bestNm] = [report, nm];
  }
  return best;
}

const CELL_DEG = 2;
/** From a cell's middle to its corner, at the most. */
const CELL_REACH_NM = 86;

/** For many places in a row: gives the few reports among which each one's forecast must be. */
export function indexWinds(reports: Reports): (place: LatLon) => Reports {
  const winds = [...reports].filter(([, { kind, place }]) => kind === 'winds' && place);
  const cells = new Map<string, Reports>();
  return (place) => {
    const [lat, lon] = [place.lat, place.lon].map((deg) => Math.round(deg / CELL_DEG) * CELL_DEG);
    const key = `${lat} ${lon}`;
    const reach = boundsAround({ lat, lon }, WINDS_REACH_NM + CELL_REACH_NM);
    const near =
      cells.get(key) ?? new Map(winds.filter((entry) => boundsContain(reach, entry[1].place!)));
    cells.set(key, near);
    return near;
  };
}

/**
 * Blends the levels above and below as vectors. Forecasts leave out the levels near the ground, so
 * the lowest holds down to it. Null above the highest.
 */
export function windAtAltitude(levels: WindAloft[], altitudeFt: number): Wind | null {
  const index = levels.findIndex((level) => level.altitudeFt >= altitudeFt);
  if (index < 0) return null;
  const [below, above] = [levels[Math.max(0, index - 1)], levels[index]];
  const share = index && (altitudeFt - below.altitudeFt) / (above.altitudeFt - below.altitudeFt);
  const blend = (part: (radians: number) => number): number =>
    (1 - share) * below.speedKt * part((below.fromDeg ?? 0) * RAD) +
    share * above.speedKt * part((above.fromDeg ?? 0) * RAD);
  const [east, north] = [blend(Math.sin), blend(Math.cos)];
  return { fromDeg: trueDeg(Math.atan2(east, north) / RAD), speedKt: Math.hypot(east, north) };
}

/** Null where no forecast that is held covers the place, the altitude and the time. */
export function forecastWind(
  reports: Reports,
  place: LatLon,
  altitudeFt: number,
  at: number,
): ForecastWind | null {
  const report = windsForecastAt(reports, place, at);
  const wind = report && windAtAltitude(decodeWinds(report.raw), altitudeFt);
  return wind && { ...wind, report };
}

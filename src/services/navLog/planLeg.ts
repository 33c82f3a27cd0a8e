import { HOUR_MS } from '@/constants/units';
import type { Aircraft } from '@/models/aircraft';
import type { LatLon, MagneticDeg } from '@/models/geo';
import type { LogLeg, LogPoint } from '@/models/navLog';
import { wrap360 } from '@/utils/angles';
import { destination, distanceNm, initialBearing } from '@/utils/geodesy';
import { consecutivePairs, measureLeg, pathLengthNm } from '@/utils/legs';
import { pointsAlong } from '@/utils/pointsAlong';
import { windTriangle } from '@/utils/windTriangle';
import { lineThrough } from '../route/routePoints';
import type { Wind } from '../weather/forecastWind';

// Forecast stations are 100 to 200 nm apart, so a long leg meets several.
const STRETCH_NM = 50;
// Any slower, and a knot of error in the forecast changes the time by hours.
const LEAST_HEADWAY_KT = 5;

export interface LegConditions extends Pick<Aircraft, 'cruiseKt' | 'fuelGalPerHour'> {
  now: number;
  windAt(place: LatLon, at: number): (Wind & { isStale: boolean }) | null;
}

/** Each stretch is flown in the wind forecast for its middle, at the time that it is begun. */
export function planLeg(
  from: LatLon,
  to: LogPoint,
  startAt: number | null,
  { cruiseKt, fuelGalPerHour, now, windAt }: LegConditions,
): LogLeg {
  const line = [{ lat: from.lat, lon: from.lon }, ...lineThrough([to])];
  let flownMs = 0;
  const stretches = consecutivePairs(pointsAlong(line, STRETCH_NM)).map(([start, end]) => {
    const [nm, bearing] = [distanceNm(start, end), initialBearing(start, end)];
    const wind = windAt(destination(start, bearing, nm / 2), (startAt ?? now) + flownMs);
    const triangle = cruiseKt
      ? windTriangle(bearing, cruiseKt, wind?.fromDeg ?? 0, wind?.speedKt ?? 0)
      : null;
    const makesWay = triangle !== null && triangle.groundSpeedKt >= LEAST_HEADWAY_KT;
    if (makesWay) flownMs += (nm / triangle.groundSpeedKt) * HOUR_MS;
    return { wind, triangle: makesWay ? triangle : null };
  });

  const [{ wind, triangle }] = stretches;
  const nm = pathLengthNm(line);
  const courseOf = (): MagneticDeg | null => (to.shape ? null : measureLeg(from, to, now).course);
  const ms = stretches.every((stretch) => stretch.triangle) ? flownMs : null;
  const lacksWind = stretches.some((stretch) => !stretch.wind);
  return {
    to,
    line,
    nm,
    // The variation is half a leg's cost, so it is found only for the legs that are shown.
    get course() {
      return courseOf();
    },
    get heading() {
      const course = wind && courseOf();
      return course !== null && triangle
        ? (wrap360(course + triangle.correctionDeg) as MagneticDeg)
        : null;
    },
    wind: wind && { fromDeg: wind.fromDeg, speedKt: wind.speedKt },
    groundSpeedKt: ms && !lacksWind ? (nm * HOUR_MS) / ms : null,
    ms,
    fuelGal: ms === null || fuelGalPerHour === null ? null : (fuelGalPerHour * ms) / HOUR_MS,
    at: ms === null || startAt === null ? null : startAt + ms,
    lacksWind,
    hasStaleWind: stretches.some((stretch) => stretch.wind?.isStale),
    isWindTooStrong: cruiseKt !== null && ms === null,
  };
}

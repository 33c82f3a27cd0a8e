import { FEET_PER_NM } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import type { WindAloft } from '@/utils/weather/windsAloft';
import { windTriangle } from '@/utils/windTriangle';
import { windAtAltitude } from '../weather/forecastWind';

/** Kept over all ground, for the errors of GPS and of the survey, and for trees. */
export const GLIDE_CLEARANCE_FT = 200;

const LAYER_FT = 1000;
// Under Death Valley.
export const LOWEST_GROUND_FT = -300;
// At 30° of bank: the rate of turn times the true airspeed, and the sink against that of a straight glide.
const TURN = { degPerSecondKt: 630, sink: 1.24 };

interface AirLayer {
  trueAirspeedKt: number;
  windFromDeg: number;
  windKt: number;
}

/** An airplane whose engine has just stopped, and the air that it will sink through. */
export interface Glider extends LatLon {
  altitudeFt: number;
  trackDeg: number | null;
  ratio: number;
  /** From the airplane downward. */
  layers: AirLayer[];
}

/** A glide along one course, after the turn onto it. */
export interface Descent {
  /** How far it has gone when it is down to an altitude. */
  rangeNm(altitudeFt: number): number;
  /** Negative infinity where it never gets that far. */
  altitudeFt(distanceNm: number): number;
}

/** In the standard atmosphere. */
const trueAirspeedKt = (indicatedKt: number, altitudeFt: number): number =>
  indicatedKt / (1 - 6.8756e-6 * altitudeFt) ** 2.128;

/** With no `winds`, the air is still. */
export function airBelow(altitudeFt: number, glideKt: number, winds: WindAloft[]): AirLayer[] {
  const highestWindFt = winds.at(-1)?.altitudeFt ?? 0;
  const count = Math.max(1, Math.ceil((altitudeFt - LOWEST_GROUND_FT) / LAYER_FT));
  return Array.from({ length: count }, (_, index) => {
    const middleFt = altitudeFt - (index + 0.5) * LAYER_FT;
    const wind = windAtAltitude(winds, Math.min(middleFt, highestWindFt));
    return {
      trueAirspeedKt: trueAirspeedKt(glideKt, middleFt),
      windFromDeg: wind?.fromDeg ?? 0,
      windKt: wind?.speedKt ?? 0,
    };
  });
}

/** Ground speed as a share of airspeed. Zero where the wind is too strong to hold the course. */
function headway({ trueAirspeedKt, windFromDeg, windKt }: AirLayer, courseDeg: number): number {
  const triangle = windTriangle(courseDeg, trueAirspeedKt, windFromDeg, windKt);
  return (triangle?.groundSpeedKt ?? 0) / trueAirspeedKt;
}

function turnLossFt({ trackDeg, ratio, layers }: Glider, courseDeg: number): number {
  const [{ trueAirspeedKt }] = layers;
  const turnDeg = trackDeg === null ? 0 : Math.abs(wrap180(courseDeg - trackDeg));
  const seconds = (turnDeg * trueAirspeedKt) / TURN.degPerSecondKt;
  return (seconds * TURN.sink * trueAirspeedKt * FEET_PER_NM) / 3600 / ratio;
}

export function descentAlong(glider: Glider, courseDeg: number): Descent {
  const stillAirNm = (LAYER_FT * glider.ratio) / FEET_PER_NM;
  /** At the top of each layer, and at the bottom of the last in which it makes headway. */
  const marksNm = [0];
  for (const layer of glider.layers) {
    const share = headway(layer, courseDeg);
    if (share === 0) break;
    marksNm.push(marksNm[marksNm.length - 1] + stillAirNm * share);
  }
  const last = marksNm.length - 1;

  function nmAfterLosing(feet: number): number {
    const depth = feet / LAYER_FT;
    if (depth <= 0) return 0;
    if (depth >= last) return marksNm[last];
    const index = Math.floor(depth);
    return marksNm[index] + (depth - index) * (marksNm[index + 1] - marksNm[index]);
  }
  const turnNm = nmAfterLosing(turnLossFt(glider, courseDeg));

  return {
    rangeNm: (altitudeFt) => Math.max(0, nmAfterLosing(glider.altitudeFt - altitudeFt) - turnNm),
    altitudeFt(distanceNm) {
      const nm = distanceNm + turnNm;
      const next = marksNm.findIndex((mark) => mark > nm);
      if (next < 0) return -Infinity;
      const depth = next - (marksNm[next] - nm) / (marksNm[next] - marksNm[next - 1]);
      return glider.altitudeFt - depth * LAYER_FT;
    },
  };
}

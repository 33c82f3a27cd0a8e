import { RADIANS_PER_DEGREE as RAD } from '@/constants/units';

export interface WindTriangle {
  /** From the course to the heading, right positive. */
  correctionDeg: number;
  groundSpeedKt: number;
}

/** Null where the wind is too strong to make way along the course. Both directions are true. */
export function windTriangle(
  courseDeg: number,
  trueAirspeedKt: number,
  windFromDeg: number,
  windKt: number,
): WindTriangle | null {
  const offNose = (windFromDeg - courseDeg) * RAD;
  const correction = Math.asin((windKt * Math.sin(offNose)) / trueAirspeedKt);
  const groundSpeedKt = trueAirspeedKt * Math.cos(correction) - windKt * Math.cos(offNose);
  return groundSpeedKt > 0 ? { correctionDeg: correction / RAD, groundSpeedKt } : null;
}

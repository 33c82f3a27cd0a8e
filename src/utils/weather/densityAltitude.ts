import type { Metar } from './metar';

const KELVIN = 273.15;

// The standard atmosphere, below the tropopause.
const SEA_LEVEL_K = 288.15;
const SEA_LEVEL_IN_HG = 29.9213;
const SEA_LEVEL_HPA = 1013.25;
const LAPSE_K_PER_FT = 0.0019812;
const PRESSURE_EXPONENT = 5.25588;
const SCALE_FT = SEA_LEVEL_K / LAPSE_K_PER_FT;

/** One less the ratio of the molar masses of water and dry air. */
const VAPOR_LIGHTNESS = 0.378;

/** Tetens's formula. */
const vaporHpa = (dewpointC: number): number =>
  6.11 * 10 ** ((7.5 * dewpointC) / (237.3 + dewpointC));

/**
 * With the humidity, where the dew point is known. A temperature that was read at another
 * elevation is carried to the field's at the standard lapse rate.
 */
export function densityAltitudeFt(
  { temperatureC, dewpointC, altimeterInHg }: Metar,
  fieldFt: number,
  stationFt = fieldFt,
): number | null {
  if (temperatureC === null || !altimeterInHg) return null;
  const pressure =
    ((altimeterInHg / SEA_LEVEL_IN_HG) ** (1 / PRESSURE_EXPONENT) - fieldFt / SCALE_FT) **
    PRESSURE_EXPONENT;
  const vapor = dewpointC === null ? 0 : vaporHpa(dewpointC) / SEA_LEVEL_HPA;
  const kelvin = temperatureC + KELVIN - (fieldFt - stationFt) * LAPSE_K_PER_FT;
  const density = ((pressure - VAPOR_LIGHTNESS * vapor) * SEA_LEVEL_K) / kelvin;
  return SCALE_FT * (1 - density ** (1 / (PRESSURE_EXPONENT - 1)));
}

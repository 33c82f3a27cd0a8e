import { bodyWords, ceilingFt, type Conditions, readConditions } from './conditions';

export interface Metar extends Conditions {
  temperatureC: number | null;
  dewpointC: number | null;
  altimeterInHg: number | null;
}

/** Where a forecast is appended to the observation. Military color states are followed by one. */
const TREND = /^(?:TEMPO|BECMG|NOSIG|INTER|FM\d{4}|(?:BLACK)?(?:BLU|WHT|GRN|YLO|AMB|RED)\S*)$/;
const TEMPERATURES = /^(M?\d\d)\/(M?\d\d)?\/*$/;
const ALTIMETER = /^([AQ])(\d{4})$/;
const HPA_PER_IN_HG = 33.8639;

// From a US observer on a mountain, this is a layer below the station. From a sensor it is unknown.
const NO_HEIGHT = /^(?:FEW|SCT|BKN|OVC)\/{3}$/;
const isByUsObserver = (raw: string): boolean => /\dSM\s/.test(raw) && !raw.includes(' AUTO ');

const celsius = (group: string | undefined): number | null =>
  group ? Number(group.replace('M', '-')) || 0 : null;

export function decodeMetar(raw: string): Metar {
  const words = bodyWords(raw);
  const conditionWords: string[] = [];
  let temperatures: RegExpExecArray | null = null;
  let altimeterInHg: number | null = null;

  for (const word of words.slice(/^(?:METAR|SPECI)$/.test(words[0]) ? 2 : 1)) {
    if (TREND.test(word)) break;
    if (NO_HEIGHT.test(word) && isByUsObserver(raw)) continue;
    let match: RegExpExecArray | null;
    if ((match = TEMPERATURES.exec(word))) temperatures ??= match;
    else if (!(match = ALTIMETER.exec(word))) conditionWords.push(word);
    else if (match[1] === 'A') altimeterInHg = Number(match[2]) / 100;
    else altimeterInHg ??= Number(match[2]) / HPA_PER_IN_HG;
  }
  const conditions = readConditions(conditionWords);
  const { wind, visibility, weather } = conditions;
  // Layers are listed upward, so a report that ADS-B cut off among them may have lost its ceiling.
  const endsInSky =
    !temperatures && !altimeterInHg && words[words.length - 1]?.includes('(INCMPL)');
  const clouds = endsInSky && ceilingFt(conditions) === Infinity ? null : conditions.clouds;
  const temperatureC = celsius(temperatures?.[1]);
  const dewpointC = celsius(temperatures?.[2]);
  return { wind, visibility, weather, clouds, temperatureC, dewpointC, altimeterInHg };
}

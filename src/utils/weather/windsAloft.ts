import type { LatLon, TrueDeg } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { trueDeg } from '../angles';
import { windsValidity } from './readReport';
import { toDayTime, toInstant } from './reportTime';

export interface WindAloft {
  altitudeFt: number;
  /** Null when light and variable. */
  fromDeg: TrueDeg | null;
  speedKt: number;
  temperatureC: number | null;
}

export const WINDS_ALTITUDES_FT = [3000, 6000, 9000, 12000, 18000, 24000, 30000, 34000, 39000];

const MODEL_LABEL = 'GFS MODEL FORECAST';
const GROUP = /^(\d\d)(\d\d)(?:([+-]?)(\d\d))?$/;
const LIGHT_AND_VARIABLE = 99;
const LIGHT_UNDER_KT = 5;

export const isModelForecast = ({ raw }: WeatherReport): boolean => raw.includes(MODEL_LABEL);

/** "731960": 50 on the direction adds 100 kt, and a temperature with no sign is negative. */
function readGroup(group: string, altitudeFt: number): WindAloft[] {
  const match = GROUP.exec(group);
  if (!match || !(altitudeFt > 0)) return [];
  const [code, speed] = [Number(match[1]), Number(match[2])];
  const temperatureC = match[4] ? Number(match[4]) * (match[3] === '+' ? 1 : -1) || 0 : null;
  if (code === LIGHT_AND_VARIABLE) return [{ altitudeFt, fromDeg: null, speedKt: 0, temperatureC }];
  const [tens, speedKt] = code > 50 ? [code - 50, speed + 100] : [code, speed];
  return tens > 36 ? [] : [{ altitudeFt, fromDeg: trueDeg(tens * 10), speedKt, temperatureC }];
}

/** Reads a line of altitudes after `FT` and the line of groups under it. */
export function decodeWinds(raw: string): WindAloft[] {
  const [, heading, values] = /\bFT +(.+)\r?\n(.+)/.exec(raw) ?? [];
  if (!values) return [];
  const [altitudes, groups] = [heading, values].map((line) => line.trim().split(/\s+/));
  if (groups.length > altitudes.length || !groups.every((group) => GROUP.test(group))) return [];
  // Groups are left out near the ground, so the lines agree from the top.
  const skipped = altitudes.length - groups.length;
  return groups.flatMap((group, index) => readGroup(group, Number(altitudes[skipped + index])));
}

function writeGroup({ fromDeg, speedKt, temperatureC }: WindAloft): string {
  const two = (value: number): string => String(value).padStart(2, '0');
  const speed = Math.min(Math.round(speedKt), 199);
  const tens = Math.round((fromDeg ?? 0) / 10) || 36;
  const wind =
    fromDeg === null || speed < LIGHT_UNDER_KT
      ? `${LIGHT_AND_VARIABLE}00`
      : two(speed < 100 ? tens : tens + 50) + two(speed % 100);
  if (temperatureC === null) return wind;
  const degrees = Math.round(temperatureC);
  return `${wind}${degrees < 0 ? '-' : '+'}${two(Math.abs(degrees))}`;
}

/** A model's winds in the code that pilots know and ADS-B uses. Times are epoch milliseconds. */
export function modelWindsReport(forecast: {
  stationId: string;
  place: LatLon;
  runAt: number;
  validAt: number;
  confirmedAt: number;
  winds: WindAloft[];
}): WeatherReport {
  const { stationId, place, runAt, validAt, confirmedAt, winds } = forecast;
  const heading = `WINDS ${stationId} ${toDayTime(validAt)}Z ${MODEL_LABEL}`;
  const altitudes = winds.map(({ altitudeFt }) => altitudeFt).join(' ');
  return {
    stationId,
    kind: 'winds',
    raw: `${heading}\nFT ${altitudes}\n${winds.map(writeGroup).join(' ')}`,
    observedAt: toInstant(runAt),
    fetchedAt: toInstant(confirmedAt),
    source: 'internet',
    flightCategory: null,
    place,
    valid: windsValidity(validAt),
  };
}

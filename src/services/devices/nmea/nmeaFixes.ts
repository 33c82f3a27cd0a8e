import { DEVICE_FIX_PRIORITY_MS } from '@/constants/thresholds';
import { DAY_MS, HOUR_MS, METRES_PER_FOOT, MINUTE_MS, SECOND_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import type { Fix } from '@/models/position';
import { trueDeg } from '@/utils/angles';
import { isRealPlace } from '@/utils/isRealPlace';
import {
  nearestTimeOfDay,
  numberIn,
  timeOfDayGapMs,
  unlessNegative,
  type DecoderListener,
} from '../decoding';
import { createJumpGuards, FASTEST_KT } from './jumpGuards';

// Dead reckoning, a typed position and a unit's demo mode are no fix.
const FALSE_MODES = ['N', 'E', 'M', 'S'];
const MEASURED_QUALITIES = [1, 2, 3, 4, 5, 9];

// The sentences give no accuracy, only the geometry that multiplies a typical ranging error.
const METRES_PER_HDOP = 5;
const SATELLITES_FOR_ALTITUDE = 4;
// A field of another width has lost or gained bytes.
const LATITUDE = /^\d{4}(\.\d*)?$/;
const LONGITUDE = /^\d{5}(\.\d*)?$/;
const TIME_OR_BLANK = /^(\d{6}(\.\d*)?)?$/;
const DATE = /^(0[1-9]|[12]\d|3[01])(0[1-9]|1[0-2])(\d\d)$/;
const WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;
const ROLLOVER_MATCH_MS = 30 * DAY_MS;

type Motion = Pick<Fix, 'groundSpeedKt' | 'trackDeg'>;
type Height = Pick<Fix, 'altitudeFt' | 'altitudeDatum' | 'accuracyM'>;

const NO_MOTION: Motion = { groundSpeedKt: null, trackDeg: null };
const NO_HEIGHT: Height = { altitudeFt: null, altitudeDatum: 'msl', accuracyM: null };

const isValid = (status: string, mode: string): boolean =>
  status === 'A' && !FALSE_MODES.includes(mode);

/** dddmm.m, and NaN for anything else. */
function readAngle(digits: string, hemisphere: string, hemispheres: string): number {
  const value = +digits;
  const minutes = value % 100;
  const sign = hemisphere === hemispheres[0] ? 1 : hemisphere === hemispheres[1] ? -1 : NaN;
  return value >= 0 && minutes < 60 ? sign * ((value - minutes) / 100 + minutes / 60) : NaN;
}

function readPlace(fields: string[], at: number, time = ''): LatLon | null {
  if (!LATITUDE.test(fields[at]) || !LONGITUDE.test(fields[at + 2])) return null;
  if (!TIME_OR_BLANK.test(time)) return null;
  const lat = readAngle(fields[at], fields[at + 1], 'NS');
  const lon = readAngle(fields[at + 2], fields[at + 3], 'EW');
  return isRealPlace(lat, lon) ? { lat, lon } : null;
}

/** hhmmss.s. */
function readTimeOfDay(digits: string): number | null {
  const value = digits ? +digits : NaN;
  const seconds = value % 100;
  const minutes = ((value - seconds) / 100) % 100;
  if (!(value >= 0 && value < 240_000 && minutes < 60 && seconds < 61)) return null;
  return (
    Math.floor(value / 10_000) * HOUR_MS + minutes * MINUTE_MS + Math.round(seconds * SECOND_MS)
  );
}

/** An old receiver's date slips by 1,024 weeks, which is put right where that explains it. */
function readDate(digits: string, now: number): number | null {
  const match = DATE.exec(digits);
  if (!match) return null;
  const year = +match[3];
  const stated = Date.UTC(year + (year < 80 ? 2000 : 1900), +match[2] - 1, +match[1]);
  const rolled = stated + Math.round((now - stated) / WEEK_ROLLOVER_MS) * WEEK_ROLLOVER_MS;
  return Math.abs(rolled - now) < ROLLOVER_MATCH_MS ? rolled : stated;
}

/** RMC has the motion and GGA the altitude. Each sentence makes a fix, with their recent values. */
export function createNmeaFixes(
  listener: DecoderListener,
): Record<'RMC' | 'GGA' | 'GLL', (fields: string[]) => void> {
  const believes = createJumpGuards();
  let motion = { value: NO_MOTION, at: -Infinity };
  let height = { value: NO_HEIGHT, at: -Infinity };
  let last: { at: number; from: string } | null = null;

  function timeOf(timeField: string, dateField = ''): number {
    const timeOfDay = readTimeOfDay(timeField);
    if (timeOfDay === null) return listener.now();
    const date = readDate(dateField, listener.now());
    if (date !== null) return date + timeOfDay;
    const isSameRun = last !== null && timeOfDayGapMs(timeOfDay, last.at) < MINUTE_MS;
    return nearestTimeOfDay(timeOfDay, isSameRun ? last!.at : listener.now());
  }

  function report({ lat, lon }: LatLon, at: number, from: string): void {
    const { groundSpeedKt, trackDeg } =
      timeOfDayGapMs(motion.at, at) < DEVICE_FIX_PRIORITY_MS ? motion.value : NO_MOTION;
    const { altitudeFt, altitudeDatum, accuracyM } =
      timeOfDayGapMs(height.at, at) < DEVICE_FIX_PRIORITY_MS ? height.value : NO_HEIGHT;
    const fix: Fix = {
      lat,
      lon,
      groundSpeedKt,
      trackDeg,
      altitudeFt,
      altitudeDatum,
      accuracyM,
      at,
    };
    const isRevision = last !== null && last.from !== from && timeOfDayGapMs(last.at, at) === 0;
    last = { at, from: isRevision ? last!.from : from };
    listener.onTime?.(at);
    if (isRevision) listener.onFixRevised?.(fix);
    else listener.onFix?.(fix);
  }

  return {
    RMC(fields) {
      const place = readPlace(fields, 3, fields[1]);
      if (!place || !isValid(fields[2], fields[12])) return;
      const at = timeOf(fields[1], fields[9]);
      const speed = unlessNegative(numberIn(fields[7]));
      const track = unlessNegative(numberIn(fields[8]));
      if ((speed ?? 0) > FASTEST_KT || (track ?? 0) > 360 || !believes.place(place, at)) return;
      if (speed !== null && !believes.speedKt(speed, at)) return;
      const trackDeg = track === null ? null : trueDeg(track);
      motion = { value: { groundSpeedKt: speed, trackDeg }, at };
      report(place, at, 'RMC');
    },
    GLL(fields) {
      const place = readPlace(fields, 1, fields[5]);
      if (!place || !isValid(fields[6], fields[7])) return;
      const at = timeOf(fields[5]);
      if (believes.place(place, at)) report(place, at, 'GLL');
    },
    GGA(fields) {
      const place = readPlace(fields, 2, fields[1]);
      if (!place || !MEASURED_QUALITIES.includes(Number(fields[6]))) return;
      // With three satellites a receiver repeats an old altitude.
      const isFlat = (numberIn(fields[7]) || Infinity) < SATELLITES_FOR_ALTITUDE;
      const altitude = isFlat ? null : numberIn(fields[9]);
      const altitudeFt =
        altitude === null || fields[10] === 'F' ? altitude : altitude / METRES_PER_FOOT;
      const at = timeOf(fields[1]);
      if (!believes.place(place, at)) return;
      if (altitudeFt !== null && !believes.altitudeFt(altitudeFt, at)) return;
      // A receiver with no geoid says that it is 0, and so gives height above the ellipsoid.
      const altitudeDatum = numberIn(fields[11]) === 0 ? 'ellipsoid' : 'msl';
      const hdop = unlessNegative(numberIn(fields[8]));
      const accuracyM = hdop ? hdop * METRES_PER_HDOP : null;
      height = { value: { altitudeFt, altitudeDatum, accuracyM }, at };
      report(place, at, 'GGA');
    },
  };
}

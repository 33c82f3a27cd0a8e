import { METRES_PER_FOOT, RADIANS_PER_DEGREE } from '@/constants/units';
import type { ActivePoint } from '@/models/activePoint';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { wrap180, wrap360 } from '@/utils/angles';
import { crossTrackNm, distanceNm, initialBearing } from '@/utils/geodesy';
import { variationDeg } from '@/utils/magnetic';
import { writeSentence } from '../devices/nmea/sentence';

// The widest values that the fields hold.
const MAX_CROSS_TRACK_NM = 9.99;
const MAX_RANGE_NM = 999.9;
const ID_LENGTH = 5;
const ARRIVAL_NM = 0.1;

export interface Leg {
  origin: LatLon;
  point: ActivePoint;
}

const blanks = (count: number): string[] => new Array<string>(count).fill('');
const tenths = (value: number | null): string => value?.toFixed(1) ?? '';

function bearingField(degrees: number | null): string {
  return degrees === null ? '' : tenths(wrap360(Math.round(degrees * 10) / 10)).padStart(5, '0');
}

/** ddmm.mmm, rounded as a whole so that the minutes never read 60. */
function angleFields(
  degrees: number,
  degreeDigits: number,
  [positive, negative]: string,
): string[] {
  const thousandths = Math.round(Math.abs(degrees) * 60_000);
  const whole = String(Math.floor(thousandths / 60_000)).padStart(degreeDigits, '0');
  const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return [whole + minutes, degrees < 0 ? negative : positive];
}

const placeFields = ({ lat, lon }: LatLon): string[] => [
  ...angleFields(lat, 2, 'NS'),
  ...angleFields(lon, 3, 'EW'),
];

function clockFields(at: number): { time: string; date: string } {
  const [year, month, day, ...time] = new Date(at).toISOString().slice(2, 19).split(/\D/);
  return { time: time.join(''), date: day + month + year };
}

/** A label is free text, in which a comma or a star would break the sentence. */
function idOf({ waypoint }: ActivePoint): string {
  return waypoint?.ident.replace(/[^A-Za-z0-9]/g, '').slice(0, ID_LENGTH) || 'WPT';
}

export function positionFields(fix: Position, variation: number): string[][] {
  const { time, date } = clockFields(fix.at);
  const place = placeFields(fix);
  const motion = [tenths(fix.groundSpeedKt), bearingField(fix.trackDeg)];
  const magnetic = [tenths(Math.abs(variation)), variation < 0 ? 'W' : 'E'];
  const metres = fix.altitudeFtMsl === null ? null : fix.altitudeFtMsl * METRES_PER_FOOT;
  return [
    ['GPRMC', time, 'A', ...place, ...motion, date, ...magnetic, 'A'],
    ['GPGGA', time, ...place, '1', '', '', tenths(metres), 'M', '', 'M', '', ''],
  ];
}

function noPositionFields(now: number): string[][] {
  const { time, date } = clockFields(now);
  return [
    ['GPRMC', time, 'V', ...blanks(6), date, '', '', 'N'],
    ['GPGGA', time, ...blanks(4), '0', ...blanks(3), 'M', '', 'M', '', ''],
  ];
}

function steeringFields(fix: Position, { origin, point }: Leg, variation: number): string[][] {
  const rightOfCourseNm = crossTrackNm(origin, point, fix);
  const rangeNm = distanceNm(fix, point);
  const bearing = initialBearing(fix, point);
  const course = initialBearing(origin, point);
  const { groundSpeedKt, trackDeg } = fix;
  const closingKt =
    groundSpeedKt === null || trackDeg === null
      ? null
      : groundSpeedKt * Math.cos((trackDeg - bearing) * RADIANS_PER_DEGREE);
  const isPast = Math.abs(wrap180(initialBearing(point, fix) - initialBearing(point, origin))) > 90;
  // The letter is the way to steer, not the side that the airplane is on.
  const correction = [
    Math.min(Math.abs(rightOfCourseNm), MAX_CROSS_TRACK_NM).toFixed(2),
    rightOfCourseNm > 0 ? 'L' : 'R',
  ];
  const toGo = [tenths(Math.min(rangeNm, MAX_RANGE_NM)), bearingField(bearing), tenths(closingKt)];
  const arrived = rangeNm < ARRIVAL_NM || isPast ? 'A' : 'V';
  return [
    ['GPRMB', 'A', ...correction, '', idOf(point), ...placeFields(point), ...toGo, arrived, 'A'],
    ['GPBOD', bearingField(course), 'T', bearingField(course - variation), 'M', idOf(point), ''],
  ];
}

const NO_STEERING_FIELDS = [
  ['GPRMB', 'V', ...blanks(11), 'V', 'N'],
  ['GPBOD', '', 'T', '', 'M', '', ''],
];

/** One second's RMC, GGA, RMB and BOD, in knots and nautical miles. What is missing is flagged void. */
export function autopilotSentences(fix: Position | null, leg: Leg | null, now: number): string[] {
  if (!fix) return [...noPositionFields(now), ...NO_STEERING_FIELDS].map(writeSentence);
  const variation = variationDeg(fix, now);
  const steering = leg ? steeringFields(fix, leg, variation) : NO_STEERING_FIELDS;
  return [...positionFields(fix, variation), ...steering].map(writeSentence);
}

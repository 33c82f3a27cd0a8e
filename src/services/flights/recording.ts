import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '@/constants/units';
import { flightSchema, type Flight, type TrackedFlight, type TrackPoint } from '@/models/flights';
import type { Position } from '@/models/position';
import { distanceNm } from '@/utils/geodesy';
import { pathLengthNm } from '@/utils/legs';
import { countToParking, FIELD_NM, type Run } from './rules';

const STEP_MS = 2 * SECOND_MS;
// A GPS that stands still wanders, which would add miles.
const MOVING_KT = 3;

/** After a restart or a silence, a recording goes on if its last point is no older than this. */
const RESUMES_WITHIN_MS = { inTheAir: 30 * MINUTE_MS, landed: 5 * MINUTE_MS };

export const RECORDING_FORMAT = {
  key: 'recording',
  version: 1,
  schema: z.object({ flight: flightSchema, hasFlown: z.boolean() }),
};

export interface Recording extends TrackedFlight {
  /** Until this is true it may be a drive, and is neither listed nor kept. */
  hasFlown: boolean;
  /** A takeoff that is not yet confirmed, and since when it has looked like one. */
  run: (Run & { signsSince: number | null }) | null;
}

export const pointOf = ({ lat, lon, altitudeFtMsl }: Position, now: number): TrackPoint => ({
  at: now - (now % SECOND_MS),
  lat,
  lon,
  altitudeFt: altitudeFtMsl,
});

export const withTotals = (flight: Flight, track: TrackPoint[]): Flight => ({
  ...flight,
  endedAt: track.at(-1)?.at ?? flight.takeoffAt,
  distanceNm: pathLengthNm(track),
  pointCount: track.length,
});

export function newRecording(id: number, start: TrackPoint, isSimulated: boolean): Recording {
  const ends = { takeoffAt: start.at, endedAt: start.at, landedAt: null, from: null, to: null };
  return {
    flight: { id, ...ends, distanceNm: 0, pointCount: 1, isSimulated },
    track: [start],
    hasFlown: false,
    run: null,
  };
}

/** Adds the point, unless it is too soon or the airplane is standing. */
export function extend(
  recording: Recording,
  point: TrackPoint,
  groundSpeedKt: number | null,
): boolean {
  const { flight, track } = recording;
  const last = track[track.length - 1];
  const isStanding = flight.landedAt !== null && (groundSpeedKt ?? 0) < MOVING_KT;
  if (isStanding || Math.abs(point.at - last.at) < STEP_MS) return false;
  recording.flight = {
    ...flight,
    endedAt: point.at,
    distanceNm: flight.distanceNm + distanceNm(last, point),
    pointCount: track.push(point),
  };
  return true;
}

export const hasLapsed = ({ landedAt, endedAt }: Flight, now: number): boolean =>
  Math.abs(now - endedAt) > RESUMES_WITHIN_MS[landedAt === null ? 'inTheAir' : 'landed'];

/** Having landed, it has gone further than any taxi. */
export function hasLeftField({ flight: { landedAt }, track }: Recording): boolean {
  const landing = landedAt === null ? undefined : track.findLast(({ at }) => at <= landedAt);
  return landing !== undefined && distanceNm(landing, track[track.length - 1]) > FIELD_NM;
}

/** The flight as it is kept: without the drive home, if that began before the recording ended. */
export function finished(recording: Recording): Flight {
  const { flight, track } = recording;
  return flight.landedAt !== null && hasLeftField(recording)
    ? withTotals(flight, track.slice(0, countToParking(track, flight.landedAt)))
    : flight;
}

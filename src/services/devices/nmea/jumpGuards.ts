import { HOUR_MS, SECOND_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { distanceNm } from '@/utils/geodesy';
import { timeOfDayGapMs } from '../decoding';

export const FASTEST_KT = 1000;

/** Whether to believe a value. */
type Guard<Value> = (value: Value, at: number) => boolean;

/** A value too far from the last is believed only once the next sentence confirms it. */
function guard<Value>(canReach: (from: Value, to: Value, ms: number) => boolean): Guard<Value> {
  type Reading = { value: Value; at: number } | null;
  let believed: Reading = null;
  let doubted: Reading = null;
  return (value, at) => {
    const follows = (earlier: Reading): boolean =>
      earlier !== null && canReach(earlier.value, value, timeOfDayGapMs(earlier.at, at));
    const isSound = believed === null || follows(believed) || follows(doubted);
    if (isSound) believed = { value, at };
    doubted = isSound ? null : { value, at };
    return isSound;
  };
}

/**
 * NMEA's checksum misses one damaged sentence in 256, and every one that loses two equal digits.
 * Each limit is a receiver's noise, plus more than an airplane can do in the time between.
 */
export const createJumpGuards = (): {
  place: Guard<LatLon>;
  speedKt: Guard<number>;
  altitudeFt: Guard<number>;
} => ({
  place: guard((from, to, ms) => distanceNm(from, to) <= 0.1 + (FASTEST_KT * ms) / HOUR_MS),
  speedKt: guard((from, to, ms) => Math.abs(to - from) <= 20 + (30 * ms) / SECOND_MS),
  altitudeFt: guard((from, to, ms) => Math.abs(to - from) <= 300 + (200 * ms) / SECOND_MS),
});

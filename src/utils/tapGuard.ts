import type { Point } from '@/models/geo';
import { pointGap } from './camera';

/** From one lift of the finger to the next: too soon to have read what the first tap brought up. */
const STRAY_MS = 450;
/** Less than the smallest control, so that a quick tap on its neighbor counts. */
const STRAY_PT = 32;

/** On the whole screen. `at` is when the finger lifted, since a busy app hears of it late. */
export interface ControlTap extends Point {
  at: number;
  /** Equal for two taps only if the control, and what it does, are both the same. */
  meaning: string | null;
}

/** Tells the second half of a double tap, which lands on whatever the first half put there. */
export interface TapGuard {
  /** False for a stray tap. Taps in a row on one unchanged control all count. */
  admit(tap: ControlTap): boolean;
  /** For a tap on a chart, whose gestures know only the wall time. */
  followsControl(spot: Point, wallTime: number): boolean;
}

export function createTapGuard(wallClock: () => number): TapGuard {
  let last: (ControlTap & { wallTime: number }) | null = null;

  const isStray = (first: Point, second: Point, gapMs: number): boolean =>
    Math.abs(gapMs) < STRAY_MS && pointGap(first, second) < STRAY_PT;

  return {
    admit(tap) {
      const repeats = tap.meaning !== null && tap.meaning === last?.meaning;
      if (last && !repeats && isStray(last, tap, tap.at - last.at)) return false;
      last = { ...tap, wallTime: wallClock() };
      return true;
    },
    followsControl: (spot, wallTime) =>
      last !== null && isStray(last, spot, wallTime - last.wallTime),
  };
}

/** One screen, so one guard, shared by every control and chart. */
export const tapGuard = createTapGuard(() => Date.now());

import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { pointGap } from '@/utils/camera';
import type { Dispatch, Lift } from './dispatch';

/** From the first tap's lift to the second's landing. */
const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_PT = 44;

interface FirstTap {
  screen: Point;
  view: Viewport;
  lift: Lift;
}

/** Holds each tap back until it is known not to be half of a double tap. Both are worklets. */
export interface TapCounter {
  fingerLanded(screen: Point): void;
  fingerTapped(screen: Point, view: Viewport, lift: Lift): void;
}

export function createTapCounter({ tapped, doubleTapped }: Dispatch): TapCounter {
  const waiting = makeMutable<FirstTap | null>(null);
  const isSecond = makeMutable(false);

  function fingerLanded(screen: Point): void {
    'worklet';
    const first = waiting.get();
    waiting.set(null);
    isSecond.set(first !== null && pointGap(first.screen, screen) < DOUBLE_TAP_PT);
    if (first && !isSecond.get()) scheduleOnRN(tapped, first.screen, first.view, first.lift);
  }

  function fingerTapped(screen: Point, view: Viewport, lift: Lift): void {
    'worklet';
    if (isSecond.get()) return scheduleOnRN(doubleTapped, screen, view);
    waiting.set({ screen, view, lift });
    setTimeout(() => {
      if (waiting.get()?.lift.at !== lift.at) return;
      waiting.set(null);
      scheduleOnRN(tapped, screen, view, lift);
    }, DOUBLE_TAP_MS);
  }

  return { fingerLanded, fingerTapped };
}

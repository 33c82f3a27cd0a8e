import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CHART_TARGET } from '@/constants/layout';
import type { Point } from '@/models/geo';
import { planeToScreen, pointGap } from '@/utils/camera';
import { panBy, zoomAbout } from '@/utils/cameraMotion';
import type { SurfaceHandle } from '../createSurface';
import type { Dispatch } from './dispatch';
import { createPen } from './pen';
import { createTapCounter } from './taps';

const LONG_PRESS_MS = 450;
/** How far a finger may wobble in turbulence and still be pressing, not panning. */
const WOBBLE_PT = 22;
const GRIP_START_PT = 3;
/** Two fingers drift as they pinch. Only beyond this do they mean to leave the airplane. */
const PINCH_DRIFT_PT = 64;

interface Drag {
  /** What the finger will do once it has moved far enough: pan, carry, or drag the grip of that index. */
  intent: 'pan' | 'carry' | number;
  underWay: boolean;
  /** Already used as a long-press, a pinch or a pen, so lifting it is no tap. */
  spent: boolean;
  start: Point;
  travel: Point;
}

export function createGestures(surface: SurfaceHandle, dispatch: Dispatch): ComposedGesture {
  const { motion, grips, carrying, inking, touching } = surface.shared;
  const { pressed, gripped, panned, pinched } = dispatch;
  const { fingersDown, fingersMoved, fingersUp, putDown, isInHand } = createPen(surface, dispatch);
  const { fingerLanded, fingerTapped } = createTapCounter(dispatch);
  const origin = { x: 0, y: 0 };
  const drag = makeMutable<Drag>({
    intent: 'pan',
    underWay: false,
    spent: false,
    start: origin,
    travel: origin,
  });

  function begin(start: Point): void {
    'worklet';
    const { view } = motion.get();
    const gaps = grips.get().map((grip) => pointGap(planeToScreen(view, grip), start));
    const grip = gaps.indexOf(Math.min(CHART_TARGET / 2, ...gaps));
    const intent = grip >= 0 && !inking.get() ? grip : 'pan';
    drag.set({ intent, underWay: false, spent: inking.get(), start, travel: origin });
    motion.set({ ...motion.get(), fling: null });
    carrying.set(false);
    fingerLanded(start);
  }

  function secondFingerDown(): void {
    'worklet';
    const { intent, underWay, start, travel } = drag.get();
    carrying.set(false);
    if (intent === 'pan') return drag.set({ ...drag.get(), spent: true });
    const screen = { x: start.x + travel.x, y: start.y + travel.y };
    if (underWay) scheduleOnRN(gripped, intent, screen, motion.get().view, true);
    drag.set({ intent: 'pan', underWay: false, spent: true, start, travel: origin });
  }

  function move(screen: Point, change: Point, fingers: number): void {
    'worklet';
    if (isInHand() || (inking.get() && fingers === 1)) return;
    if (fingers > 1) secondFingerDown();
    if (carrying.get() && !drag.get().underWay) drag.set({ ...drag.get(), intent: 'carry' });
    const { intent, underWay } = drag.get();
    const travel = { x: drag.get().travel.x + change.x, y: drag.get().travel.y + change.y };
    const { view, anchor } = motion.get();
    const twoFingerSlop = anchor?.subject === 'ownship' ? PINCH_DRIFT_PT : 0;
    const slop =
      fingers > 1 ? twoFingerSlop : typeof intent === 'number' ? GRIP_START_PT : WOBBLE_PT;
    drag.set({ ...drag.get(), travel, underWay: underWay || pointGap(travel, origin) > slop });
    if (!drag.get().underWay) return;
    if (intent !== 'pan') return scheduleOnRN(gripped, intent, screen, view, false);

    if (!underWay) scheduleOnRN(panned);
    const step = underWay ? change : travel;
    touching.set(true);
    motion.set({
      ...motion.get(),
      view: panBy(motion.get(), step.x, step.y),
      anchor: null,
      moving: true,
    });
  }

  function release(screen: Point, ptPerSecond: Point): void {
    'worklet';
    const { intent, underWay, spent } = drag.get();
    if (!underWay) return;
    if (intent !== 'pan') scheduleOnRN(gripped, intent, screen, motion.get().view, true);
    else if (!spent)
      motion.set({ ...motion.get(), fling: { x: ptPerSecond.x / 1000, y: ptPerSecond.y / 1000 } });
  }

  const pan = Gesture.Pan()
    .minDistance(1)
    .averageTouches(true)
    .onTouchesDown(fingersDown)
    .onTouchesMove(fingersMoved)
    .onTouchesUp(fingersUp)
    .onBegin(({ x, y }) => begin({ x, y }))
    // The pan counts its changes from where it was recognized, so the first step is made up here.
    .onStart(({ x, y, numberOfPointers }) => {
      const { start } = drag.get();
      if (numberOfPointers === 1) move({ x, y }, { x: x - start.x, y: y - start.y }, 1);
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) =>
      move({ x, y }, { x: changeX, y: changeY }, numberOfPointers),
    )
    .onEnd(({ x, y, velocityX, velocityY }) => release({ x, y }, { x: velocityX, y: velocityY }))
    .onFinalize(() => {
      putDown();
      touching.set(false);
      motion.set({ ...motion.get(), moving: true });
    });

  const pinch = Gesture.Pinch()
    .onStart(() => {
      if (isInHand()) return;
      secondFingerDown();
      scheduleOnRN(pinched);
    })
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      if (numberOfPointers < 2 || isInHand()) return;
      const view = zoomAbout(motion.get(), scaleChange, { x: focalX, y: focalY });
      touching.set(true);
      motion.set({ ...motion.get(), view, scaleGoal: null, moving: true });
    });

  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .maxDistance(WOBBLE_PT)
    .onStart(() => {
      if (drag.get().underWay || drag.get().spent) return;
      drag.set({ ...drag.get(), spent: true });
      scheduleOnRN(pressed, drag.get().start, motion.get().view);
    });

  const tap = Gesture.Tap()
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(WOBBLE_PT)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      if (drag.get().underWay || drag.get().spent) return;
      fingerTapped({ x, y }, motion.get().view, { x: absoluteX, y: absoluteY, at: Date.now() });
    });

  return Gesture.Simultaneous(pan, pinch, longPress, tap);
}

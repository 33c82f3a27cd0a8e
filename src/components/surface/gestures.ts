import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { CHART_TARGET } from '@/constants/layout';
import type { Viewport } from '@/models/camera';
import type { GroundProjection, Point } from '@/models/geo';
import { planeToScreen, pointGap, screenToPlane } from '@/utils/camera';
import { panBy, zoomAbout, type Motion } from '@/utils/cameraMotion';
import { tapGuard } from '@/utils/tapGuard';
import type { SurfaceHandle } from './createSurface';
import type { SurfaceTouch, TouchHandlers } from './touch';

const LONG_PRESS_MS = 450;
const DOUBLE_TAP_MS = 300;
/** How far a finger may wobble in turbulence and still be pressing, not panning. */
const WOBBLE_PT = 22;
const INK_START_PT = 3;
/** Two fingers drift as they pinch. Only beyond this do they mean to leave the airplane. */
const PINCH_DRIFT_PT = 64;

interface Drag {
  /** What the finger will do once it has moved far enough: pan, draw, or drag the grip of that index. */
  intent: 'pan' | 'ink' | number;
  underWay: boolean;
  /** Already used as a long-press or a pinch, so lifting it is no tap. */
  spent: boolean;
  start: Point;
  travel: Point;
}

/** Eases the zoom about a spot on the screen, or about the airplane while following it. */
export function zoomStep(motion: Motion, factor: number, screen: Point): Motion {
  'worklet';
  const { view, anchor, scaleGoal } = motion;
  const pinned = { subject: screenToPlane(view, screen), to: screen, at: null };
  return {
    ...motion,
    scaleGoal: (scaleGoal ?? view.scale) * factor,
    anchor: anchor?.subject === 'ownship' ? anchor : pinned,
    fling: null,
    moving: true,
  };
}

/** Carries what the fingers did to the layers, on the JavaScript thread. */
function createDispatch({ touchHandlers, shared }: SurfaceHandle, ground: GroundProjection | null) {
  const { scene } = shared;
  const topFirst = (): TouchHandlers[] =>
    [...touchHandlers].sort((a, b) => b.order - a.order).map(({ current }) => current);

  function touchAt(screen: Point, view: Viewport): SurfaceTouch {
    const plane = screenToPlane(view, screen);
    return { screen, plane, view, ground: ground?.toGround(plane) ?? null };
  }

  function dryStroke(first: Point): void {
    'worklet';
    const [wetFirst] = scene.get().wetStroke;
    if (wetFirst && pointGap(wetFirst, first) === 0) scene.set({ ...scene.get(), wetStroke: [] });
  }

  return {
    tapped(screen: Point, view: Viewport, inWindow: Point, wallTime: number): void {
      if (tapGuard.followsControl(inWindow, wallTime)) return;
      topFirst().some((layer) => layer.onTap?.(touchAt(screen, view)));
    },
    pressed: (screen: Point, view: Viewport): void =>
      topFirst().forEach((layer) => layer.onLongPress?.(touchAt(screen, view))),
    gripped: (grip: number, screen: Point, view: Viewport, released: boolean): void =>
      topFirst().forEach((layer) => layer.onGripDrag?.(grip, touchAt(screen, view), released)),
    panned: (): void => topFirst().forEach((layer) => layer.onPan?.()),
    stroked(points: Point[], view: Viewport): void {
      topFirst().forEach((layer) => layer.onStroke?.(points, view));
      // The wet stroke stays until its layer has had a frame to draw the stored one.
      requestAnimationFrame(() => scheduleOnUI(dryStroke, points[0]));
    },
  };
}

export function createGestures(
  surface: SurfaceHandle,
  ground: GroundProjection | null,
): ComposedGesture {
  const { motion, scene, grips, inking, touching } = surface.shared;
  const { tapped, pressed, gripped, panned, stroked } = createDispatch(surface, ground);
  const origin = { x: 0, y: 0 };
  const drag = makeMutable<Drag>({
    intent: 'pan',
    underWay: false,
    spent: false,
    start: origin,
    travel: origin,
  });
  const lastTap = makeMutable({ ...origin, at: 0 });

  function setWetStroke(wetStroke: Point[]): void {
    'worklet';
    scene.set({ ...scene.get(), wetStroke });
  }

  function begin(start: Point): void {
    'worklet';
    const { view } = motion.get();
    const gaps = grips.get().map((grip) => pointGap(planeToScreen(view, grip), start));
    const grip = gaps.indexOf(Math.min(CHART_TARGET / 2, ...gaps));
    const intent = inking.get() ? 'ink' : grip >= 0 ? grip : 'pan';
    drag.set({ intent, underWay: false, spent: false, start, travel: origin });
    motion.set({ ...motion.get(), fling: null });
  }

  function secondFingerDown(): void {
    'worklet';
    const { intent, underWay, start, travel } = drag.get();
    if (intent === 'ink') setWetStroke([]);
    else if (intent !== 'pan' && underWay) {
      const screen = { x: start.x + travel.x, y: start.y + travel.y };
      scheduleOnRN(gripped, intent, screen, motion.get().view, true);
    }
    drag.set({ ...drag.get(), intent: 'pan', underWay: underWay && intent === 'pan', spent: true });
  }

  function move(screen: Point, change: Point, fingers: number): void {
    'worklet';
    if (fingers > 1) secondFingerDown();
    const { intent, underWay, start } = drag.get();
    const travel = { x: drag.get().travel.x + change.x, y: drag.get().travel.y + change.y };
    const { view, anchor } = motion.get();
    const twoFingerSlop = anchor?.subject === 'ownship' ? PINCH_DRIFT_PT : 0;
    const slop = fingers > 1 ? twoFingerSlop : intent === 'pan' ? WOBBLE_PT : INK_START_PT;
    drag.set({ ...drag.get(), travel, underWay: underWay || pointGap(travel, origin) > slop });
    if (!drag.get().underWay) return;

    if (intent === 'ink') {
      const soFar = underWay ? scene.get().wetStroke : [screenToPlane(view, start)];
      setWetStroke([...soFar, screenToPlane(view, screen)]);
    } else if (intent === 'pan') {
      if (!underWay) scheduleOnRN(panned);
      const step = underWay ? change : travel;
      touching.set(true);
      motion.set({
        ...motion.get(),
        view: panBy(motion.get(), step.x, step.y),
        anchor: null,
        moving: true,
      });
    } else {
      scheduleOnRN(gripped, intent, screen, view, false);
    }
  }

  function release(screen: Point, ptPerSecond: Point): void {
    'worklet';
    const { intent, underWay, spent } = drag.get();
    const { view } = motion.get();
    if (!underWay) return;
    if (intent === 'ink') scheduleOnRN(stroked, scene.get().wetStroke, view);
    else if (intent !== 'pan') scheduleOnRN(gripped, intent, screen, view, true);
    else if (!spent)
      motion.set({ ...motion.get(), fling: { x: ptPerSecond.x / 1000, y: ptPerSecond.y / 1000 } });
  }

  const pan = Gesture.Pan()
    .minDistance(1)
    .averageTouches(true)
    .onBegin(({ x, y }) => begin({ x, y }))
    // The handler counts its changes from where it woke, and so leaves out the first step.
    .onStart(({ x, y, numberOfPointers }) => {
      const { start } = drag.get();
      if (numberOfPointers === 1) move({ x, y }, { x: x - start.x, y: y - start.y }, 1);
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) =>
      move({ x, y }, { x: changeX, y: changeY }, numberOfPointers),
    )
    .onEnd(({ x, y, velocityX, velocityY }) => release({ x, y }, { x: velocityX, y: velocityY }))
    .onFinalize(() => {
      touching.set(false);
      motion.set({ ...motion.get(), moving: true });
    });

  const pinch = Gesture.Pinch()
    .onStart(() => secondFingerDown())
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      if (numberOfPointers < 2) return;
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

  // A first tap answers at once, without waiting to see whether a second follows.
  const tap = Gesture.Tap()
    .maxDuration(LONG_PRESS_MS)
    .maxDistance(WOBBLE_PT)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      if (drag.get().underWay || drag.get().spent) return;
      const screen = { x, y };
      const isSecond =
        !inking.get() &&
        Date.now() - lastTap.get().at < DOUBLE_TAP_MS &&
        pointGap(lastTap.get(), screen) < 2 * WOBBLE_PT;
      lastTap.set({ x, y, at: isSecond ? 0 : Date.now() });
      if (isSecond) motion.set(zoomStep(motion.get(), 2, screen));
      else
        scheduleOnRN(tapped, screen, motion.get().view, { x: absoluteX, y: absoluteY }, Date.now());
    });

  return Gesture.Simultaneous(pan, pinch, longPress, tap);
}

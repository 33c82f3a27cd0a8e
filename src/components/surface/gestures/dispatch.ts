import { scheduleOnUI } from 'react-native-worklets';
import type { Viewport } from '@/models/camera';
import type { GroundProjection, Point } from '@/models/geo';
import { pointGap, screenToPlane } from '@/utils/camera';
import { tapGuard } from '@/utils/tapGuard';
import type { SurfaceHandle } from '../createSurface';
import type { SurfaceTouch, TouchHandlers } from '../touch';

/** Where on the whole window a finger lifted, and the wall time. */
export interface Lift extends Point {
  at: number;
}

/** Carries what the fingers did to the layers. These run on the JavaScript thread. */
export interface Dispatch {
  tapped(screen: Point, view: Viewport, lift: Lift): void;
  doubleTapped(screen: Point, view: Viewport): void;
  pressed(screen: Point, view: Viewport): void;
  gripped(grip: number | 'carry', screen: Point, view: Viewport, released: boolean): void;
  stroked(points: Point[], view: Viewport, lift: Lift): void;
  panned(): void;
  pinched(): void;
  /** Eases the zoom about a spot on the screen, or about the airplane while following it. */
  zoomBy(factor: number, screen: Point): void;
}

export function createDispatch(
  { touchHandlers, shared }: SurfaceHandle,
  ground: GroundProjection | null,
): Dispatch {
  const { scene, motion } = shared;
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

  function startZoom(factor: number, screen: Point): void {
    'worklet';
    const { view, anchor, scaleGoal } = motion.get();
    const pinned = { subject: screenToPlane(view, screen), to: screen, at: null };
    motion.set({
      ...motion.get(),
      scaleGoal: (scaleGoal ?? view.scale) * factor,
      anchor: anchor?.subject === 'ownship' ? anchor : pinned,
      fling: null,
      moving: true,
    });
  }

  const pinched = (): void => topFirst().forEach((layer) => layer.onZoom?.());

  function zoomBy(factor: number, screen: Point): void {
    pinched();
    scheduleOnUI(startZoom, factor, screen);
  }

  return {
    tapped(screen, view, lift) {
      if (tapGuard.followsControl(lift, lift.at)) return;
      topFirst().some((layer) => layer.onTap?.(touchAt(screen, view)));
    },
    doubleTapped(screen, view) {
      if (!topFirst().some((layer) => layer.onDoubleTap?.(touchAt(screen, view))))
        zoomBy(2, screen);
    },
    pressed: (screen, view) =>
      topFirst().forEach((layer) => layer.onLongPress?.(touchAt(screen, view))),
    gripped: (grip, screen, view, released) =>
      topFirst().forEach((layer) =>
        grip === 'carry'
          ? layer.onCarry?.(touchAt(screen, view), released)
          : layer.onGripDrag?.(grip, touchAt(screen, view), released),
      ),
    stroked(points, view, lift) {
      const isStrayDot = points.length === 1 && tapGuard.followsControl(lift, lift.at);
      if (!isStrayDot) topFirst().forEach((layer) => layer.onStroke?.(points, view));
      // The live stroke stays on screen for a frame, until its layer has drawn the stored one.
      requestAnimationFrame(() => scheduleOnUI(dryStroke, points[0]));
    },
    panned: () => topFirst().forEach((layer) => layer.onPan?.()),
    pinched,
    zoomBy,
  };
}

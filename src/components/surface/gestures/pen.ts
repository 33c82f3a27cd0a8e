import type { GestureTouchEvent } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@/models/geo';
import { pointGap, screenToPlane } from '@/utils/camera';
import type { SurfaceHandle } from '../createSurface';
import type { Dispatch } from './dispatch';

/** A finger that stays this near to where it landed makes a dot. */
const DOT_PT = 3;
/** The fingers of a pinch never land together, and the first may slide this far meanwhile. */
const PINCH_LEAD_PT = 16;

interface Nib {
  fingerId: number;
  start: Point;
  inWindow: Point;
  /** The furthest that it has been from the start. */
  reachPt: number;
  hasLifted: boolean;
  /** On the plane. */
  points: Point[];
}

/** Draws with the first finger down, while the surface is inking. All are worklets. */
export interface Pen {
  fingersDown(event: GestureTouchEvent): void;
  fingersMoved(event: GestureTouchEvent): void;
  fingersUp(event: GestureTouchEvent): void;
  /** Every finger is up, or the system took them. */
  putDown(): void;
  /** True during a stroke, when other fingers are taken for a resting hand and move nothing. */
  isInHand(): boolean;
}

export function createPen({ shared }: SurfaceHandle, { stroked }: Dispatch): Pen {
  const { motion, scene, inking } = shared;
  const nib = makeMutable<Nib | null>(null);

  function setWetStroke(wetStroke: Point[]): void {
    'worklet';
    scene.set({ ...scene.get(), wetStroke });
  }

  function lift(): void {
    'worklet';
    const held = nib.get();
    if (!held || held.hasLifted) return;
    nib.set({ ...held, hasLifted: true });
    scheduleOnRN(stroked, held.points, motion.get().view, { ...held.inWindow, at: Date.now() });
  }

  function fingersDown({ changedTouches, numberOfTouches }: GestureTouchEvent): void {
    'worklet';
    const held = nib.get();
    if (numberOfTouches === 1 && inking.get()) {
      const { id, x, y, absoluteX, absoluteY } = changedTouches[0];
      const inWindow = { x: absoluteX, y: absoluteY };
      const points = [screenToPlane(motion.get().view, { x, y })];
      nib.set({ fingerId: id, start: { x, y }, inWindow, reachPt: 0, hasLifted: false, points });
      setWetStroke(points);
    } else if (held && held.reachPt < PINCH_LEAD_PT) {
      nib.set(null);
      setWetStroke([]);
    }
  }

  function fingersMoved({ changedTouches }: GestureTouchEvent): void {
    'worklet';
    const held = nib.get();
    const finger = changedTouches.find(({ id }) => id === held?.fingerId);
    if (!held || held.hasLifted || !finger) return;
    const reachPt = Math.max(held.reachPt, pointGap(held.start, finger));
    if (reachPt <= DOT_PT) return;
    const points = [...held.points, screenToPlane(motion.get().view, finger)];
    nib.set({ ...held, reachPt, points });
    setWetStroke(points);
  }

  function fingersUp({ changedTouches }: GestureTouchEvent): void {
    'worklet';
    if (changedTouches.some(({ id }) => id === nib.get()?.fingerId)) lift();
  }

  function putDown(): void {
    'worklet';
    lift();
    nib.set(null);
  }

  function isInHand(): boolean {
    'worklet';
    return nib.get() !== null;
  }

  return { fingersDown, fingersMoved, fingersUp, putDown, isInHand };
}

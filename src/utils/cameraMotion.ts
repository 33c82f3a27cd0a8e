import type { Box, Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { wrap180 } from './angles';
import {
  boxCentre,
  placeUnder,
  planeToScreen,
  pointGap,
  screenToPlane,
  withCamera,
} from './camera';
import { clamp } from './clamp';
import { smoothedPose, isSmoothing, type SmoothedFix } from './smoothedFix';

// Time constants: each motion closes 63% of what is left in this long.
const FLING_MS = 280;
const MOVE_MS = 90;
const TURN_MS = 260;

const STOPPED_PT_PER_MS = 0.01;
// Further than this the view jumps, rather than load every tile on the way.
const MAX_SLIDE_PT = 2000;

export interface CameraLimits {
  minScale: number;
  maxScale: number;
  /** Where on the plane the middle of the screen may be. */
  extent: Box;
  /** For a page, turned by quarters: the extent fills this box of the screen, or stays within it. */
  window?: Box;
}

/** Carries a point of the plane, or the airplane, to a spot on the screen. */
export interface Anchor {
  subject: Point | 'ownship';
  to: Point;
  /** Where on the screen the subject has got to. Null before the first frame. */
  at: Point | null;
}

/** Everything that moves the view without a finger. */
export interface Motion {
  view: Viewport;
  limits: CameraLimits;
  /** Screen points per millisecond. */
  fling: Point | null;
  anchor: Anchor | null;
  scaleGoal: number | null;
  /** Null holds the present bearing. */
  bearingGoal: number | 'track' | null;
  smoothedFix: SmoothedFix | null;
  /** False once another frame would change nothing. */
  moving: boolean;
}

function confineToWindow(view: Viewport, extent: Box, box: Box): Viewport {
  'worklet';
  const [cos, sin] = [Math.abs(view.cos) * view.scale, Math.abs(view.sin) * view.scale];
  const playX = Math.abs(extent.width * cos + extent.height * sin - box.width) / 2;
  const playY = Math.abs(extent.width * sin + extent.height * cos - box.height) / 2;
  const at = planeToScreen(view, boxCentre(extent));
  const { x, y } = boxCentre(box);
  const held = { x: clamp(at.x, x - playX, x + playX), y: clamp(at.y, y - playY, y + playY) };
  return pointGap(at, held) === 0 ? view : placeUnder(view, boxCentre(extent), held);
}

function confine(view: Viewport, limits: CameraLimits): Viewport {
  'worklet';
  const { extent } = limits;
  if (limits.window) return confineToWindow(view, extent, limits.window);
  return {
    ...view,
    x: view.wraps ? view.x - Math.floor(view.x) : clamp(view.x, extent.x, extent.x + extent.width),
    y: clamp(view.y, extent.y, extent.y + extent.height),
  };
}

export function panBy({ view, limits }: Motion, dx: number, dy: number): Viewport {
  'worklet';
  return confine(
    placeUnder(view, view, { x: view.width / 2 + dx, y: view.height / 2 + dy }),
    limits,
  );
}

export function zoomAbout({ view, limits }: Motion, factor: number, screen: Point): Viewport {
  'worklet';
  const scale = clamp(view.scale * factor, limits.minScale, limits.maxScale);
  return confine(placeUnder({ ...view, scale }, screenToPlane(view, screen), screen), limits);
}

/** The part of a gap to close in this frame: all of it, once it is too small to see. */
function eased(gap: number, elapsedMs: number, timeConstantMs: number, unseen: number): number {
  'worklet';
  return Math.abs(gap) < unseen ? gap : gap * (1 - Math.exp(-elapsedMs / timeConstantMs));
}

function pull(from: Point, to: Point, elapsedMs: number): Point {
  'worklet';
  const gap = pointGap(from, to);
  const step = gap > MAX_SLIDE_PT ? gap : eased(gap, elapsedMs, MOVE_MS, 0.25);
  if (step === gap) return to;
  return { x: from.x + ((to.x - from.x) * step) / gap, y: from.y + ((to.y - from.y) * step) / gap };
}

/** Whether a fling, zoom or slide is under way. Following, or waiting for a fix to follow, is not. */
export function isTravelling({ fling, scaleGoal, anchor, smoothedFix }: Motion): boolean {
  'worklet';
  const hasSubject = anchor !== null && (anchor.subject !== 'ownship' || smoothedFix !== null);
  return fling !== null || scaleGoal !== null || (hasSubject && anchor.at !== anchor.to);
}

/** One frame on. */
export function advance(motion: Motion, elapsedMs: number): Motion {
  'worklet';
  const { limits, bearingGoal } = motion;
  let { view, fling, anchor, scaleGoal } = motion;
  const smoothedFix = motion.smoothedFix && {
    ...motion.smoothedFix,
    ageMs: motion.smoothedFix.ageMs + elapsedMs,
  };
  const pose = smoothedFix && smoothedPose(smoothedFix);

  if (fling) {
    const kept = Math.exp(-elapsedMs / FLING_MS);
    view = panBy(motion, fling.x * FLING_MS * (1 - kept), fling.y * FLING_MS * (1 - kept));
    fling = { x: fling.x * kept, y: fling.y * kept };
    if (Math.hypot(fling.x, fling.y) < STOPPED_PT_PER_MS) fling = null;
  }

  const subject = anchor && (anchor.subject === 'ownship' ? pose : anchor.subject);
  const subjectAt = subject && (anchor?.at ?? planeToScreen(view, subject));

  const upDeg = bearingGoal === 'track' ? (pose?.angleDeg ?? 0) : (bearingGoal ?? view.bearingDeg);
  const turnLeft = wrap180(upDeg - view.bearingDeg);
  const turn = eased(turnLeft, elapsedMs, TURN_MS, 0.02);
  const goal = clamp(scaleGoal ?? view.scale, limits.minScale, limits.maxScale);
  const zoomLeft = Math.log(goal / view.scale);
  const zoom = eased(zoomLeft, elapsedMs, MOVE_MS, 0.001);
  if (zoom === zoomLeft) scaleGoal = null;
  view = withCamera(view, {
    x: view.x,
    y: view.y,
    scale: zoom === zoomLeft ? goal : view.scale * Math.exp(zoom),
    bearingDeg: wrap180(turn === turnLeft ? upDeg : view.bearingDeg + turn),
  });
  let settled = turn === turnLeft && zoom === zoomLeft && !fling;

  if (anchor && subject && subjectAt) {
    const at = pull(subjectAt, anchor.to, elapsedMs);
    view = confine(placeUnder(view, subject, at), limits);
    settled &&= at === anchor.to;
    anchor = settled && anchor.subject !== 'ownship' ? null : { ...anchor, at };
  }

  if (limits.window) view = confine(view, limits);
  const moving = !settled || (smoothedFix !== null && isSmoothing(smoothedFix));
  return { view, limits, fling, anchor, scaleGoal, bearingGoal, smoothedFix, moving };
}

import { createPicture, type SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import {
  makeMutable,
  useFrameCallback,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { viewShift } from '@/utils/camera';
import { advance, isTravelling } from '@/utils/cameraMotion';
import { smoothedPose } from '@/utils/smoothedFix';
import type { ViewReport, SurfaceHandle } from './createSurface';
import type { Frame } from './painter';
import { frameShift, recordFrame, type Scene } from './scene';

/** How far the view may move before JavaScript hears of it. Layers prepare this much margin. */
export const VIEW_STEP_PT = 48;

// A stalled thread must not turn into one great leap of a fling.
const LONGEST_FRAME_MS = 250;

interface FrameLoop {
  picture: SharedValue<SkPicture>;
  onFrame: (info: FrameInfo) => void;
}

function createFrameLoop({ shared, viewStore }: SurfaceHandle): FrameLoop {
  const { motion, scene, touching } = shared;
  const halfPixelPt = 0.5 / PixelRatio.get();
  const picture = makeMutable(createPicture(() => undefined));
  const drawn = makeMutable<{ frame: Frame; scene: Scene; spent: SkPicture } | null>(null);
  const told = makeMutable(viewStore.getState());
  const tell = (latest: ViewReport): void => viewStore.setState(latest);

  function drawIfChanged(frame: Frame): void {
    'worklet';
    const last = drawn.get();
    if (last?.scene === scene.get() && frameShift(last.frame, frame) < halfPixelPt) return;
    // The canvas may still replay the picture that is being replaced, so it is freed a frame late.
    last?.spent.dispose();
    drawn.set({ frame, scene: scene.get(), spent: picture.get() });
    picture.set(recordFrame(scene.get().layers, frame));
  }

  function tellIfChanged(latest: ViewReport, stepPt: number): void {
    'worklet';
    const { view, atRest } = told.get();
    const resized = view.width !== latest.view.width || view.height !== latest.view.height;
    // The last degrees of a turn to north are less than a step, and the compass waits for them.
    const isSameKind =
      atRest === latest.atRest && (view.bearingDeg === 0) === (latest.view.bearingDeg === 0);
    if (!resized && isSameKind && viewShift(view, latest.view) < stepPt) return;
    told.set(latest);
    scheduleOnRN(tell, latest);
  }

  function onFrame({ timeSincePreviousFrame }: FrameInfo): void {
    'worklet';
    if (motion.get().view.width === 0) return;
    if (!motion.get().moving && drawn.get()?.scene === scene.get()) return;
    const next = advance(motion.get(), Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS));
    motion.set(next);

    const { view, smoothedFix, anchor, moving } = next;
    drawIfChanged({
      ...view,
      ownship: smoothedFix && smoothedPose(smoothedFix),
      wetStroke: scene.get().wetStroke,
    });
    const atRest = !touching.get() && !isTravelling(next);
    const followedAt = anchor?.subject === 'ownship' ? anchor.at : null;
    tellIfChanged(
      { view, atRest, followedAt },
      atRest && !moving && !anchor ? halfPixelPt : VIEW_STEP_PT,
    );
  }

  return { picture, onFrame };
}

/** Moves the camera and records the picture on the UI thread, with no React render. */
export function useFrameLoop(surface: SurfaceHandle, running: boolean): SharedValue<SkPicture> {
  const { picture, onFrame } = useMemo(() => createFrameLoop(surface), [surface]);
  const loop = useFrameCallback(onFrame, false);
  const { scene } = surface.shared;
  useEffect(() => {
    // iOS destroys a hidden tab's views, and the new canvas is blank until it is given a picture.
    if (running) scheduleOnUI(() => scene.set({ ...scene.get() }));
    loop.setActive(running);
  }, [loop, running, scene]);
  return picture;
}

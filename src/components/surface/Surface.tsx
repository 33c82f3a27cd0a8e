import { Canvas, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import type { GroundProjection } from '@/models/geo';
import type { SurfaceHandle } from './createSurface';
import { createGestures } from './gestures/createGestures';
import { createDispatch } from './gestures/dispatch';
import { createLabelBoard } from './labels/labelBoard';
import { SurfaceContext } from './surfaceHooks';
import { useFrameLoop } from './useFrameLoop';

const WHEEL_STEPS_PER_DOUBLING = 240;

interface SurfaceProps {
  surface: SurfaceHandle;
  label: string;
  /** Null for a page that is not georeferenced. */
  ground: GroundProjection | null;
  /** False while it is out of sight, which stops all drawing. */
  visible: boolean;
  /** Layers: components that call `usePainter` and render nothing. */
  children: ReactNode;
}

export function Surface({ surface, label, ground, visible, children }: SurfaceProps): ReactNode {
  const picture = useFrameLoop(surface, visible);
  const dispatch = useMemo(() => createDispatch(surface, ground), [surface, ground]);
  const gestures = useMemo(() => createGestures(surface, dispatch), [surface, dispatch]);
  const labelBoard = useMemo(() => createLabelBoard(surface), [surface]);
  const context = useMemo(() => ({ surface, ground, labelBoard }), [surface, ground, labelBoard]);
  const canvas = useMemo(
    () => (
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    ),
    [picture],
  );
  const { motion } = surface.shared;

  function resize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    scheduleOnUI(() =>
      motion.set({ ...motion.get(), view: { ...motion.get().view, width, height }, moving: true }),
    );
  }

  function onWheel({ nativeEvent }: { nativeEvent: WheelEvent }): void {
    const factor = 2 ** (-nativeEvent.deltaY / WHEEL_STEPS_PER_DOUBLING);
    const screen = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
    dispatch.zoomBy(factor, screen);
  }

  return (
    <SurfaceContext value={context}>
      <GestureDetector gesture={gestures}>
        <View
          role="img"
          aria-label={label}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={resize}
          {...{ onWheel }}
        >
          {canvas}
        </View>
      </GestureDetector>
      {children}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });

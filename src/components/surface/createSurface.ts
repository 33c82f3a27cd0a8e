import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Box, Camera, Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { Cancel } from '@/models/ports';
import { withCamera } from '@/utils/camera';
import type { CameraLimits, Motion } from '@/utils/cameraMotion';
import { smoothTo, type PlaneFix } from '@/utils/smoothedFix';
import type { Scene, SceneLayer } from './scene';
import type { TouchHandlers } from './touch';

export interface ViewReport {
  view: Viewport;
  /** No finger is down and no fling or move is under way. Following counts as rest. */
  atRest: boolean;
  /** Where on the screen the airplane is held, while it is followed. */
  followedAt: Point | null;
}

/** What labels keep clear of. */
export interface Obstructions {
  controls: Box[];
  airplane: Point | null;
}

/** A plane that can be panned, zoomed and drawn on: the map, or a plate. */
export interface SurfaceHandle {
  /** The view as JavaScript knows it: at most `VIEW_STEP_PT` behind, and exact once still. */
  viewStore: StoreApi<ViewReport>;
  obstructions: StoreApi<Obstructions>;
  /** Where controls float over the surface, in screen points. */
  setControls(boxes: Box[]): void;
  jumpTo(camera: Camera): void;
  /** Eases a point of the plane to a spot on the screen. */
  moveTo(point: Point, screen: Point): void;
  zoomTo(scale: number): void;
  turnTo(bearing: number | 'track' | null): void;
  /** Holds the airplane at a spot on the screen. Null lets go. */
  follow(screen: Point | null): void;
  setLimits(limits: CameraLimits): void;
  setFix(fix: PlaneFix | null): void;
  /** Points of the plane that a finger drags, in place of panning. */
  setGrips(grips: Point[]): void;
  /** Called on a long-press: if that finger goes on to move, it is an `onCarry` and no pan. */
  carry(): void;
  /** While on, one finger draws and two pan. */
  setInking(inking: boolean): void;
  addLayer(layer: Omit<SceneLayer, 'id'>): Cancel;
  touchHandlers: Set<{ order: number; current: TouchHandlers }>;
  /** For the frame loop and the gestures, which run on the UI thread. */
  shared: {
    motion: SharedValue<Motion>;
    scene: SharedValue<Scene>;
    grips: SharedValue<Point[]>;
    carrying: SharedValue<boolean>;
    inking: SharedValue<boolean>;
    touching: SharedValue<boolean>;
  };
}

interface SurfaceOptions {
  camera: Camera;
  limits: CameraLimits;
  wraps: boolean;
}

/** For a sheet of paper, whose camera is set once it has been laid out. */
export const UNSIZED_PAGE: SurfaceOptions = {
  camera: { x: 0, y: 0, scale: 1, bearingDeg: 0 },
  limits: { minScale: 1, maxScale: 1, extent: { x: 0, y: 0, width: 0, height: 0 } },
  wraps: false,
};

export function createSurface({ camera, limits, wraps }: SurfaceOptions): SurfaceHandle {
  const view = withCamera({ width: 0, height: 0, wraps }, camera);
  const motion = makeMutable<Motion>({
    view,
    limits,
    fling: null,
    anchor: null,
    scaleGoal: null,
    bearingGoal: null,
    smoothedFix: null,
    moving: true,
  });
  const scene = makeMutable<Scene>({ layers: [], wetStroke: [] });
  const grips = makeMutable<Point[]>([]);
  const carrying = makeMutable(false);
  const inking = makeMutable(false);
  const obstructions = createStore<Obstructions>(() => ({ controls: [], airplane: null }));
  let layerCount = 0;

  function steer(changes: Partial<Motion>): void {
    'worklet';
    motion.set({ ...motion.get(), ...changes, moving: true });
  }

  function jumpTo(to: Camera): void {
    'worklet';
    steer({ view: withCamera(motion.get().view, to), fling: null, scaleGoal: null });
  }

  function follow(to: Point | null): void {
    'worklet';
    if (to) steer({ anchor: { subject: 'ownship', to, at: null }, fling: null });
    else if (motion.get().anchor?.subject === 'ownship') steer({ anchor: null });
  }

  function setFix(fix: PlaneFix | null): void {
    'worklet';
    steer({ smoothedFix: fix && smoothTo(motion.get().smoothedFix, fix) });
  }

  function insertLayer(layer: SceneLayer): void {
    'worklet';
    const layers = [...scene.get().layers, layer].sort((a, b) => a.order - b.order);
    scene.set({ ...scene.get(), layers });
  }

  function removeLayer(id: number): void {
    'worklet';
    const { layers } = scene.get();
    scene.set({ ...scene.get(), layers: layers.filter((layer) => layer.id !== id) });
    for (const resource of layers.find((layer) => layer.id === id)?.owned ?? []) resource.dispose();
  }

  return {
    viewStore: createStore<ViewReport>(() => ({ view, atRest: true, followedAt: null })),
    obstructions,
    setControls: (controls) => obstructions.setState({ controls }),
    jumpTo: (to) => scheduleOnUI(jumpTo, to),
    moveTo: (subject, to) =>
      scheduleOnUI(steer, { anchor: { subject, to, at: null }, fling: null }),
    zoomTo: (scaleGoal) => scheduleOnUI(steer, { scaleGoal }),
    turnTo: (bearingGoal) => scheduleOnUI(steer, { bearingGoal }),
    follow: (screen) => scheduleOnUI(follow, screen),
    setLimits: (next) => scheduleOnUI(steer, { limits: next }),
    setFix(fix) {
      scheduleOnUI(setFix, fix);
      obstructions.setState({ airplane: fix });
    },
    setGrips: (points) => grips.set(points),
    carry: () => carrying.set(true),
    setInking: (on) => inking.set(on),
    addLayer(layer) {
      const id = layerCount++;
      scheduleOnUI(insertLayer, { ...layer, id });
      return () => scheduleOnUI(removeLayer, id);
    },
    touchHandlers: new Set(),
    shared: { motion, scene, grips, carrying, inking, touching: makeMutable(false) },
  };
}

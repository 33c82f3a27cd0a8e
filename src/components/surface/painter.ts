import type { SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { Pose } from '@/utils/smoothedFix';

/** Bottom first. */
export const PAINT_ORDER = [
  'backdrop',
  'relief',
  'aeronautical',
  'chart',
  'clearing',
  'terrain',
  'plate',
  'radar',
  'advisories',
  'stadiums',
  'airspaceOutline',
  'tfrs',
  'rings',
  'ink',
  'breadcrumb',
  'route',
  'course',
  'symbols',
  'tracks',
  'measure',
  'labels',
  'traffic',
  'ownship',
] as const;

export type PaintLevel = (typeof PAINT_ORDER)[number];

export interface Frame extends Viewport {
  /** Where the airplane is drawn in this frame, on the plane. */
  ownship: Pose | null;
  /** The stroke under the finger, on the plane. */
  wetStroke: Point[];
}

/** Draws in screen points, on the UI thread: it and all that it calls must be worklets. */
export type Painter = (canvas: SkCanvas, frame: Frame) => void;

export interface SkiaResource {
  dispose(): void;
}

/** Ties a Skia object's life to its painter's. */
export type Own = <Resource extends SkiaResource>(resource: Resource) => Resource;

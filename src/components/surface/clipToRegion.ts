import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import { planeToScreen } from '@/utils/camera';

export interface Region {
  outline: Point[];
  insets: Point[][];
}

/** Keeps later drawing inside the outline and out of its insets. */
export function clipToRegion(canvas: SkCanvas, { outline, insets }: Region, view: Viewport): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  [outline, ...insets].forEach((ring, index) => {
    const path = builder
      .addPoly(
        ring.map((corner) => planeToScreen(view, corner)),
        true,
      )
      .detach();
    canvas.clipPath(path, index === 0 ? ClipOp.Intersect : ClipOp.Difference, false);
    path.dispose();
  });
  builder.dispose();
}

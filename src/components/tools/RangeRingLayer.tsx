import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ink } from '@/constants/chartInks';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import { planeToScreen } from '@/utils/camera';
import { rangeRings, type RangeRing } from '@/utils/rangeRings';
import { drawPill, makePill, useLabelFont, type Pill } from '../surface/labels';
import type { Painter } from '../surface/painter';
import { fillPaint, strokePaint } from '../surface/paints';
import { usePainterFeed, useSurface, watchView, type PainterMaker } from '../surface/surfaceHooks';

// Over this much latitude the map's scale changes by less than a pixel in a ring's radius.
const LATITUDE_STEP_DEG = 0.05;
// At ten o'clock a label is clear of the buttons, and of the track line in Track Up.
const LABEL_DIRECTION = { x: -0.6, y: -0.8 };

const look = (halo: string, line: string) => ({
  strokes: [strokePaint(halo, 3.5), strokePaint(line, 1.5)],
  pill: fillPaint(halo),
  text: fillPaint(line),
});
const DAY = look(ink.halo, ink.casing);
const NIGHT = look(ink.casing, ink.halo);

function ringPainter(rings: (RangeRing & { pill: Pill })[], { strokes }: typeof DAY): Painter {
  return (canvas, frame) => {
    'worklet';
    const { ownship } = frame;
    if (!ownship) return;
    for (const { radius, centreDrop, pill } of rings) {
      const { x, y } = planeToScreen(frame, { x: ownship.x, y: ownship.y + centreDrop });
      const reach = radius * frame.scale;
      // Away from the origin, rounding makes Skia take a circle for an ellipse and shade all inside it.
      canvas.translate(x, y);
      for (const paint of strokes) canvas.drawCircle(0, 0, reach, paint);
      drawPill(canvas, pill, { x: reach * LABEL_DIRECTION.x, y: reach * LABEL_DIRECTION.y });
      canvas.translate(-x, -y);
    }
  };
}

export function RangeRingLayer(): null {
  const { surface } = useSurface();
  const font = useLabelFont();
  const unit = useSetting('distanceUnit');
  const paints = useTheme().isNight ? NIGHT : DAY;
  const lat = useStore(
    useServices().ownship.store,
    ({ position }) => position && Math.round(position.lat / LATITUDE_STEP_DEG) * LATITUDE_STEP_DEG,
  );

  const feed = useCallback(
    (show: (make: PainterMaker) => void) => {
      if (lat === null || !font) return undefined;
      let shownLabel: string | undefined;
      return watchView(surface, (view) => {
        const rings = rangeRings({ lat, lon: 0 }, view, unit);
        if (rings[0]?.label === shownLabel) return;
        shownLabel = rings[0]?.label;
        const labelled = rings.map((ring) => ({
          ...ring,
          pill: makePill(font, ring.label, paints.pill, paints.text),
        }));
        show(() => ringPainter(labelled, paints));
      });
    },
    [surface, font, unit, paints, lat],
  );
  usePainterFeed('rings', feed);

  return null;
}

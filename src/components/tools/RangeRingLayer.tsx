import type { SkFont } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ringInk } from '@/constants/chartInks';
import { RADIANS_PER_DEGREE } from '@/constants/units';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import { rangeRings, type RangeRing } from '@/utils/rangeRings';
import { makeInks, pillArt, type Label } from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabelFeed } from '../surface/labels/useLabels';
import { strokePaint } from '../surface/paints';
import { usePainterFeed, useSurface, watchView } from '../surface/surfaceHooks';
import { ringPainter } from './ringPainter';

// Over this much latitude the map's scale changes by less than a pixel in a ring's radius.
const LATITUDE_STEP_DEG = 0.05;
const MOST_STRETCH = 0.1;
// Clockwise from the top of the screen. Never 0, where the track line is in Track Up.
const LABEL_ANGLES_DEG = [37, 22, 52, 10, 67, 82, 98, 113, 128, 143, 158, 170].flatMap((angle) => [
  -angle,
  angle,
]);

const lookOf = ({ halo, line, letters }: Record<keyof typeof ringInk.day, string>) => ({
  strokes: [strokePaint(halo, 3.5), strokePaint(line, 1.5)],
  inks: makeInks(letters, halo),
});
const DAY = lookOf(ringInk.day);
const NIGHT = lookOf(ringInk.night);

function ringLabel(ring: RangeRing, view: Viewport, font: SkFont, { inks }: typeof DAY): Label {
  const { label, radius, centreDrop } = ring;
  const at = { x: centreDrop * view.sin, y: centreDrop * view.cos };
  const spots = LABEL_ANGLES_DEG.map((angleDeg) => {
    const turn = angleDeg * RADIANS_PER_DEGREE;
    return {
      x: 0,
      y: 0,
      at: { x: at.x + radius * Math.sin(turn), y: at.y - radius * Math.cos(turn) },
    };
  });
  const text = pillArt(font, [label], inks);
  return { id: `ring ${label}`, priority: 'ring', at, ridesAlong: true, text, spots };
}

export function RangeRingLayer(): null {
  const { surface } = useSurface();
  const font = useLabelFont();
  const unit = useSetting('distanceUnit');
  const look = useTheme().isNight ? NIGHT : DAY;
  const lat = useStore(
    useServices().ownship.store,
    ({ position }) => position && Math.round(position.lat / LATITUDE_STEP_DEG) * LATITUDE_STEP_DEG,
  );
  const ringsIn = useCallback(
    (view: Viewport) => (lat === null ? [] : rangeRings({ lat, lon: 0 }, view, unit)),
    [lat, unit],
  );

  usePainterFeed(
    'rings',
    useCallback(
      (show) => {
        let shown: { label?: string; scale: number } = { scale: 0 };
        return watchView(surface, (view) => {
          const rings = ringsIn(view);
          const isStretched = Math.abs(view.scale / shown.scale - 1) > MOST_STRETCH;
          if (rings[0]?.label === shown.label && !isStretched) return;
          shown = { label: rings[0]?.label, scale: view.scale };
          show((own) => ringPainter(own, view, rings, look.strokes));
        });
      },
      [surface, ringsIn, look],
    ),
  );
  useLabelFeed(
    useCallback(
      (show) =>
        watchView(surface, (view) =>
          show(font ? ringsIn(view).map((ring) => ringLabel(ring, view, font, look)) : []),
        ),
      [surface, ringsIn, font, look],
    ),
  );

  return null;
}

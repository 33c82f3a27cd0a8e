import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { PEN_LOOKS } from '@/constants/pens';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Drawing } from '@/services/drawings/drawing';
import { planeToScreen } from '@/utils/camera';
import { thinOut } from '@/utils/planeLine';
import type { Own, Painter } from '../../surface/painter';
import { strokePaint } from '../../surface/paints';
import {
  usePainter,
  usePainterFeed,
  useSurface,
  useSurfaceTouch,
} from '../../surface/surfaceHooks';
import { feedDryInk } from './dryInk';
import { CHART_PENS, drawStrokes, PAPER_PENS } from './strokes';

const POINT_GAP_PT = 2.5;
const BORDER_PT = 4;

interface InkLayerProps {
  drawing: Drawing;
  /** While on, one finger draws, and the surface has a border in the pen's color. */
  inking: boolean;
  onPaper?: boolean;
  /** For a surface that is always drawn on, and so needs no sign of it. */
  borderless?: boolean;
}

export function InkLayer({ drawing, inking, onPaper, borderless }: InkLayerProps): null {
  const { surface } = useSurface();
  const { isNight } = useTheme();
  const pen = useStore(useServices().drawings.store, (state) => state.pen);
  const pens = (onPaper ? PAPER_PENS : CHART_PENS)[isNight ? 'night' : 'day'];
  const paints = pens[pen];
  const color = PEN_LOOKS[pen][isNight ? 'night' : 'day'];

  useEffect(() => {
    surface.setInking(inking);
    return () => surface.setInking(false);
  }, [surface, inking]);

  useSurfaceTouch('ink', {
    onStroke: (points, view) => drawing.add(pen, thinOut(points, POINT_GAP_PT / view.scale)),
  });

  usePainterFeed(
    'ink',
    useCallback((show) => feedDryInk(surface, drawing, pens, show), [surface, drawing, pens]),
  );

  const makeWetPainter = useCallback(
    (own: Own): Painter | null => {
      if (!inking) return null;
      const border = own(strokePaint(color, 2 * BORDER_PT));
      return (canvas, frame) => {
        'worklet';
        if (!borderless)
          canvas.drawRect({ x: 0, y: 0, width: frame.width, height: frame.height }, border);
        const points = frame.wetStroke.map((point) => planeToScreen(frame, point));
        if (points.length > 0) drawStrokes(canvas, [{ points, paints }]);
      };
    },
    [inking, borderless, color, paints],
  );
  usePainter('ink', makeWetPainter);

  return null;
}

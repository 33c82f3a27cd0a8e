import { FillType, Skia, type SkPaint } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { ink } from '@/constants/chartInks';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { FlatRing } from '@/models/airspace';
import type { Point } from '@/models/geo';
import { planeToScreen } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import { fillPaint, strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { useViewPainter } from '../surface/surfaceHooks';

const chosenPaints = (edge: string): SkPaint[] => [
  fillPaint(ink.accuracy),
  strokePaint(edge, 7),
  strokePaint(ink.ownship, 3.5),
];
const CHOSEN = { day: chosenPaints(ink.halo), night: chosenPaints(ink.casing) };
const ALERTED = [strokePaint(ink.casing, 6), strokePaint(ink.caution, 3)];

const onPlane = (ring: FlatRing): Point[] =>
  Array.from({ length: ring.length / 2 }, (_, at) =>
    mercator.toPlane({ lon: ring[2 * at], lat: ring[2 * at + 1] }),
  );

/** Outlines the shelf that the pilot has touched, and any that an alert names until it is silenced. */
export function OutlineLayer(): null {
  const { airspace, airspaceWatch, alerts } = useServices();
  const { isNight } = useTheme();
  const chosen = useStore(airspace.outlined, ({ volume }) => volume?.rings);
  const alerted = useStore(
    alerts.store,
    useShallow((state) =>
      state.alerts
        .map(({ id, acknowledged }) => !acknowledged && airspaceWatch.met(id)?.stretch.shelf.rings)
        .filter((rings) => !!rings),
    ),
  );

  useViewPainter(
    'airspaceOutline',
    useCallback(
      (own, view) => {
        const outlines = alerted.map((rings) => ({ rings, paints: ALERTED }));
        if (chosen) outlines.push({ rings: chosen, paints: CHOSEN[isNight ? 'night' : 'day'] });
        if (outlines.length === 0) return null;
        return recordForView(own, view, (canvas) => {
          for (const { rings, paints } of outlines) {
            const builder = own(Skia.PathBuilder.Make()).setFillType(FillType.EvenOdd);
            for (const ring of rings) {
              const corners = onPlane(ring).map((corner) => planeToScreen(view, corner));
              builder.addPoly(corners, true);
            }
            const path = own(builder.build());
            for (const paint of paints) canvas.drawPath(path, paint);
          }
        });
      },
      [alerted, chosen, isNight],
    ),
  );
  return null;
}

import type { SkCanvas, SkPath } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ink } from '@/constants/chartInks';
import { useSetting } from '@/hooks/useSetting';
import { STADIUM_RADIUS_NM } from '@/services/weather/stadiums';
import { boundsContain, boundsOverlap } from '@/utils/bounds';
import { pointsPerNm, visibleBounds } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { toOutline } from '@/utils/outlines';
import { circleRing } from '@/utils/weather/tfrAreas';
import { makeInks } from '../../surface/labels/art';
import { strokePaint } from '../../surface/paints';
import { useSurface } from '../../surface/surfaceHooks';
import { useStadiums } from '../useStadiums';
import { useEdgeLabels } from './useEdgeLabels';
import { useOutlineLayer } from './useOutlineLayer';

/** Farther out than this a ring would be a speck, and there are hundreds. */
const FROM_PT_PER_NM = 2;
const MARGIN_PT = 200;
const DASHES = [5, 7];
const RING = [strokePaint(ink.casing, 3.5, DASHES), strokePaint(ink.caution, 1.75, DASHES)];
const INKS = makeInks(ink.caution, ink.dark);

function drawRing(canvas: SkCanvas, path: SkPath): void {
  for (const paint of RING) canvas.drawPath(path, paint);
}

/** Finer dashes than an upcoming TFR, since the times of events are not known. */
export function StadiumLayer(): null {
  const stadiums = useStadiums();
  const isOn = useSetting('showTfrs');
  const near = useStore(
    useSurface().surface.viewStore,
    useShallow(({ view }) => {
      const scale = pointsPerNm(view, mercator);
      if (!isOn || !stadiums || scale < FROM_PT_PER_NM) return [];
      const reach = visibleBounds(view, MARGIN_PT + STADIUM_RADIUS_NM * scale);
      return stadiums.filter((stadium) => boundsContain(reach, stadium));
    }),
  );
  const rings = useMemo(
    () =>
      near.map((stadium) => toOutline(stadium.id, circleRing(stadium, STADIUM_RADIUS_NM), 'ring')),
    [near],
  );
  // Rings that overlap share one label.
  const tagged = useMemo(
    () =>
      rings
        .filter((ring) => ring === rings.find(({ bounds }) => boundsOverlap(bounds, ring.bounds)))
        .map((ring) => ({ ...ring, tag: 'TFR during events', inks: INKS })),
    [rings],
  );
  useOutlineLayer('stadiums', 'stadium', rings, drawRing);
  useEdgeLabels('stadium', tagged);
  return null;
}

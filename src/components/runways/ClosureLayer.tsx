import { useCallback, useMemo } from 'react';
import { ink } from '@/constants/chartInks';
import { useClosedRunways } from '@/hooks/useClosedRunways';
import type { AirportDetails } from '@/models/airports';
import { closureOf } from '@/services/runways/closures';
import { crossesAlong } from '@/services/runways/crosses';
import { surveyedRunways } from '@/services/runways/taxiing';
import { planeToScreen } from '@/utils/camera';
import { strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { useSurface, useViewPainter } from '../surface/surfaceHooks';
import { drawSegments } from '../surface/lines';

const CLOSED = [strokePaint(ink.light, 6), strokePaint(ink.obstacle, 3.5)];
const IN_DOUBT = [strokePaint(ink.dark, 6), strokePaint(ink.caution, 3.5, [1, 5])];

/** Crosses out a field's closed runways, on a diagram or on the map. */
export function ClosureLayer({ field }: { field: AirportDetails }): null {
  const { ground } = useSurface();
  const { closed } = useClosedRunways(field);
  const marks = useMemo(
    () =>
      surveyedRunways(field).flatMap(({ runway, ends }) => {
        const closure = closureOf(closed, runway);
        if (!closure || !ground) return [];
        const [from, to] = ends.map((end) => ground.toPlane(end));
        return { from, to, paints: closure.isCertain ? CLOSED : IN_DOUBT };
      }),
    [field, closed, ground],
  );

  useViewPainter(
    'tfrs',
    useCallback(
      (own, view) =>
        marks.length === 0
          ? null
          : recordForView(own, view, (canvas) => {
              for (const { from, to, paints } of marks) {
                const crosses = crossesAlong(planeToScreen(view, from), planeToScreen(view, to));
                drawSegments(canvas, crosses, paints);
              }
            }),
      [marks],
    ),
  );
  return null;
}

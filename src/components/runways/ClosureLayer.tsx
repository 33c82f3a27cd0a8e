import { useCallback, useMemo } from 'react';
import { ink } from '@/constants/chartInks';
import { useClosedRunways } from '@/hooks/useClosedRunways';
import type { AirportDetails } from '@/models/airports';
import { closureOf, closureWords } from '@/services/runways/closures';
import { crossesAlong } from '@/services/runways/crosses';
import { surveyedRunways } from '@/services/runways/taxiing';
import { planeToScreen } from '@/utils/camera';
import { pointAlong } from '@/utils/planeLine';
import { makeInks, pillArt, type Label } from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabels } from '../surface/labels/useLabels';
import { strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { useSurface, useViewPainter } from '../surface/surfaceHooks';
import { drawSegments } from '../tools/lines';

const CLOSED = {
  paints: [strokePaint(ink.light, 6), strokePaint(ink.obstacle, 3.5)],
  inks: makeInks(ink.light, ink.obstacle),
};
const IN_DOUBT = {
  paints: [strokePaint(ink.dark, 5), strokePaint(ink.caution, 2.5)],
  inks: makeInks(ink.dark, ink.caution),
};
// Between the crosses.
const LABEL_SHARES = [0.5, 0.25, 0.75];

/** Crosses out a field's closed runways, on a diagram or on the map. */
export function ClosureLayer({ field }: { field: AirportDetails }): null {
  const { ground } = useSurface();
  const font = useLabelFont();
  const { closed } = useClosedRunways(field);
  const marks = useMemo(
    () =>
      surveyedRunways(field).flatMap(({ runway, ends }) => {
        const closure = closureOf(closed, runway);
        if (!closure || !ground) return [];
        const [from, to] = ends.map((end) => ground.toPlane(end));
        const words = `${closure.name} ${closureWords(closure.isCertain)}`;
        return { from, to, words, ...(closure.isCertain ? CLOSED : IN_DOUBT) };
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
  useLabels(
    useMemo(
      () =>
        marks.flatMap(({ from, to, words, inks }): Label[] => {
          if (!font) return [];
          const spots = LABEL_SHARES.map((share) => ({
            x: 0,
            y: 0,
            at: pointAlong(from, to, share),
          }));
          return [
            { id: words, priority: 'station', at: from, text: pillArt(font, [words], inks), spots },
          ];
        }),
      [marks, font],
    ),
  );
  return null;
}

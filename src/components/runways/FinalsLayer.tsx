import { useCallback, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ink } from '@/constants/chartInks';
import { useAirport } from '@/hooks/useAirport';
import { useClosedRunways } from '@/hooks/useClosedRunways';
import { useServices } from '@/hooks/useServices';
import type { AirportDetails } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import { destinationAirport } from '@/services/route/wayAhead';
import { finalsOf } from '@/services/runways/finals';
import { planeToScreen } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import { pointAlong, type Segment } from '@/utils/planeLine';
import { BOLD_INKS, makeInks, pillArt, type Label } from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabels } from '../surface/labels/useLabels';
import { strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { useSurface, useViewPainter } from '../surface/surfaceHooks';
import { drawSegments } from '../surface/lines';
import { ClosureLayer } from './ClosureLayer';
import { useFavoredEnds } from './useFavoredEnds';

// Further out than this, a final is under 60 points long.
const LEAST_SCALE = 2 ** 17.4;
const PLAIN = {
  paints: [strokePaint(ink.dark, 4.5), strokePaint(ink.light, 2.2, [9, 7])],
  inks: BOLD_INKS,
};
const FAVORED = {
  paints: [strokePaint(ink.halo, 6), strokePaint(ink.favored, 3.5)],
  inks: makeInks(ink.light, ink.favored),
};
const LABEL_SHARES = [1, 0.85, 0.7, 0.55, 0.4, 0.28, 0.14, 0.07];

function Finals({ field }: { field: AirportDetails }): null {
  const font = useLabelFont();
  const { closed } = useClosedRunways(field);
  const { favored, windStation } = useFavoredEnds(field, closed);
  const finals = useMemo(() => finalsOf(field, closed, favored), [field, closed, favored]);

  useViewPainter(
    'rings',
    useCallback(
      (own, view) =>
        recordForView(own, view, (canvas) => {
          const segmentsOf = (places: LatLon[]): Segment[] => {
            const points = places.map((place) => planeToScreen(view, mercator.toPlane(place)));
            return points.slice(1).map((to, index) => [points[index], to]);
          };
          for (const { line, pattern, isFavored } of [...finals].reverse()) {
            // With a wind to go by, the other ends' patterns would only be clutter.
            const corner = isFavored || !finals[0].isFavored ? segmentsOf(pattern) : [];
            const { paints } = isFavored ? FAVORED : PLAIN;
            drawSegments(canvas, [...segmentsOf(line), ...corner], paints);
          }
        }),
      [finals],
    ),
  );
  useLabels(
    useMemo(
      () =>
        finals.flatMap(({ endId, line, words, isFavored }): Label[] => {
          if (!font) return [];
          const [from, to] = line.map(mercator.toPlane);
          const lines = isFavored && windStation ? [...words, `at ${windStation}`] : words;
          const text = pillArt(font, lines, (isFavored ? FAVORED : PLAIN).inks);
          const spots = LABEL_SHARES.map((share) => ({
            x: 0,
            y: 0,
            at: pointAlong(from, to, share),
          }));
          return [{ id: `final ${endId}`, priority: 'obstacle', at: from, text, spots }];
        }),
      [finals, font, windStation],
    ),
  );
  return null;
}

/** The destination's extended centerlines, with its closed runways crossed out. */
export function FinalsLayer(): ReactNode {
  const { surface } = useSurface();
  const field = useAirport(useStore(useServices().wayAhead, destinationAirport));
  const isClose = useStore(surface.viewStore, ({ view }) => view.scale >= LEAST_SCALE);
  if (!isClose || field.status !== 'ready' || !field.value) return null;
  return (
    <>
      <Finals field={field.value} />
      <ClosureLayer field={field.value} />
    </>
  );
}

import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ink } from '@/constants/chartInks';
import { routeInk } from '@/constants/routeInks';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { Viewport } from '@/models/camera';
import type { TrackPoint } from '@/models/flights';
import type { Point } from '@/models/geo';
import { planeTrack } from '@/services/flights/planeTrack';
import { planeToScreen, pointGap } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import { segmentsOnScreen } from '@/utils/planeLine';
import { drawSolidLine } from '../surface/longLines';
import type { Own, Painter } from '../surface/painter';
import { strokePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { usePainterFeed, useSurface } from '../surface/surfaceHooks';
import { mayShow, watchWideView } from '../surface/wideView';

const GAP_PT = 8;
/** The airplane's symbol covers this much, so the line need not be drawn again sooner. */
const LAG_PT = 10;
const PAINTS = [strokePaint(ink.dark, 5), strokePaint(routeInk.flown, 2.5)];

function trackPainter(own: Own, view: Viewport, tracks: TrackPoint[][]): Painter | null {
  const segments = tracks
    .flatMap((track) => planeTrack(track, GAP_PT / view.scale))
    .filter(({ line, reach }) => mayShow(view, planeToScreen(view, line[0]), reach))
    .flatMap(({ line }) => segmentsOnScreen(view, line));
  if (segments.length === 0) return null;
  return recordForView(own, view, (canvas) => drawSolidLine(canvas, segments, PAINTS));
}

/** Where this flight has been, and any past flight that the pilot asked to see. */
export function BreadcrumbLayer(): null {
  const { recording, onMap } = useServices().flights;
  const { surface } = useSurface();
  const isOn = useSetting('showBreadcrumb');
  const live = useStore(recording, ({ current }) => (isOn ? current?.track : undefined));
  const asked = useStore(onMap, ({ shown }) => shown?.track);

  usePainterFeed(
    'breadcrumb',
    useCallback(
      (show) => {
        const tracks = [...new Set([live, asked])].filter((track) => track !== undefined);
        if (tracks.length === 0) return undefined;
        const end = (): Point => mercator.toPlane(tracks[0][tracks[0].length - 1]);
        let drawn: { view: Viewport; end: Point } | undefined;
        function draw(view: Viewport): void {
          drawn = { view, end: end() };
          show((own) => trackPainter(own, view, tracks));
        }
        const stops = [
          watchWideView(surface, draw),
          recording.subscribe(() => {
            if (drawn && pointGap(drawn.end, end()) * drawn.view.scale >= LAG_PT) draw(drawn.view);
          }),
        ];
        return () => stops.forEach((stop) => stop());
      },
      [surface, recording, live, asked],
    ),
  );
  return null;
}

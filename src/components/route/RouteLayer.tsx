import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { RoutePoint } from '@/models/flightRoute';
import type { RouteState } from '@/services/route/follower';
import { BOLD_INKS, pillArt, spotsBeside, squareBox, type Label } from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabels } from '../surface/labels/useLabels';
import { usePainterFeed, useSurface } from '../surface/surfaceHooks';
import { watchWideView } from '../surface/wideView';
import { chooseMarks } from './chooseMarks';
import { DOT_RADIUS, planeLegs, routePainter, type LegLook } from './routeLines';

const NO_POINTS: RoutePoint[] = [];
const DOT_ROOM = squareBox(DOT_RADIUS + 4);
const RING_ROOM = squareBox(19);
const LONGEST_NAME = 16;

function lookOf(
  point: RoutePoint,
  index: number,
  { progress, isFollowed }: RouteState,
  waitsAt: number,
): LegLook | null {
  const { next, isDirect } = progress;
  const isUntakenMiss = next <= waitsAt && index > waitsAt;
  const look =
    !isFollowed || isUntakenMiss || index < next || (index === next && isDirect)
      ? 'idle'
      : index > next
        ? 'ahead'
        : 'active';
  if (point.endsAtAltitudeFt !== undefined) return `${look}Dashed`;
  return look === 'active' && !point.shape ? null : look;
}

/** The route's line, with a dot and a name at each point. */
export function RouteLayer(): null {
  const state = useStore(useServices().route.store);
  const { surface, ground } = useSurface();
  const font = useLabelFont();
  const points = state.route?.points ?? NO_POINTS;
  const ringed = state.isFollowed ? state.progress.next : -1;
  const legs = useMemo(() => (ground ? planeLegs(ground, points) : []), [ground, points]);
  // In steps of a half, so that a pinch renders little.
  const zoom = useStore(surface.viewStore, ({ view }) =>
    legs.length > 0 ? Math.floor(2 * Math.log2(view.scale)) / 2 : 0,
  );
  const marks = useMemo(
    () => chooseMarks(points, legs, ringed, 2 ** zoom),
    [points, legs, ringed, zoom],
  );

  usePainterFeed(
    'route',
    useCallback(
      (show) => {
        if (legs.length === 0) return undefined;
        const waitsAt = points.findIndex(({ waits }) => waits);
        const looks = points.map((point, index) => lookOf(point, index, state, waitsAt));
        const dots = marks.dotted.filter((index) => index !== ringed);
        return watchWideView(surface, (view) =>
          show((own) => routePainter(own, view, legs, looks, dots)),
        );
      },
      [surface, legs, points, state, ringed, marks],
    ),
  );

  useLabels(
    useMemo(() => {
      if (!font) return [];
      return marks.dotted.map((index): Label => {
        const ident = (marks.named.has(index) && points[index].label) || undefined;
        const text = ident ? pillArt(font, [ident.slice(0, LONGEST_NAME)], BOLD_INKS) : undefined;
        const room = index === ringed ? RING_ROOM : DOT_ROOM;
        const spots = text && spotsBeside(room, text);
        return {
          id: `route ${index}`,
          priority: 'route',
          at: legs[index].end,
          room,
          text,
          ident,
          spots,
        };
      });
    }, [font, legs, points, ringed, marks]),
  );

  return null;
}

import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { Viewport } from '@/models/camera';
import type { RoutePoint } from '@/models/flightRoute';
import type { RouteState } from '@/services/route/follower';
import { pointGap, viewShift } from '@/utils/camera';
import { BOLD_INKS, pillArt, spotsBeside, squareBox, type Label } from '../surface/labels/art';
import { useLabelFont } from '../surface/labels/font';
import { useLabels } from '../surface/labels/useLabels';
import { usePainterFeed, useSurface, watchView } from '../surface/surfaceHooks';
import {
  DOT_RADIUS,
  MARGIN_PT,
  planeLegs,
  routePainter,
  type LegLook,
  type PlaneLeg,
} from './routeLines';

const NO_POINTS: RoutePoint[] = [];
const DOT_ROOM = squareBox(DOT_RADIUS + 4);
const RING_ROOM = squareBox(19);
const NAME_GAP_PT = 44;
const LONGEST_NAME = 16;
/** A drawing is scaled with the map, lines and all, until the zoom has changed by this much. */
const MOST_STRETCH = 0.1;

function lookOf(
  point: RoutePoint,
  index: number,
  { progress, isFollowed }: RouteState,
): LegLook | null {
  const { next, isDirect } = progress;
  const look =
    !isFollowed || index < next || (index === next && isDirect)
      ? 'idle'
      : index > next
        ? 'ahead'
        : 'active';
  if (point.endsAtAltitudeFt !== undefined) return `${look}Dashed`;
  return look === 'active' && !point.shape ? null : look;
}

const stillServes = (drawn: Viewport, view: Viewport): boolean =>
  drawn.width === view.width &&
  drawn.height === view.height &&
  viewShift(drawn, view) < MARGIN_PT / 2 &&
  Math.abs(Math.log(view.scale / drawn.scale)) < MOST_STRETCH;

/** The indexes of those with room for a name: the next point and the ends first, then where the way changes. */
function namedPoints(points: RoutePoint[], legs: PlaneLeg[], next: number, gap: number): number[] {
  const all = points.map((_, index) => index);
  const corners = all.filter(
    (index) => !points[index].via || points[index].via.name !== points[index + 1]?.via?.name,
  );
  const named: number[] = [];
  for (const index of new Set([next, points.length - 1, 0, ...corners, ...all])) {
    const isClear = (other: number): boolean => pointGap(legs[other].end, legs[index].end) >= gap;
    if (points[index]?.label && named.every(isClear)) named.push(index);
  }
  return named;
}

/** The route's line, with a dot and a name at each point. */
export function RouteLayer(): null {
  const state = useStore(useServices().route.store);
  const { surface, ground } = useSurface();
  const font = useLabelFont();
  const points = state.route?.points ?? NO_POINTS;
  const ringed = state.isFollowed ? state.progress.next : -1;
  const legs = useMemo(() => (ground ? planeLegs(ground, points) : []), [ground, points]);

  usePainterFeed(
    'route',
    useCallback(
      (show) => {
        if (legs.length === 0) return undefined;
        const looks = points.map((point, index) => lookOf(point, index, state));
        let drawn: Viewport | undefined;
        return watchView(surface, (view) => {
          if (drawn && stillServes(drawn, view)) return;
          drawn = view;
          show((own) => routePainter(own, view, legs, looks, ringed));
        });
      },
      [surface, legs, points, state, ringed],
    ),
  );

  // In steps of a half, so that a pinch renders little.
  const zoom = useStore(surface.viewStore, ({ view }) => Math.floor(2 * Math.log2(view.scale)) / 2);
  useLabels(
    useMemo(() => {
      if (!font || legs.length === 0) return [];
      return namedPoints(points, legs, ringed, NAME_GAP_PT / 2 ** zoom).map((index): Label => {
        const text = pillArt(font, [points[index].label?.slice(0, LONGEST_NAME) ?? ''], BOLD_INKS);
        const room = index === ringed ? RING_ROOM : DOT_ROOM;
        return {
          id: `route ${index}`,
          priority: 'route',
          at: legs[index].end,
          room,
          text,
          spots: spotsBeside(room, text),
        };
      });
    }, [font, legs, points, ringed, zoom]),
  );

  return null;
}

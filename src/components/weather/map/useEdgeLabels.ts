import { useMemo } from 'react';
import { useServices } from '@/hooks/useServices';
import type { MapCardRef } from '@/services/map/mapService';
import { pointGap, screenToPlane } from '@/utils/camera';
import { mercator } from '@/utils/mercator';
import type { Outline } from '@/utils/outlines';
import { partWayAlong, segmentsOnScreen } from '@/utils/planeLine';
import { boundsOverlap } from '@/utils/bounds';
import { visibleBounds } from '@/utils/groundView';
import { type Inks, type Label, pillArt } from '../../surface/labels/art';
import { useLabelFont } from '../../surface/labels/font';
import { useLabels } from '../../surface/labels/useLabels';
import { useRestingView, useSurface } from '../../surface/surfaceHooks';

export interface TaggedOutline extends Outline {
  tag: string;
  inks: Inks;
}

/** Along the part of its edge that is in view. */
const SHARES = [0.5, 0.3, 0.7, 0.12, 0.88];
/** An edge shorter than this on the screen would be hidden by its own label. */
const SHORTEST_EDGE_PT = 200;

/** Names each outline once, on its edge. `outlines` must be memoized, the most important last. */
export function useEdgeLabels(kind: MapCardRef['kind'], outlines: TaggedOutline[]): void {
  const { map } = useServices();
  const font = useLabelFont();
  const view = useRestingView(useSurface().surface);
  useLabels(
    useMemo(() => {
      const visible = visibleBounds(view, 0);
      const labels = outlines.flatMap(({ id, bounds, corners, tag, inks }, index): Label | [] => {
        const segments = boundsOverlap(bounds, visible) ? segmentsOnScreen(view, corners) : [];
        const lengthPt = segments.reduce((sum, [from, to]) => sum + pointGap(from, to), 0);
        if (!font || lengthPt < SHORTEST_EDGE_PT) return [];
        const points = SHARES.map((share) => screenToPlane(view, partWayAlong(segments, share)!));
        return {
          id: `${kind} ${id} ${index}`,
          priority: 'outline',
          at: points[0],
          text: pillArt(font, [tag], inks),
          spots: points.map((at) => ({ x: 0, y: 0, at })),
          onTap: () => map.openCard({ kind, id, place: mercator.toGround(points[0]) }),
        };
      });
      return labels.reverse();
    }, [outlines, view, font, kind, map]),
  );
}

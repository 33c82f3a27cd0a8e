import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { Obstacle } from '@/models/obstacles';
import { pointsPerNm, visibleBounds } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { useLabelFont } from '../surface/labels/font';
import { useLabelFeed } from '../surface/labels/useLabels';
import { useSurface, watchView } from '../surface/surfaceHooks';
import { VIEW_STEP_PT } from '../surface/useFrameLoop';
import { obstacleLabels } from './obstacleLabels';

const MARGIN_PT = 2 * VIEW_STEP_PT;

export function ObstacleLayer(): null {
  const { alerts, obstacles } = useServices();
  const { surface } = useSurface();
  const { isNight } = useTheme();
  const font = useLabelFont();

  useLabelFeed(
    useCallback(
      (show) => {
        let shown: { marked: Obstacle[]; ahead?: Obstacle } = { marked: [] };
        function refresh(view: Viewport, hasMoved: boolean): void {
          const ahead = alerts.store.getState().alerts.find(({ tower }) => tower)?.tower;
          const marked = obstacles.markedWithin(visibleBounds(view, MARGIN_PT));
          if (!hasMoved && ahead === shown.ahead && shallow(marked, shown.marked)) return;
          shown = { marked, ahead };
          const ptPerNm = pointsPerNm(view, mercator);
          show(obstacleLabels(marked, { font, isNight, ptPerNm, ahead }));
        }
        const stops = [
          watchView(surface, (view) => refresh(view, true)),
          ...[alerts, obstacles].map(({ store }) =>
            store.subscribe(() => refresh(surface.viewStore.getState().view, false)),
          ),
        ];
        return () => stops.forEach((stop) => stop());
      },
      [alerts, obstacles, surface, font, isNight],
    ),
  );
  return null;
}

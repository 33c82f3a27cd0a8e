import { Skia } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { shallow } from 'zustand/shallow';
import { ink } from '@/constants/chartInks';
import { TOWER_OUTLINE } from '@/constants/symbols';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { Obstacle } from '@/models/obstacles';
import { planeToScreen } from '@/utils/camera';
import { visibleBounds } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { drawHaloed, type Lettering } from '../surface/haloedText';
import { textWidth, useLabelFont } from '../surface/labels';
import type { Own } from '../surface/painter';
import { fillPaint, strokePaint } from '../surface/paints';
import { usePainterFeed, useSurface, watchView } from '../surface/surfaceHooks';
import { recordMark, uprightMarks, type UprightMark } from '../surface/uprightMarks';
import { VIEW_STEP_PT } from '../surface/useFrameLoop';
import { placeLabels } from './obstacleLabels';

const MARGIN_PT = 2 * VIEW_STEP_PT;
const BASELINES = [14, 28];
const LABEL_PADDING = 4;

const TOWER = Skia.Path.MakeFromSVGString(TOWER_OUTLINE)!;
const TOWER_FILL = fillPaint(ink.obstacle);
const TOWER_HALO = strokePaint(ink.light, 3.5);

function marksFor(
  own: Own,
  view: Viewport,
  obstacles: Obstacle[],
  lettering: Lettering | null,
): UprightMark[] {
  // From far out, a whole wind farm stands on one point of the screen.
  const drawnSpots = new Set<string>();
  const standing = obstacles.flatMap((obstacle) => {
    const at = mercator.toPlane(obstacle);
    const foot = planeToScreen(view, at);
    const spot = `${Math.round(foot.x)} ${Math.round(foot.y)}`;
    if (drawnSpots.has(spot)) return [];
    drawnSpots.add(spot);
    return { obstacle, at, foot };
  });
  // All the halos go first, so that none blots out a neighbour's tower.
  const symbols = [TOWER_HALO, TOWER_FILL].flatMap((paint) => {
    const picture = recordMark(own, (canvas) => canvas.drawPath(TOWER, paint));
    return standing.map(({ at }) => ({ at, picture }));
  });
  if (!lettering) return symbols;

  const { font } = lettering;
  const tallestFt = obstacles.reduce((most, { aglFt }) => Math.max(most, aglFt), 0);
  const width = textWidth(font, `(${'0'.repeat(String(tallestFt).length)})`) + 2 * LABEL_PADDING;
  const labels = placeLabels(
    standing.map(({ foot }) => foot),
    width,
  ).flatMap((box, index) => {
    if (!box) return [];
    const { obstacle, at } = standing[index];
    const picture = recordMark(own, (canvas) =>
      [`${obstacle.mslFt}`, `(${obstacle.aglFt})`].forEach((text, line) => {
        const x = box.x + (width - textWidth(font, text)) / 2;
        drawHaloed(canvas, text, { x, y: box.y + BASELINES[line] }, lettering);
      }),
    );
    return { at, picture };
  });
  return [...labels, ...symbols];
}

export function ObstacleLayer(): null {
  const { obstacles } = useServices();
  const { surface } = useSurface();
  const { isNight } = useTheme();
  const font = useLabelFont();

  usePainterFeed(
    'obstacles',
    useCallback(
      (show) => {
        let shown: Obstacle[] = [];
        function refresh(view: Viewport, hasMoved: boolean): void {
          const marked = obstacles.markedWithin(visibleBounds(view, MARGIN_PT));
          if (shallow(marked, shown) && (!hasMoved || marked.length === 0)) return;
          shown = marked;
          show((own) =>
            uprightMarks(own, view, marksFor(own, view, marked, font && { font, isNight })),
          );
        }
        const stops = [
          watchView(surface, (view) => refresh(view, true)),
          obstacles.store.subscribe(() => refresh(surface.viewStore.getState().view, false)),
        ];
        return () => stops.forEach((stop) => stop());
      },
      [obstacles, surface, font, isNight],
    ),
  );
  return null;
}

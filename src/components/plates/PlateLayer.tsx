import { BlendMode, Skia, VertexMode, type SkImage } from '@shopify/react-native-skia';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { Point } from '@/models/geo';
import type { Placement } from '@/models/plates';
import { planViewMesh } from '@/services/plates/planViewMesh';
import { planeToScreen } from '@/utils/camera';
import { clipToRegion } from '../surface/clipToRegion';
import type { Own, Painter } from '../surface/painter';
import { recordForView } from '../surface/recording';
import { useViewPainter } from '../surface/surfaceHooks';
import { pagePaint } from './pagePaint';
import { usePageImage } from './usePageImage';

interface PlanViewProps {
  placement: Placement;
  image: SkImage;
  pageWidthPt: number;
}

function PlanView({ placement, image, pageWidthPt }: PlanViewProps): null {
  const { isNight } = useTheme();
  const opacity = useStore(
    useServices().plates.arrangement,
    (arrangement) => arrangement.opacityPercent / 100,
  );
  const mesh = useMemo(() => planViewMesh(placement), [placement]);

  const makePainter = useCallback(
    (own: Own, view: Viewport): Painter =>
      recordForView(own, view, (canvas) => {
        const toScreen = (point: Point): Point => planeToScreen(view, point);
        const pixelsPerPt = image.width() / pageWidthPt;
        const pixels = mesh.onPage.map(({ x, y }) => ({ x: x * pixelsPerPt, y: y * pixelsPerPt }));
        const paint = pagePaint(own, image, { isNight });
        paint.setAlphaf(opacity);
        clipToRegion(canvas, mesh, view);
        canvas.drawVertices(
          own(
            Skia.MakeVertices(
              VertexMode.Triangles,
              mesh.onMap.map(toScreen),
              pixels,
              undefined,
              mesh.triangles,
            ),
          ),
          BlendMode.Src,
          paint,
        );
      }),
    [mesh, image, pageWidthPt, isNight, opacity],
  );
  useViewPainter('plate', makePainter);
  return null;
}

/** The plan view of a plate, laid over the chart. */
export function PlateLayer(): ReactNode {
  const plate = useStore(useServices().plates.onMap, (held) => held.plate);
  const pageIndex = plate?.pages.findIndex(({ placement }) => placement !== null) ?? -1;
  const page = plate?.pages[pageIndex];
  const image = usePageImage(page ? plate : null, pageIndex);
  if (image.status === 'failed') throw new Error(image.message);
  if (image.status !== 'ready' || !page?.placement) return null;
  return <PlanView placement={page.placement} image={image.value} pageWidthPt={page.widthPt} />;
}

import type { SkImage } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import { PixelRatio } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import type { Viewport } from '@/models/camera';
import type { PlatePage } from '@/models/plates';
import { planeToScreen } from '@/utils/camera';
import type { Own, Painter } from '../../surface/painter';
import { recordForView } from '../../surface/recording';
import { useViewPainter } from '../../surface/surfaceHooks';
import { pagePaint } from '../pagePaint';

export function PageLayer({ page, image }: { page: PlatePage; image: SkImage }): null {
  const { isNight } = useTheme();
  const makePainter = useCallback(
    (own: Own, view: Viewport): Painter =>
      recordForView(own, view, (canvas) => {
        const pixels = { x: 0, y: 0, width: image.width(), height: image.height() };
        const ptPerPixel = (view.scale * page.widthPt) / pixels.width;
        const enlarged = ptPerPixel * PixelRatio.get() > 1;
        const corner = planeToScreen(view, pixels);
        canvas.translate(corner.x, corner.y);
        canvas.rotate(-view.bearingDeg, 0, 0);
        canvas.scale(ptPerPixel, (view.scale * page.heightPt) / pixels.height);
        canvas.drawRect(pixels, pagePaint(own, image, { isNight, enlarged }));
      }),
    [page, image, isNight],
  );
  useViewPainter('plate', makePainter);
  return null;
}

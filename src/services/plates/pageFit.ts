import { METRES_PER_FOOT } from '@/constants/units';
import type { Box, Viewport } from '@/models/camera';
import type { Placement } from '@/models/plates';
import { boxCentre, placeUnder, planeToScreen, withCamera } from '@/utils/camera';
import { clamp } from '@/utils/clamp';
import type { PageView } from './pageViews';

// Scales are screen points for each point of the page.
/** One pixel of the page's 300 dpi fills a screen point. */
const SHARPEST_SCALE = 300 / 72;
/** A pinch that ends this near a fitted size springs to it. */
const FIT_SNAP = 1.08;
const CLOSE_ZOOM = 2;

export const TAXI_WINGSPAN_PT = 22;
/** The taxi view is close enough for the symbol to fit between taxiways this far apart. */
const TAXIWAY_SPACING_FT = 200;

export type PageZoom = Pick<PageView, 'fitted' | 'scrolledPt' | 'zoomed'>;

/** How a page's print goes onto the part of a screen between the bars. */
export interface PageFit {
  print: Box;
  /** `close` is where a double tap goes from the whole page. */
  scales: Record<PageView['fitted'] | 'close' | 'most', number>;
  viewOf(zoom: PageZoom): Viewport;
  /** What to remember of a view. A fitted one is fitted again on a screen of another shape. */
  zoomOf(view: Viewport): PageZoom;
}

export function fitPage(
  print: Box,
  quarterTurns: number,
  area: Box,
  screen: Pick<Viewport, 'width' | 'height'>,
): PageFit {
  const [across, down] =
    quarterTurns % 2 === 0 ? [print.width, print.height] : [print.height, print.width];
  const width = area.width / across;
  const page = Math.min(width, area.height / down);
  const most = Math.max(SHARPEST_SCALE, CLOSE_ZOOM * width);
  const close = width > CLOSE_ZOOM * page ? width : Math.min(CLOSE_ZOOM * width, most);
  const scales = { page, width, close, most };
  const frame = { ...screen, wraps: false };
  const bearingDeg = -90 * quarterTurns;

  return {
    print,
    scales,
    viewOf({ fitted, scrolledPt, zoomed }) {
      if (zoomed) return withCamera(frame, { ...zoomed, bearingDeg });
      const scale = scales[fitted];
      const hiddenPt = Math.max(0, down - area.height / scale);
      const y = area.y + (down / 2 - clamp(scrolledPt, 0, hiddenPt)) * scale;
      const view = withCamera(frame, { x: 0, y: 0, scale, bearingDeg });
      return placeUnder(view, boxCentre(print), { x: boxCentre(area).x, y });
    },
    zoomOf(view) {
      const { x, y, scale } = view;
      const fitted = (['width', 'page'] as const).find(
        (fit) => Math.abs(Math.log(scale / scales[fit])) < Math.log(FIT_SNAP),
      );
      if (!fitted) return { fitted: 'width', scrolledPt: 0, zoomed: { x, y, scale, bearingDeg } };
      const scrolledPt = down / 2 - (planeToScreen(view, boxCentre(print)).y - area.y) / scale;
      return { fitted: scale === page && page < width ? 'page' : fitted, scrolledPt, zoomed: null };
    },
  };
}

export function taxiScale({ toPage }: Placement, { scales }: PageFit): number {
  const spacingPt = TAXIWAY_SPACING_FT * METRES_PER_FOOT * Math.hypot(toPage.a, toPage.d);
  return clamp(TAXI_WINGSPAN_PT / spacingPt, scales.close, scales.most);
}

import { FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import type { Viewport } from '@/models/camera';
import type { Stroke } from '@/models/drawings';
import type { Cancel } from '@/models/ports';
import type { Drawing } from '@/services/drawings/drawing';
import { INK_TILE_PT, inkTiles, stepAcross, type InkTile } from '@/services/drawings/inkTiles';
import { viewShift } from '@/utils/camera';
import type { SurfaceHandle } from '../../surface/createSurface';
import { imagePaint } from '../../surface/paints';
import { recordForView } from '../../surface/recording';
import type { PainterMaker } from '../../surface/painterSlot';
import { watchView } from '../../surface/surfaceHooks';
import { VIEW_STEP_PT } from '../../surface/useFrameLoop';
import { drawStrokes, type PenSet } from './strokes';

const MAX_DENSITY = 2;
/** How far the view may move before the tiles are laid again. */
const SLACK_PT = 96;
/** In the middle of a pinch, tiles are stretched by up to this factor before they are redrawn. */
const MAX_STRETCH = 2;

const TILE_PAINT = imagePaint();

function rasterise(tile: InkTile, scale: number, wraps: boolean, pens: PenSet): SkImage {
  const side = Math.round(INK_TILE_PT * Math.min(PixelRatio.get(), MAX_DENSITY));
  const offscreen = Skia.Surface.Make(side, side);
  if (!offscreen) throw new Error('There is no memory left for the drawing');
  const canvas = offscreen.getCanvas();
  canvas.scale(side / INK_TILE_PT, side / INK_TILE_PT);
  drawStrokes(
    canvas,
    tile.strokes.map(({ pen, points }) => ({
      paints: pens[pen],
      points: points.map(({ x, y }) => ({
        x: stepAcross(tile.corner.x, x, wraps) * scale,
        y: (y - tile.corner.y) * scale,
      })),
    })),
  );
  const image = offscreen.makeImageSnapshot();
  offscreen.dispose();
  return image;
}

/**
 * Shows finished strokes as image tiles, each redrawn only when its ink or the zoom changes. Skia
 * would otherwise stroke every path again in every frame.
 */
export function feedDryInk(
  surface: SurfaceHandle,
  drawing: Drawing,
  pens: PenSet,
  show: (make: PainterMaker) => void,
): Cancel {
  let images = new Map<string, SkImage>();
  let laid: { strokes: Stroke[]; view: Viewport; scale: number } | null = null;

  // A recorded picture holds its own reference to each image.
  function keepOnly(kept: Map<string, SkImage>): void {
    for (const [key, image] of images) if (!kept.has(key)) image.dispose();
    images = kept;
  }

  function lay(strokes: Stroke[], view: Viewport, scale: number): PainterMaker {
    return (own) => {
      const tiles = inkTiles(strokes, view, scale, SLACK_PT + VIEW_STEP_PT).map((tile) => ({
        ...tile,
        image: images.get(tile.key) ?? rasterise(tile, scale, view.wraps, pens),
      }));
      keepOnly(new Map(tiles.map(({ key, image }) => [key, image])));
      if (tiles.length === 0) return null;

      const side = (INK_TILE_PT * view.scale) / scale;
      return recordForView(own, view, (canvas) => {
        canvas.translate(view.width / 2, view.height / 2);
        canvas.rotate(-view.bearingDeg, 0, 0);
        for (const { image, corner } of tiles) {
          const x = (corner.x - view.x) * view.scale;
          const y = (corner.y - view.y) * view.scale;
          canvas.drawImageRectOptions(
            image,
            { x: 0, y: 0, width: image.width(), height: image.height() },
            { x, y, width: side, height: side },
            FilterMode.Linear,
            MipmapMode.None,
            TILE_PAINT,
          );
        }
      });
    };
  }

  function refresh(): void {
    const { view, atRest } = surface.viewStore.getState();
    const { strokes } = drawing.store.getState();
    if (view.width === 0) return;
    const drawnAt = laid?.scale ?? view.scale;
    const stretch = Math.max(view.scale / drawnAt, drawnAt / view.scale);
    const scale = atRest || stretch > MAX_STRETCH ? view.scale : drawnAt;
    if (laid?.strokes === strokes && scale === drawnAt && viewShift(laid.view, view) < SLACK_PT)
      return;
    laid = { strokes, view, scale };
    show(lay(strokes, view, scale));
  }

  const stops = [watchView(surface, refresh), drawing.store.subscribe(refresh)];
  return () => {
    for (const stop of stops) stop();
    keepOnly(new Map());
  };
}

import {
  Skia,
  type SkImage,
  type SkMatrix,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import { TILE_PIXELS } from '@/constants/packageKinds';
import type { Box, Viewport } from '@/models/camera';
import type { TileCell } from '@/services/charts/resolveTiles';
import type { Own, Painter } from '../painter';
import { imagePaint } from '../paints';
import { recordForView } from '../recording';
import { fromMiddle } from './tilePainter';

const effects = new Map<string, SkRuntimeEffect>();

/** Compiled on first use, so that launch pays for none that is not drawn. */
export function effectOf(source: string): SkRuntimeEffect {
  const effect = effects.get(source) ?? Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error('A shader did not compile');
  effects.set(source, effect);
  return effect;
}

export const texelPt = ({ scale }: Viewport, { box, part }: TileCell<SkImage>): number =>
  (box.width * scale) / part.width / TILE_PIXELS;

/** From a tile's pixels to where `shade` draws its cell. */
export function texelMatrix(view: Viewport, cell: TileCell<SkImage>): SkMatrix {
  const size = texelPt(view, cell);
  const { x, y } = fromMiddle(view, cell.box);
  const whole = size * TILE_PIXELS;
  return Skia.Matrix([size, 0, x - cell.part.x * whole, 0, size, y - cell.part.y * whole, 0, 0, 1]);
}

/** Fills boxes of the Mercator square, each with a shader of its own. */
export function shade<Piece extends { box: Box }>(
  own: Own,
  view: Viewport,
  pieces: Piece[],
  shaderOf: (piece: Piece) => SkShader,
): Painter {
  const paint = own(imagePaint());
  return recordForView(own, view, (canvas) => {
    canvas.translate(view.width / 2, view.height / 2);
    canvas.rotate(-view.bearingDeg, 0, 0);
    for (const piece of pieces) {
      paint.setShader(shaderOf(piece));
      canvas.drawRect(fromMiddle(view, piece.box), paint);
    }
  });
}

import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkPaint } from '@shopify/react-native-skia';

export function fillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

export function strokePaint(color: string, width: number, dashes?: number[]): SkPaint {
  const paint = fillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  if (dashes) paint.setPathEffect(Skia.PathEffect.MakeDash(dashes));
  return paint;
}

/** For images that meet edge to edge, where antialiasing would show a seam. */
export function imagePaint(colorMatrix?: number[]): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  if (colorMatrix) paint.setColorFilter(Skia.ColorFilter.MakeMatrix(colorMatrix));
  return paint;
}

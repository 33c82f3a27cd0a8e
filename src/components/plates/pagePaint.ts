import {
  FilterMode,
  MipmapMode,
  TileMode,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import { NIGHT_INVERTED } from '@/constants/nightFilters';
import type { Own } from '../surface/painter';
import { imagePaint } from '../surface/paints';

// Catmull-Rom, which keeps the edges of enlarged print crisp.
const CUBIC = { b: 0, c: 0.5 };

/** Fills with a page's pixels. Skia's own image drawing skips mipmaps, and so drops thin lines. */
export function pagePaint(
  own: Own,
  image: SkImage,
  { isNight, enlarged = false }: { isNight: boolean; enlarged?: boolean },
): SkPaint {
  const { Clamp } = TileMode;
  const shader = enlarged
    ? image.makeShaderCubic(Clamp, Clamp, CUBIC.b, CUBIC.c)
    : image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.Linear);
  const paint = own(imagePaint(isNight ? NIGHT_INVERTED : undefined));
  paint.setShader(own(shader));
  return paint;
}

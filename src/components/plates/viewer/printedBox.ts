import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Box } from '@/models/camera';
import type { PlatePage } from '@/models/plates';
import { inkedBox } from '@/utils/inkedBox';

/** Paper left round the print, in points of the page. */
const BORDER_PT = 1;

/** The page less its blank margins, found in a copy with one pixel for each point. */
export function printedBox({ widthPt, heightPt }: PlatePage, image: SkImage): Box {
  const page = { x: 0, y: 0, width: Math.round(widthPt), height: Math.round(heightPt) };
  const copy = Skia.Surface.Make(page.width, page.height);
  const canvas = copy?.getCanvas();
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas?.drawImageRectOptions(image, whole, page, FilterMode.Linear, MipmapMode.None);
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = canvas?.readPixels(0, 0, { width: page.width, height: page.height, ...format });
  copy?.dispose();
  const { x, y, width, height } = (pixels && inkedBox(pixels, page.width, page.height)) ?? page;
  return {
    x: x - BORDER_PT,
    y: y - BORDER_PT,
    width: width + 2 * BORDER_PT,
    height: height + 2 * BORDER_PT,
  };
}

import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { ImageReader } from '@/models/ports';

/** Skia decodes a tile in milliseconds, where Hermes would take a tenth of a second. */
export const skiaImageReader: ImageReader = {
  async pixels(encoded) {
    const data = Skia.Data.fromBytes(encoded);
    const image = Skia.Image.MakeImageFromEncoded(data);
    const pixels = image?.readPixels(0, 0, {
      width: image.width(),
      height: image.height(),
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    image?.dispose();
    data.dispose();
    if (!(pixels instanceof Uint8Array)) throw new Error('A tile is not an image');
    return pixels;
  },
};

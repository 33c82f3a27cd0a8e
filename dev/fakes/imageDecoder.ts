import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { ImageDecoder } from '@/components/surface/imageDecoder';

interface Pixels {
  width: number;
  height: number;
  isOpaque: boolean;
  buffer: ArrayBuffer;
}

/** A web worker stands in for the phone's worklet runtime. Both hand back pixels in memory. */
export function createBrowserImageDecoder(): ImageDecoder {
  const worker = new Worker('/imageWorker.js');
  const waiting: ((pixels: Pixels | null) => void)[] = [];
  worker.onmessage = ({ data }) => waiting.shift()?.(data);
  return async (bytes) => {
    worker.postMessage(bytes);
    const pixels = await new Promise<Pixels | null>((resolve) => waiting.push(resolve));
    if (!pixels) return null;
    const { width, height, isOpaque, buffer } = pixels;
    const alphaType = isOpaque ? AlphaType.Opaque : AlphaType.Unpremul;
    const info = { width, height, alphaType, colorType: ColorType.RGBA_8888 };
    return Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(buffer)), 4 * width);
  };
}

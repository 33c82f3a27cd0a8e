import type { SkImage } from '@shopify/react-native-skia';
import { createContext, useContext } from 'react';

/**
 * Turns a file's bytes into pixels on a thread of its own. Left to itself, Skia decodes an image at
 * its first draw, on the thread that pans the map. Null if the bytes are not an image.
 */
export type ImageDecoder = (encoded: Uint8Array) => Promise<SkImage | null>;

export const ImageDecoderContext = createContext<ImageDecoder | null>(null);

export function useImageDecoder(): ImageDecoder {
  const decodeImage = useContext(ImageDecoderContext);
  if (!decodeImage) throw new Error('AppRoot provides the image decoder');
  return decodeImage;
}

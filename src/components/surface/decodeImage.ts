import { Skia, type SkImage } from '@shopify/react-native-skia';

/** Null if the bytes are not an image. */
export function decodeImage(bytes: Uint8Array): SkImage | null {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

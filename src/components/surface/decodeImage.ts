import { Skia, type SkImage } from '@shopify/react-native-skia';

/** Null if the bytes are not an image. */
export function decodeImage(bytes: Uint8Array): SkImage | null {
  // On a phone, Skia reads the whole buffer under a view.
  const data = Skia.Data.fromBytes(
    bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice(),
  );
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

import { Skia, type SkData, type SkImage } from '@shopify/react-native-skia';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

function decodeNow(data: SkData): SkImage | null {
  'worklet';
  const encoded = Skia.Image.MakeImageFromEncoded(data);
  const decoded = encoded?.makeNonTextureImage() ?? null;
  encoded?.dispose();
  data.dispose();
  return decoded;
}

/** Decodes on a worklet runtime, which is neither the UI thread nor JavaScript's. */
export function createImageDecoder(): (bytes: Uint8Array) => Promise<SkImage | null> {
  let runtime: WorkletRuntime | undefined;
  return async (bytes) => {
    runtime ??= createWorkletRuntime({ name: 'images' });
    // Skia reads the whole buffer under a view.
    const whole = bytes.length === bytes.buffer.byteLength ? bytes : bytes.slice();
    return runOnRuntimeAsync(runtime, decodeNow, Skia.Data.fromBytes(whole));
  };
}

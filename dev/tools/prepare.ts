import { copyFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { makeSamples } from '../samples/makeSamples';

const PUBLIC_FOLDER = resolve('dev/public');

export function copySkia(): void {
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    `${PUBLIC_FOLDER}/canvaskit.wasm`,
  );
}

/** Puts what the page fetches, Skia and the sample packages, where the web server finds it. */
export async function preparePublicFolder(): Promise<void> {
  copySkia();
  await makeSamples(`${PUBLIC_FOLDER}/samples`, Date.now());
}

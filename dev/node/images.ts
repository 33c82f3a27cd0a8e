import type { ImageReader } from '@/models/ports';

export const nodeImageReader: ImageReader = {
  async pixels(encoded) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- slow to load, and seldom needed
    const sharp: typeof import('sharp').default = require('sharp');
    return sharp(encoded).ensureAlpha().raw().toBuffer();
  },
};

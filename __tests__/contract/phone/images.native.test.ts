/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '../../support/phone';
import sharp from 'sharp';
import { skiaImageReader } from '@/native/images';
import { nodeImageReader } from '../../../dev/node/images';

const PIXELS = [0, 1, 2, 255, 253, 254, 255, 255, 17, 130, 99, 255, 200, 3, 77, 255];
const picture = () => sharp(Buffer.from(PIXELS), { raw: { width: 2, height: 2, channels: 4 } });

describe.each([
  ['Skia', skiaImageReader],
  ['the tests’ reader', nodeImageReader],
])('%s', (_, images) => {
  // A terrain tile's colors are heights, so one step out is a wrong answer.
  test.each(['webp', 'png'])('gives a lossless %s’s exact pixels, row by row', async (format) => {
    const encoded = await picture().toFormat(format, { lossless: true }).toBuffer();
    expect([...(await images.pixels(encoded))]).toEqual(PIXELS);
  });

  test('rejects what is not an image', async () => {
    await expect(images.pixels(Buffer.from('<html>Sign in</html>'))).rejects.toBeDefined();
  });
});

// The other end of dev/fakes/imageDecoder.ts.

async function decode(bytes) {
  // Terrain tiles hold heights, which color management would change.
  const bitmap = await createImageBitmap(new Blob([bytes]), { colorSpaceConversion: 'none' });
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const { data } = context.getImageData(0, 0, width, height);
  let isOpaque = true;
  for (let alpha = 3; isOpaque && alpha < data.length; alpha += 4) isOpaque = data[alpha] === 255;
  return { width, height, isOpaque, buffer: data.buffer };
}

// Answers go back in the order of the questions.
let turn = Promise.resolve();

onmessage = ({ data: bytes }) => {
  turn = turn.then(async () => {
    const pixels = await decode(bytes).catch(() => null);
    postMessage(pixels, pixels ? [pixels.buffer] : []);
  });
};

import sharp from 'sharp';
import { expect, isOwnshipBlue } from './cockpit';

// Spots on the 40 pt symbol, ahead of and to the right of its centre. None is 3 pt from its edge.
const ON_AIRPLANE = [
  [12, 0],
  [1, 17],
  [1, -17],
  [-16.5, 5],
  [-16.5, -5],
];
const BESIDE_NOSE = [
  [12, 6],
  [12, -6],
];

/** Waits until the airplane's pixels stand on a spot, with the nose that far clockwise from up. */
export async function expectAirplaneAt(app, { x, y }, noseDeg, wingspanPt = 40) {
  const [sin, cos] = [Math.sin, Math.cos].map(
    (part) => (part((noseDeg * Math.PI) / 180) * wingspanPt) / 40,
  );
  // On a smaller symbol each spot's pixel is blended with the edge.
  const isPaint = wingspanPt < 40 ? ([red, , blue]) => blue - red > 110 : isOwnshipBlue;
  await expect(async () => {
    const { at } = await app.pixels();
    const isBlue = ([ahead, right]) =>
      isPaint(at(x + ahead * sin + right * cos, y - ahead * cos + right * sin));
    expect([...ON_AIRPLANE, ...BESIDE_NOSE].filter(isBlue)).toEqual(ON_AIRPLANE);
  }).toPass({ timeout: 30_000 });
}

export const expectNoAirplane = (app) =>
  expect.poll(async () => (await app.pixels()).where(isOwnshipBlue).length).toBeLessThan(5);

/** How many shades a part of the screen has: a few for the backdrop, dozens for a chart. */
export async function shadesWithin(app, { x, y, width, height }) {
  const { at } = await app.pixels();
  const shades = new Set();
  for (let row = y; row < y + height; row++) {
    for (let column = x; column < x + width; column++) {
      const rgb = at(column, row);
      if (Math.max(...rgb) - Math.min(...rgb) > 45)
        shades.add(rgb.map((level) => level >> 4).join());
    }
  }
  return shades.size;
}

async function meanGreen(picture) {
  const levels = await sharp(picture).extractChannel('green').raw().toBuffer();
  return levels.reduce((sum, level) => sum + level, 0) / levels.length;
}

/** Films the screen. Stopping gives each frame's mean brightness, from 0 to 255. */
export async function filmBrightness(page) {
  const session = await page.context().newCDPSession(page);
  const frames = [];
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(Buffer.from(data, 'base64'));
    session.send('Page.screencastFrameAck', { sessionId }).catch(() => frames);
  });
  await session.send('Page.startScreencast', { format: 'jpeg', maxWidth: 48, maxHeight: 96 });
  return async () => {
    await session.send('Page.stopScreencast');
    return Promise.all(frames.map(meanGreen));
  };
}

/** Before launch: counts React's commits and Skia's draw calls. The result reads and resets them. */
export async function countWork(page) {
  await page.addInitScript(() => {
    const work = (globalThis.work = { commits: 0, draws: 0 });
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => work.commits++,
    };
    for (const name of ['clear', 'drawArrays', 'drawElements', 'drawRangeElements']) {
      const draw = WebGL2RenderingContext.prototype[name];
      WebGL2RenderingContext.prototype[name] = function (...values) {
        work.draws++;
        return draw.apply(this, values);
      };
    }
  });
  return () =>
    page.evaluate(() => {
      const counted = { ...globalThis.work };
      Object.assign(globalThis.work, { commits: 0, draws: 0 });
      return counted;
    });
}

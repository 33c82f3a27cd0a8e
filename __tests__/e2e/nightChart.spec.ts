import { expect, test } from './cockpit';

const CHART = { left: 20, top: 220, right: 320, bottom: 700 };

// What each looks like by day.
const PRINTED = {
  water: ([red, green, blue]) => green > 205 && blue - red > 25,
  town: ([red, green, blue]) => Math.min(red, green) > 225 && green - blue > 120,
  black: (rgb) => Math.max(...rgb) < 70,
  blue: ([red, green, blue]) => red < 70 && green < 130 && blue > 110,
  magenta: ([red, green]) => green < 100 && red - green > 60,
};

// WCAG 2.
function contrast(...colours) {
  const linear = (level) => ((level / 255 + 0.055) / 1.055) ** 2.4;
  const [light, dark] = colours.map(
    ([r, g, b]) => 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b),
  );
  return (light + 0.05) / (dark + 0.05);
}

test('at night a sectional is light print on dark ground, and its colours stay apart', async ({
  app,
  page,
}) => {
  await app.launch({
    install: ['sectional'],
    controls: { gpsSignal: false },
    settings: { appearance: 'day', showTfrs: false },
    view: { lat: 47.62, lon: -122.33, zoom: 10.5 },
  });
  const isOnChart = ({ x, y }) =>
    x > CHART.left && x < CHART.right && y > CHART.top && y < CHART.bottom;
  let spots;
  await expect(async () => {
    const { where } = await app.pixels();
    spots = Object.values(PRINTED).map((matches) => where(matches).filter(isOnChart));
    expect(spots.map(({ length }) => Math.min(length, 20))).toEqual(spots.map(() => 20));
  }).toPass({ timeout: 30_000 });

  await page.evaluate(() => isogon.services.settings.change({ appearance: 'night' }));
  await expect(async () => {
    const { at } = await app.pixels();
    const [water, town, black, blue, magenta] = spots.map((found) =>
      [0, 1, 2].map(
        (channel) => found.reduce((sum, { x, y }) => sum + at(x, y)[channel], 0) / found.length,
      ),
    );
    for (const ground of [water, town]) {
      expect(Math.max(...ground)).toBeLessThan(80);
      for (const print of [black, blue, magenta])
        expect(contrast(print, ground)).toBeGreaterThan(3);
    }
    for (const cool of [water, blue]) expect(cool[2] - cool[0]).toBeGreaterThan(30);
    expect(town[0] - town[2]).toBeGreaterThan(25);
    expect(Math.min(magenta[0], magenta[2]) - magenta[1]).toBeGreaterThan(30);
  }).toPass({ timeout: 15_000 });
});

import { readFileSync } from 'node:fs';
import { scratchFolder, startBackend } from '../support/commands';
import { CUT_AT, cutTerrain, hgtBytes, realCell, VOID_M, writeInputs } from '../support/elevation';
import { publishPlainChart } from '../support/plainCharts';
import { hasRealData } from '../support/realData';
import { expectAccessible } from './access';
import { expect, fixAt, SIZES, test, type Cockpit } from './cockpit';
import { countDecodes } from './decodes';
import { countWork, shadesWithin } from './sight';

// At zoom 11, in the world's points: the screen's corner, on a corner of a height pixel.
const CORNER = { x: 170_864, y: 366_152 };
const WORLD_PT = 512 * 2 ** 11;
/** A part of the screen that no control or shadow covers. Four tiles of zoom 10 meet in it. */
const CLEAR_OF_CONTROLS = { x: 20, y: 250, width: 280, height: 370 };
// The two inks, over a white chart.
const COLORS = { red: [255, 120, 114], amber: [255, 194, 115], clear: [255, 255, 255] };

const placeAt = (x: number, y: number) => ({
  lat: (Math.atan(Math.sinh(Math.PI * (1 - (2 * (CORNER.y + y)) / WORLD_PT))) * 180) / Math.PI,
  lon: ((CORNER.x + x) / WORLD_PT) * 360 - 180,
});

/** Off the screen. With no track the airplane is not carried on between fixes. */
const flying = (altitudeFt: number | null, groundSpeedKt = 100) => ({
  held: fixAt(47.2, -121.8, { altitudeFt, groundSpeedKt, trackDeg: null }),
});

const colorName = (rgb: number[]) =>
  Object.entries(COLORS).find(([, ink]) =>
    ink.every((level, band) => Math.abs(level - rgb[band]) < 3),
  )?.[0] ?? 'other';

/** Opens a white chart with the colouring on, over these bytes as the cell N47W122. */
async function launchOver(app: Cockpit, cell: Buffer, altitudeFt: number) {
  const out = scratchFolder();
  const { listing } = await cutTerrain(out.path, writeInputs(out.path, { 'N47W122.hgt': cell }));
  const bounds = { west: -124, south: 46, east: -119, north: 49 };
  await publishPlainChart(out.path, { region: 'White', bounds, at: CUT_AT, color: 'white' });
  const backend = await startBackend({ PACKAGES_DIR: out.path });
  const { width, height } = SIZES.upright;
  try {
    await app.launch({
      api: backend.url,
      at: CUT_AT,
      install: ['sectional', 'terrain'],
      controls: flying(altitudeFt),
      settings: { showTerrainWarning: true, showRangeRings: false },
      view: { ...placeAt(width / 2, height / 2), zoom: 11 },
    });
  } finally {
    await backend.stop();
    out.remove();
  }

  const last = Math.sqrt(cell.length / 2) - 1;
  const pixelPt = 2 ** (11 - listing.zooms!.max);
  const middleOfPixel = (pt: number) => (Math.floor(pt / pixelPt) + 0.5) * pixelPt;

  /** Compares each point of the screen with the file's own post. Gives how many had each colour. */
  return async function expectArithmetic(atFt: number) {
    await app.set(flying(atFt));
    let counts: Record<string, number> = {};
    await expect
      .poll(async () => {
        const { at } = await app.pixels();
        const { x: left, y: top, width: across, height: down } = CLEAR_OF_CONTROLS;
        let wrong = 0;
        counts = {};
        for (let y = top; y < top + down; y++) {
          for (let x = left; x < left + across; x++) {
            const { lat, lon } = placeAt(middleOfPixel(x), middleOfPixel(y));
            const post =
              Math.round((48 - lat) * last) * (last + 1) + Math.round((lon + 122) * last);
            const metres = cell.readInt16BE(2 * post);
            const belowFt = atFt - metres / 0.3048;
            const due = belowFt <= 100 ? 'red' : belowFt <= 1000 ? 'amber' : 'clear';
            const seen = colorName(at(x, y));
            const name = metres === VOID_M ? `void ${seen}` : seen;
            counts[name] = (counts[name] ?? 0) + 1;
            if (metres !== VOID_M && seen !== due) wrong++;
          }
        }
        return wrong;
      })
      .toBe(0);
    return counts;
  };
}

test('on the real Cascades, the shader’s colours equal plain arithmetic at every pixel', async ({
  app,
}) => {
  test.skip(!hasRealData, 'needs REAL_DATA_DIR');
  const expectArithmetic = await launchOver(app, readFileSync(realCell('N47W122')), 6500);
  for (const altitudeFt of [6500, 5850, 4300]) {
    const { red, amber, clear } = await expectArithmetic(altitudeFt);
    expect(Math.min(red, amber, clear)).toBeGreaterThan(500);
  }
});

test('the colouring has exact edges, hatches what is unknown, and is off on the ground', async ({
  app,
  page,
}) => {
  // From 5,100 ft, 1,524 m is exactly 100 ft below. From 6,000 ft it is exactly 1,000.
  const steps = [1523, 1524, 1279, 1280, 300, VOID_M];
  const cell = hgtBytes(1201, (north, east) =>
    north < 0.4 ? 300 : steps[(Math.round(north * 300) + Math.round(east * 300)) % 6],
  );
  const expectArithmetic = await launchOver(app, cell, 5100);
  const counts = await expectArithmetic(5100);
  expect(Object.keys(counts).sort()).toEqual(['amber', 'clear', 'red', 'void clear', 'void other']);
  expect(counts['void other'] / counts['void clear']).toBeGreaterThan(0.2);

  await test.step('a change of altitude decodes no tile', async () => {
    const decodes = await countDecodes(page);
    expect((await expectArithmetic(6000)).amber).toBe(counts.red);
    await expectArithmetic(4298);
    expect(await decodes()).toBe(0);
  });

  const colorsAlong = async (y: number) => {
    const { at } = await app.pixels();
    return [...new Set(Array.from({ length: 200 }, (_, x) => colorName(at(50 + x, y))))].sort();
  };
  for (const [controls, why] of [
    [flying(1000, 10), 'Terrain colors are off on the ground'],
    [flying(null), 'Terrain colors need a GPS altitude'],
  ] as const) {
    await app.set(controls);
    await expect(app.text(why)).toBeVisible();
    await expect.poll(() => colorsAlong(300)).toEqual(['clear']);
  }

  await test.step('beyond the package all is hatched, and the height above ground is a dash', async () => {
    await app.set({ held: { ...flying(9000).held, lon: -120.5 } });
    await app.toggle('Center').click();
    await app.restingView();
    await expect.poll(() => colorsAlong(300)).toEqual(['clear', 'other']);
    await expect(app.text(/^\D+ AGL$/)).toBeVisible();
  });

  await test.step('the hatch stands out from a chart that is dimmed for the night', async () => {
    await page.evaluate(() => isogon.services.settings.change({ appearance: 'night' }));
    await expect(async () => {
      const { at } = await app.pixels();
      const greens = Array.from({ length: 48 }, (_, x) => at(50 + x, 300)[1]);
      expect(Math.max(...greens)).toBeLessThan(160);
      expect(Math.max(...greens) - Math.min(...greens)).toBeGreaterThan(30);
    }).toPass({ timeout: 30_000 });
  });
});

test('the Terrain layer is a map with heights on its strip and cards, and is idle while still', async ({
  app,
  page,
}) => {
  const workDone = await countWork(page);
  const [dabobBay, mtConstance] = [
    { lat: 47.73, lon: -122.845 },
    { lat: 47.773, lon: -123.127 },
  ];
  await app.launch({
    install: ['database', 'terrain'],
    controls: { held: fixAt(dabobBay.lat, dabobBay.lon, { altitudeFt: 2300 }) },
    settings: { layer: 'terrain', showTfrs: false, showRangeRings: false },
    view: { lat: 47.66, lon: -122.9, zoom: 8.6 },
  });
  await expect(page.getByRole('group', { name: 'GPS altitude' })).toContainText('2,300 AGL');
  await expect(page.getByRole('group', { name: 'Terrain legend' })).toContainText('Elevation');
  await expect.poll(() => shadesWithin(app, CLEAR_OF_CONTROLS)).toBeGreaterThan(20);
  const bremerton = await app.screenPointOf({ lat: 47.4902, lon: -122.7648 });
  await expect
    .poll(async () => (await app.pixels()).at(bremerton.x + 4.5, bremerton.y))
    .toEqual([0x9a, 0x2a, 0x68]);

  await app.longPress(await app.screenPointOf(mtConstance));
  await app.button('Show more').click();
  const card = page.getByRole('region', { name: 'Pressed point' });
  // Its summit is 7,756 ft.
  await expect(card).toContainText(/Ground elevation7,[5-7]\d\d ft MSL/);
  await expect(card).toContainText(/Highest ground7,[5-7]\d\d ft at 11\.\d nm/);
  await expect(card.getByRole('img', { name: 'Terrain profile' })).toBeVisible();
  await expectAccessible(app);
  await app.button('Close').click();

  await app.button('Layers').click();
  await app.toggle(/^Terrain warning/).click();
  await app.button('Close Layers').click({ position: { x: 30, y: 30 } });
  await expect(app.text('Clearance under')).toBeVisible();
  await expect(async () => {
    await workDone();
    await page.waitForTimeout(2200);
    expect((await workDone()).draws).toBe(0);
  }).toPass({ timeout: 30_000 });

  // Fixes and the clock render on their own timers, which would be counted with the gesture.
  await page.evaluate(() => {
    for (let timer = Number(setInterval(() => {})); timer > 0; timer--) clearInterval(timer);
  });
  await page.mouse.move(200, 250);
  await Promise.all([page.mouse.down(), page.mouse.move(200, 290)]);
  await app.frames(4);
  await workDone();
  await page.mouse.move(200, 600, { steps: 10 });
  const { commits, draws } = await workDone();
  expect([commits, draws > 0]).toEqual([0, true]);
});

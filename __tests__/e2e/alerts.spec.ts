import type { Page } from '@playwright/test';
import { expect, fixAt, test } from './cockpit';

const OVER_THE_STRAIT = fixAt(48.25, -123, { groundSpeedKt: 100 });
const MENU_PAGES = [
  'Search',
  'Nearest',
  'Plates',
  'Airport Info',
  'Weather',
  'Downloads',
  'Devices',
  'GPS Status',
  'Settings',
  'Help',
];

/** An airplane that stays a mile ahead, coming straight at us. */
const meetTraffic = (page: Page) =>
  page.evaluate(({ lat, lon }) => {
    const headOn = { lat: lat + 1 / 60, lon, altitudeFt: 3300, trackDeg: 180, speedKt: 100 };
    const identity = { address: 'A00001', source: 'adsb', callsign: 'N1', emitter: 1 };
    const report = () =>
      isogon.services.traffic.report({ ...headOn, ...identity, climbFpm: 0, airborne: true });
    setInterval(report, 500);
  }, OVER_THE_STRAIT);

const said = (page: Page) => page.evaluate(() => isogon.services.speech.said);

/** It is the top thing where it stands, and no control of its page or dialog lies under it. */
async function expectAlertClear(page: Page, where: string) {
  const alert = page.getByRole('alert').filter({ hasText: "Traffic 12 o'clock" });
  await expect(alert, where).toBeInViewport({ ratio: 1 });
  const faults = () =>
    alert.evaluate((banner) => {
      const { left, width, top, height } = banner.getBoundingClientRect();
      const layer = banner.parentElement.parentElement;
      return [0.05, 0.3, 0.5, 0.7, 0.95].flatMap((share) => {
        const stack = document.elementsFromPoint(left + share * width, top + height / 2);
        if (!banner.contains(stack[0])) return 'covered';
        return stack
          .filter((part) => layer.contains(part) && !banner.contains(part))
          .filter((part) => part.matches('button, input, [role=switch], [role=radio]'))
          .filter((part) => part.clientHeight < innerHeight)
          .map((part) => part.outerHTML);
      });
    });
  await expect.poll(faults, { message: where }).toEqual([]);
}

test('a threat is spoken once, shows on every page and overlay, and leads to the map', async ({
  app,
  page,
}) => {
  await app.launch({ install: ['database'], controls: { held: OVER_THE_STRAIT } });
  await expect(app.button('Terrain not checked')).toBeVisible();
  await meetTraffic(page);
  await expectAlertClear(page, 'the map');

  for (const name of MENU_PAGES) {
    await app.openFromMenu(name);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expectAlertClear(page, name);
    await app.button('Close').click();
  }
  for (const name of ['Layers', 'Menu', 'Nearest']) {
    await app.button(name).click();
    await expectAlertClear(page, name);
    await app.button(/^Traffic 12 o'clock/).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.button('Close')).toBeHidden();
  }
  expect(await said(page)).toEqual(["Traffic, traffic, 12 o'clock, 1 mile, about 300 above"]);

  await app.openFromMenu('Settings');
  await app.button('Dismiss').click();
  await expect(page.getByRole('alert')).toBeHidden();
  await app.button(/^Alerts/).click();
  await app.button('Hear a sample: Terrain').click();
  expect((await said(page)).at(-1)).toBe('Caution, terrain ahead');
  await app.toggle('Terrain').click();
  await app.restart();
  await app.openFromMenu('Settings');
  await expect(app.button(/^Alerts/)).toContainText('1 off');
});

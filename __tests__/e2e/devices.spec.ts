import { expectAccessible } from './access';
import { expect, fixAt, test, type Cockpit } from './cockpit';

const OVER_THE_SOUND = fixAt(47.6, -122.45);

const card = ({ page }: Cockpit, name: string) => page.getByRole('group', { name });
const isTrafficCyan = ([red, green, blue]: number[]) =>
  red < 50 && Math.abs(green - 211) < 8 && blue > 230;

test('acceptance 10: an external GPS that is powered off is lost after 5 s, and the source turns internal', async ({
  app,
  page,
}) => {
  await app.launch({ controls: { held: OVER_THE_SOUND } });
  await app.openFromMenu('Devices');
  await app.toggle('External GPS').click();
  await page.getByRole('radio', { name: 'Sample GPS' }).click();
  await expect(card(app, 'External GPS')).toContainText(/Connected.*just now/);
  await app.button('Close').click();

  await app.openFromMenu('GPS Status');
  await expect(app.text(/^External$/)).toBeVisible();
  await expect(app.text('N47°36.00′ W122°27.00′')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Sky plot' })).toBeVisible();
  await expect(page.getByRole('img', { name: /: In the fix, \d+ dB-Hz/ })).toHaveCount(10);
  await expectAccessible(app);
  await app.button('Close').click();

  // Timed in the page, where a busy machine can only make it later.
  const silentMs = await page.evaluate(() => {
    const { world, services } = isogon;
    world.controls.setState({ unpowered: ['gps'] });
    return new Promise<number>((resolve) =>
      services.devices.store.subscribe(
        ({ gps }) => gps.state === 'lost' && resolve(world.clock.now() - gps.lastMessageAt!),
      ),
    );
  });
  expect(silentMs).toBeGreaterThan(4990);
  await expect(page.getByRole('alert')).toContainText('External GPS lost');
  await app.openFromMenu('GPS Status');
  await expect(app.text(/^Internal$/)).toBeVisible();
  await expect(app.text('does not tell Isogon which satellites it sees')).toBeVisible();
  await app.button('Close').click();

  await app.set({ unpowered: [] });
  await expect(page.getByRole('alert')).toBeHidden({ timeout: 20_000 });
});

test('a receiver needs only its switch, and its traffic is drawn, can be tapped and is called', async ({
  app,
  page,
}) => {
  await app.launch({
    controls: { held: OVER_THE_SOUND, unpowered: ['adsb'] },
    view: { ...OVER_THE_SOUND, zoom: 9.3 },
  });
  await app.openFromMenu('Devices');
  await app.toggle('ADS-B receiver').click();
  await app.button('Close').click();
  await expect(app.button('Traffic: no receiver')).toBeVisible();
  await app.set({ unpowered: [] });
  await expect(app.button('Traffic: no receiver')).toBeHidden();

  const helicopter = await page.waitForFunction(
    () =>
      isogon.services.traffic.store
        .getState()
        .targets.find(({ report }) => report.callsign === 'N907ZH')?.report,
  );
  const { x, y } = await app.screenPointOf((await helicopter.jsonValue())!);
  const cyan = (await app.pixels()).where(isTrafficCyan);
  expect(cyan.filter((pixel) => Math.hypot(pixel.x - x, pixel.y - y) < 16).length).toBeGreaterThan(
    40,
  );
  await page.mouse.click(x, y);
  await expect(page.getByRole('region', { name: 'Traffic' })).toContainText(
    /N907ZH.*Rotorcraft.*5 o'clock, [34]\.\d nm, 1,700 below/,
  );

  await app.set({ held: { ...OVER_THE_SOUND, groundSpeedKt: 100 } });
  await page.evaluate(() => {
    const { traffic } = isogon.services;
    const ahead = {
      address: 'A00001',
      lat: 47.6125,
      lon: -122.418,
      altitudeFt: 3000,
      trackDeg: 270,
      speedKt: 170,
      climbFpm: 0,
    };
    traffic.report({ ...traffic.store.getState().targets[0].report, ...ahead });
  });
  await expect(page.getByRole('alert')).toContainText("Traffic 2 o'clock, 1.5 nm, 300 above");
});

test('the autopilot asks first and gets nautical miles, and a simulator never steers it', async ({
  app,
  page,
}) => {
  let sent = '';
  page.on(
    'console',
    (message) => void (message.text().startsWith('$GPRMC') && (sent = message.text())),
  );
  await app.launch({ controls: { held: OVER_THE_SOUND }, settings: { distanceUnit: 'sm' } });
  await app.openFromMenu('Devices');
  await app.toggle('Autopilot output').click();
  await page.getByRole('radio', { name: 'Wi-Fi UDP' }).click();
  await page.getByRole('textbox', { name: 'Address and port' }).fill('192.168.4.1');
  await app.button('Connect').click();
  await expect(card(app, 'Autopilot output')).toContainText('Give an address and a port');
  await expectAccessible(app);
  await page.getByRole('radio', { name: 'Bluetooth' }).click();
  await page.getByRole('radio', { name: 'Sample autopilot' }).click();
  await app.button('Close').click();

  await page.evaluate(() =>
    isogon.services.activePoint.set({
      lat: 47.6 + 10 / 60.04,
      lon: -122.45,
      label: 'Kingston',
      waypoint: null,
    }),
  );
  await expect(app.text('11.5 sm')).toBeVisible();
  await expect.poll(() => sent).toContain('$GPRMB,V');
  await app.button('Steer').click();
  await expect.poll(() => sent).toMatch(/\$GPRMB,A,0\.00,.*,W,10\.0,/);

  await app.openFromMenu('Devices');
  await app.toggle('Flight simulator').click();
  await expect(app.text(/^SIMULATED$/)).toBeVisible();
  await app.button('Close').click();
  await expect(app.text(/^SIMULATED$/)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Autopilot steering is invalid');
  await expect.poll(() => sent).toMatch(/^\$GPRMC,\d+,V/);
});

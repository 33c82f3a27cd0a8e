import { expectAccessible } from './access';
import { expect, fixAt, test } from './cockpit';

const OVER_VASHON = fixAt(47.5, -122.42, { altitudeFt: 5500, groundSpeedKt: 110, trackDeg: 90 });
const isGlideGreen = ([red, green, blue]) => red < 70 && green > 210 && Math.abs(blue - 160) < 15;

test('with glide figures, the map shows the ring and the best field is 2 taps from a page or a plate', async ({
  app,
  page,
}) => {
  await app.launch({ install: ['database', 'terrain', 'plates'], controls: { held: OVER_VASHON } });
  const strip = page.getByRole('region', { name: 'Flight data' });
  const best = app.button(/^Direct to the best field/);

  await app.openFromMenu('Aircraft');
  await expect(page.getByLabel('Glide ratio')).toHaveValue('');
  await app.button(/Start from typical figures/).click();
  await app.button(/^Four-seat single/).click();
  await page.getByLabel('Glide ratio').fill('900');
  await expect(app.text('Not saved. Give a number from 2 to 70')).toBeVisible();
  await app.toggle('Glide ring').click();
  await expectAccessible(app);

  await app.button('Nearest').click();
  const rows = page.getByRole('listitem');
  await expect(rows.first()).toContainText(/Arrive [\d,]+ ft above.*Elev \d+ ft/);
  await expect(rows.nth(49)).toContainText('Out of glide reach');
  await expect(app.text('Allows for the turn and the forecast wind')).toBeVisible();
  await best.click();
  await expect(strip).toContainText(/SEA|BFI/);
  await expect
    .poll(async () => (await app.pixels()).where(isGlideGreen).length)
    .toBeGreaterThan(300);

  await app.restart();
  await app.button('Plates').click();
  await app.button(/^ILS/).first().click();
  await page.getByRole('toolbar').getByRole('button', { name: 'Nearest' }).click();
  await expect(best).toBeVisible();
  await app.button(/^Direct to RNT/).click();
  await expect(strip).toContainText('RNT');

  await test.step('just after the fix is lost, the fields near the last position are offered', async () => {
    await app.set({ gpsSignal: false });
    await app.button('Nearest').click();
    await expect(app.text(/^From where you were \d+ s ago/)).toBeVisible();
    await expect(app.text('Waiting for position')).toBeVisible();
    await app.button(/^2S1 · \d+° · /).click();
    await expect(strip).toContainText('2S1');
  });
});

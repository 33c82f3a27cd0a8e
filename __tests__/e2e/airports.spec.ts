import { expect, fixAt, test } from './cockpit';

const OFF_AUBURN = fixAt(47.3, -122.23, { trackDeg: 90, groundSpeedKt: 0 });
const launch = { install: ['database'], controls: { held: OFF_AUBURN } };

test('acceptance 8: Nearest lists exactly 50 airports in ascending order, its CTAF 1 tap from the map', async ({
  app,
  page,
}) => {
  await app.launch(launch);
  await app.button('Nearest').click();
  const rows = page.getByRole('listitem');
  await expect(rows.first()).toContainText(/S50.*Auburn.*CTAF 122\.975/);
  await expect(rows).toHaveCount(50);
  const distances = (await rows.getByText(/^[\d.]+ nm$/).allTextContents()).map(parseFloat);
  expect(distances).toHaveLength(50);
  expect(distances).toEqual(distances.toSorted((a, b) => a - b));

  await expect(rows.getByText('Private', { exact: true }).first()).toBeVisible();
  await page.getByRole('checkbox', { name: 'Public' }).click();
  await expect(rows.filter({ hasNot: page.getByText('Private', { exact: true }) })).toHaveCount(50);

  await rows.first().click();
  await expect(page.getByRole('group', { name: 'Elevation' })).toContainText('63 ft');
  await page.getByRole('tab', { name: 'Runways' }).click();
  await expect(page.getByRole('img', { name: /Sketch/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Runway 17/35' })).toContainText('3,842 × 75 ft');
  await page.getByRole('tab', { name: 'Frequencies' }).click();
  await expect(page.getByRole('group', { name: 'CTAF' })).toContainText('122.975');

  await app.button('Close').click();
  await app.set({ locationPermission: 'denied' });
  await expect(app.text('Waiting for position')).toBeVisible();
  await expect(rows).toHaveCount(0);
});

test('acceptance 11: "91,10" is not a valid coordinate; a typed direct-to takes 2 taps', async ({
  app,
  page,
}) => {
  await app.launch(launch);
  const box = page.getByRole('searchbox');
  const strip = page.getByRole('region', { name: 'Flight data' });
  await app.button('Search').click();
  await expect(box).toBeFocused();
  await page.keyboard.type('91,10');
  await expect(app.text('Not a valid coordinate')).toBeVisible();

  await box.fill('ktiw');
  await app.button(/^TIW/).click();
  await expect(strip).toContainText('TIW');
  await app.button('Undo').click();
  await expect(strip).not.toContainText('TIW');
  expect(
    Math.abs((await app.screenPointOf({ lat: 47.2679, lon: -122.5781 })).x - 195),
  ).toBeLessThan(2);

  await app.button('Search').click();
  await expect(app.button('Info for TIW')).toBeVisible();
  await box.fill('400 Broad St, Seattle');
  await expect(app.button(/^Search for this address/)).toBeVisible();
  await box.press('Enter');
  await expect(app.button(/^400 Broad St/)).toBeVisible();

  await app.set({ online: false });
  await box.fill('boeing');
  await box.press('Enter');
  await expect(app.text('Address search needs internet')).toBeVisible();
  await expect(app.button(/^BFI/)).toBeVisible();
});

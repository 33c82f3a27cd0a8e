import { expect, fixAt, test } from './cockpit';

test.use({ timezoneId: 'America/Los_Angeles' });

test('the evening before, a trip is briefed in two taps, and it is still there offline', async ({
  app,
}) => {
  const { page } = app;
  const strip = page.getByRole('group', { name: 'Stations along the way' });
  const held = { ...fixAt(47.53, -122.302), altitudeFt: 20, groundSpeedKt: 0 };
  await app.launch({ install: ['database'], at: '2027-01-08T03:00:00Z', controls: { held } });

  await app.openFromMenu('Briefing');
  await expect(app.text('Where to?')).toBeVisible();
  await app.button('Choose where to go').click();
  await page.getByRole('searchbox').fill('KBFI KPWT 0S9');
  await app.button('Fly this route').click();

  await app.openFromMenu('Briefing');
  await expect(app.button(/^IFR on the way/)).toContainText('PWT');
  await expect(app.button(/^Runway closed at BFI/)).toBeVisible();
  await expect(app.button(/^Your cruise speed/)).toBeVisible();
  await expect(strip.getByRole('button').first()).toContainText(/03\d\dZ19:\d\d.*BFI/);
  await app
    .button(/^8 NOTAMs/)
    .first()
    .click();
  await expect(app.text('TWY A BTN TWY A2 AND TWY A4 CLSD')).toBeVisible();
  await app
    .button(/^TFR close to the way.*Poulsbo/)
    .first()
    .click();
  await expect(page.getByRole('region', { name: 'TFR', exact: true })).toBeVisible();

  await app.set({ online: false });
  await app.setTime('2027-01-08T12:10:00Z');
  await app.restart();
  await app.openFromMenu('Route');
  await app.button('Read the briefing').click();
  await expect(
    app.text(/^TFRs, METARs, TAFs, BFI NOTAMs, 0S9 NOTAMs. Confirmed 9 h/),
  ).toBeVisible();
  await expect(strip.getByRole('img').first()).toHaveAccessibleName(/FR, stale$/);
  await expect(strip.getByRole('img', { name: /FR$/ })).toHaveCount(0);

  await app.button(/Change departure and altitude$/).click();
  await page.getByRole('textbox', { name: 'Departure (Zulu)' }).fill('2300');
  await page.keyboard.press('Enter');
  await expect(strip.getByRole('button').first()).toContainText(/2300Z15:00.*ceiling 6,000 ft/);
});

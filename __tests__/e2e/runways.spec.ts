import { readReport } from '@/utils/weather/readReport';
import { expect, fixAt, test } from './cockpit';

const isCrossRed = ([red, green, blue]) => red > 210 && green < 20 && blue < 45;

test('a NOTAM shows on the plate that it names, and a closed runway is crossed out', async ({
  app,
  page,
}) => {
  await app.launch({
    install: ['database', 'plates', 'diagrams'],
    controls: { held: fixAt(47.54, -122.3, { groundSpeedKt: 0 }) },
  });
  const banner = page.getByRole('group', { name: 'Plate NOTAM' });

  await app.button('Plates').click();
  await app.button(/^RNAV \(GPS\) RWY 14R.*1 NOTAM$/).click();
  await banner.getByText('LNAV MDA 980').click();
  const headings = page.getByRole('dialog').getByRole('heading', { name: /·/ });
  await expect(headings).toContainText(['On this plate · 1', 'Closures · 3', 'Procedures · 1']);
  await app.button('Close').click();
  await expect(banner).toBeHidden();
  await expect(app.button('1 plate NOTAM')).toBeVisible();

  await app.button(/Choose another plate/).click();
  await app.button(/^AIRPORT DIAGRAM/).click();
  await expect(app.button('14L/32R closed')).toBeVisible();
  await expect(app.button('1 plate NOTAM')).toBeHidden();
  await expect.poll(async () => (await app.pixels()).where(isCrossRed).length).toBeGreaterThan(300);
});

test('a closed runway has no wind, and a field that borrows a METAR keeps its own TAF', async ({
  app,
  page,
}) => {
  await app.launch({ install: ['database'], controls: { held: fixAt(47.53, -122.302) } });
  await app.openFromMenu('Airport Info');
  await page.getByRole('tab', { name: 'Weather' }).click();
  await expect(app.text(/14L\/32R closed/i)).toBeVisible();
  await expect(app.text(/^14R$/)).toBeVisible();
  await expect(app.text(/^14L$/)).toBeHidden();

  await app.skipTime(3 * 3_600_000, { online: false });
  const receipt = { source: 'adsb', receivedAt: Date.parse('2027-01-07T21:00Z') };
  const heard = [
    'METAR KSEA 072053Z 18008KT 10SM CLR 10/05 A3001',
    'TAF KSEA 072030Z 0721/0824 18008KT P6SM SKC',
    'TAF KBFI 072030Z 0721/0821 14008KT P6SM SKC',
  ].map((text) => readReport(text, receipt));
  await page.evaluate((all) => all.forEach(isogon.services.weather.receiveReport), heard);
  await expect(app.text(/^From KSEA/)).toBeVisible();
  await expect(app.text('KBFI TAF')).toBeVisible();
});

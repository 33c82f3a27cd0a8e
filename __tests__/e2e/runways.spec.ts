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

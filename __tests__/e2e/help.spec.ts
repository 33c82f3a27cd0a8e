import { version } from '../../package.json';
import { expectAccessible } from './access';
import { expect, test } from './cockpit';

const ILLUSTRATED = [
  'Setting up',
  'Updates',
  'Devices',
  'The map',
  'Measuring and drawing',
  'Plates',
  'Airports',
  'Weather',
  'Terrain and obstacles',
];

test('Help opens from Menu with no network, and can be read and searched', async ({
  app,
  page,
}) => {
  await app.launch({ controls: { online: false, gpsSignal: false } });
  await page.context().setOffline(true);
  await app.openFromMenu('Help');
  await expect(app.text('Not for primary navigation')).toBeVisible();
  await expect(app.text(`Isogon ${version}`)).toBeVisible();
  await expectAccessible(app);

  const open = (title: string) => app.button(new RegExp(`^${title} .`)).click();
  for (const title of ILLUSTRATED) {
    await open(title);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(page.getByRole('img').locator('svg')).toBeVisible();
    if (title === 'The map') await expectAccessible(app);
    await app.button('Close').click();
  }

  const search = page.getByRole('searchbox', { name: 'Search Help' });
  await search.fill('Privacy');
  await open('What that reveals');
  await expect(page.getByRole('heading', { name: 'What leaves the phone' })).toBeVisible();
  await app.button('Close').click();
  await search.fill('zeppelin');
  await app.button('Show all topics').click();

  await open('Licenses');
  await open('zustand');
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});

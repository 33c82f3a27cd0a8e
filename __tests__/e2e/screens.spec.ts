import { DAY_MS } from '@/constants/units';
import { expectAccessible } from './access';
import { expect, fixAt, SIZES, test } from './cockpit';

const BFI = {
  lat: 47.53,
  lon: -122.302,
  label: 'BFI',
  waypoint: { kind: 'airport', ident: 'BFI' },
};

/** Each page of Menu, with words that show once it has loaded, and its tabs. */
const PAGES = [
  ['Search', 'You can search for'],
  ['Nearest', 'Renton'],
  ['Airport Info', 'Elevation', 'Runways', 'Frequencies', 'Weather', 'NOTAMs'],
  ['Weather', /METAR K/, 'Winds', 'PIREPs', 'TFRs'],
  ['Downloads', 'Ready to fly?'],
  ['Devices', 'Autopilot output'],
  ['GPS Status', 'Accuracy'],
  ['Flights', 'Record flights'],
  ['Aircraft', 'Glide ratio'],
  ['Settings', 'Default layer'],
  ['Help', 'Setting up'],
];

/** Controls that are under 44 pt, or off the screen with nothing to scroll them back. */
const misfits = (page) =>
  page.evaluate(() => {
    const roles = ['button', 'switch', 'radio', 'checkbox', 'tab'];
    const scrolls = (element, overflow) =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element)[overflow]) ||
        scrolls(element.parentElement, overflow));
    return [...document.querySelectorAll(roles.map((role) => `[role=${role}]`).join())]
      .filter((control) => {
        const { left, right, top, bottom, width, height } = control.getBoundingClientRect();
        const isOffSide = (left < -1 || right > innerWidth + 1) && !scrolls(control, 'overflowX');
        const isOffEnd = (top < -1 || bottom > innerHeight + 1) && !scrolls(control, 'overflowY');
        return (
          control.checkVisibility() && (Math.min(width, height) < 43.5 || isOffSide || isOffEnd)
        );
      })
      .map((control) => control.ariaLabel ?? control.textContent);
  });

for (const [size, appearance] of [
  ['small', 'day'],
  ['sideways', 'night'],
]) {
  test(`every screen fits and is accessible: ${size}, by ${appearance}`, async ({ app, page }) => {
    test.slow();
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const inspect = (name) =>
      test.step(name, async () => {
        await expect.poll(() => misfits(page)).toEqual([]);
        await expectAccessible(app);
      });

    await page.setViewportSize(SIZES[size]);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.launch({
      unpainted: true,
      firstRun: true,
      settings: { appearance },
      controls: { held: fixAt(47.56, -122.335) },
    });
    for (const next of ['Continue', 'I accept', /^Download and fly/]) {
      await expect(app.button(next)).toBeVisible();
      await inspect(`before ${next}`);
      await app.button(next).click();
    }
    await expect(app.button('Menu')).toBeVisible();
    await expect(app.text(/downloads? to go/)).toBeHidden();
    await page.evaluate((point) => isogon.services.activePoint.set(point), BFI);
    await inspect('the map');

    for (const overlay of ['Menu', 'Layers']) {
      await app.button(overlay).click();
      await inspect(overlay);
      await page.keyboard.press('Escape');
    }
    for (const [name, words, ...tabs] of PAGES) {
      await app.openFromMenu(name);
      await expect(app.text(words).first()).toBeVisible();
      await inspect(name);
      for (const tab of tabs) {
        await page.getByRole('tab', { name: tab }).click();
        await inspect(tab);
      }
      await app.button('Close').click();
    }
    await app.button('Plates').click();
    await app.toggle('Pin ILS OR LOC RWY 14R').click();
    await inspect('the plate list');
    await app.button(/^ILS OR LOC RWY 14R/).click();
    await expect(app.button('Rotate')).toBeEnabled();
    await inspect('a plate');

    await app.toggle('Show on map').click();
    await app.skipTime(60 * DAY_MS, { online: false, locationPermission: 'denied' });
    await expect(app.button(/^Chart expired/)).toBeVisible();
    await inspect('the map with a card, an alert and everything expired');
    await app.button('Close').click();
    await app.toggle('Draw').click();
    await inspect('drawing on that map');
    expect(errors).toEqual([]);
  });
}

import { travel } from '../support/sphere';
import { expectAccessible } from './access';
import { expect, fixAt, SIZES, test } from './cockpit';

// The FAA's survey of Boeing Field's runway 14R. The other figures are those printed on the sample plate.
const THRESHOLD = { lat: 47.54054, lon: -122.31135 };
const COURSE = 150.3;

function onFinal(nm, altitudeFt, rightNm = 0) {
  const { lat, lon } = travel(travel(THRESHOLD, COURSE + 180, nm), COURSE + 90, rightNm);
  return fixAt(lat, lon, { altitudeFt, groundSpeedKt: 100, trackDeg: COURSE });
}

const count = async (app, matches) => (await app.pixels()).where(matches).length;
const isLegPink = ([red, green, blue]) =>
  red > 235 && Math.abs(green - 148) < 6 && Math.abs(blue - 232) < 6;
const isRedInk = ([red, green, blue]) => red > 190 && green < 80 && blue < 80;

async function openIls(app) {
  await app.button('Plates').click();
  await app.page.evaluate(() => isogon.services.plates.showList({ airport: 'BFI' }));
  await app.button(/^ILS OR LOC RWY 14R/).click();
  await expect(app.button('Rotate')).toBeEnabled();
}

test('the sample ILS is 2 taps from its plate, and is flown, missed and left for a diversion', async ({
  app,
  page,
}) => {
  await app.launch({ install: ['database', 'plates'], controls: { held: onFinal(12, 2300, 0.5) } });
  const bar = page.getByRole('group', { name: 'Active point' });
  const shows = (name) => expect(bar.getByRole('img', { name })).toBeVisible();

  await openIls(app);
  await expect(page.getByRole('img', { name: /^12\.\d nm to BFI$/ })).toBeVisible();
  expect(await count(app, isLegPink)).toBe(0);
  await app.button('Fly approach').click();
  const entries = app.button(/Vectors|PAE|SHILS/);
  await expect(entries).toContainText([/Vectors to final/, /SHILS, straight in/, /hold/, /PAE/]);
  await expectAccessible(app);
  await entries.first().click();
  await expect(bar).toContainText(/SHILS IF.*3\.0 nm/);
  await shows('at or above 2,200 ft');
  await shows('Course is 0.5 nm to the left');

  await app.set({ held: onFinal(7, 2000) });
  await expect(bar).toContainText(/MAGNO FAF.*2\.1 nm/);
  await shows('at or above 1,600 ft');
  await shows('On course');
  await expect(app.button('Go missed')).toBeHidden();

  await app.set({ held: onFinal(4.5, 1500) });
  await app.button('Start the timer').click();
  await expect(page.getByRole('timer')).toContainText(/0:0[1-9]/);
  await expect(bar).toContainText(/RW14R MAP.*4\.5 nm.*Mins/);
  await expect.poll(() => count(app, isLegPink)).toBeGreaterThan(20);
  await app.set({ held: onFinal(-0.5, 400) });
  await expect(bar).toContainText(/RW14R MAP.*0\.5 nm/);
  await expectAccessible(app);

  await app.restart();
  await app.button('Go missed').dblclick();
  await expect(bar).toContainText('Climb');
  await shows('at or above 2,000 ft');
  await app.set({ held: onFinal(-3, 2050) });
  await expect(bar).toContainText('BLAKO');

  await app.button('Nearest').click();
  await app.button(/^Direct to RNT/).click();
  await expect(bar).toContainText('RNT');
  await expect(app.button('Start the timer')).toBeHidden();
});

test('the notepad is one tap from Draw and from a plate, and keeps each page until it is cleared', async ({
  app,
  page,
}) => {
  await app.launch({ install: ['database', 'plates'], controls: { held: onFinal(12, 2300) } });
  const pad = page.getByRole('dialog', { name: 'Notepad' });
  const tab = (name) => pad.getByRole('tab', { name }).click();
  /** Whether the red ink lies between the headings Route and Altitude. */
  async function inkPlace() {
    const paper = await pad.getByRole('img', { name: /page$/ }).boundingBox();
    const isInside = (at, start, length) => at > start + 8 && at < start + length - 8;
    const ink = (await app.pixels())
      .where(isRedInk)
      .filter(
        ({ x, y }) => isInside(x, paper.x, paper.width) && isInside(y, paper.y, paper.height),
      );
    if (ink.length === 0) return 'none';
    const top = async (name) => (await pad.getByText(name, { exact: true }).boundingBox()).y;
    const [from, to] = [await top('Route'), await top('Altitude')];
    return ink.every(({ y }) => y > from && y < to) ? 'on Route' : 'astray';
  }

  await app.toggle('Draw').click();
  await app.button('Notepad').click();
  await app.restingView('Clearance page');
  const { y } = await pad.getByText('Route', { exact: true }).boundingBox();
  await app.drag({ x: 60, y: y + 50 }, { x: 200, y: y + 120 }, { x: 340, y: y + 60 });
  await page.mouse.wheel(0, -480);
  await expect.poll(inkPlace).toBe('on Route');
  await expectAccessible(app);
  await page.setViewportSize(SIZES.sideways);
  await expect.poll(inkPlace).toBe('on Route');
  await tab('ATIS');
  await app.frames(6);
  await expect.poll(inkPlace).toBe('none');

  await app.restart();
  await openIls(app);
  await app.button('Notepad').click();
  await expect(pad.getByText('Altimeter')).toBeVisible();
  await tab('Clearance');
  await expect.poll(inkPlace).toBe('on Route');
  await pad.getByRole('button', { name: 'Clear', exact: true }).click();
  await expect.poll(inkPlace).toBe('none');
  await pad.getByRole('button', { name: 'Undo drawing' }).click();
  await expect.poll(inkPlace).toBe('on Route');
});

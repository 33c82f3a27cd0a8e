import { expect, fixAt, isOwnshipBlue, test } from './cockpit';

// The sample Class B's 3,000 ft shelf has its west edge along this meridian.
const EDGE = { lat: 47.45, lon: -122.59 };
const eastbound = (altitudeFt) =>
  fixAt(47.42, -122.66, { altitudeFt, groundSpeedKt: 120, trackDeg: 90 });

test('a shelf is named by a long-press, outlined by a touch, and called when it is in the way', async ({
  app,
  page,
}) => {
  await app.launch({
    install: ['database'],
    controls: { held: eastbound(2800) },
    view: { ...EDGE, zoom: 10 },
  });
  await app.longPress(await app.screenPointOf({ lat: 47.43, lon: -122.56 }));
  await expect(app.text('Class B 3,000 to 10,000')).toBeVisible();

  await app.button('Show more').click();
  await expect(page.getByRole('img', { name: /^Airspace from the side.*2,800/ })).toBeVisible();
  await expect(app.text(/National Security Areas/)).toBeVisible();
  await expect(app.text('Along this line: Seattle Class B')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Class B 3,000.*Approach 1\d\d\./ }).click();
  await app.button('Show less').click();
  async function isOutlined() {
    const { x, y } = await app.screenPointOf(EDGE);
    return isOwnshipBlue((await app.pixels()).at(x, y));
  }
  await expect.poll(isOutlined).toBe(true);
  await app.button('Close').click();
  await expect.poll(isOutlined).toBe(false);

  const alert = app.text(/^Class B ahead, 3 miles, floor 3,000\. .*Approach 1\d\d\./);
  await expect(alert).toBeHidden();
  await app.set({ held: eastbound(3500) });
  await expect(alert).toBeVisible();
  await app.button('Dismiss').click();
  await expect(alert).toBeHidden();
});

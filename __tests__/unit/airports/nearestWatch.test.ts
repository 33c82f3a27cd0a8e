import { createNearestWatch } from '@/services/airports/nearestWatch';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { fakeHandset, fixAt, manualClock, settle } from '../../support/fakePorts';

function start() {
  const clock = manualClock();
  const ownship = createOwnshipService({ clock, handset: fakeHandset() });
  let answers = 0;
  const watch = createNearestWatch(
    { clock, ownship, airports: { nearest: async () => [++answers] } },
    {},
  );
  watch.start();
  async function shownAfter(seconds, northNm) {
    for (let second = 0; second < seconds; second++) {
      clock.advance(1000);
      if (northNm !== null) ownship.report('internal', fixAt(40 + northNm / 60, -93));
      await settle();
    }
    return watch.store.getState().airports?.[0];
  }
  return { watch, shownAfter };
}

test('the list is asked for again after 10 s or 1 nm, and is dropped with the position', async () => {
  const { shownAfter } = start();
  expect(await shownAfter(1, 0)).toBe(1);
  expect(await shownAfter(9, 0.9)).toBe(1);
  expect(await shownAfter(1, 0.9)).toBe(2);
  expect(await shownAfter(1, 1.91)).toBe(3);
  expect(await shownAfter(5, null)).toBeUndefined();
});

test('no row moves under a finger, or just after it lifts', async () => {
  const { watch, shownAfter } = start();
  await shownAfter(1, 0);
  watch.setTouched(true);
  expect(await shownAfter(15, 3)).toBe(1);
  watch.setTouched(false);
  expect(await shownAfter(1, 3)).toBe(1);
  expect(await shownAfter(1, 3)).toBe(3);
});

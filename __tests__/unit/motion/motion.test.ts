import { createStore } from 'zustand/vanilla';
import { createMotionService } from '@/services/motion/motionService';
import { createOwnshipService } from '@/services/ownship/ownshipService';
import { fakeHandset, fixAt, manualClock } from '../../support/fakePorts';

function rig() {
  const clock = manualClock();
  const ownship = createOwnshipService({ clock, handset: fakeHandset() });
  const terrain = { store: createStore(() => ({ aboveGroundFt: null })) };
  const { store } = createMotionService({ clock, ownship, terrain });
  /** The phase after this long at this speed. With no speed given there is no fix. */
  function after(seconds: number, groundSpeedKt?: number | null, aboveGroundFt = null) {
    terrain.store.setState({ aboveGroundFt });
    for (let second = 0; second < seconds; second++) {
      if (groundSpeedKt !== undefined) ownship.report('gps', fixAt(47, -122, { groundSpeedKt }));
      clock.advance(1000);
    }
    return store.getState().phase;
  }
  return { clock, store, after };
}

test('a flight goes from parked to parked, and each phase is dated from its start', () => {
  const { clock, store, after } = rig();
  const [start, changes] = [clock.now(), []];
  store.subscribe(({ phase, since }) => changes.push([phase, (since - start) / 1000]));
  after(60, 0);
  after(120, 12);
  after(600, 100);
  after(61, 12);
  after(300, 0);
  expect(changes).toEqual([
    ['taxiing', 60],
    ['airborne', 180],
    ['taxiing', 780],
    ['parked', 840],
  ]);
});

test('a walk, one wild fix and a room on the 30th floor are all parked', () => {
  const { after } = rig();
  expect([after(60, 3), after(1, 90), after(60), after(1, 90), after(60, 0, 350)]).toEqual(
    Array(5).fill('parked'),
  );
});

test('a ten-minute wait for the runway is not parking, but a quarter of an hour is', () => {
  const { after } = rig();
  after(60, 12);
  expect([after(600, 0), after(300, 0)]).toEqual(['taxiing', 'parked']);
});

test('a hover, a stall, an unknown speed and a GPS outage are no landing', () => {
  const { after } = rig();
  after(60, 90);
  expect([after(600, 0, 800), after(5, 30), after(5, 90), after(60, null), after(1200)]).toEqual(
    Array(5).fill('airborne'),
  );
});

test('a fix that is lost for good, as in a hangar, ends as parked', () => {
  const { after } = rig();
  after(60, 90);
  after(60, 10);
  expect(after(300)).toBe('parked');
  after(60, 90);
  expect(after(1800)).toBe('parked');
});

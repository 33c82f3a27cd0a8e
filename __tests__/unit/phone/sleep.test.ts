import { createPhoneClock } from '@/native/clock';
import { deviceRig, trafficAt } from '../../support/deviceRig';
import { fakeHandset, fixAt } from '../../support/fakePorts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Only the wall clock moves while a phone sleeps. */
const sleep = (ms: number) => jest.setSystemTime(Date.now() + ms);

function flying() {
  const handset = fakeHandset();
  const clock = createPhoneClock(handset);
  const { ownship, traffic } = deviceRig({ clock });
  ownship.report('internal', fixAt(40, -93));
  traffic.report(trafficAt(40.1, -93));
  jest.advanceTimersByTime(1000);
  const shown = () => [
    ownship.store.getState().fix !== null,
    traffic.store.getState().targets.length,
  ];
  return { handset, clock, shown };
}

test('neither a fix nor a target outlasts the phone’s sleep', () => {
  const { handset, shown } = flying();
  handset.setForeground(false);
  sleep(120_000);
  handset.setForeground(true);
  expect(shown()).toEqual([false, 0]);
});

test('nor when the app hears that it left only as it returns', () => {
  const { handset, shown } = flying();
  sleep(120_000);
  handset.setForeground(false);
  handset.setForeground(true);
  expect(shown()).toEqual([false, 0]);
});

test('a quick lock and unlock, or a change of the clock, costs neither', () => {
  const { handset, shown } = flying();
  handset.setForeground(false);
  handset.setForeground(true);
  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(1000);
  expect(shown()).toEqual([true, 1]);
});

describe('with timers stopped, work that is due each second', () => {
  function runsOn(gapsMs: number[], { inFlight = true } = {}) {
    const { handset, clock } = flying();
    const task = jest.fn();
    clock.every(1000, task);
    if (inFlight) clock.keepRunning();
    handset.setForeground(false);
    for (const gap of gapsMs) {
      sleep(gap);
      clock.catchUp();
    }
    return task.mock.calls.length;
  }

  test('runs on every fix, early or late', () => {
    expect(runsOn([990, 1040, 950, 1100, 900, 1000])).toBe(6);
  });

  test('runs no faster on a receiver’s fifty datagrams a second', () => {
    expect(runsOn(Array(3000).fill(20))).toBe(60);
  });

  test('runs once after a long silence', () => {
    expect(runsOn([60_000, 20])).toBe(1);
  });

  test('does not run while parked', () => {
    expect(runsOn([1000, 1000], { inFlight: false })).toBe(0);
  });
});

import { createPhoneClock } from '@/native/clock';
import { systemClock } from '@/utils/systemClock';
import { fakeHandset, manualClock } from '../../support/fakePorts';

beforeEach(() => jest.useFakeTimers());

const onFakeTimers = (clock) => ({
  ...clock,
  advance: jest.advanceTimersByTime,
  setWall: (time) => jest.setSystemTime(Date.parse(time)),
});

describe.each([
  ['the phone’s clock', () => onFakeTimers(createPhoneClock(fakeHandset()))],
  ['the browser’s and the server’s', () => onFakeTimers(systemClock)],
  ['the tests’ clock', manualClock],
])('%s', (_, create) => {
  test('runs timers in order, on time, and never once cancelled', () => {
    const [clock, ran] = [create(), []];
    const start = clock.monotonic();
    const note = (name) => () => ran.push(`${name} ${clock.monotonic() - start}`);
    const stop = clock.every(100, note('every'));
    clock.after(150, note('after'));
    clock.after(50, note('cancelled'))();
    clock.after(250, stop);
    const stopItself = clock.every(400, () => (note('itself')(), stopItself()));
    clock.advance(1000);
    expect(ran).toEqual(['every 100', 'after 150', 'every 200', 'itself 400']);
  });

  test.each(['2001-01-01T00:00Z', '2101-01-01T00:00Z'])('set to %s, it moves no timer', (time) => {
    const [clock, task] = [create(), jest.fn()];
    const start = clock.monotonic();
    clock.after(100, task);
    clock.setWall(time);
    clock.advance(99);
    expect([clock.now(), clock.monotonic() - start]).toEqual([Date.parse(time) + 99, 99]);
    expect(task).not.toHaveBeenCalled();
  });
});

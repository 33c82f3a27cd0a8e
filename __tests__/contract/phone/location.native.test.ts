import { FIELD, gps } from '../../support/phone';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createPhoneClock } from '@/native/clock';
import { createPhoneLocation } from '@/native/location';
import { altitudeFtMsl } from '@/services/ownship/seaLevel';
import { createFakeLocation } from '../../../dev/fakes/phone';
import { fakeHandset, fixAt, manualClock } from '../../support/fakePorts';

beforeEach(() => jest.useFakeTimers());

// Each source's `nextFix` is a second later, at 3,000 ft above sea level.

function phone(os: string, answer = 'granted') {
  Platform.OS = os;
  Object.assign(gps, { permission: { status: 'undetermined' }, answer: { status: answer } });
  Object.assign(gps, { isOn: true, watches: new Set(), tasks: new Map() });
  return {
    ...createPhoneLocation(createPhoneClock(fakeHandset())),
    nextFix: () => (jest.advanceTimersByTime(1000), gps.report({ altitude: 914.4 })),
  };
}

function browser(locationAnswer = 'granted') {
  const [clock, gpsSignal] = [manualClock(), true];
  const controls = createStore(() => ({
    locationPermission: 'undetermined',
    locationAnswer,
    gpsSignal,
  }));
  const aircraft = () => fixAt(FIELD.latitude, FIELD.longitude);
  return {
    ...createFakeLocation({ clock, controls, aircraft }),
    nextFix: () => clock.advance(1000),
  };
}

/** `heard` gives the altitudes that have come since it was last called. */
async function watching(source, ...ways: string[]) {
  const [fixes, stops, onEnd] = [[], [], jest.fn()];
  await source.requestPermission();
  for (const way of ways) stops.push(await source[way]((fix) => fixes.push(fix), onEnd));
  const heard = () => fixes.splice(0).map((fix) => Math.round(altitudeFtMsl(fix)));
  heard();
  return { ...source, heard, stops, onEnd };
}

describe.each([
  ['iOS', (answer) => phone('ios', answer)],
  ['Android', (answer) => phone('android', answer)],
  ['the dev build', browser],
])('%s', (_, create) => {
  test.each(['granted', 'denied'])('remembers that permission was %s', async (answer) => {
    const { getPermission, requestPermission } = create(answer);
    const answers = [await getPermission(), await requestPermission(), await getPermission()];
    expect(answers).toEqual(['undetermined', answer, answer]);
  });

  test.each(['watch', 'watchInFlight'])('%s gives true altitudes until cancelled', async (way) => {
    const { nextFix, heard, stops } = await watching(create(), way);
    nextFix();
    stops[0]();
    nextFix();
    expect(heard()).toEqual([3000]);
  });

  test('with both watches on, each fix comes once', async () => {
    const { nextFix, heard } = await watching(create(), 'watch', 'watchInFlight');
    nextFix();
    nextFix();
    expect(heard()).toEqual([3000, 3000]);
  });

  test('a flight’s watch can start the moment that the last one is cancelled', async () => {
    const first = await watching(create(), 'watchInFlight');
    first.stops[0]();
    const { nextFix, heard } = await watching(first, 'watchInFlight');
    nextFix();
    expect(heard()).toEqual([3000]);
  });
});

describe('on a phone', () => {
  test('an approximate location counts as refused', async () => {
    const source = phone('ios');
    gps.answer = { status: 'granted', ios: { accuracy: 'reduced' } };
    expect(await source.requestPermission()).toBe('denied');
  });

  test('the flight’s watch goes on when iOS pauses the other', async () => {
    const { nextFix, heard } = await watching(phone('ios'), 'watch', 'watchInFlight');
    gps.pause();
    nextFix();
    expect(heard()).toEqual([3000]);
  });

  test.each(['watch', 'watchInFlight'])('%s passes no old reading off as new', async (way) => {
    const { heard } = await watching(phone('android'), way);
    gps.report({}, Date.now() - 60_000);
    gps.report({}, Date.now() - 60_000);
    expect(heard()).toEqual([]);
  });

  test('a phone whose clock is ten minutes fast still gets fixes in flight', async () => {
    const { heard } = await watching(phone('android'), 'watch', 'watchInFlight');
    for (const altitude of [100, 200, 304.8]) {
      heard();
      jest.advanceTimersByTime(1000);
      gps.report({ altitude }, Date.now() - 600_000);
      if (altitude === 200) gps.pause();
    }
    expect(heard()).toEqual([1000]);
  });

  test('switching location off ends the watch, and refuses new ones', async () => {
    const { onEnd, watch, watchInFlight } = await watching(phone('ios'), 'watch', 'watchInFlight');
    gps.switchOff();
    expect(onEnd).toHaveBeenCalledTimes(1);
    for (const start of [watch, watchInFlight])
      await expect(start()).rejects.toThrow('switched off');
  });
});

import { system } from '../../support/phone';
import { createStore } from 'zustand/vanilla';
import { phoneHandset } from '@/native/handset';
import { createFakeHandset } from '../../../dev/fakes/phone';
import { fakeHandset, settle } from '../../support/fakePorts';

function phone() {
  const visitSettings = () => ['inactive', 'background', 'active'].forEach(system.setAppState);
  return { ...phoneHandset, visitSettings };
}

function browser() {
  const controls = createStore(() => ({ storageWritable: true }));
  const visitSettings = () =>
    controls.setState((was) => ({ storageWritable: !was.storageWritable }));
  return { ...createFakeHandset({ controls }), visitSettings };
}

function tests() {
  const handset = fakeHandset();
  return { ...handset, visitSettings: () => [false, true].forEach(handset.setForeground) };
}

describe.each([
  ['the phone', phone],
  ['the dev build', browser],
  ['the tests’ handset', tests],
])('%s', (_, create) => {
  test('tells once of each return to the app, until cancelled', () => {
    const [handset, told] = [create(), []];
    const stop = handset.onForegroundChange((inForeground) => told.push(inForeground));
    handset.visitSettings();
    stop();
    handset.visitSettings();
    expect([told.filter(Boolean).length, told.at(-1)]).toEqual([1, true]);
  });

  test('has a version that the update gate can compare', () => {
    expect(create().appVersion).toMatch(/^\d+\.\d+\.\d+$/);
  });
});

test('Control Center does not count as leaving the app', () => {
  const listener = jest.fn();
  phoneHandset.onForegroundChange(listener);
  ['inactive', 'active'].forEach(system.setAppState);
  expect(listener).not.toHaveBeenCalled();
});

test('the screen stays awake until its last holder lets go', async () => {
  const [first, second] = [phoneHandset.keepAwake(), phoneHandset.keepAwake()];
  first();
  await settle();
  expect(system.wakeLocks.size).toBe(1);
  second();
  await settle();
  expect(system.wakeLocks.size).toBe(0);
});

test('a hold that outlived its window is let go when the next window asks', async () => {
  system.hasWindow = false;
  phoneHandset.keepAwake()();
  await settle();
  system.hasWindow = true;
  phoneHandset.keepAwake()();
  await settle();
  expect(system.wakeLocks.size).toBe(0);
});

/** @jest-environment @shopify/react-native-skia/jestEnv.js */
/* eslint-disable @typescript-eslint/no-require-imports -- the entry point runs as it loads */
import 'react-native-gesture-handler/jestSetup';
import { gps } from '../../support/phone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Dimensions } from 'react-native';

// With an empty cache, Babel has the whole app and its libraries to compile.
jest.setTimeout(400_000);

const PAGES = [
  'Search',
  'Nearest',
  'Airport Info',
  'Weather',
  'Downloads',
  'Devices',
  'GPS Status',
  'Settings',
  'Help',
];

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await wait(50);
}

test('on iOS the release entry point goes through setup to the map, and opens every page', async () => {
  jest.useFakeTimers();
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  require('../../../index');
  const App = register.mock.lastCall[1]();
  render(<App />);
  await wait(50);

  await press('Continue');
  await press('I accept');
  await press('Close');
  fireEvent(screen.getByLabelText('Moving map'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  });
  act(() => gps.report({ altitude: 914.4, speed: 50 }));
  await wait(1000);
  expect(screen.getByText(/3,000/)).toBeOnTheScreen();

  for (const name of PAGES) {
    await press('Menu');
    await press(name);
    expect(screen.getAllByRole('heading', { name })).not.toEqual([]);
    await press('Close');
  }
  await press('Plates');
  expect(screen.queryByLabelText('Moving map')).toBeNull();
  // A crash guard hides a failed part from the screen, but React still reports it.
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

/* eslint-disable @typescript-eslint/no-require-imports -- the entry point runs as it loads */
import 'react-native-gesture-handler/jestSetup';
import '.';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, Dimensions, Platform } from 'react-native';
import type { Services } from '@/services/createServices';

// With an empty cache, Babel has the whole app and its libraries to compile.
jest.setTimeout(400_000);

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await wait(50);
}

/** Runs index.ts on fake timers, and goes through setup to the map. Once for each test file. */
export async function launchRelease(os: 'ios' | 'android', { width = 390, height = 844 } = {}) {
  jest.useFakeTimers();
  Platform.OS = os;
  const spies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  // react-native-udp logs each call.
  jest.spyOn(console, 'log').mockImplementation(() => {});
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
  require('../../../index');
  const App = register.mock.lastCall[1]();
  render(<App />);
  await wait(50);

  await press('Continue');
  await press('I accept');
  await press('Close');
  fireEvent(screen.getByLabelText('Moving map'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
  const root = screen.UNSAFE_getByType(require('../../../app/AppRoot').AppRoot);
  return {
    services: root.props.services as Services,
    /** A crash guard hides a failed part from the screen, but React still reports it. */
    complaints: () => spies.flatMap(({ mock }) => mock.calls),
  };
}

/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { launchRelease, press, wait } from '../../support/phone/releaseApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { gps, system } from '../../support/phone';

const PAGES = [
  'Search',
  'Nearest',
  'Airport Info',
  'Briefing',
  'Weather',
  'Downloads',
  'Devices',
  'GPS Status',
  'Flights',
  'Settings',
  'Help',
];

async function expectTabletPanelToClearKeyboard() {
  const [panel, keyboardTop] = [{ top: 40, height: 700 }, 420];
  act(() => Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } }));
  await press('Menu');
  await press('Search');
  View.prototype.measureInWindow.mockImplementation((tell) =>
    tell(16, panel.top, 400, panel.height),
  );
  const avoider = screen.UNSAFE_getByType(KeyboardAvoidingView);
  const column = avoider.findByType(View);
  const layout = { x: 0, y: 0, width: 400, height: panel.height };
  for (const view of [avoider, column])
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout } });
  DeviceEventEmitter.emit('keyboardWillShow', {
    endCoordinates: { screenY: keyboardTop, height: 400 },
  });
  await wait(50);
  const { paddingBottom } = StyleSheet.flatten(column.props.style);
  expect(panel.top + panel.height - paddingBottom).toBe(keyboardTop);
  await press('Close');
}

test('on iOS the release entry point goes through setup to the map, opens every page and clears a tablet’s keyboard', async () => {
  const { complaints } = await launchRelease('ios');
  act(() => gps.report({ altitude: 914.4, speed: 50 }));
  await wait(1000);
  expect(screen.getByText(/3,000/)).toBeOnTheScreen();

  for (const name of PAGES) {
    await press('Menu');
    await press(name);
    expect(screen.getAllByRole('heading', { name })).not.toEqual([]);
    // Downloads stop when the phone locks, so the screen must stay awake on every page.
    expect(system.wakeLocks).toContainEqual(expect.stringMatching(/^isogon/));
    await press('Close');
  }
  await expectTabletPanelToClearKeyboard();
  await press('Plates');
  expect(screen.queryByLabelText('Moving map')).toBeNull();
  expect(complaints()).toEqual([]);
});

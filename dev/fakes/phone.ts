import { SECOND_MS } from '@/constants/units';
import type { Connection, Handset, LocationSource, NetworkStatus } from '@/models/ports';
import { phoneHandset } from '@/native/handset';
import type { DevWorld } from '../world';

export function createFakeLocation({ controls, clock, aircraft }: DevWorld): LocationSource {
  return {
    getPermission: async () => controls.getState().locationPermission,
    async requestPermission() {
      const { locationPermission, locationAnswer } = controls.getState();
      if (locationPermission === 'undetermined')
        controls.setState({ locationPermission: locationAnswer });
      return controls.getState().locationPermission;
    },
    async watch(onFix) {
      const report = (): void => void (controls.getState().gpsSignal && onFix(aircraft()));
      const stopTimer = clock.every(SECOND_MS, report);
      const stopListening = controls.subscribe(report);
      report();
      return () => {
        stopTimer();
        stopListening();
      };
    },
  };
}

export function createFakeNetwork({ controls }: DevWorld): NetworkStatus {
  const current = (): Connection => {
    const { online, metered } = controls.getState();
    return { online, metered };
  };
  return {
    current,
    onChange: (listener) =>
      controls.subscribe((now, before) => {
        if (now.online !== before.online || now.metered !== before.metered) listener(current());
      }),
  };
}

/** A browser has no system settings: "opening" them grants what was denied, and returns to the app. */
export function createFakeHandset({ controls }: DevWorld): Handset {
  return {
    ...phoneHandset,
    lockOrientation: () => undefined,
    haptic: () => undefined,
    openSystemSettings: () =>
      controls.setState({ locationPermission: 'granted', storageWritable: true }),
    onForegroundChange: (listener) =>
      controls.subscribe((now, before) => {
        const changed =
          now.locationPermission !== before.locationPermission ||
          now.storageWritable !== before.storageWritable;
        if (changed) listener(true);
      }),
  };
}

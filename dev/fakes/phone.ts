import { SECOND_MS } from '@/constants/units';
import type { Cancel, Connection, Handset, LocationSource, NetworkStatus } from '@/models/ports';
import type { Fix } from '@/models/position';
import { phoneHandset } from '@/native/handset';
import type { DevWorld } from '../world';

export function createFakeLocation({ controls, clock, aircraft }: DevWorld): LocationSource {
  let watchers: { onFix(fix: Fix): void }[] = [];
  // As on a phone, each fix goes to one watcher.
  const report = (): void => void (controls.getState().gpsSignal && watchers[0]?.onFix(aircraft()));
  clock.every(SECOND_MS, report);
  controls.subscribe(report);

  async function watch(onFix: (fix: Fix) => void): Promise<Cancel> {
    const watcher = { onFix };
    watchers = [...watchers, watcher];
    if (watchers.length === 1) report();
    return () => void (watchers = watchers.filter((other) => other !== watcher));
  }

  return {
    getPermission: async () => controls.getState().locationPermission,
    async requestPermission() {
      const { locationPermission, locationAnswer } = controls.getState();
      if (locationPermission === 'undetermined')
        controls.setState({ locationPermission: locationAnswer });
      return controls.getState().locationPermission;
    },
    watch,
    // A browser tab runs on out of sight, so one watch is as good as the other.
    watchInFlight: watch,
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

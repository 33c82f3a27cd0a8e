import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { FIX_LIFETIME_MS } from '@/constants/thresholds';
import type { LocationSource, PermissionState } from '@/models/ports';
import type { Fix } from '@/models/position';
import type { PhoneClock } from './clock';
import { toFix } from './locationReading';

const FLIGHT_TASK = 'flight';

const EACH_SECOND: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise insist on network location, which is off in airplane mode.
  mayShowUserSettingsDialog: false,
};

const IN_FLIGHT: Location.LocationTaskOptions = {
  ...EACH_SECOND,
  activityType: Location.ActivityType.Airborne,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Following your flight',
    notificationBody: 'Isogon stops by itself after you park.',
    killServiceOnDestroy: true,
  },
};

// An approximate location is miles out, which on a chart is worse than none.
function toPermission({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): PermissionState {
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return status === 'granted' && isApproximate ? 'denied' : status;
}

async function requireLocationOn(): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off');
}

async function stopFlightTask(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(FLIGHT_TASK))
    await Location.stopLocationUpdatesAsync(FLIGHT_TASK);
}

/** Call it as the app loads: the system may start the app for the task alone. */
export function createPhoneLocation(clock: PhoneClock): LocationSource {
  let onFlightFix: ((fix: Fix) => void) | null = null;
  let newestAt = -Infinity;
  // How far the phone's clock is ahead of the time on a fresh reading.
  let clockLeadMs = 0;
  // The task outlives an app that is killed in flight.
  let taskStopped = stopFlightTask().catch(console.warn);

  const isFresh = ({ timestamp }: Location.LocationObject): boolean =>
    clock.now() - clockLeadMs - timestamp <= FIX_LIFETIME_MS;

  /** In sight, the watch and the task both bring each reading, and the task's copy may be late. */
  function toNewFix(reading: Location.LocationObject): Fix | null {
    const behindMs = newestAt - reading.timestamp;
    if (!isFresh(reading) || (behindMs >= 0 && behindMs <= FIX_LIFETIME_MS)) return null;
    newestAt = reading.timestamp;
    return toFix(reading, Platform.OS === 'android' ? 'android' : 'ios');
  }

  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    FLIGHT_TASK,
    // An error comes with no readings, and does not end the task.
    async ({ data }) => {
      // Android hands readings over in jobs, which it may hold back and then run together.
      const reading = data?.locations?.at(-1);
      const fix = onFlightFix && reading && toNewFix(reading);
      // Unlike its watch, the task on iOS also gives the height above the ellipsoid.
      if (fix) onFlightFix?.({ ...fix, altitudeDatum: 'ellipsoid' });
      clock.catchUp();
    },
  );

  return {
    getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

    async watch(onFix, onEnd) {
      await requireLocationOn();
      let previousAt: number | null = null;
      const subscription = await Location.watchPositionAsync(
        EACH_SECOND,
        (reading) => {
          // Both systems may open with the last place that they remember, and may repeat it.
          const isLive = previousAt !== null && reading.timestamp !== previousAt;
          previousAt = reading.timestamp;
          if (isLive) clockLeadMs = clock.now() - reading.timestamp;
          const fix = toNewFix(reading);
          if (fix) onFix(fix);
        },
        // After an error iOS sends nothing more, even once location is switched back on.
        onEnd,
      );
      return () => subscription.remove();
    },

    async watchInFlight(onFix) {
      await taskStopped;
      await requireLocationOn();
      await Location.startLocationUpdatesAsync(FLIGHT_TASK, IN_FLIGHT);
      onFlightFix = onFix;
      const stopRunning = clock.keepRunning();
      return () => {
        onFlightFix = null;
        stopRunning();
        taskStopped = stopFlightTask().catch(console.warn);
      };
    },
  };
}

import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { FIX_LIFETIME_MS } from '@/constants/thresholds';
import type { LocationSource, PermissionState } from '@/models/ports';
import { toFix } from './locationReading';

// An approximate location is miles out, which on a chart is worse than none.
function toPermission({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): PermissionState {
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return status === 'granted' && isApproximate ? 'denied' : status;
}

export const phoneLocation: LocationSource = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  async watch(onFix, onEnd) {
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off');
    let isFirst = true;
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.BestForNavigation,
        timeInterval: 1000,
        distanceInterval: 0,
        // Android would otherwise insist on network location, which is off in airplane mode.
        mayShowUserSettingsDialog: false,
      },
      (reading) => {
        // Both systems may open with the last place that they remember.
        const isRemembered = isFirst && Date.now() - reading.timestamp > FIX_LIFETIME_MS;
        isFirst = false;
        const fix = toFix(reading, Platform.OS === 'android' ? 'android' : 'ios');
        if (fix && !isRemembered) onFix(fix);
      },
      // After an error iOS sends nothing more, even once location is switched back on.
      onEnd,
    );
    return () => subscription.remove();
  },
};

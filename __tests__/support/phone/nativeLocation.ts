import { AppState, Platform } from 'react-native';

// The native halves of expo-location and expo-task-manager, written from their Swift, Objective-C
// and Kotlin. They show that the app handles each answer, not that a phone gives it.

/** One of NGA's EGM96 test points, where the geoid is 31.628 m below the ellipsoid. */
export const FIELD = { latitude: 38.628155, longitude: -90.220845 };
const GEOID_M = -31.628;

const isAndroid = () => Platform.OS === 'android';
const isInSight = () => AppState.currentState !== 'background';
const nativeModule = (name: string, functions: object) =>
  Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: name }, functions);

export const gps = {
  permission: { status: 'undetermined' },
  answer: { status: 'granted' },
  isOn: true,
  watches: new Set<number>(),
  /** Options by task name. They outlive the app. */
  tasks: new Map(),

  /** The receiver has a fix. `altitude` is in metres above sea level. */
  report(changes = {}, timestamp = Date.now()) {
    const still = { altitude: 150, altitudeAccuracy: 5, accuracy: 5, speed: 0, heading: 90 };
    const msl = { ...FIELD, ...still, ...changes };
    const ellipsoid = { ...msl, altitude: msl.altitude + GEOID_M };
    for (const watchId of isInSight() ? gps.watches : []) {
      const location = { coords: isAndroid() ? ellipsoid : msl, timestamp };
      ExpoLocation.emit('Expo.locationChanged', { watchId, location });
    }
    gps.runTasks({ data: { locations: [{ coords: ellipsoid, timestamp }] }, error: null });
  },
  runTasks(body: object) {
    for (const taskName of gps.tasks.keys())
      ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, { ...body, executionInfo: { taskName } });
  },
  /** What iOS does after a long stop, to everything that has not forbidden it. */
  pause() {
    gps.watches.clear();
    for (const [name, options] of gps.tasks)
      if (options.pausesUpdatesAutomatically !== false) gps.tasks.delete(name);
  },
  switchOff() {
    gps.isOn = false;
    for (const watchId of gps.watches)
      ExpoLocation.emit('Expo.locationError', { watchId, reason: 'Cannot obtain location' });
    gps.watches.clear();
    gps.runTasks({ data: null, error: { code: 1, message: 'Denied' } });
  },
};

function requirePermission() {
  if (gps.permission.status !== 'granted') throw new Error('Location permission is required');
}

export const ExpoLocation = nativeModule('ExpoLocation', {
  getForegroundPermissionsAsync: async () => gps.permission,
  requestForegroundPermissionsAsync: async () =>
    gps.permission.status === 'undetermined' ? (gps.permission = gps.answer) : gps.permission,
  hasServicesEnabledAsync: async () => gps.isOn,
  watchPositionImplAsync: async (id) => (requirePermission(), gps.watches.add(id)),
  removeWatchAsync: async (id) => gps.watches.delete(id),
  async startLocationUpdatesAsync(name, options) {
    requirePermission();
    if (isAndroid() && !options.foregroundService) throw new Error('Needs background location');
    if (isAndroid() && !isInSight()) throw new Error('No service may start in the background');
    gps.tasks.set(name, options);
  },
  async stopLocationUpdatesAsync(name) {
    if (!gps.tasks.delete(name)) throw new Error(`Task ${name} not found`);
  },
});

export const ExpoTaskManager = nativeModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async (name) => gps.tasks.has(name),
  notifyTaskFinishedAsync: async () => {},
});

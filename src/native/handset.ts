import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as ScreenOrientation from 'expo-screen-orientation';
import { AppState, Linking } from 'react-native';
import type { Handset, HapticKind } from '@/models/ports';
import type { OrientationLock } from '@/models/settings';

const LOCKS: Record<OrientationLock, ScreenOrientation.OrientationLock> = {
  free: ScreenOrientation.OrientationLock.DEFAULT,
  portrait: ScreenOrientation.OrientationLock.PORTRAIT_UP,
  landscape: ScreenOrientation.OrientationLock.LANDSCAPE,
};

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

// A device may refuse any of these requests, as a tablet in split view does the rotation lock.
const attempt = (request: Promise<unknown>): void => void request.catch(console.warn);

let wakeLocks = 0;
const unreleased: string[] = [];

/** Android refuses a release once its window is gone, and keeps no new window awake under a held tag. */
const release = (tag: string): void =>
  void deactivateKeepAwake(tag).catch(() => unreleased.push(tag));

export const phoneHandset: Handset = {
  appVersion: Constants.expoConfig?.version ?? '0.0.0',
  keepAwake() {
    unreleased.splice(0).forEach(release);
    // A tag each, so that one holder cannot let the screen sleep on another.
    const tag = `isogon-${++wakeLocks}`;
    attempt(activateKeepAwakeAsync(tag));
    return () => release(tag);
  },
  lockOrientation: (lock) => attempt(ScreenOrientation.lockAsync(LOCKS[lock])),
  haptic: (kind) => attempt(HAPTICS[kind]()),
  openSystemSettings: () => attempt(Linking.openSettings()),
  onForegroundChange(listener) {
    // iOS is only "inactive" under Control Center, and goes on giving fixes.
    let inForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (inForeground !== (state !== 'background')) listener((inForeground = !inForeground));
    });
    return () => subscription.remove();
  },
};

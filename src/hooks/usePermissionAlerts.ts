import { useStore } from 'zustand';
import { useServices } from './useServices';
import type { MapAlert } from '@/models/mapAlert';

export function usePermissionAlerts(): MapAlert[] {
  const { internalGps, ownship, packages, handset, keyValues } = useServices();
  const permission = useStore(internalGps.store, (state) => state.permission);
  const writable = useStore(packages.storage, (state) => state.writable);
  const savesFail = useStore(keyValues.saving, (state) => state.failing);
  const hasOtherFix = useStore(ownship.store, ({ fix }) => fix !== null);
  const settings = { label: 'Settings', onPress: handset.openSystemSettings };
  const alerts: MapAlert[] = [];

  if (permission === 'denied' || permission === 'undetermined') {
    // After "Allow once" the system asks again, and its settings have nothing to switch on.
    const ask = { label: 'Allow', onPress: () => void internalGps.requestPermission() };
    alerts.push({
      kind: 'permission',
      id: 'locationPermission',
      tone: 'caution',
      message: hasOtherFix
        ? 'No backup GPS: allow precise location'
        : 'No ownship position: allow precise location',
      action: permission === 'denied' ? settings : ask,
      dismissible: true,
    });
  }
  if (writable === false) {
    alerts.push({
      kind: 'storage',
      id: 'storagePermission',
      tone: 'caution',
      message: 'No downloads: storage is full or denied',
      action: settings,
      dismissible: true,
    });
  }
  if (savesFail) {
    alerts.push({
      kind: 'storage',
      id: 'unsavedChanges',
      tone: 'caution',
      message: 'Storage is full: changes will be lost if the app closes',
      dismissible: true,
    });
  }
  return alerts;
}

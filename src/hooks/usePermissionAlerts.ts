import { useStore } from 'zustand';
import { useLocationRemedy } from './useLocationRemedy';
import { useServices } from './useServices';
import type { MapAlert } from '@/models/mapAlert';

export function usePermissionAlerts(): MapAlert[] {
  const { ownship, packages, handset, keyValues } = useServices();
  const remedy = useLocationRemedy();
  const writable = useStore(packages.storage, (state) => state.writable);
  const savesFail = useStore(keyValues.saving, (state) => state.failing);
  const hasOtherFix = useStore(ownship.store, ({ fix }) => fix !== null);
  const settings = { label: 'Settings', onPress: handset.openSystemSettings };
  const alerts: MapAlert[] = [];

  if (remedy && hasOtherFix) {
    alerts.push({
      kind: 'permission',
      id: 'backupPermission',
      tone: 'caution',
      message: 'No backup GPS: allow precise location',
      action: remedy,
      dismissible: true,
    });
  } else if (remedy) {
    alerts.push({
      kind: 'noPosition',
      id: 'locationPermission',
      tone: 'caution',
      message: 'No ownship position: allow precise location',
      action: remedy,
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

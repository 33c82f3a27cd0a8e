import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { MapAlert } from '@/models/mapAlert';

export function usePermissionAlerts(): MapAlert[] {
  const { internalGps, ownship, packages, handset } = useServices();
  const permission = useStore(internalGps.store, (state) => state.permission);
  const writable = useStore(packages.storage, (state) => state.writable);
  const hasOtherFix = useStore(ownship.store, ({ fix }) => fix !== null);
  const settings = { label: 'Open settings', onPress: handset.openSystemSettings };
  const alerts: MapAlert[] = [];

  if (permission === 'denied' || permission === 'undetermined') {
    // After "Allow once" the system asks again, and its settings have nothing to switch on.
    const ask = { label: 'Allow', onPress: () => void internalGps.requestPermission() };
    alerts.push({
      kind: 'permission',
      id: 'locationPermission',
      tone: 'caution',
      message: hasOtherFix
        ? 'Precise location is not allowed: the phone’s GPS is no backup'
        : 'Precise location is not allowed: no ownship position',
      action: permission === 'denied' ? settings : ask,
      dismissible: true,
    });
  }
  if (writable === false) {
    alerts.push({
      kind: 'storage',
      id: 'storagePermission',
      tone: 'caution',
      message: 'Storage is full or not allowed: no downloads',
      action: settings,
      dismissible: true,
    });
  }
  return alerts;
}

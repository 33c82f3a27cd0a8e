import { useStore } from 'zustand';
import { useServices } from './useServices';

/** The button that gets location allowed again. Null while it is allowed. */
export function useLocationRemedy(): { label: string; onPress: () => void } | null {
  const { internalGps, handset } = useServices();
  const permission = useStore(internalGps.store, (state) => state.permission);
  if (permission === 'denied') return { label: 'Settings', onPress: handset.openSystemSettings };
  if (permission !== 'undetermined') return null;
  // After "Allow once" the system asks again, and its settings have nothing to switch on.
  return { label: 'Allow', onPress: () => void internalGps.requestPermission() };
}

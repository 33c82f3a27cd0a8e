import { useStore } from 'zustand';
import { locationRemedy, type Remedy } from '@/services/ownship/locationRemedy';
import { useServices } from './useServices';

export function useLocationRemedy(): Remedy | null {
  const services = useServices();
  useStore(services.internalGps.store, (state) => state.permission);
  return locationRemedy(services);
}

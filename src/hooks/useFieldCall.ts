import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { AirportDetails } from '@/models/airports';
import { fieldCall, type Call } from '@/services/airports/calling';
import { useServices } from './useServices';

/** Whom to call from where the airplane is. A fix causes a render only when the answer changes. */
export function useFieldCall(airport: AirportDetails | null): Call | null {
  const { ownship, clock } = useServices();
  return useStore(
    ownship.store,
    useShallow(({ position }) => airport && fieldCall(airport, position, clock.now())),
  );
}

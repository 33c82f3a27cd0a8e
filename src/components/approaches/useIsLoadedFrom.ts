import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { LibraryPlate } from '@/services/plateLibrary/plateLibrary';

/** Whether the route's approach is this plate's, and of this plate's cycle. */
export function useIsLoadedFrom({ id, edition }: LibraryPlate): boolean {
  return useStore(
    useServices().route.store,
    ({ route }) => route?.approach?.plateId === id && route.approach.cycle === edition.cycle,
  );
}

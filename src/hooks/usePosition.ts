import { useStore } from 'zustand';
import type { Position } from '@/models/position';
import { useServices } from './useServices';

/** What to measure from: the placed position or a live fix. Null when there is neither. */
export function usePosition(): Position | null {
  return useStore(useServices().ownship.store, (state) => state.position);
}

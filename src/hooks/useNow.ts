import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Wall time, rounded down to a multiple of the step, so the caller renders once in each. */
export function useNow(stepMs: number): number {
  return useStore(useServices().time, ({ now }) => now - (now % stepMs));
}

import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Wall time. The caller renders again each time that it passes a multiple of the step. */
export function useNow(stepMs: number): number {
  const { time } = useServices();
  useStore(time, ({ now }) => Math.floor(now / stepMs));
  return time.getState().now;
}

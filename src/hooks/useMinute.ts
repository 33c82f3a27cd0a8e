import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/units';
import { useServices } from './useServices';

/** Wall time to the minute, which is as exact as a cycle's start or end. */
export function useMinute(): number {
  return useStore(useServices().time, ({ now }) => now - (now % MINUTE_MS));
}

import { useStore } from 'zustand';
import { useServices } from './useServices';

export const useIsAirborne = (): boolean =>
  useStore(useServices().motion.store, ({ phase }) => phase === 'airborne');

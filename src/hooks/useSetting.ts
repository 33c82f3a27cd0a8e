import { useStore } from 'zustand';
import type { Settings } from '@/models/settings';
import { useServices } from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useServices().settings.store, (settings) => settings[name]);
}

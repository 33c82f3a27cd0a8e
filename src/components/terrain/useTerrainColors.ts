import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';

/** Whether ground near the airplane's altitude is colored: by choice, or while it raises an alert. */
export function useTerrainColors(): boolean {
  const isAlerting = useStore(useServices().alerts.store, ({ alerts }) =>
    alerts.some(({ kind }) => kind === 'terrain'),
  );
  return useSetting('showTerrainWarning') || isAlerting;
}

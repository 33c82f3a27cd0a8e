import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { Chip } from '../common/Chip';

/** Puts away a flight that was shown on the map. */
export function TrackChip(): ReactNode {
  const { flights } = useServices();
  const { shown } = useStore(flights.onMap);
  return (
    shown && (
      <Chip
        overChart
        tone="accent"
        icon="close"
        label="Hide track"
        onPress={() => flights.showOnMap(null)}
      />
    )
  );
}

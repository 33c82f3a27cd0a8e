import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { Chip } from '../common/Chip';

export function PlacedChip(): ReactNode {
  const { ownship } = useServices();
  const isPlaced = useStore(ownship.store, ({ position }) => position?.source === 'manual');
  if (!isPlaced) return null;
  return (
    <Chip
      overChart
      tone="caution"
      icon="locate"
      label="Placed position · Back to GPS"
      onPress={ownship.returnToGps}
    />
  );
}

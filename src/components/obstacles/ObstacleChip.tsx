import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { Chip } from '../common/Chip';

/** Without it, a database that lacks obstacles would look like a sky that has none. */
export function ObstacleChip(): ReactNode {
  const { obstacles, settings } = useServices();
  const { openPage } = useNavigator();
  const isUnknown = useStore(obstacles.store, ({ status }) => status === 'unavailable');
  const isWanted = useStore(settings.store, (now) => now.showObstacles || now.obstacleCaution);
  if (!isUnknown || !isWanted) return null;
  return (
    <Chip
      overChart
      tone="caution"
      label="Obstacles unknown"
      onPress={() => openPage('Downloads')}
    />
  );
}

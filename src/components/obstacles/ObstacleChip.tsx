import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FLYING_KT } from '@/constants/terrain';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { Chip } from '../common/Chip';

/** Without it, missing obstacle data would look like a sky that has none. */
export function ObstacleChip(): ReactNode {
  const { obstacles, ownship, settings } = useServices();
  const { openPage } = useNavigator();
  const status = useStore(obstacles.store, (state) => state.status);
  const isFlying = useStore(ownship.store, ({ fix }) => (fix?.groundSpeedKt ?? 0) >= FLYING_KT);
  const isUnknown = status === 'unavailable' || (status === 'noDatabase' && isFlying);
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

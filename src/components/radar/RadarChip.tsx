import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { Chip } from '../common/Chip';
import { useRadarStanding } from './useRadarStanding';

/** The age of the radar on the screen, or why there is none. */
export function RadarChip(): ReactNode {
  const { map, radar } = useServices();
  const isLooping = useStore(radar.store, (state) => state.isLooping);
  const standing = useRadarStanding();
  return (
    standing && (
      <Chip
        overChart
        icon={isLooping ? 'play' : 'rainy'}
        tone={standing.isCurrent ? undefined : 'caution'}
        label={`Radar ${standing.words}`}
        onPress={() => map.openCard({ kind: 'radar', id: 'radar' })}
      />
    )
  );
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import { formatWhole } from '@/utils/format';
import { Text } from '../common/Text';

// Neither GPS nor the survey is more exact. Rounding down never overstates the clearance.
const STEP_FT = 10;

export function HeightAboveGround(): ReactNode {
  const { terrain, ownship } = useServices();
  const hasTerrain = usePackagesInUse('terrain').length > 0;
  const isPlaced = useStore(ownship.store, ({ position }) => position?.source === 'manual');
  const feet = useStore(terrain.store, ({ aboveGroundFt }) =>
    aboveGroundFt === null
      ? null
      : Math.max(0, Math.floor(Math.round(aboveGroundFt) / STEP_FT) * STEP_FT),
  );
  if (!hasTerrain) return null;
  return (
    <Text variant="label" weight="bold" color="stripText" numeric numberOfLines={1}>
      {`${formatWhole(isPlaced ? null : feet)} AGL`}
    </Text>
  );
}

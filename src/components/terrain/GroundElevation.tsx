import type { ReactNode } from 'react';
import { useGroundFt } from '@/hooks/useGroundFt';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import type { LatLon } from '@/models/geo';
import { DASH, formatFeet } from '@/utils/format';
import { TerrainFact, whyUnknown } from './TerrainFact';

export function GroundElevation({ place }: { place: LatLon }): ReactNode {
  const installed = usePackagesInUse('terrain');
  const ground = useGroundFt(place);
  const feet = ground.status === 'ready' ? ground.value : null;
  return (
    <TerrainFact
      name="Ground elevation"
      value={feet === null ? null : `${formatFeet(feet)} MSL`}
      otherwise={ground.status === 'loading' ? DASH : whyUnknown(ground.status, installed)}
    />
  );
}

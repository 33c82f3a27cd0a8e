import { useCallback, type ReactNode } from 'react';
import { useLoaded } from '@/hooks/useLoaded';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import type { LatLon } from '@/models/geo';
import { DASH, formatFeet } from '@/utils/format';
import { TerrainFact, whyUnknown } from './TerrainFact';

export function GroundElevation({ place: { lat, lon } }: { place: LatLon }): ReactNode {
  const { terrain } = useServices();
  const installed = usePackagesInUse('terrain');
  const ground = useLoaded(
    useCallback(
      async () => (installed.length > 0 ? terrain.elevationFt({ lat, lon }) : null),
      [terrain, installed, lat, lon],
    ),
  );
  const feet = ground.status === 'ready' ? ground.value : null;
  return (
    <TerrainFact
      name="Ground elevation"
      value={feet === null ? null : `${formatFeet(feet)} MSL`}
      otherwise={ground.status === 'loading' ? DASH : whyUnknown(ground.status, installed)}
    />
  );
}

import { useCallback } from 'react';
import type { LatLon } from '@/models/geo';
import { useLoaded, type Loaded } from './useLoaded';
import { usePackagesInUse } from './usePackagesInUse';
import { useServices } from './useServices';

/** Null where no terrain is installed. */
export function useGroundFt({ lat, lon }: LatLon): Loaded<number | null> {
  const { terrain } = useServices();
  const installed = usePackagesInUse('terrain');
  return useLoaded(
    useCallback(
      async () => (installed.length > 0 ? terrain.elevationFt({ lat, lon }) : null),
      [terrain, installed, lat, lon],
    ),
  );
}

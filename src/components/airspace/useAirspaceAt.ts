import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { OutlinedVolume } from '@/models/airspace';
import type { LatLon } from '@/models/geo';

interface AirspaceHere {
  /** Null when unknown. */
  volumes: OutlinedVolume[] | null;
  isAbroad: boolean;
}

/** Null until it has been read. */
export function useAirspaceAt({ lat, lon }: LatLon): AirspaceHere | null {
  const { airspace } = useServices();
  const loaded = useLoaded(
    useCallback(
      async () => ({
        volumes: await airspace.at({ lat, lon }),
        isAbroad: await airspace.isAbroad({ lat, lon }),
      }),
      [airspace, lat, lon],
    ),
    useStore(airspace.store, ({ revision }) => revision),
  );
  return loaded.status === 'ready' ? loaded.value : null;
}

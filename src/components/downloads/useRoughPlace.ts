import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import type { LatLon } from '@/models/geo';
import { distanceNm } from '@/utils/geodesy';

const STEP_NM = 1;

/**
 * The last position to within a mile, so that a page of packages is not worked out for every fix,
 * and does not empty between the sparse fixes of a hotel room.
 */
export function useRoughPlace(): LatLon | null {
  const [held] = useState<{ place: LatLon | null }>({ place: null });
  return useStore(useServices().ownship.store, (ownship) => {
    const position = ownship.position ?? ownship.lastKnown?.position ?? null;
    const hasMoved = !position || !held.place || distanceNm(held.place, position) > STEP_NM;
    return hasMoved ? (held.place = position) : held.place;
  });
}

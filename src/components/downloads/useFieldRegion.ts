import { useCallback } from 'react';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { LatLon } from '@/models/geo';
import { distanceNm } from '@/utils/geodesy';
import { plateRegion } from '@/utils/plateRegion';

const AT_FIELD_NM = 2;

/** The plate region of the airport at a place. Null with no airport there, or no database. */
export function useFieldRegion(place: LatLon | null): string | null {
  const { airports } = useServices();
  const region = useLoaded(
    useCallback(async () => {
      if (!place) return null;
      const [field] = await airports.nearest(place, 1);
      return field && distanceNm(place, field) <= AT_FIELD_NM ? plateRegion(field) : null;
    }, [airports, place]),
    useDatabaseEdition(),
  );
  return region.status === 'ready' ? region.value : null;
}

import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { AirportDetails } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { InstalledPackage } from '@/models/packages';
import { destinationAirport } from '@/services/route/wayAhead';
import { useLoaded, type Loaded } from './useLoaded';
import { useServices } from './useServices';

/** Null when no database is installed. */
export function useDatabaseEdition(): InstalledPackage | null {
  return useStore(useServices().database.store, (state) => state.edition);
}

/** By FAA or ICAO id. The value is null with no such field, no id or no database. */
export function useAirport(id: string | null): Loaded<AirportDetails | null> {
  const { airports } = useServices();
  const edition = useDatabaseEdition();
  return useLoaded(
    useCallback(async () => (edition && id ? airports.details(id) : null), [airports, edition, id]),
  );
}

/** The first position known since the caller was mounted. Later fixes cause no render. */
export function useFirstPosition(): LatLon | null {
  const [first, setFirst] = useState<LatLon | null>(null);
  const position = useStore(useServices().ownship.store, (state) => first ?? state.position);
  if (position && !first) setFirst(position);
  return position;
}

/**
 * The airport named, else the destination, else the nearest public one. The choice is made once, so
 * a page does not change its subject while it is read. The value is null where there is none.
 */
export function useAirportOrDefault(id: string | null = null): Loaded<AirportDetails | null> {
  const { airports, wayAhead } = useServices();
  const edition = useDatabaseEdition();
  const [destination] = useState(() => destinationAirport(wayAhead.getState()));
  const named = id ?? destination;
  const position = useFirstPosition();
  const near = named ? null : position;

  return useLoaded(
    useCallback(async () => {
      if (!edition) return null;
      const [nearest] = near ? await airports.nearest(near, 1, { publicUse: true }) : [];
      const ident = named ?? nearest?.ident;
      return ident ? airports.details(ident) : null;
    }, [airports, edition, named, near]),
  );
}

import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useDatabaseEdition, useFirstPosition } from '@/hooks/useAirport';
import { type Loaded, useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import { useCoarsePosition, useWanted } from '@/hooks/useWeather';
import type { ActivePoint } from '@/models/activePoint';
import type { Airport } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import { pathAhead } from '@/services/route/wayAhead';
import { cellsAlong, WEATHER_GRID } from '@/services/weather/coarseAreas';
import { mercator } from '@/utils/mercator';

export interface NearbyAirports {
  /** The destination, or the station nearest to it if it is no airport. */
  atActive: Airport | null;
  nearest: Airport[];
}

/** Where the Weather page is about. */
export interface Focus {
  /** The airplane, or the middle of the map when no position is known. */
  here: LatLon;
  hereName: 'you' | 'your last position' | 'the map’s center';
  active: ActivePoint | null;
  /** The way ahead, or only here. */
  route: LatLon[];
  airports: Loaded<NearbyAirports>;
}

const NEAREST_COUNT = 8;

export function useFocus(): Focus {
  const { airports: directory, map, ownship, wayAhead } = useServices();
  const [mapCentre] = useState(() => mercator.toGround(map.view.getState().camera));
  const position = useCoarsePosition(0.5);
  const isLive = useStore(ownship.store, (state) => state.position !== null);
  const [openedAt] = useState(position ?? mapCentre);
  // The list is chosen once, so that it does not reorder while it is read.
  const anchor = useFirstPosition() ?? openedAt;
  const way = useStore(wayAhead);
  const active = way.destination;
  const edition = useDatabaseEdition();

  const airports = useLoaded(
    useCallback(async () => {
      if (!edition) return { atActive: null, nearest: [] };
      const stationsNear = (place: LatLon, count: number): Promise<Airport[]> =>
        directory.nearest(place, count, { withWeather: true });
      const field =
        active?.waypoint?.kind === 'airport'
          ? await directory.details(active.waypoint.ident)
          : null;
      const atActive = field ?? (active && (await stationsNear(active, 1))[0]) ?? null;
      const nearest = await stationsNear(anchor, NEAREST_COUNT);
      return { atActive, nearest: nearest.filter(({ ident }) => ident !== atActive?.ident) };
    }, [directory, edition, anchor, active]),
  );
  const here = position ?? mapCentre;
  const route = pathAhead(way, here);
  useWanted('stations', cellsAlong(WEATHER_GRID, route));

  return {
    here,
    route,
    hereName: isLive ? 'you' : position ? 'your last position' : 'the map’s center',
    active,
    airports,
  };
}

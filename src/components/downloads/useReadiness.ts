import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { KIND_NAMES } from '@/constants/packageKinds';
import { MINUTE_MS } from '@/constants/units';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { LatLon } from '@/models/geo';
import type { PackageEntry } from '@/services/packages/overview';
import {
  checkReadiness,
  enRouteLayer,
  NO_POSITION,
  type Verdict,
} from '@/services/packages/readiness';
import type { TfrCheck } from '@/services/weather/weatherService';
import { formatAge } from '@/utils/age';
import { formatCount } from '@/utils/format';
import { plateRegion } from '@/utils/plateRegion';
import { useRoughPlace } from './useRoughPlace';

export interface FlightCheck {
  /** "Here to KPAE". */
  subject: string;
  route: LatLon[];
  packages: (Verdict & { title: string })[];
  tfrs: Verdict;
  tfrCount: number;
}

function judgeTfrs(
  { confirmedAt, stale, count }: TfrCheck,
  now: number,
  isToday: boolean,
): Verdict {
  if (confirmedAt === null) return { state: 'lacking', detail: 'TFRs unknown', fix: [] };
  const age = formatAge(confirmedAt, now);
  if (stale) return { state: 'lacking', detail: `Stale: checked ${age}`, fix: [] };
  const found =
    count === 0 ? 'None drawn near the way' : `${formatCount(count, 'TFR')} near the way`;
  const detail = `${found}, checked ${age}`;
  return {
    state: 'ready',
    detail: isToday ? detail : `${detail}. Check again on the day`,
    fix: [],
  };
}

/** The regions of the airports at the ends of a route. Null while no database can say. */
function usePlateRegions(route: LatLon[]): string[] | null {
  const { airports } = useServices();
  const edition = useDatabaseEdition();
  const regions = useLoaded(
    useCallback(async () => {
      if (!edition) return null;
      const ends = await Promise.all(route.map((end) => airports.nearest(end, 1)));
      return ends.flat().flatMap((airport) => plateRegion(airport) ?? []);
    }, [airports, edition, route]),
  );
  return regions.status === 'ready' ? regions.value : null;
}

export function useReadiness(entries: PackageEntry[], daysAhead: number): FlightCheck {
  const { activePoint, weather } = useServices();
  const from = useRoughPlace();
  const to = useStore(activePoint.store, ({ point }) => point);
  const layer = useSetting('layer');
  const now = useNow(MINUTE_MS);
  const route = useMemo(() => (from ? (to ? [from, to] : [from]) : []), [from, to]);
  const plateRegions = usePlateRegions(route);
  const { database, charts, plates, terrain } = useMemo(
    () => checkReadiness(entries, { from, to, plateRegions, layer, now, daysAhead }),
    [entries, from, to, plateRegions, layer, now, daysAhead],
  );
  useStore(weather.tfrStore);
  const tfrs = from && weather.tfrsAlong(route);

  return {
    subject: to ? `Here to ${to.label ?? 'the active point'}` : 'Here, with no active point',
    route,
    packages: [
      { title: 'Database', ...database },
      { title: `${KIND_NAMES[enRouteLayer(layer)]} charts`, ...charts },
      { title: 'Plates and diagrams', ...plates },
      { title: 'Terrain', ...terrain },
    ],
    tfrs: tfrs ? judgeTfrs(tfrs, now, daysAhead === 0) : NO_POSITION,
    tfrCount: tfrs?.count ?? 0,
  };
}

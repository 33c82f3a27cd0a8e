import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { KIND_NAMES } from '@/constants/packageKinds';
import { MINUTE_MS } from '@/constants/units';
import { useLoaded } from '@/hooks/useLoaded';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { LatLon } from '@/models/geo';
import type { PositionSource } from '@/models/position';
import { pointName } from '@/services/activePoint/pointName';
import { editionsAt } from '@/services/packages/editions';
import type { PackageEntry } from '@/services/packages/overview';
import { judgeTfrs } from '@/services/readiness/judgeTfrs';
import { checkReadiness, enRouteLayer } from '@/services/readiness/readiness';
import { surveyPath, type Survey } from '@/services/readiness/surveyPath';
import { hoursOf, startingPosition, type Trip, type Verdict } from '@/services/readiness/trip';
import { airportsAhead } from '@/services/route/airportsAhead';
import { pathAhead } from '@/services/route/wayAhead';
import { useRoughPlace } from './useRoughPlace';

const START_NAMES: Partial<Record<PositionSource, string>> = {
  manual: 'Placed position',
  simulator: 'Simulator position',
};

export interface FlightCheck {
  /** "Here to KPAE". */
  subject: string;
  path: LatLon[];
  packages: (Verdict & { title: string })[];
  tfrs: Verdict;
  tfrCount: number;
}

function useSurvey(trip: Trip): Survey | null {
  const services = useServices();
  const editions = useStore(services.packages.installed, (state) => state.editions);
  const way = useStore(services.wayAhead);
  const { path } = trip;
  const [, endOfDay] = hoursOf(trip);
  const survey = useLoaded(
    useCallback(
      async () =>
        path.length > 0
          ? surveyPath(services, path, editionsAt(editions, endOfDay), airportsAhead(way))
          : null,
      [services, path, editions, endOfDay, way],
    ),
  );
  return survey.status === 'ready' ? survey.value : null;
}

export function useReadiness(entries: PackageEntry[], daysAhead: number): FlightCheck {
  const { ownship, wayAhead, weather } = useServices();
  const now = useNow(MINUTE_MS);
  const layer = useSetting('layer');
  const source = useStore(ownship.store, (state) => startingPosition(state, now)?.source);
  const place = useRoughPlace();
  const from = source ? place : null;
  const way = useStore(wayAhead);
  const to = way.destination;
  const first = way.start ?? from;
  const path = useMemo(() => (first ? pathAhead(way, first) : []), [way, first]);
  const trip = useMemo(() => ({ path, layer, now, daysAhead }), [path, layer, now, daysAhead]);
  const survey = useSurvey(trip);
  const { database, charts, plates, terrain } = useMemo(
    () => checkReadiness(entries, trip, survey),
    [entries, trip, survey],
  );
  const { tfrs } = useStore(weather.tfrStore);
  const tfrCheck = weather.tfrsAlong(path);
  const start = way.start ? pointName(way.start) : ((source && START_NAMES[source]) ?? 'Here');

  return {
    subject: to
      ? `${start} to ${to.label ?? 'the active point'}`
      : `${start}, with no active point`,
    path,
    packages: [
      { title: 'Database', ...database },
      { title: `${KIND_NAMES[enRouteLayer(layer)]} charts`, ...charts },
      { title: 'Plates and diagrams', ...plates },
      { title: 'Terrain', ...terrain },
    ],
    tfrs: judgeTfrs(tfrCheck, tfrs, trip),
    tfrCount: tfrCheck.count,
  };
}

import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/constants/units';
import type { Airport } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { WeatherReport } from '@/models/weather';
import { type NotamList, UNKNOWN_LIST } from '@/services/weather/notamCache';
import { notamLocation } from '@/services/weather/prefetch';
import { stationReport } from '@/services/weather/selectors';
import type { WeatherService } from '@/services/weather/weatherService';
import { distanceNm } from '@/utils/geodesy';
import { hasEnded } from '@/utils/weather/schedule';
import { useNow } from './useNow';
import { useServices } from './useServices';

export type FetcherName = keyof WeatherService['fetchers'];

/** Often enough for ages in minutes, and in step with TFR hours, which turn on the minute. */
export function useWeatherNow(): number {
  return useNow(30 * SECOND_MS);
}

/** Keeps these fetched for as long as the caller is mounted. */
export function useWanted(name: FetcherName, keys: (string | null)[]): void {
  const fetcher = useServices().weather.fetchers[name];
  const joined = keys.filter(Boolean).join('\n');
  useEffect(() => (joined ? fetcher.want(joined.split('\n')) : undefined), [fetcher, joined]);
}

export function useIsFetching(name: FetcherName, key: string | null): boolean {
  const { status } = useServices().weather.fetchers[name];
  return useStore(status, ({ pending }) => key !== null && pending.has(key));
}

export function useStationReport(
  stationId: string | null,
  kind: 'metar' | 'taf',
): WeatherReport | undefined {
  useWanted('stations', [stationId]);
  return useStore(useServices().weather.reportStore, (reports) =>
    stationReport(reports, stationId, kind),
  );
}

/** Those that have not ended. */
export function useAirportNotams(airport: Airport): NotamList {
  const location = notamLocation(airport);
  const now = useWeatherNow();
  useWanted('notams', [location]);
  const list = useStore(
    useServices().weather.notamStore,
    (lists) => lists.get(location ?? '') ?? UNKNOWN_LIST,
  );
  return { ...list, notams: list.notams.filter((notam) => !hasEnded(notam, now)) };
}

/** The position, or the last one known. It changes only after a move of `stepNm`. */
export function useCoarsePosition(stepNm: number): LatLon | null {
  const [held] = useState<{ place: LatLon | null }>({ place: null });
  return useStore(useServices().ownship.store, ({ position, lastKnown }) => {
    const place = position ?? lastKnown?.position ?? null;
    if (!place || !held.place || distanceNm(held.place, place) >= stepNm) held.place = place;
    return held.place;
  });
}

import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/constants/units';
import type { Airport } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import type { ReportFeed, WeatherReport } from '@/models/weather';
import { type FieldNotams, notamListOf, standingNotams } from '@/services/weather/airportNotams';
import { areaKey, cellAt, WEATHER_GRID } from '@/services/weather/coarseAreas';
import { checkAreas, type SourceCheck } from '@/services/weather/coverage';
import { notamCell } from '@/services/weather/notamFetcher';
import { stationReport } from '@/services/weather/selectors';
import type { WeatherService } from '@/services/weather/weatherService';
import { boundsAround } from '@/utils/bounds';
import { distanceNm } from '@/utils/geodesy';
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
  const joined = [...new Set(keys)].filter(Boolean).join('\n');
  useEffect(() => (joined ? fetcher.want(joined.split('\n')) : undefined), [fetcher, joined]);
}

/** Keeps the reports of every station at these places fetched. */
export function useWeatherAt(places: LatLon[]): void {
  useWanted(
    'stations',
    places.map((place) => areaKey(cellAt(WEATHER_GRID, place))),
  );
}

export function useIsFetching(name: FetcherName): boolean {
  return useStore(useServices().weather.fetchers[name].status, ({ pending }) => pending.size > 0);
}

export function useSourceCheck(feed: ReportFeed, places: LatLon[]): SourceCheck {
  const areas = useStore(useServices().weather.sourceStore, (byFeed) => byFeed[feed]);
  const spots = places.map((place) => boundsAround(place, 0));
  return checkAreas(areas ?? [], spots, useWeatherNow());
}

/** What is held. `useWeatherAt` has it fetched. */
export function useStationReport(
  stationId: string | null,
  kind: 'metar' | 'taf',
): WeatherReport | undefined {
  return useStore(useServices().weather.reportStore, (reports) =>
    stationReport(reports, stationId, kind),
  );
}

export function useAirportNotams(airport: Airport | null): FieldNotams {
  const { fetchers, notamStore } = useServices().weather;
  const now = useWeatherNow();
  useEffect(() => fetchers.notams.keepFor(airport ? [airport] : []), [fetchers, airport]);
  useWanted('notams', [airport && notamCell(airport)]);
  const list = useStore(notamStore, (lists) => notamListOf(lists, airport));
  return useMemo(() => standingNotams(list, now), [list, now]);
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

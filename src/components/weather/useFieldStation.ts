import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWeatherAt, useWeatherNow } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import { BORROW_WITHIN_NM, reportingField } from '@/services/weather/fieldStation';
import { stationReport } from '@/services/weather/selectors';
import { formatAway } from '@/utils/weather/wording';

export interface FieldStation {
  /** Null while neighbours are looked up, and when there is none. */
  stationId: string | null;
  isLoading: boolean;
  /** Says whose weather it is, when it is not the field's own. */
  borrowedFrom: string | null;
}

export function useFieldStation(airport: Airport): FieldStation {
  const { airports, weather } = useServices();
  const unit = useSetting('distanceUnit');
  const now = useWeatherNow();
  const { lat, lon, weatherStationId: own } = airport;
  const lookup = useLoaded(
    useCallback(() => airports.stationsNear({ lat, lon }, BORROW_WITHIN_NM), [airports, lat, lon]),
  );
  const neighbours = lookup.status === 'ready' ? lookup.value : [];
  useWeatherAt([airport, ...neighbours]);
  const reporter = useStore(weather.reportStore, (reports) =>
    reportingField(airport, neighbours, (id) => stationReport(reports, id, 'metar'), now),
  );

  if (!reporter || reporter === airport)
    return { stationId: own, isLoading: !own && lookup.status === 'loading', borrowedFrom: null };
  const borrowedFrom = `${reporter.weatherStationId} ${reporter.name}, ${formatAway(airport, reporter, unit)}`;
  return { stationId: reporter.weatherStationId, isLoading: false, borrowedFrom };
}

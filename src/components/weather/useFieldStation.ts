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
  /** Null while neighbors are looked up, and when there is none. */
  stationId: string | null;
  /** Whose TAF to show: a field keeps its own while it borrows a METAR. */
  tafStationId: string | null;
  isLoading: boolean;
  /** Says whose weather it is, when it is not the field's own. */
  borrowedFrom: string | null;
}

export const ownStation = ({ weatherStationId }: Airport): FieldStation => ({
  stationId: weatherStationId,
  tafStationId: weatherStationId,
  isLoading: false,
  borrowedFrom: null,
});

export function useFieldStation(airport: Airport): FieldStation {
  const { airports, weather } = useServices();
  const unit = useSetting('distanceUnit');
  const now = useWeatherNow();
  const { lat, lon, weatherStationId: own } = airport;
  const lookup = useLoaded(
    useCallback(() => airports.stationsNear({ lat, lon }, BORROW_WITHIN_NM), [airports, lat, lon]),
  );
  const neighbors = lookup.status === 'ready' ? lookup.value : [];
  useWeatherAt([airport, ...neighbors]);
  const reporter = useStore(weather.reportStore, (reports) =>
    reportingField(airport, neighbors, (id) => stationReport(reports, id, 'metar'), now),
  );
  const forecaster = useStore(weather.reportStore, (reports) =>
    reportingField(
      airport,
      reporter ? [reporter] : [],
      (id) => stationReport(reports, id, 'taf'),
      now,
    ),
  );

  if (!reporter || reporter === airport)
    return { ...ownStation(airport), isLoading: !own && lookup.status === 'loading' };
  const borrowedFrom = `${reporter.weatherStationId} ${reporter.name}, ${formatAway(airport, reporter, unit)}`;
  const tafStationId = (forecaster ?? reporter).weatherStationId;
  return { stationId: reporter.weatherStationId, tafStationId, isLoading: false, borrowedFrom };
}

import { useMemo } from 'react';
import type { AirportDetails } from '@/models/airports';
import { closedRunways, type ClosedRunway } from '@/services/runways/closures';
import type { FieldNotams } from '@/services/weather/airportNotams';
import { useAirportNotams, useWeatherNow } from './useWeather';

/** With the NOTAMs that they were read from. Unless those are current, there may be more. */
export function useClosedRunways(
  field: AirportDetails | null,
): FieldNotams & { closed: ClosedRunway[] } {
  const { notams, check } = useAirportNotams(field);
  const now = useWeatherNow();
  const closed = useMemo(
    () => closedRunways(field?.runways ?? [], notams, now),
    [field, notams, now],
  );
  return { closed, notams, check };
}

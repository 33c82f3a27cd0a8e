import { useMemo } from 'react';
import { useStationReport, useWeatherNow } from '@/hooks/useWeather';
import type { AirportDetails } from '@/models/airports';
import type { ClosedRunway } from '@/services/runways/closures';
import { favoredEnds } from '@/services/runways/favoredEnds';
import type { RunwayWind } from '@/utils/weather/runwayWinds';
import { useFieldStation } from '../weather/useFieldStation';

/** `windStation` is the station whose wind it is, when that is not the field's own. */
export function useFavoredEnds(
  field: AirportDetails,
  closed: ClosedRunway[],
): { favored: RunwayWind[]; windStation: string | null } {
  const { stationId, borrowedFrom } = useFieldStation(field);
  const metar = useStationReport(stationId, 'metar');
  const now = useWeatherNow();
  const favored = useMemo(
    () => favoredEnds(field, closed, metar, now),
    [field, closed, metar, now],
  );
  return { favored, windStation: borrowedFrom && stationId };
}

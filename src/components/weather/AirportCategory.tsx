import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useStationReport, useWeatherAt } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import { isReportStale } from '@/utils/weather/age';
import { CategoryBadge } from './reports/CategoryBadge';

export function StationCategory({ stationId }: { stationId: string | null }): ReactNode {
  const metar = useStationReport(stationId, 'metar');
  const stale = useStore(
    useServices().time,
    ({ now }) => metar !== undefined && isReportStale(metar, now),
  );
  return metar ? <CategoryBadge category={metar.flightCategory} stale={stale} /> : null;
}

/** Only the field's own METAR counts, since a badge has no room to name a neighbor. */
export function AirportCategory({ airport }: { airport: Airport }): ReactNode {
  useWeatherAt([airport]);
  return <StationCategory stationId={airport.weatherStationId} />;
}

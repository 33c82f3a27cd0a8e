import type { ReactNode } from 'react';
import { useNavigator } from '@/hooks/useNavigator';
import { useAirportNotams } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import { formatNotamCount } from '@/services/weather/airportNotams';
import { isCurrent } from '@/services/weather/coverage';
import { Chip } from '../common/Chip';

export function NotamCountChip({ airport }: { airport: Airport }): ReactNode {
  const { openPage } = useNavigator();
  const { notams, check } = useAirportNotams(airport);
  return (
    <Chip
      overChart
      icon="document-text"
      tone={isCurrent(check) ? undefined : 'caution'}
      label={formatNotamCount({ notams, check })}
      onPress={() => openPage('AirportInfo', { airportIdent: airport.ident, tab: 'notams' })}
    />
  );
}

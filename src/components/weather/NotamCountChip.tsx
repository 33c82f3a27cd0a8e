import type { ReactNode } from 'react';
import { useNavigator } from '@/hooks/useNavigator';
import { useAirportNotams } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import { isCurrent } from '@/services/weather/coverage';
import { formatCount } from '@/utils/format';
import { Chip } from '../common/Chip';

export function NotamCountChip({ airport }: { airport: Airport }): ReactNode {
  const { openPage } = useNavigator();
  const { notams, check } = useAirportNotams(airport);
  const partial = notams.length > 0 ? `${notams.length}+ NOTAMs` : 'NOTAMs unknown';
  return (
    <Chip
      overChart
      icon="document-text"
      tone={isCurrent(check) ? undefined : 'caution'}
      label={
        check.confirmedAt === null || check.failing
          ? partial
          : `${formatCount(notams.length, 'NOTAM')}${check.stale ? ', stale' : ''}`
      }
      onPress={() => openPage('AirportInfo', { airportIdent: airport.ident, tab: 'notams' })}
    />
  );
}

import type { ReactNode } from 'react';
import { useNavigator } from '@/hooks/useNavigator';
import { useAirportNotams, useWeatherNow } from '@/hooks/useWeather';
import type { Airport } from '@/models/airports';
import { formatCount } from '@/utils/format';
import { isStale } from '@/utils/weather/age';
import { Chip } from '../common/Chip';

export function NotamCountChip({ airport }: { airport: Airport }): ReactNode {
  const { openPage } = useNavigator();
  const { notams, checkedAt } = useAirportNotams(airport);
  const now = useWeatherNow();
  const stale = checkedAt !== null && isStale(checkedAt, now);
  const partial = notams.length > 0 ? `${notams.length}+ NOTAMs` : 'NOTAMs unknown';
  return (
    <Chip
      overChart
      icon="document-text"
      tone={checkedAt === null || stale ? 'caution' : undefined}
      label={
        checkedAt === null
          ? partial
          : `${formatCount(notams.length, 'NOTAM')}${stale ? ', stale' : ''}`
      }
      onPress={() => openPage('AirportInfo', { airportIdent: airport.ident, tab: 'notams' })}
    />
  );
}

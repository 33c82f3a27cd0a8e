import type { ReactNode } from 'react';
import { useWeatherNow } from '@/hooks/useWeather';
import { worstReading } from '@/services/briefing/outlook';
import type { Passing } from '@/services/briefing/strip';
import { describePassing } from '@/services/briefing/words';
import { Text } from '../common/Text';
import { CategoryBadge } from '../weather/reports/CategoryBadge';

export function OutlookBadge({ passing }: { passing: Passing }): ReactNode {
  const worst = worstReading(passing.outlook);
  return <CategoryBadge category={worst?.category ?? null} stale={worst?.stale ?? false} />;
}

export function OutlookWords({ passing }: { passing: Passing }): ReactNode {
  return (
    <Text variant="caption" color="secondary">
      {describePassing(passing, useWeatherNow()).join('\n')}
    </Text>
  );
}

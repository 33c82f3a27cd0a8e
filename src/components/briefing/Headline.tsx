import type { ReactNode } from 'react';
import { useIsFetching } from '@/hooks/useWeather';
import type { Briefing } from '@/services/briefing/composeBriefing';
import { levelOf } from '@/services/briefing/findings/finding';
import { describeAsOf, headlineOf } from '@/services/briefing/headline';
import { RefreshButton } from '../weather/page/RefreshButton';
import { SummaryCard } from '../weather/page/SummaryCard';

/** Never green, since a briefing cannot say that a flight is safe. */
export function Headline({ briefing }: { briefing: Briefing }): ReactNode {
  const { attention, unknowns } = briefing;
  const isFetching = useIsFetching('stations');
  const hasWarning = attention.some((finding) => levelOf(finding) === 'warning');
  return (
    <SummaryCard
      icon="reader"
      tone={hasWarning ? 'danger' : attention.length + unknowns.length > 0 ? 'caution' : 'neutral'}
      title={headlineOf(briefing)}
      detail={isFetching ? 'Getting the latest…' : describeAsOf(briefing)}
      accessory={<RefreshButton />}
    />
  );
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useWeatherNow } from '@/hooks/useWeather';
import { phaseOf } from '@/services/weather/advisories/advisorySelectors';
import { pointsOf } from '@/utils/weather/advisoryShape';
import { formatHeights, formatHours, hazardName } from '@/utils/weather/advisoryWording';
import { ringBounds } from '@/utils/weather/tfrAreas';
import { Badge } from '../../common/Badge';
import { Banner } from '../../common/Banner';
import { CardFrame } from '../../common/CardFrame';
import { Text } from '../../common/Text';
import { AdvisoryAge } from './advisoryParts';

export function AdvisoryCard({ id }: { id: string }): ReactNode {
  const { map, weather } = useServices();
  const { openPage } = useNavigator();
  const now = useWeatherNow();
  const advisory = useStore(weather.advisoryStore, ({ advisories }) =>
    advisories.find((one) => one.id === id),
  );
  if (!advisory?.shape)
    return (
      <Banner
        tone="caution"
        message="This advisory is no longer listed"
        onDismiss={map.closeCard}
      />
    );

  const phase = phaseOf(advisory, now);
  return (
    <CardFrame
      label="Advisory"
      title={hazardName(advisory)}
      badge={phase !== 'now' && <Badge label={phase === 'later' ? 'Later' : 'Ended'} />}
      actions={[
        {
          label: 'Show all of it',
          icon: 'scan',
          onPress: () => map.focusOn({ bounds: ringBounds(pointsOf(advisory)) }),
        },
        {
          label: 'Advisory list',
          icon: 'list',
          onPress: () => openPage('Weather', { tab: 'advisories' }),
        },
      ]}
      more={<Text variant="report">{advisory.text.replace(/\s+/g, ' ')}</Text>}
      onClose={map.closeCard}
    >
      <Text variant="subheading" weight="bold">
        {formatHeights(advisory)}
      </Text>
      <Text variant="detail">{formatHours(advisory, now)}</Text>
      <AdvisoryAge advisory={advisory} />
    </CardFrame>
  );
}

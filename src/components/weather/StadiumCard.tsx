import type { ReactNode } from 'react';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { STADIUM_CEILING_FT_AGL, STADIUM_RADIUS_NM } from '@/services/weather/stadiums';
import { boundsAround } from '@/utils/bounds';
import { formatFeet } from '@/utils/format';
import { Banner } from '../common/Banner';
import { CardFrame } from '../common/CardFrame';
import { Text } from '../common/Text';
import { useStadiums } from './useStadiums';

export function StadiumCard({ id }: { id: string }): ReactNode {
  const { map } = useServices();
  const { openPage } = useNavigator();
  const stadiums = useStadiums();
  const stadium = stadiums?.find((one) => one.id === id);
  if (!stadium)
    return (
      stadiums && (
        <Banner
          tone="caution"
          message="This stadium is no longer listed"
          onDismiss={map.closeCard}
        />
      )
    );

  return (
    <CardFrame
      label="Stadium"
      title="TFR during events"
      actions={[
        {
          label: 'Show all of it',
          icon: 'scan',
          onPress: () => map.focusOn({ bounds: boundsAround(stadium, STADIUM_RADIUS_NM) }),
        },
        { label: 'TFR list', icon: 'list', onPress: () => openPage('Weather', { tab: 'tfrs' }) },
      ]}
      more={
        <Text variant="detail">
          It applies from an hour before a major league baseball, NFL, Division I football or major
          racing event until an hour after. The notice is in the TFR list, under Nationwide.
        </Text>
      }
      onClose={map.closeCard}
    >
      <Text
        variant="subheading"
        weight="bold"
      >{`Surface to ${formatFeet(STADIUM_CEILING_FT_AGL)} AGL`}</Text>
      <Text variant="detail">{`Within ${STADIUM_RADIUS_NM} nm of ${stadium.name}`}</Text>
      <Text variant="caption" weight="semibold" color="caution">
        Event times are unknown. Ask Flight Service or ATC.
      </Text>
    </CardFrame>
  );
}

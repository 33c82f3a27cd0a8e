import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { formatExtent, tfrTitle } from '@/utils/weather/noticeWording';
import { ringBounds, ringsOf } from '@/utils/weather/tfrAreas';
import { Banner } from '../common/Banner';
import { Text } from '../common/Text';
import { CardFrame } from '../common/CardFrame';
import { AgeLine } from './AgeLine';
import { TfrAreas, TfrBadge, TfrText } from './notices/tfrParts';

/** With more areas than this, they show only once the card is dragged up. */
const AREAS_AT_REST = 2;

export function TfrCard({ id }: { id: string }): ReactNode {
  const { map, weather } = useServices();
  const { openPage } = useNavigator();
  const tfr = useStore(weather.tfrStore, ({ tfrs }) => tfrs.find((one) => one.id === id));
  if (!tfr?.shape)
    return (
      <Banner tone="caution" message={`TFR ${id} is no longer listed`} onDismiss={map.closeCard} />
    );

  const areaCount = tfr.shape.features.length;
  const areas = <TfrAreas tfr={tfr} />;
  return (
    <CardFrame
      label="TFR"
      title={`TFR ${id}`}
      badge={<TfrBadge tfr={tfr} />}
      actions={[
        {
          label: 'Show all of it',
          icon: 'scan',
          onPress: () => map.focusOn({ bounds: ringBounds(ringsOf(tfr).flat()) }),
        },
        { label: 'TFR list', icon: 'list', onPress: () => openPage('Weather', { tab: 'tfrs' }) },
      ]}
      more={
        <>
          {areaCount > AREAS_AT_REST && areas}
          <TfrText tfr={tfr} />
        </>
      }
      onClose={map.closeCard}
    >
      {areaCount > AREAS_AT_REST ? (
        <Text variant="heading" weight="bold">
          {formatExtent(tfr)}
        </Text>
      ) : (
        areas
      )}
      <AgeLine
        event={tfr.title ? `${tfrTitle(tfr)} · Confirmed` : 'Confirmed'}
        at={tfr.confirmedAt}
        source={tfr.source}
      />
    </CardFrame>
  );
}

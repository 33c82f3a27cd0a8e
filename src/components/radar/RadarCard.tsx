import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { RadarPicture } from '@/services/radar/picture';
import { formatZulu } from '@/utils/format';
import type { TileAction } from '../common/ActionTiles';
import { CardFrame } from '../common/CardFrame';
import { Text } from '../common/Text';
import { RadarKey } from './RadarKey';
import { useRadarStanding } from './useRadarStanding';

const SOURCE_NAMES = { internet: 'Internet', adsb: 'ADS-B' };

const loopNote = ({ times, frame }: RadarPicture): string =>
  times.length > 1 ? `Picture ${frame + 1} of ${times.length}` : 'No earlier picture has come yet.';

/** The key and the loop. The loop ends with the card, so an old picture is never left playing. */
export function RadarCard(): ReactNode {
  const { map, radar, settings } = useServices();
  const { picture, isLooping } = useStore(radar.store);
  const standing = useRadarStanding();
  const isOn = useSetting('showRadar');
  useEffect(() => () => radar.setLooping(false), [radar]);
  useEffect(() => void (isOn || map.closeCard()), [isOn, map]);
  if (!picture || !standing) return null;

  const { observed, source } = picture;
  const actions: TileAction[] = [
    {
      label: isLooping ? 'Stop loop' : 'Play loop',
      icon: isLooping ? 'stop' : 'play',
      disabled: !isLooping && !observed,
      onPress: () => radar.setLooping(!isLooping),
    },
    { label: 'Hide radar', icon: 'eye-off', onPress: () => settings.change({ showRadar: false }) },
  ];
  if (standing.canRetry) actions.push({ label: 'Retry', icon: 'refresh', onPress: radar.retry });

  return (
    <CardFrame
      label="Radar"
      title="Radar"
      subtitle={observed && `${formatZulu(observed.newestAt)} · ${SOURCE_NAMES[source]}`}
      actions={actions}
      more={
        <Text variant="detail">
          A storm can be 15 minutes older than the age shown, and miles from where it is drawn. The
          colors start at 20, 30, 40, 45, 50 and 55 dBZ. Cloud, drizzle and light snow do not show.
        </Text>
      }
      onClose={map.closeCard}
    >
      <RadarKey />
      {standing.advice && !isLooping ? (
        <Text variant="caption" weight="semibold" color="caution">
          {standing.advice}
        </Text>
      ) : (
        <Text variant="caption" color="secondary">
          {isLooping ? loopNote(picture) : 'Not live. Never pick a way between cells by it.'}
        </Text>
      )}
    </CardFrame>
  );
}

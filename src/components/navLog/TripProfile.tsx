import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { NavLog } from '@/models/navLog';
import {
  CORRIDOR_NM,
  obstaclesBeside,
  pathOf,
  piecesOf,
  tfrsCrossed,
  type TfrStretch,
} from '@/services/navLog/besidePath';
import { isCurrent } from '@/services/weather/coverage';
import { formatDistance, formatFeet } from '@/utils/format';
import { formatLimits } from '@/utils/weather/noticeWording';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { TerrainFact } from '../terrain/TerrainFact';
import { TerrainProfile } from '../terrain/TerrainProfile';
import { ProfileMarks } from './ProfileMarks';

const describeTfr = (tfr: TfrStretch): string =>
  `TFR ${tfr.id}, active ${tfr.isActive ? 'during' : 'after'} the trip. ${formatLimits(tfr)}.`;

/** The measurement's profile, with the chosen altitude, obstacles and TFRs. */
export function TripProfile({ log }: { log: NavLog }): ReactNode {
  const { obstacles, weather } = useServices();
  const unit = useSetting('distanceUnit');
  const hasObstacles = useStore(obstacles.store, ({ status }) => status === 'ready');
  const { tfrs } = useStore(weather.tfrStore);
  const path = useMemo(() => pathOf(log), [log]);
  const pieces = useMemo(() => piecesOf(path), [path]);
  const beside = useMemo(
    () => (hasObstacles ? obstaclesBeside(pieces, obstacles) : []),
    [hasObstacles, pieces, obstacles],
  );
  const crossed = useMemo(() => tfrsCrossed(pieces, tfrs, log), [pieces, tfrs, log]);
  const tallest = beside.at(0);

  return (
    <Card title="Profile" icon="analytics" role="group" aria-label="Profile">
      <View style={styles.parts}>
        <TerrainFact
          name={`Highest obstacle within ${formatDistance(CORRIDOR_NM, unit)}`}
          value={tallest ? formatFeet(tallest.mslFt) : null}
          otherwise={hasObstacles ? 'None over 500 ft AGL' : 'Unknown'}
        />
        <TerrainProfile
          route={path}
          plan={{
            altitudeFt: log.altitudeFt,
            highestMarkFt: tallest?.mslFt ?? 0,
            marks: (scale) => <ProfileMarks scale={scale} obstacles={beside} tfrs={crossed} />,
          }}
        />
        {[...new Map(crossed.map((tfr) => [describeTfr(tfr), tfr.isActive]))].map(
          ([words, isActive]) => (
            <Text
              key={words}
              variant="caption"
              weight="semibold"
              color={isActive ? 'danger' : 'caution'}
            >
              {words}
            </Text>
          ),
        )}
        {!isCurrent(weather.tfrsAlong(path)) && (
          <Text variant="caption" color="caution">
            TFRs along this line are not confirmed, so some may be missing.
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.xs } });

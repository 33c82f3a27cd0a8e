import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { useSetting } from '@/hooks/useSetting';
import type { Flight } from '@/models/flights';
import { describeTimes, flightMs, flightName } from '@/services/flights/flightWords';
import { formatDistance, formatDuration } from '@/utils/format';
import { Chevron } from '../common/Chevron';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FlightBadges } from './FlightBadges';

export function FlightRow({
  flight,
  isRecording,
}: {
  flight: Flight;
  isRecording: boolean;
}): ReactNode {
  const { openPage } = useNavigator();
  const unit = useSetting('distanceUnit');
  return (
    <Touchable style={styles.row} onPress={() => openPage('FlightTrack', { id: flight.id })}>
      <View style={styles.words}>
        <Text variant="row" weight="semibold">
          {flightName(flight)}
        </Text>
        <Text variant="caption" color="secondary" numeric>
          {describeTimes(flight)}
        </Text>
        <FlightBadges isSimulated={flight.isSimulated} isRecording={isRecording} />
      </View>
      <View style={styles.figures}>
        <Text weight="medium" numeric>
          {formatDuration(flightMs(flight))}
        </Text>
        <Text variant="caption" color="secondary" numeric>
          {formatDistance(flight.distanceNm, unit)}
        </Text>
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  figures: { alignItems: 'flex-end', gap: 2 },
});

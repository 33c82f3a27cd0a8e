import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Badge } from '../common/Badge';

export function FlightBadges({
  isSimulated,
  isRecording,
}: Record<'isSimulated' | 'isRecording', boolean>): ReactNode {
  if (!isSimulated && !isRecording) return null;
  return (
    <View style={styles.row}>
      {isRecording && <Badge tone="good" label="Recording" />}
      {isSimulated && <Badge tone="caution" label="Simulated" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});

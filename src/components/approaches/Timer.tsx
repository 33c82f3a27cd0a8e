import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { Glass } from '../common/Glass';
import { Icon } from '../common/Icon';
import { ChartButton } from '../common/RoundButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function Timer(): ReactNode {
  const { timer } = useServices();
  const { seconds } = useStore(timer.store);
  if (seconds === null)
    return <ChartButton label="Start the timer" icon="stopwatch-outline" onPress={timer.start} />;
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Glass corner="round" fill="strip" role="timer" aria-label="Timer" style={styles.row}>
      <Touchable
        aria-label={`${time}. Restart the timer`}
        style={[styles.row, styles.time]}
        onPress={timer.start}
      >
        <Icon name="refresh" size={15} color="stripLabel" />
        <Text variant="subheading" weight="bold" color="stripText" numeric allowFontScaling={false}>
          {time}
        </Text>
      </Touchable>
      <Touchable aria-label="Stop the timer" style={styles.row} onPress={timer.stop}>
        <Icon name="close-circle" size={20} color="stripLabel" />
      </Touchable>
    </Glass>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  time: { gap: space.xs, paddingLeft: space.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from '../common/Text';
import { Legend } from './pictures/Legend';
import type { HelpEntry } from './topics/topic';

export function EntryRow({
  entry,
  children,
}: {
  entry: HelpEntry;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      {entry.legend && <Legend name={entry.legend} />}
      <View style={styles.words}>
        <Text variant="row" weight="semibold" role="heading">
          {entry.title}
        </Text>
        <Text color="secondary">{entry.text}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs },
});

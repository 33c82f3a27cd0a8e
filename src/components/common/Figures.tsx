import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { DASH } from '@/utils/format';
import { Text } from './Text';

interface FiguresProps {
  /** Each name with its value, in order. */
  figures: Record<string, string>;
  large?: boolean;
}

/** Numbers side by side, each over its name. The row wraps under large text. */
export function Figures({ figures, large }: FiguresProps): ReactNode {
  return (
    <View style={[styles.row, large && styles.roomy]}>
      {Object.entries(figures).map(([name, value]) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${name} ${value === DASH ? 'unknown' : value}`}
          style={styles.cell}
        >
          <Text
            variant={large ? 'subheading' : 'detail'}
            weight={large ? 'bold' : 'semibold'}
            numeric
          >
            {value}
          </Text>
          <Text variant="caption" color="secondary">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  roomy: { columnGap: space.lg },
  cell: { minWidth: 50 },
});

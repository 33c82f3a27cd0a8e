import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { InstalledPackage } from '@/models/packages';
import { Text } from '../common/Text';

interface TerrainFactProps {
  name: string;
  value: string | null;
  /** Shown in place of a value that is unknown. */
  otherwise: string;
}

export function whyUnknown(status: 'ready' | 'failed', installed: InstalledPackage[]): string {
  if (status === 'failed') return 'Terrain file is damaged';
  return installed.length > 0 ? 'No terrain data here' : 'Terrain not downloaded';
}

export function TerrainFact({ name, value, otherwise }: TerrainFactProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="detail" color="secondary">
        {name}
      </Text>
      <Text
        variant="detail"
        numeric
        weight={value ? 'semibold' : 'regular'}
        color={value ? 'text' : 'secondary'}
      >
        {value ?? otherwise}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});

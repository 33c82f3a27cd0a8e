import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { CATEGORY_FILLS } from '@/constants/weather';
import { useTheme } from '@/hooks/useTheme';
import type { FlightCategory } from '@/models/weather';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';

interface CategoryBadgeProps {
  category: FlightCategory | null;
  stale: boolean;
}

/** Lettered, and gray once its report is stale. */
export function CategoryBadge({ category, stale }: CategoryBadgeProps): ReactNode {
  const { colors } = useTheme();
  const fill = category && !stale ? CATEGORY_FILLS[category] : null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${category ?? 'No category'}${stale ? ', stale' : ''}`}
      style={[styles.badge, { backgroundColor: colors[fill ?? 'neutralWash'] }]}
    >
      {stale && <Icon name="time-outline" size={13} color="secondary" />}
      <Text variant="caption" weight="bold" color={fill ? 'onFill' : 'secondary'}>
        {category ?? '?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: 52,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, shadow, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Fills the chip with a status colour. */
  tone?: Tone;
  /** Makes it a filter or a choice, filled while selected. */
  selected?: boolean;
  overChart?: boolean;
  onPress?: () => void;
}

export function Chip({ label, icon, tone, selected, overChart, onPress }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const filled = selected ? TONES.accent : tone && TONES[tone];
  const color = filled?.onFill ?? 'text';
  const backgroundColor = colors[filled?.fill ?? (overChart ? 'glass' : 'neutralWash')];
  const pill = (
    <View style={[styles.pill, overChart && styles.overChart, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant="detail"
        weight={filled ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      hitSlop={4}
      style={styles.target}
      onPress={onPress}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.round,
  },
  overChart: { paddingHorizontal: space.md, paddingVertical: 6, boxShadow: shadow.floating },
  label: { flexShrink: 1 },
});

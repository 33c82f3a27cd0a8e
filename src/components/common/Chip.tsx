import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/layout';
import { radius, shadow, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Through } from './Through';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useWatchedChip } from './useChipOverflow';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Fills the chip with a status color. */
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
  // Over the chart, a chip that is neither a warning nor a choice is drawn smaller.
  const isQuiet = overChart && !tone && selected === undefined;
  const pill = (
    <View
      ref={useWatchedChip(label, tone)}
      style={[
        styles.pill,
        overChart && styles.overChart,
        isQuiet && styles.quiet,
        { backgroundColor },
      ]}
    >
      {icon && <Icon name={icon} size={isQuiet ? 12 : 15} color={color} />}
      <Text
        variant={isQuiet ? 'caption' : 'detail'}
        weight={filled || isQuiet ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return overChart ? <Through style={styles.target}>{pill}</Through> : pill;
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
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: TARGET },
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
  overChart: { gap: space.xs, paddingHorizontal: 10, paddingVertical: 5, boxShadow: shadow.chip },
  quiet: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  filled?: boolean;
}

export function Badge({ label, tone = 'neutral', filled }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { ink, wash, fill, onFill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[filled ? fill : wash] }]}>
      <Text variant="caption" weight="semibold" color={filled ? onFill : ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.badge },
});

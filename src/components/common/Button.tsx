import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CHART_TARGET } from '@/constants/layout';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** What a screen reader says, where the label makes sense only with what is beside it. */
  spokenLabel?: string;
  look?: 'filled' | 'tinted' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: IconName;
  large?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  look = 'filled',
  tone = 'accent',
  icon,
  large,
  style,
  ...press
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ink, wash, fill, onFill } = TONES[tone];
  const color = look === 'filled' ? onFill : ink;
  const ground = {
    filled: { backgroundColor: colors[fill] },
    tinted: { backgroundColor: colors[wash] },
    outlined: { borderColor: colors[ink], borderWidth: 1.5 },
    plain: null,
  }[look];
  return (
    <Touchable
      aria-label={spokenLabel}
      style={[styles.button, large && styles.large, ground, style]}
      {...press}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={large ? 'row' : 'detail'}
        weight="semibold"
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
  large: { minHeight: CHART_TARGET, paddingHorizontal: space.xl },
  label: { flexShrink: 1 },
});

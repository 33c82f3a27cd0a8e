import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '@/constants/layout';
import { opacity } from '@/constants/theme';
import { useGuardedPress } from '@/hooks/useGuardedPress';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, dimmed while pressed or disabled, and safe to tap twice. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
      onPress={useGuardedPress(rest)}
    />
  );
}

const styles = StyleSheet.create({
  // On Android, a touch on a view with no background goes to the chart. Any radius gives it one.
  target: { minWidth: TARGET, minHeight: TARGET, borderRadius: 0 },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});

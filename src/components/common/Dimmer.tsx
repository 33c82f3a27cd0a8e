import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';

/** At night, darkens its parent, even below the phone's own lowest brightness. */
export function Dimmer({ corner }: { corner?: keyof typeof radius }): ReactNode {
  const { isNight, colors } = useTheme();
  const opacity = 1 - useSetting('nightBrightnessPercent') / 100;
  if (!isNight || opacity === 0) return null;
  const look = { opacity, backgroundColor: colors.dimmer, borderRadius: corner && radius[corner] };
  return <View style={[styles.veil, look]} />;
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

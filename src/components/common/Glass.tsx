import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { radius, shadow, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useControlBox } from './ControlLayer';

const BLUR_INTENSITY = 70;
const TINT_OVER_FROST = 0.94;

interface GlassProps extends ViewProps {
  corner?: keyof typeof radius;
  fill?: ColorName;
}

function Frost({ borderRadius, tint }: { borderRadius: number; tint: string }): ReactNode {
  const scheme = useTheme().isNight ? 'dark' : 'light';
  const layer = [styles.layer, { borderRadius }];
  return (
    <>
      {isGlassEffectAPIAvailable() ? (
        <GlassView colorScheme={scheme} style={layer} />
      ) : (
        <BlurView tint={scheme} intensity={BLUR_INTENSITY} style={layer} />
      )}
      <View style={[layer, { backgroundColor: tint, opacity: TINT_OVER_FROST }]} />
    </>
  );
}

/** A part that floats over the chart. It is frosted on iOS, and opaque elsewhere. */
export function Glass({
  corner = 'panel',
  fill = 'glass',
  style,
  children,
  ...rest
}: GlassProps): ReactNode {
  const { colors } = useTheme();
  const frosted = Platform.OS === 'ios';
  const look = {
    borderRadius: radius[corner],
    borderColor: colors.glassRim,
    backgroundColor: frosted ? undefined : colors[fill],
  };
  return (
    <View style={[styles.glass, look, style]} {...useControlBox()} {...rest}>
      {frosted && <Frost borderRadius={radius[corner]} tint={colors[fill]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  glass: {
    borderWidth: StyleSheet.hairlineWidth,
    borderCurve: 'continuous',
    boxShadow: shadow.floating,
  },
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderCurve: 'continuous',
    pointerEvents: 'none',
  },
});

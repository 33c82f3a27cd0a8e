import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { fontFamily, typography, type FontWeight, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Tabular figures, so that a live number does not jitter. */
  numeric?: boolean;
  centered?: boolean;
}

/** Caps the system's text size where the chart has to stay in sight. Pages leave it free. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  numeric,
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(TextScaleLimit)}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamily[weight] },
        numeric && styles.numeric,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

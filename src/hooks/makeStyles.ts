import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import type { Theme } from '@/constants/theme';
import { useTheme } from './useTheme';

/** Makes a component's `useStyles` hook. Each theme's styles are built once, for all instances. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const byTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = byTheme.get(theme) ?? StyleSheet.create(describe(theme));
    byTheme.set(theme, styles);
    return styles;
  };
}

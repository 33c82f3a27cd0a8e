import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import type { Theme } from '@/constants/theme';
import { useTheme } from './useTheme';

/** Makes a component's `useStyles` hook. Each theme's sheet is built once, for all instances. */
export function makeStyles<Sheet extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  describe: (theme: Theme) => Sheet,
): () => Sheet {
  const sheets = new Map<Theme, Sheet>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

import { createContext, useContext } from 'react';
import { DAY_THEME, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(DAY_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

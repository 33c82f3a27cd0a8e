import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { LARGE_DISPLAY, PANEL } from '@/constants/layout';
import { space } from '@/constants/theme';
import { clamp } from '@/utils/clamp';

export interface PanelLayout {
  /** A phone held upright, a phone on its side, or a tablet. */
  form: 'upright' | 'sideways' | 'large';
  /** How far floating parts sit inside the safe area. */
  margin: number;
  panelWidth: number;
}

/** How much of the left of a large display the open page panel covers. */
export const PanelCoverContext = createContext(0);

export function usePanelLayout(): PanelLayout {
  const { width, height } = useWindowDimensions();
  const isLarge = width >= LARGE_DISPLAY.minWidth && height >= LARGE_DISPLAY.minHeight;
  return {
    form: isLarge ? 'large' : width > height ? 'sideways' : 'upright',
    margin: isLarge ? space.lg : space.md,
    panelWidth: clamp(width * PANEL.share, PANEL.minWidth, PANEL.maxWidth),
  };
}

import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LARGE_DISPLAY, PANEL } from '@/constants/layout';
import { space } from '@/constants/theme';
import { clamp } from '@/utils/clamp';

export interface PanelLayout {
  /** A phone held upright, a phone on its side, or a tablet. */
  form: 'upright' | 'sideways' | 'large';
  /** Large at least when on its side. Unlike `form`, turning the device never changes it. */
  isTablet: boolean;
  /** How far floating parts sit inside the safe area. */
  margin: number;
  panelWidth: number;
}

/** How much of the left of a large display the open page panel covers. */
export const PanelCoverContext = createContext(0);

const fitsPanel = (width: number, height: number): boolean =>
  width >= LARGE_DISPLAY.minWidth && height >= LARGE_DISPLAY.minHeight;

export function usePanelLayout(): PanelLayout {
  const { width, height } = useWindowDimensions();
  const isLarge = fitsPanel(width, height);
  return {
    form: isLarge ? 'large' : width > height ? 'sideways' : 'upright',
    isTablet: isLarge || fitsPanel(height, width),
    margin: isLarge ? space.lg : space.md,
    panelWidth: clamp(width * PANEL.share, PANEL.minWidth, PANEL.maxWidth),
  };
}

/** The padding that keeps floating controls inside the safe area. */
export function useFloatingMargins(
  coveredLeft = 0,
): Record<`padding${'Top' | 'Right' | 'Bottom' | 'Left'}`, number> {
  const { margin } = usePanelLayout();
  const insets = useSafeAreaInsets();
  return {
    paddingTop: insets.top + margin,
    paddingRight: insets.right + margin,
    paddingBottom: Math.max(insets.bottom, margin),
    paddingLeft: insets.left + coveredLeft + margin,
  };
}

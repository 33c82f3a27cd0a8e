import { useContext, useRef } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { Box } from '@/models/camera';
import { PanelCoverContext } from './usePanelLayout';

/**
 * Reports the area that the controls leave clear. A card must not shift the chart under the finger
 * that has just opened it, so the area holds while one is up, unless the screen changes shape.
 */
export function useClearArea(
  hasCard: boolean,
  onClearArea: (area: Box) => void,
): (event: LayoutChangeEvent) => void {
  const screenWidth = useWindowDimensions().width - useContext(PanelCoverContext);
  const heldAtWidth = useRef<number | null>(null);
  return ({ nativeEvent: { layout } }) => {
    const { x, y, width, height } = layout;
    if (width === 0 || height === 0 || (hasCard && heldAtWidth.current === screenWidth)) return;
    heldAtWidth.current = hasCard ? null : screenWidth;
    onClearArea({ x, y, width, height });
  };
}

import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spring } from '@/constants/theme';
import { clamp } from '@/utils/clamp';

const DRAG_START_PT = 14;
const DECISIVE_DRAG_PT = 16;
const CLOSING_DRAG_PT = 60;

interface Reveal {
  expanded: boolean;
  /** True once the hidden part has been asked for. Until then it need not be mounted. */
  wanted: boolean;
  toggle(): void;
  /** A drag that began on a button ends on it too, since the card moves with the finger. */
  wasDragged(): boolean;
  headerDrag: PanGesture;
  /** Off while expanded, when the body scrolls instead. */
  bodyDrag: PanGesture;
  style: AnimatedStyle<ViewStyle>;
  measure(event: LayoutChangeEvent): void;
}

/** Draws a card's hidden part out under the finger. A further drag down closes the card. */
export function useReveal(onClose: () => void): Reveal {
  const [expanded, setExpanded] = useState(false);
  const [wanted, setWanted] = useState(false);
  const fullHeight = useSharedValue(0);
  const share = useSharedValue(0);
  const dragged = useSharedValue(false);
  const style = useAnimatedStyle(() => ({ height: share.get() * fullHeight.get() }));

  const [headerDrag, bodyDrag] = useMemo(() => {
    const drag = (): PanGesture =>
      Gesture.Pan()
        .activeOffsetY([-DRAG_START_PT, DRAG_START_PT])
        .onBegin(() => dragged.set(false))
        .onStart(() => {
          dragged.set(true);
          scheduleOnRN(setWanted, true);
        })
        .onUpdate(({ translationY }) =>
          share.set(clamp(Number(expanded) - translationY / (fullHeight.get() || Infinity), 0, 1)),
        )
        .onEnd(({ translationY }) => {
          const opens = Math.abs(translationY) < DECISIVE_DRAG_PT ? expanded : translationY < 0;
          share.set(withSpring(Number(opens), spring, () => dragged.set(false)));
          if (!expanded && translationY > CLOSING_DRAG_PT) scheduleOnRN(onClose);
          else scheduleOnRN(setExpanded, opens);
        });
    return [drag(), drag().enabled(!expanded)];
  }, [expanded, onClose, dragged, fullHeight, share]);

  return {
    expanded,
    wanted,
    headerDrag,
    bodyDrag,
    style,
    wasDragged: () => dragged.get(),
    measure: ({ nativeEvent }) => fullHeight.set(nativeEvent.layout.height),
    toggle() {
      setWanted(true);
      setExpanded(!expanded);
      share.set(withSpring(Number(!expanded), spring));
    },
  };
}

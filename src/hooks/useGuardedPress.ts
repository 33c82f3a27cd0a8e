import { useId } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { tapGuard } from '@/utils/tapGuard';

/** A control whose accessibility state has changed is no longer the one that was first tapped. */
const STATES = ['aria-checked', 'aria-expanded', 'aria-selected'] as const;

/** A control's `onPress`, which ignores the second half of a double tap on another control. */
export function useGuardedPress(control: PressableProps): (event: GestureResponderEvent) => void {
  const id = useId();
  const label = control['aria-label'];
  const meaning = label ? [id, label, ...STATES.map((state) => control[state])].join() : null;

  return (event) => {
    // A press that no finger made, such as a screen reader's, has no place on the screen.
    if (!event?.nativeEvent.pageX) return control.onPress?.(event);
    const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
    if (tapGuard.admit({ x, y, at, meaning })) control.onPress?.(event);
  };
}

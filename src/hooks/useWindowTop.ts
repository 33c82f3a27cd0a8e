import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** How far down the window a view starts, and the props with which that view is measured. */
export function useWindowTop(): [number, { ref: RefObject<View | null>; onLayout(): void }] {
  const ref = useRef<View>(null);
  const [top, setTop] = useState(0);
  return [top, { ref, onLayout: () => ref.current?.measureInWindow((_x, y) => setTop(y)) }];
}

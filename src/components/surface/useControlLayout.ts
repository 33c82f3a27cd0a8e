import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { ControlLayout } from '@/utils/clearSpace';
import type { SurfaceHandle } from './createSurface';

/** Holds what a `ControlLayer` measures. The area keeps its identity for as long as it is the same. */
export function useControlLayout(
  surface: SurfaceHandle,
): [ControlLayout | null, (layout: ControlLayout) => void] {
  const [layout, setLayout] = useState<ControlLayout | null>(null);
  const onMeasure = useCallback(
    ({ area, controls }: ControlLayout) => {
      surface.setControls(controls);
      setLayout((last) => ({
        controls,
        area: last && shallow(last.area, area) ? last.area : area,
      }));
    },
    [surface],
  );
  return [layout, onMeasure];
}

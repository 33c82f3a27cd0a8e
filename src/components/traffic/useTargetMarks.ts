import { useCallback, useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { Cancel } from '@/models/ports';
import { viewShift } from '@/utils/camera';
import { useSurface, watchView } from '../surface/surfaceHooks';
import { VIEW_STEP_PT } from '../surface/useFrameLoop';
import { marksInView, type MarksInView } from './trafficPainter';

const MARGIN_PT = 240;
// A recording is stretched by a pinch, so it is made again before its symbols look the wrong size.
const MOST_STRETCH = 0.02;

interface TargetMarks {
  latest(): MarksInView;
  /** Calls back now, and whenever the targets move or the view outgrows them. */
  watch(onMarks: (seen: MarksInView) => void): Cancel;
}

/** The targets round the view, kept up without React. */
export function useTargetMarks(): TargetMarks {
  const { traffic } = useServices();
  const { surface } = useSurface();
  const showsAll = useSetting('showTraffic');
  const [seen] = useState(() =>
    createStore<MarksInView>(() => ({ view: surface.viewStore.getState().view, marks: [] })),
  );

  useEffect(() => {
    function refresh(): void {
      const { view } = surface.viewStore.getState();
      const { targets } = traffic.store.getState();
      // With the layer switched off, a threat is still drawn: its alert has to point at something.
      const shown = showsAll ? targets : targets.filter(({ threat }) => threat !== 'none');
      if (shown.length === 0 && seen.getState().marks.length === 0) return;
      seen.setState({ view, marks: view.width > 0 ? marksInView(shown, view, MARGIN_PT) : [] });
    }

    refresh();
    const stops = [
      traffic.store.subscribe(refresh),
      watchView(surface, (latest) => {
        const { view } = seen.getState();
        const outgrown =
          latest.width !== view.width ||
          Math.abs(latest.scale / view.scale - 1) > MOST_STRETCH ||
          viewShift(view, latest) > MARGIN_PT - VIEW_STEP_PT;
        if (outgrown) refresh();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [surface, traffic, seen, showsAll]);

  const watch = useCallback(
    (onMarks: (latest: MarksInView) => void) => {
      onMarks(seen.getState());
      return seen.subscribe(onMarks);
    },
    [seen],
  );
  return { watch, latest: seen.getState };
}

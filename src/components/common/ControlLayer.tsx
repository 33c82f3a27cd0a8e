import { createContext, useContext, useMemo, type ReactNode } from 'react';
import type { View, ViewProps } from 'react-native';
import type { Box } from '@/models/camera';
import type { ControlLayout } from '@/utils/clearSpace';
import { Through } from './Through';

type Part = 'screen' | 'area' | 'control';

interface Measured {
  ref: (view: View | null) => void;
  onLayout: () => void;
}

const TrackContext = createContext<((part: Part) => Measured) | null>(null);

/** A view is not told when another pushes it aside, so any change measures them all again. */
function createTracker(report: (layout: ControlLayout) => void): (part: Part) => Measured {
  const views = new Map<View, Part>();
  let reported = '';
  let isDue = false;
  let isChanging = false;

  function measure(): void {
    const rectsOf = (wanted: Part): Box[] =>
      [...views]
        .flatMap(([view, part]) => (part === wanted ? [view.getBoundingClientRect()] : []))
        .filter(({ width, height }) => width > 0 && height > 0);
    const [[screen], [area]] = [rectsOf('screen'), rectsOf('area')];
    if (!screen || !area) return;
    const onScreen = ({ x, y, width, height }: Box): Box => ({
      x: Math.round(x - screen.x),
      y: Math.round(y - screen.y),
      width: Math.round(width),
      height: Math.round(height),
    });
    const layout = { area: onScreen(area), controls: rectsOf('control').map(onScreen) };
    if (reported !== (reported = JSON.stringify(layout))) report(layout);
  }

  // A card that is being dragged changes in every frame, and only where it stops matters.
  function measureOnceStill(): void {
    isDue = isChanging;
    isChanging = false;
    if (isDue) requestAnimationFrame(measureOnceStill);
    else measure();
  }

  function onLayout(): void {
    if (!isDue) requestAnimationFrame(measureOnceStill);
    isDue = true;
    isChanging = reported !== '';
  }

  return (part) => {
    let held: View | null = null;
    function ref(view: View | null): void {
      if (held && views.delete(held) && reported) onLayout();
      if (view) views.set(view, part);
      held = view;
    }
    return { ref, onLayout };
  };
}

function useMeasured(part: Part): Measured | undefined {
  const track = useContext(TrackContext);
  return useMemo(() => track?.(part), [track, part]);
}

/** Props for a view that hides the chart. The airplane, pins and labels then keep clear of it. */
export const useControlBox = (): Measured | undefined => useMeasured('control');

/** The part of a `ControlLayer` in which the chart is meant to be seen. */
export function ChartArea(props: ViewProps): ReactNode {
  return <Through {...props} {...useMeasured('area')} />;
}

interface ControlLayerProps extends ViewProps {
  /** It must keep its identity between renders. */
  onMeasure: (layout: ControlLayout) => void;
}

/** Lies exactly over a surface, and reports where its controls are. */
export function ControlLayer({ onMeasure, ...rest }: ControlLayerProps): ReactNode {
  const track = useMemo(() => createTracker(onMeasure), [onMeasure]);
  const screen = useMemo(() => track('screen'), [track]);
  return (
    <TrackContext value={track}>
      <Through {...rest} {...screen} />
    </TrackContext>
  );
}

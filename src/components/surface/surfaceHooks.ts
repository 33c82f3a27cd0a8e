import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Viewport } from '@/models/camera';
import type { GroundProjection } from '@/models/geo';
import type { Cancel } from '@/models/ports';
import type { SurfaceHandle } from './createSurface';
import type { LabelBoard } from './labels/labelBoard';
import { PAINT_ORDER, type Own, type Painter, type PaintLevel } from './painter';
import { createPainterSlot, type PainterMaker } from './painterSlot';
import type { TouchHandlers } from './touch';

interface SurfaceScope {
  surface: SurfaceHandle;
  ground: GroundProjection | null;
  labelBoard: LabelBoard;
}

export const SurfaceContext = createContext<SurfaceScope | null>(null);

export function useSurface(): SurfaceScope {
  const scope = useContext(SurfaceContext);
  if (!scope) throw new Error('A layer needs a Surface above it');
  return scope;
}

/** The view where it last came to rest, so that a gesture renders nothing. Its width is 0 before layout. */
export function useRestingView(surface: SurfaceHandle): Viewport {
  const [resting] = useState({ view: surface.viewStore.getState().view });
  return useStore(surface.viewStore, ({ view, atRest }) =>
    atRest ? (resting.view = view) : resting.view,
  );
}

/** Calls back with the view now, if it is laid out, and with each later report of the view. */
export function watchView({ viewStore }: SurfaceHandle, onView: (view: Viewport) => void): Cancel {
  const report = ({ view }: { view: Viewport }): void => void (view.width > 0 && onView(view));
  report(viewStore.getState());
  return viewStore.subscribe(report);
}

/**
 * A layer that is fed without React. `start` must be memoized; each call of `show` replaces what
 * the layer draws. A painter that throws fails the component, for the nearest guard to report.
 */
export function usePainterFeed(
  level: PaintLevel,
  start: (show: (make: PainterMaker) => void) => Cancel | void,
): void {
  const { surface } = useSurface();
  const [failure, setFailure] = useState<string | null>(null);
  if (failure !== null) throw new Error(failure);

  useEffect(() => {
    const show = createPainterSlot(surface, level, setFailure);
    const stop = start(show);
    return () => {
      stop?.();
      show(() => null);
    };
  }, [surface, level, start]);
}

/** A layer that is prepared again whenever the memoized `make` changes. */
export function usePainter(level: PaintLevel, make: PainterMaker): void {
  usePainterFeed(
    level,
    useCallback((show) => show(make), [make]),
  );
}

/** A layer that is also prepared again for each report of the view, to cull to the view or record for it. */
export function useViewPainter(
  level: PaintLevel,
  make: (own: Own, view: Viewport) => Painter | null,
): void {
  const { surface } = useSurface();
  usePainterFeed(
    level,
    useCallback(
      (show) => watchView(surface, (view) => show((own) => make(own, view))),
      [surface, make],
    ),
  );
}

export function useSurfaceTouch(level: PaintLevel, handlers: TouchHandlers): void {
  const { touchHandlers } = useSurface().surface;
  useEffect(() => {
    const entry = { order: PAINT_ORDER.indexOf(level), current: handlers };
    touchHandlers.add(entry);
    return () => void touchHandlers.delete(entry);
  });
}

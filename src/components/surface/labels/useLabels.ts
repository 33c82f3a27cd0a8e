import { useCallback, useEffect, useState } from 'react';
import type { Cancel } from '@/models/ports';
import { useSurface } from '../surfaceHooks';
import type { Label } from './art';

/**
 * Labels that are fed without React. `start` must be memoized; each call of `show` replaces them.
 * Within a priority, list the most important first. Labels out of sight cost little.
 */
export function useLabelFeed(start: (show: (labels: Label[]) => void) => Cancel | void): void {
  const { labelBoard } = useSurface();
  const [failure, setFailure] = useState<string | null>(null);
  if (failure !== null) throw new Error(failure);

  useEffect(() => {
    const stop = start((labels) => labelBoard.show(setFailure, labels));
    return () => {
      stop?.();
      labelBoard.show(setFailure, []);
    };
  }, [labelBoard, start]);
}

/** Offers a memoized list of labels to the surface's placer. */
export function useLabels(labels: Label[]): void {
  useLabelFeed(useCallback((show) => show(labels), [labels]));
}

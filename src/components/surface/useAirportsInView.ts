import { useEffect, useState } from 'react';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useServices } from '@/hooks/useServices';
import type { AirportListing } from '@/models/airports';
import { pointsPerNm, visibleBounds } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { useRestingView, useSurface } from './surfaceHooks';

const MARGIN_PT = 100;

/**
 * The public airports in view, the longest runway first, or none when zoomed out past a scale. The
 * last answer stays while the next is read, so nothing blinks. A failed read fails the layer.
 */
export function useAirportsInView(most: number, fromPtPerNm = 0): AirportListing[] {
  const { airports } = useServices();
  const view = useRestingView(useSurface().surface);
  const edition = useDatabaseEdition();
  const [found, setFound] = useState<AirportListing[] | Error>([]);
  useEffect(() => {
    let wanted = true;
    const keep = (result: AirportListing[] | Error): void => void (wanted && setFound(result));
    if (!edition || view.width === 0 || pointsPerNm(view, mercator) < fromPtPerNm) keep([]);
    else airports.largestWithin(visibleBounds(view, MARGIN_PT), most).then(keep, keep);
    return () => void (wanted = false);
  }, [airports, edition, view, most, fromPtPerNm]);
  if (!Array.isArray(found)) throw found;
  return found;
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useSetting } from '@/hooks/useSetting';
import { covers } from '@/utils/bounds';
import { mercator } from '@/utils/mercator';
import { MissingChartCard } from '../downloads/MissingChartCard';
import type { SurfaceHandle } from '../surface/createSurface';
import { useRestingView } from '../surface/surfaceHooks';

/** Offers the package for the middle of the screen, where no chart of this layer is installed. */
export function MissingChart({ surface }: { surface: SurfaceHandle }): ReactNode {
  const layer = useSetting('layer');
  const charts = usePackagesInUse(layer);
  const place = mercator.toGround(useRestingView(surface));
  const atRest = useStore(surface.viewStore, (report) => report.atRest);
  if (!atRest || charts.some((chart) => covers(chart, place))) return null;
  return <MissingChartCard kind={layer} place={place} />;
}

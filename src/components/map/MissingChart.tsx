import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { KIND_NAMES } from '@/constants/packageKinds';
import { useIsAirborne } from '@/hooks/useIsAirborne';
import { usePackagesInUse } from '@/hooks/usePackagesInUse';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { ChartLayer } from '@/models/packages';
import { covers } from '@/utils/bounds';
import { mercator } from '@/utils/mercator';
import { Chip } from '../common/Chip';
import { useControlBox } from '../common/ControlLayer';
import { Through } from '../common/Through';
import { MissingChartCard } from '../downloads/MissingChartCard';
import type { SurfaceHandle } from '../surface/createSurface';
import { useRestingView } from '../surface/surfaceHooks';

interface MissingChartProps {
  surface: SurfaceHandle;
  hidden: boolean;
}

/**
 * Offers the package for a place with no chart of this layer. In flight, or with traffic about, the
 * card waits as a chip until the pilot asks for it.
 */
export function MissingChart({ surface, hidden }: MissingChartProps): ReactNode {
  const { map, ownship, traffic } = useServices();
  const layer = useSetting('layer');
  const charts = usePackagesInUse(layer);
  const middle = mercator.toGround(useRestingView(surface));
  const following = useStore(map.view, (view) => view.following);
  // While following, it goes by the airplane, since the card itself can shift the middle of the screen.
  const place = useStore(
    ownship.store,
    useShallow(({ position }) => {
      const { lat, lon } = (following && position) || middle;
      return charts.some((chart) => covers(chart, { lat, lon })) ? null : { lat, lon };
    }),
  );
  const isAirborne = useIsAirborne();
  const hasTraffic = useStore(traffic.store, ({ targets }) => targets.length > 0);
  const [chosen, setChosen] = useState<Partial<Record<ChartLayer, boolean>>>({});
  const box = useControlBox();

  if (hidden || !place || layer === 'aeronautical') return null;
  if (chosen[layer] ?? !(isAirborne || hasTraffic)) {
    const close = (): void => setChosen({ [layer]: false });
    return <MissingChartCard kind={layer} place={place} onClose={close} />;
  }
  return (
    <Through {...box}>
      <Chip
        overChart
        icon="cloud-download"
        label={`${KIND_NAMES[layer]} missing`}
        onPress={() => setChosen({ [layer]: true })}
      />
    </Through>
  );
}

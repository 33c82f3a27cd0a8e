import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/units';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWanted, useWeatherNow } from '@/hooks/useWeather';
import { checkedAt } from '@/services/weather/tfrCoverage';
import { areaKey } from '@/services/weather/weatherService';
import { formatAge } from '@/utils/age';
import { visibleBounds } from '@/utils/groundView';
import { isStale } from '@/utils/weather/age';
import { Chip } from '../common/Chip';
import type { SurfaceHandle } from '../surface/createSurface';
import { useRestingView } from '../surface/surfaceHooks';

/** The flight's own area is kept fresher than this, so a view within it costs no request. */
const ASK_AFTER_MS = 10 * MINUTE_MS;

/** The age of what is known about TFRs in all of the view. */
export function TfrChip({ surface }: { surface: SurfaceHandle }): ReactNode {
  const { openPage } = useNavigator();
  const view = useRestingView(surface);
  const now = useWeatherNow();
  const drawn = useSetting('showTfrs');
  const areas = useStore(useServices().weather.tfrStore, (state) => state.areas);
  const confirmedAt = checkedAt(areas, visibleBounds(view, 0));
  const isDue = view.width > 0 && (confirmedAt === null || now - confirmedAt > ASK_AFTER_MS);
  useWanted('tfrs', [isDue ? areaKey(visibleBounds(view, view.width)) : null]);

  const stale = confirmedAt !== null && isStale(confirmedAt, now);
  const age =
    confirmedAt === null ? 'unknown' : `${stale ? 'stale, ' : ''}${formatAge(confirmedAt, now)}`;
  return (
    <Chip
      overChart
      icon="shield-half"
      tone={confirmedAt === null || stale || !drawn ? 'caution' : undefined}
      label={`TFRs ${drawn ? age : 'hidden'}`}
      onPress={() => openPage('Weather', { tab: 'tfrs' })}
    />
  );
}

import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FEED_LABELS } from '@/constants/weather';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWanted, useWeatherNow } from '@/hooks/useWeather';
import { ADVISORY_FEEDS } from '@/models/weather';
import { checkAdvisories } from '@/services/weather/advisories/advisorySelectors';
import { checkAreas, isCurrent } from '@/services/weather/coverage';
import { EVERYWHERE } from '@/services/weather/weatherService';
import { visibleBounds } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { Chip } from '../../common/Chip';
import type { SurfaceHandle } from '../../surface/createSurface';
import { useRestingView } from '../../surface/surfaceHooks';

/** Says when a layer is on but not current, since it would look like a clear sky. */
export function AdvisoryChips({ surface }: { surface: SurfaceHandle }): ReactNode {
  const { openPage } = useNavigator();
  const view = useRestingView(surface);
  const { advisoryStore, sourceStore } = useServices().weather;
  const now = useWeatherNow();
  const showsSigmets = useSetting('showSigmets');
  const showsAirmets = useSetting('showAirmets');
  const showsPireps = useSetting('showPireps');
  const lacksPireps = useStore(
    sourceStore,
    ({ pireps = [] }) =>
      showsPireps && !isCurrent(checkAreas(pireps, [visibleBounds(view, 0)], now)),
  );
  const feeds = ADVISORY_FEEDS.filter((feed) =>
    feed === 'gairmets' ? showsAirmets : showsSigmets,
  );
  useWanted('advisories', feeds.length > 0 ? [EVERYWHERE] : []);

  const lacking = useStore(advisoryStore, (state) => {
    const checks = checkAdvisories(state, [mercator.toGround(view)], now);
    const doubted = feeds.filter((feed) => !isCurrent(checks[feed]));
    if (doubted.length === 0) return null;
    const name = doubted.length === 1 ? FEED_LABELS[doubted[0]] : 'Advisories';
    if (doubted.some((feed) => checks[feed].confirmedAt === null)) return `${name} unknown`;
    return `${name} ${doubted.every((feed) => checks[feed].stale) ? 'stale' : 'may be missing'}`;
  });
  return (
    <>
      {lacking && (
        <Chip
          overChart
          icon="thunderstorm"
          tone="caution"
          label={lacking}
          onPress={() => openPage('Weather', { tab: 'advisories' })}
        />
      )}
      {lacksPireps && (
        <Chip
          overChart
          icon="chatbubble-ellipses"
          tone="caution"
          label="PIREPs may be missing"
          onPress={() => openPage('Weather', { tab: 'pireps' })}
        />
      )}
    </>
  );
}

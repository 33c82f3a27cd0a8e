import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FEED_LABELS } from '@/constants/weather';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useSourceCheck, useWanted, useWeatherNow } from '@/hooks/useWeather';
import { ADVISORY_FEEDS } from '@/models/weather';
import { checkAdvisories } from '@/services/weather/advisories/advisorySelectors';
import { isCurrent } from '@/services/weather/coverage';
import { EVERYWHERE } from '@/services/weather/weatherService';
import { mercator } from '@/utils/mercator';
import { Chip } from '../../common/Chip';
import type { SurfaceHandle } from '../../surface/createSurface';
import { useRestingView } from '../../surface/surfaceHooks';

/** A layer that is on but not current would pass for a clear sky. While all is well nothing shows. */
export function AdvisoryChips({ surface }: { surface: SurfaceHandle }): ReactNode {
  const { openPage } = useNavigator();
  const centre = mercator.toGround(useRestingView(surface));
  const now = useWeatherNow();
  const showsSigmets = useSetting('showSigmets');
  const showsAirmets = useSetting('showAirmets');
  const pireps = useSourceCheck('pireps', [centre]);
  const lacksPireps = useSetting('showPireps') && !isCurrent(pireps);
  const feeds = ADVISORY_FEEDS.filter((feed) =>
    feed === 'gairmets' ? showsAirmets : showsSigmets,
  );
  useWanted('advisories', feeds.length > 0 ? [EVERYWHERE] : []);

  const lacking = useStore(useServices().weather.advisoryStore, (state) => {
    const checks = checkAdvisories(state, [centre], now);
    const doubted = feeds.filter((feed) => !isCurrent(checks[feed]));
    if (doubted.length === 0) return null;
    const name = doubted.length === 1 ? FEED_LABELS[doubted[0]] : 'Advisories';
    return `${name} ${doubted.every((feed) => checks[feed].stale) ? 'stale' : 'unknown'}`;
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
          label="PIREPs unknown"
          onPress={() => openPage('Weather', { tab: 'pireps' })}
        />
      )}
    </>
  );
}

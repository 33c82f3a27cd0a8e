import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/units';
import { TFR_RADIUS_NM } from '@/constants/weather';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWanted, useWeatherNow } from '@/hooks/useWeather';
import type { Viewport } from '@/models/camera';
import { type TfrReception, tfrReception } from '@/services/weather/adsbReception';
import { boxAlong } from '@/services/weather/coarseAreas';
import { checkAreas, isCurrent, type SourceCheck } from '@/services/weather/coverage';
import { formatAge } from '@/utils/age';
import { distanceNm } from '@/utils/geodesy';
import { pointsPerNm, visibleBounds } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { Chip } from '../common/Chip';
import type { SurfaceHandle } from '../surface/createSurface';
import { useRestingView } from '../surface/surfaceHooks';

/** The flight's own area is refreshed more often than this, so a view within it costs no request. */
const ASK_AFTER_MS = 10 * MINUTE_MS;

/** The reach is rounded up to a doubling, so a request gives away neither the view's size nor its turn. */
function boxAroundView(view: Viewport): string {
  const radiusNm = Math.hypot(view.width, view.height) / pointsPerNm(view, mercator);
  const doublings = Math.max(0, Math.ceil(Math.log2(radiusNm / TFR_RADIUS_NM)));
  return boxAlong([mercator.toGround(view)], TFR_RADIUS_NM * 2 ** doublings);
}

function describe({ confirmedAt, stale, failing }: SourceCheck, now: number): string {
  if (confirmedAt === null) return 'unknown';
  if (stale) return `stale, ${formatAge(confirmedAt, now)}`;
  return failing ? 'may be missing' : formatAge(confirmedAt, now);
}

/** A ground station's count shows while some are missing, or the internet's list is out of date. */
function standingOf(check: SourceCheck, reception: TfrReception | null, now: number): TfrReception {
  if (reception && !(reception.isWhole && isCurrent(check))) return reception;
  return { words: `TFRs ${describe(check, now)}`, isWhole: isCurrent(check) };
}

/** The age of what is known about TFRs in all of the view. */
export function TfrChip({ surface }: { surface: SurfaceHandle }): ReactNode {
  const { openPage } = useNavigator();
  const view = useRestingView(surface);
  const now = useWeatherNow();
  const drawn = useSetting('showTfrs');
  const { tfrStore, adsbStore } = useServices().weather;
  const lists = useStore(adsbStore, ({ tfrLists }) => tfrLists);
  const areas = useStore(tfrStore, (state) => state.areas);
  const check = checkAreas(areas, [visibleBounds(view, 0)], now);
  const isDue = !isCurrent(check) || now - (check.confirmedAt ?? 0) > ASK_AFTER_MS;
  useWanted('tfrs', [isDue && view.width > 0 ? boxAroundView(view) : null]);

  const overhead = lists.filter(
    ({ station, rangeNm }) => distanceNm(station, mercator.toGround(view)) <= rangeNm,
  );
  const { words, isWhole } = standingOf(check, tfrReception(overhead, now), now);
  return (
    <Chip
      overChart
      icon="shield-half"
      tone={isWhole && drawn ? undefined : 'caution'}
      label={drawn ? words : 'TFRs hidden'}
      onPress={() => openPage('Weather', { tab: 'tfrs' })}
    />
  );
}

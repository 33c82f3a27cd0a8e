import { useCallback, type ReactNode } from 'react';
import { CHART_TARGET } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { Airport } from '@/models/airports';
import { planeToScreen, pointGap } from '@/utils/camera';
import { pointsPerNm } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import { useSurfaceTouch } from '../../surface/surfaceHooks';
import { useAirportsInView } from '../../surface/useAirportsInView';
import { CategoryDots } from './CategoryDots';

const MAX_AIRPORTS = 150;
/** From this scale a chart's airports can be made out, so a tap may be meant for one. */
const LEGIBLE_PT_PER_NM = 3;

/** A tap on an airport opens its weather, whether or not the dots are on. */
export function StationLayer(): ReactNode {
  const { map } = useServices();
  const showsDots = useSetting('showCategoryDots');
  const airports = useAirportsInView(MAX_AIRPORTS, showsDots ? 0 : LEGIBLE_PT_PER_NM);
  const openCard = useCallback(
    (airport: Airport) => map.openCard({ kind: 'station', id: airport.ident, place: airport }),
    [map],
  );

  useSurfaceTouch('symbols', {
    onTap({ screen, view }) {
      if (pointsPerNm(view, mercator) < LEGIBLE_PT_PER_NM) return false;
      const gapTo = (airport: Airport): number =>
        pointGap(planeToScreen(view, mercator.toPlane(airport)), screen);
      const [nearest] = airports
        .filter((airport) => gapTo(airport) <= CHART_TARGET / 2)
        .sort((a, b) => gapTo(a) - gapTo(b));
      if (nearest) openCard(nearest);
      return nearest !== undefined;
    },
  });

  return showsDots && <CategoryDots airports={airports} onTap={openCard} />;
}

import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/constants/units';
import { useIsAirborne } from '@/hooks/useIsAirborne';
import { useLoaded } from '@/hooks/useLoaded';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { formatAge } from '@/utils/age';
import { formatBearing, formatDistance, formatFeet } from '@/utils/format';
import { joinKnown, measureLeg } from '@/utils/legs';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { useDirectTo } from './useDirectTo';

const COUNT = 3;
const TICK_MS = 1000;
// By then a light airplane has flown about as far as it can glide.
const USEFUL_FOR_MS = 3 * MINUTE_MS;

/** So that a fix lost in flight does not leave a pilot with no field at all. */
export function NearLastPosition(): ReactNode {
  const { airports, ownship } = useServices();
  const lastKnown = useStore(ownship.store, (state) => state.lastKnown);
  const isAirborne = useIsAirborne();
  const now = useNow(TICK_MS);
  const unit = useSetting('distanceUnit');
  const directTo = useDirectTo();
  const nearest = useLoaded(
    useCallback(
      async () => (lastKnown ? airports.nearest(lastKnown.position, COUNT) : []),
      [airports, lastKnown],
    ),
  );
  if (!isAirborne || !lastKnown || nearest.status !== 'ready') return null;
  const { position, receivedAt } = lastKnown;
  if (now - receivedAt > USEFUL_FOR_MS) return null;

  return (
    <ListGroup
      title={`From where you were ${formatAge(receivedAt, now, TICK_MS)}`}
      footer="The glide and runway closures are not checked."
    >
      {nearest.value.map((airport) => {
        const { ident, name, longestRunwayFt } = airport;
        const { nm, course } = measureLeg(position, airport, now);
        return (
          <ListRow
            key={ident}
            title={joinKnown(ident, formatBearing(course), formatDistance(nm, unit))}
            detail={joinKnown(name, formatFeet(longestRunwayFt))}
            value="Direct"
            onPress={() => directTo(airport)}
          />
        );
      })}
    </ListGroup>
  );
}

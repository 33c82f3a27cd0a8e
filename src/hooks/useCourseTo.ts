import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { TRACK_UP_MIN_KT } from '@/constants/thresholds';
import type { LatLon } from '@/models/geo';
import { wrap360 } from '@/utils/angles';
import { formatBearing, formatDistance, formatTimeEnRoute } from '@/utils/format';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { toMagnetic } from '@/utils/magnetic';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

export interface CourseWords {
  bearing: string;
  distance: string;
  time: string;
  /** Clockwise from the nose. Null while there is no track to measure from. */
  turnDeg: number | null;
}

/** From the position to a place, live. Null with no position. */
export function useCourseTo(place: LatLon): CourseWords | null {
  const { ownship, clock } = useServices();
  const unit = useSetting('distanceUnit');
  return useStore(
    ownship.store,
    useShallow(({ position }) => {
      if (!position) return null;
      const { trackDeg, groundSpeedKt } = position;
      const nm = distanceNm(position, place);
      const bearing = initialBearing(position, place);
      const hasTrack = trackDeg !== null && (groundSpeedKt ?? 0) >= TRACK_UP_MIN_KT;
      return {
        bearing: formatBearing(toMagnetic(bearing, position, clock.now())),
        distance: formatDistance(nm, unit),
        time: formatTimeEnRoute(nm, groundSpeedKt),
        turnDeg: hasTrack ? wrap360(Math.round(bearing - trackDeg)) : null,
      };
    }),
  );
}

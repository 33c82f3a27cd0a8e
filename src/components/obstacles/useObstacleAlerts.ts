import { useStore } from 'zustand';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { MapAlert } from '@/models/mapAlert';
import { formatDistance, formatFeet } from '@/utils/format';

export function useObstacleAlerts(): MapAlert[] {
  const ahead = useStore(useServices().obstacles.store, (state) => state.ahead);
  const unit = useSetting('distanceUnit');
  if (!ahead) return [];
  const message = `Obstacle ahead, ${formatDistance(ahead.distanceNm, unit)}, top ${formatFeet(ahead.topAboveFt)} above you`;
  return [{ kind: 'obstacle', id: 'obstacle', tone: 'caution', message }];
}

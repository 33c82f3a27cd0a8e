import type { MapAlert } from '@/models/mapAlert';

export function useObstacleAlerts(): MapAlert[] {
  return [];
}

import type { MapAlert } from '@/models/mapAlert';

export function useDeviceAlerts(): MapAlert[] {
  return [];
}

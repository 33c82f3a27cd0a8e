import type { MapAlert } from '@/models/mapAlert';

export function usePermissionAlerts(): MapAlert[] {
  return [];
}

import type { DeviceLink } from '@/models/devices';

export function createDeviceLinks(): DeviceLink[] {
  return [];
}

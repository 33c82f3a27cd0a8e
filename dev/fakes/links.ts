import type { DeviceLink } from '@/models/devices';
import type { DevWorld } from '../world';

export function createReplayLinks(_world: DevWorld): DeviceLink[] {
  return [];
}

import type { Services } from '@/services/createServices';
import type { DevWorld } from '../world';

export interface DevPanelProps {
  world: DevWorld;
  services: Services;
}

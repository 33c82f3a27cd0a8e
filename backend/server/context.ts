import type { Clock } from '@/models/ports';
import type { BackendSettings } from '../settings';

export interface ServerContext {
  settings: BackendSettings;
  clock: Clock;
}

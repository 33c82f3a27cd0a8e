import type { Clock } from '@/models/ports';
import type { BackendSettings } from '../settings';

export interface ServerContext {
  settings: BackendSettings;
  clock: Clock;
  /** For the operator. No request, address or position is ever passed to it. */
  log?(line: string): void;
}

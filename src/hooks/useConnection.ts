import { useSyncExternalStore } from 'react';
import type { Connection } from '@/models/ports';
import { useServices } from './useServices';

export function useConnection(): Connection {
  const { onChange, current } = useServices().network;
  return {
    online: useSyncExternalStore(onChange, () => current().online),
    metered: useSyncExternalStore(onChange, () => current().metered),
  };
}

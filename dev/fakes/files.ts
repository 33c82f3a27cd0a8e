import type { FileStore } from '@/models/storage';
import type { DevWorld } from '../world';

export function createBrowserFileStore({ controls }: DevWorld): FileStore {
  return { freeBytes: async () => controls.getState().freeBytes };
}

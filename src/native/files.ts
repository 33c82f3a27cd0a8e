import { Paths } from 'expo-file-system';
import type { FileStore } from '@/models/storage';

export function createFileStore(): FileStore {
  return { freeBytes: async () => Paths.availableDiskSpace };
}

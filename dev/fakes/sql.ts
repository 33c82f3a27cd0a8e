import type { SqlReader } from '@/models/ports';
import type { FileStore } from '@/models/storage';

export function createBrowserSqlReader(_files: FileStore): SqlReader {
  return { open: (localPath) => Promise.reject(new Error(`${localPath} is not installed`)) };
}

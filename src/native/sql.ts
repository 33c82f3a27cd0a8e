import type { SqlReader } from '@/models/ports';

export function createSqlReader(): SqlReader {
  return { open: (localPath) => Promise.reject(new Error(`${localPath} is not installed`)) };
}

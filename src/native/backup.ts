import type { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

/** App Review refuses downloads in iCloud. The mark covers all that the folder will ever hold. */
export async function keepOutOfBackups(folder: Directory): Promise<void> {
  // Android backs nothing up, and the library is not linked there.
  if (Platform.OS !== 'ios') return;
  folder.create({ intermediates: true, idempotent: true });
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const blobUtil: typeof import('react-native-blob-util') = require('react-native-blob-util');
  // It puts the scheme back and reads the result as a URL, so the path stays percent-encoded.
  await blobUtil.default.ios.excludeFromBackupKey(folder.uri.replace('file://', ''));
}

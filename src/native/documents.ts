import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Documents } from '@/models/documents';

export const phoneDocuments: Documents = {
  async pick(mostBytes) {
    // Neither system has a type for .fpl, so a filter would gray those files out.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets) return null;
    const [{ name, uri }] = assets;
    const copy = new File(uri);
    try {
      const { size } = copy;
      return { name, size, bytes: size > mostBytes ? null : await copy.bytes() };
    } finally {
      if (copy.exists) copy.delete();
    }
  },

  async shareFile({ name, mimeType, text }) {
    // Another app may read it after the sheet has closed, so it stays until the next is shared.
    const outbox = new Directory(Paths.cache, 'outbox');
    if (outbox.exists) outbox.delete();
    const file = new File(outbox, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  shareText: async (message) => void (await Share.share({ message })),
};

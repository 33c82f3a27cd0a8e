import { File, Paths } from 'expo-file-system';

// The native halves of expo-document-picker and expo-sharing, written from their source.

export const sheets = {
  /** What the pilot will pick next. */
  toPick: null as { name: string; text: string } | null,
  copies: [] as File[],
  shared: [] as { file: File; mimeType: string }[],
};

export const ExpoDocumentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (!sheets.toPick) return { canceled: true, assets: null };
    if (!copyToCacheDirectory) throw new Error('Only a copy is sure to be readable');
    const copy = new File(Paths.cache, 'DocumentPicker', String(sheets.copies.length));
    copy.create({ intermediates: true });
    copy.write(sheets.toPick.text);
    sheets.copies.push(copy);
    // Android leaves the size out for some providers.
    return { canceled: false, assets: [{ name: sheets.toPick.name, uri: copy.uri }] };
  },
};

export const ExpoSharing = {
  async shareAsync(url, { mimeType }) {
    if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
    sheets.shared.push({ file: new File(url), mimeType });
  },
};

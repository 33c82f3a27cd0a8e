import type { Documents, SharedFile } from '@/models/documents';

interface FileDialogs {
  choose(): Promise<Pick<File, 'name' | 'size' | 'arrayBuffer'> | null>;
  save(file: SharedFile): void;
}

/** Picks with the browser's file dialog, and shares by downloading. */
export const browserFileDialogs: FileDialogs = {
  choose: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),
  save({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};

const NO_DIALOGS: FileDialogs = { choose: async () => null, save() {} };

export function createFakeDocuments({ choose, save } = NO_DIALOGS): Documents {
  return {
    async pick(mostBytes) {
      const file = await choose();
      if (!file) return null;
      const bytes = file.size > mostBytes ? null : new Uint8Array(await file.arrayBuffer());
      return { name: file.name, size: file.size, bytes };
    },
    shareFile: async (file) => save(file),
    shareText: async (text) => save({ name: 'shared.txt', mimeType: 'text/plain', text }),
  };
}

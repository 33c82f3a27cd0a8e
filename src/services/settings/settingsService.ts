import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Ports } from '@/models/ports';
import { settingsSchema, type Settings } from '@/models/settings';
import type { Readable } from '@/stores/readable';
import { readStored, writeStored, type StoredFormat } from '@/stores/storedStore';

export interface SettingsService {
  store: Readable<Settings>;
  change(changes: Partial<Settings>): void;
}

// Each setting has its own key, so one damaged value does not reset the others.
const formatOf = (name: string): StoredFormat<unknown> => ({
  key: `settings.${name}`,
  version: 1,
  schema: z.unknown(),
});

export function createSettingsService({
  keyValues,
  handset,
}: Pick<Ports, 'keyValues' | 'handset'>): SettingsService {
  const names = Object.keys(settingsSchema.shape);
  const saved = settingsSchema.parse(
    Object.fromEntries(names.map((name) => [name, readStored(keyValues, formatOf(name))])),
  );
  const layer = saved.defaultLayer === 'lastUsed' ? saved.layer : saved.defaultLayer;
  const store = createStore<Settings>(() => ({ ...saved, layer }));
  handset.lockOrientation(saved.orientationLock);

  return {
    store,
    change(changes) {
      store.setState(changes);
      if (changes.orientationLock) handset.lockOrientation(changes.orientationLock);
      for (const [name, value] of Object.entries(changes)) {
        writeStored(keyValues, formatOf(name), value);
      }
    },
  };
}

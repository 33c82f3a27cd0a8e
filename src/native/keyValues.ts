import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '@/models/ports';

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV({ id: 'isogon' });
  return {
    get: (key) => storage.getString(key),
    set: (key, value) => storage.set(key, value),
    remove: (key) => void storage.remove(key),
    keys: () => storage.getAllKeys(),
  };
}

import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/models/ports';

export interface StoredFormat<Value> {
  key: string;
  /** Raise it, and add a migration, whenever a released shape changes. */
  version: number;
  schema: ZodType<Value>;
}

/** Undefined when absent or unreadable. Unreadable text is set aside, where no write replaces it. */
export function readStored<Value>(
  keyValues: KeyValueStore,
  { key, version, schema }: StoredFormat<Value>,
): Value | undefined {
  const text = keyValues.get(key);
  if (text === undefined) return undefined;
  try {
    const stored: { version: number; value: unknown } = JSON.parse(text);
    if (stored.version !== version) throw new Error(`${key} has version ${stored.version}`);
    return schema.parse(stored.value);
  } catch {
    keyValues.set(`unreadable.${key}`, text);
    return undefined;
  }
}

export function writeStored<Value>(
  keyValues: KeyValueStore,
  { key, version }: StoredFormat<Value>,
  value: Value,
): void {
  keyValues.set(key, JSON.stringify({ version, value }));
}

/** A store whose whole state survives a restart. */
export function createStoredStore<State extends object>(
  keyValues: KeyValueStore,
  format: StoredFormat<State>,
  initial: State,
): StoreApi<State> {
  const store = createStore<State>(() => readStored(keyValues, format) ?? initial);
  store.subscribe((state) => writeStored(keyValues, format, state));
  return store;
}

import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '@/models/ports';
import { withoutDamage } from './withoutDamage';

export interface StoredFormat<Value> {
  key: string;
  /** Raise it, and add a migration, whenever a released shape changes. */
  version: number;
  schema: ZodType<Value>;
  /** By the version that each reads. It returns the next version's value, or throws. */
  migrations?: Record<number, (value: unknown) => unknown>;
}

function migrated(text: string, { key, version, migrations }: StoredFormat<unknown>): unknown {
  const stored: { version: number; value: unknown } = JSON.parse(text);
  let { value } = stored;
  for (let from = stored.version; from !== version; from++) {
    const migrate = migrations?.[from];
    if (!migrate) throw new Error(`${key} has version ${from}`);
    value = migrate(value);
  }
  return value;
}

/**
 * Undefined when absent or unreadable. A list loses only its damaged items, and so does a record
 * that has `defaults` for its fields. Damaged text is set aside, where no write replaces it.
 */
export function readStored<Value>(
  keyValues: KeyValueStore,
  format: StoredFormat<Value>,
  defaults?: Value & object,
): Value | undefined {
  const { key, schema } = format;
  const text = keyValues.get(key);
  if (text === undefined) return undefined;
  let rescued: Value | undefined;
  try {
    const value = migrated(text, format);
    const { success, data, error } = schema.safeParse(value);
    if (success) return data;
    rescued = schema.parse(withoutDamage(value, error.issues, defaults));
  } catch {
    rescued = undefined;
  }
  keyValues.set(`unreadable.${key}`, text);
  return rescued;
}

export function writeStored<Value>(
  keyValues: KeyValueStore,
  { key, version }: StoredFormat<Value>,
  value: Value,
): void {
  keyValues.set(key, JSON.stringify({ version, value }));
}

/** A store whose whole state survives a restart. Each field must make sense without the others. */
export function createStoredStore<State extends object>(
  keyValues: KeyValueStore,
  format: StoredFormat<State>,
  initial: State,
): StoreApi<State> {
  const store = createStore<State>(() => readStored(keyValues, format, initial) ?? initial);
  store.subscribe((state) => writeStored(keyValues, format, state));
  return store;
}

import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { KeyValueStore, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';

const RETRY_MS = 10 * SECOND_MS;

export interface GuardedKeyValues extends KeyValueStore {
  /** `failing` while some change would be lost if the app closed. */
  saving: Readable<{ failing: boolean }>;
}

/** No write throws: what the phone refuses is held in memory, and tried again until it is saved. */
export function guardKeyValues({
  keyValues,
  clock,
}: Pick<Ports, 'keyValues' | 'clock'>): GuardedKeyValues {
  const saving = createStore(() => ({ failing: false }));
  // Undefined stands for a removal.
  const unsaved = new Map<string, string | undefined>();

  function save(key: string, value: string | undefined): void {
    try {
      if (value === undefined) keyValues.remove(key);
      else keyValues.set(key, value);
      unsaved.delete(key);
    } catch {
      unsaved.set(key, value);
    }
    const failing = unsaved.size > 0;
    if (failing !== saving.getState().failing) saving.setState({ failing });
  }

  clock.every(RETRY_MS, () => unsaved.forEach((value, key) => save(key, value)));

  return {
    saving,
    get: (key) => (unsaved.has(key) ? unsaved.get(key) : keyValues.get(key)),
    set: save,
    remove: (key) => save(key, undefined),
    keys: () =>
      [...new Set([...keyValues.keys(), ...unsaved.keys()])].filter(
        (key) => !unsaved.has(key) || unsaved.get(key) !== undefined,
      ),
  };
}

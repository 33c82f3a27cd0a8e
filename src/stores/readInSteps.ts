import { z } from 'zod';
import type { KeyValueStore } from '@/models/ports';
import { inBatches } from '@/utils/inBatches';
import { readStored, type StoredFormat } from './storedStore';

/** Checking this much JSON against its schema takes a phone about 10 ms. */
const STEP_CHARACTERS = 250_000;

/** As `readStored`, but it pauses between the pieces of a long list. Anything else takes one step. */
export function* readInSteps<Value>(
  keyValues: KeyValueStore,
  format: StoredFormat<Value>,
): Generator<void, Value | undefined> {
  const steps = Math.ceil((keyValues.get(format.key)?.length ?? 0) / STEP_CHARACTERS);
  if (steps <= 1 || format.schema.type !== 'array') return readStored(keyValues, format);
  yield;
  const items = readStored(keyValues, { ...format, schema: z.array(z.unknown()) });
  if (!items) return undefined;
  const checked: Value[] = [];
  for (const piece of inBatches(items, Math.ceil(items.length / steps))) {
    yield;
    const { success, data } = format.schema.safeParse(piece);
    // The whole read knows what to keep of a damaged list, and sets its text aside.
    if (!success) return readStored(keyValues, format);
    checked.push(data);
  }
  return checked.flat() as Value;
}

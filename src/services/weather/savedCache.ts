import { createStore } from 'zustand/vanilla';
import { MINUTE_MS, SECOND_MS } from '@/constants/units';
import type { Cancel, Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { readInSteps } from '@/stores/readInSteps';
import { type StoredFormat, writeStored } from '@/stores/storedStore';

export type CacheNeeds = Pick<Ports, 'clock' | 'handset' | 'keyValues'>;

interface SavedCache<State, Heard> {
  store: Readable<State>;
  /** Applies and saves at once, as an answer from the internet may be the last before take-off. */
  update(change: (state: State) => State): void;
  /** ADS-B sends many small things a second, so they are applied in batches and saved seldom. */
  hear(item: Heard): void;
}

interface CacheShape<State, Saved, Heard> {
  format: StoredFormat<Saved>;
  restore(saved: Saved | undefined): State;
  toSaved(state: State): Saved;
  addHeard(state: State, items: Heard[]): State;
}

const BATCH_MS = SECOND_MS / 2;
const SAVE_HEARD_MS = MINUTE_MS / 2;

export function createSavedCache<State, Saved, Heard>(
  { clock, handset, keyValues }: CacheNeeds,
  { format, restore, toSaved, addHeard }: CacheShape<State, Saved, Heard>,
): SavedCache<State, Heard> {
  const store = createStore<State>(() => restore(undefined));
  const reading = readInSteps(keyValues, format);
  let isRestored = false;
  let heard: Heard[] = [];
  let cancelSave: Cancel | null = null;

  function readStep(): void {
    const step = reading.next();
    if (!step.done) return;
    isRestored = true;
    store.setState(restore(step.value), true);
  }

  /** A full cache would hold up the launch, so it stays empty for the few tasks that this takes. */
  function readBetweenTasks(): void {
    if (!isRestored) readStep();
    if (!isRestored) clock.after(0, readBetweenTasks);
  }

  /** Every change starts here, so that none is made to a cache that is still being read. */
  function applyHeard(): void {
    while (!isRestored) readStep();
    if (heard.length === 0) return;
    const items = heard;
    heard = [];
    store.setState(addHeard(store.getState(), items), true);
    cancelSave ??= clock.after(SAVE_HEARD_MS, save);
  }

  function save(): void {
    cancelSave?.();
    cancelSave = null;
    writeStored(keyValues, format, toSaved(store.getState()));
  }

  readBetweenTasks();
  handset.onForegroundChange(() => {
    applyHeard();
    if (cancelSave) save();
  });

  return {
    store,
    update(change) {
      applyHeard();
      const next = change(store.getState());
      if (next === store.getState()) return;
      store.setState(next, true);
      save();
    },
    hear(item) {
      if (heard.push(item) === 1) clock.after(BATCH_MS, applyHeard);
    },
  };
}

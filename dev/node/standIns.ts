import type { Handset, KeyValueStore } from '@/models/ports';

/** A clock that moves only when told to, firing its timers in order. */
export function manualClock(startAt = '2027-01-07T18:00:00Z') {
  const timers = new Set<{ due: number; period: number | null; task: () => void }>();
  let elapsed = 0;
  let wallAtZero = Date.parse(startAt);
  const schedule = (delay: number, period: number | null, task: () => void) => {
    const timer = { due: elapsed + delay, period, task };
    timers.add(timer);
    return () => void timers.delete(timer);
  };
  return {
    now: () => wallAtZero + elapsed,
    monotonic: () => elapsed,
    after: (delay: number, task: () => void) => schedule(delay, null, task),
    every: (period: number, task: () => void) => schedule(period, period, task),
    setWall(time: string) {
      wallAtZero = Date.parse(time) - elapsed;
    },
    advance(ms: number) {
      const end = elapsed + ms;
      for (;;) {
        const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
        if (!next) break;
        elapsed = next.due;
        if (next.period === null) timers.delete(next);
        else next.due += next.period;
        next.task();
      }
      elapsed = end;
    },
  };
}

export function memoryKeyValues(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    keys: () => [...values.keys()],
  };
}

function listeners<Value>() {
  const all = new Set<(value: Value) => void>();
  return {
    add: (listener: (value: Value) => void) => (all.add(listener), () => void all.delete(listener)),
    tell: (value: Value) => all.forEach((listener) => listener(value)),
  };
}

export function fakeNetwork(connection = { online: true, metered: false }) {
  const { add, tell } = listeners<typeof connection>();
  return {
    current: () => connection,
    onChange: add,
    set: (changes: Partial<typeof connection>) =>
      tell((connection = { ...connection, ...changes })),
  };
}

export function fakeHandset(overrides: Partial<Handset> = {}) {
  const { add, tell } = listeners<boolean>();
  return {
    appVersion: '1.0.0',
    keepAwake: () => () => {},
    lockOrientation() {},
    haptic() {},
    openSystemSettings() {},
    onForegroundChange: add,
    setForeground: tell,
    ...overrides,
  };
}

import fc from 'fast-check';
import { z } from 'zod';
import { guardKeyValues } from '@/services/saving/guardedKeyValues';
import { createStoredStore, readStored } from '@/stores/storedStore';
import { manualClock, memoryKeyValues } from '../../support/fakePorts';

const pin = z.object({ name: z.string(), corners: z.array(z.number()) });
const FORMAT = {
  key: 'pins',
  version: 3,
  schema: z.object({ pins: z.array(pin), opacity: z.number() }),
  migrations: {
    1: (names) => ({ pins: names.map((name) => ({ name, corners: [] })) }),
    2: (value) => ({ ...value, opacity: 50 }),
  },
};
const DEFAULTS = { pins: [], opacity: 75 };
const FIVE = [...'ABCDE'].map((name) => ({ name, corners: [1, 2, 3] }));

function holding(version, value) {
  const keyValues = memoryKeyValues();
  keyValues.set('pins', JSON.stringify({ version, value }));
  return keyValues;
}
const opened = (keyValues) => createStoredStore(keyValues, FORMAT, DEFAULTS).getState();

describe('a stored value', () => {
  test('passes through each migration since its version', () => {
    const keyValues = holding(1, ['A']);
    expect(opened(keyValues)).toEqual({ pins: [{ name: 'A', corners: [] }], opacity: 50 });
    expect(keyValues.keys()).toEqual(['pins']);
  });

  test.each([4, 0, 'x'])('of version %s is set aside', (version) => {
    const keyValues = holding(version, { pins: FIVE, opacity: 10 });
    expect(opened(keyValues)).toEqual(DEFAULTS);
    expect(keyValues.get('unreadable.pins')).toBe(keyValues.get('pins'));
  });

  test('loses only its damaged item, and all of that item', () => {
    const pins = FIVE.with(2, { name: 'C', corners: [1, 'x', 3] });
    const keyValues = holding(3, { pins, opacity: 10 });
    expect(opened(keyValues)).toEqual({ pins: FIVE.toSpliced(2, 1), opacity: 10 });
    expect(keyValues.get('unreadable.pins')).toContain('"x"');
  });

  test('loses only its damaged field', () => {
    expect(opened(holding(3, { pins: FIVE, opacity: [] }))).toEqual({ pins: FIVE, opacity: 75 });
    expect(opened(holding(3, { opacity: 10 }))).toEqual({ pins: [], opacity: 10 });
  });

  test('loses only the damaged entry of a table', () => {
    const format = { key: 'pins', version: 1, schema: z.record(z.string(), pin) };
    const store = createStoredStore(holding(1, { a: FIVE[0], b: { name: 7 } }), format, {});
    expect(store.getState()).toEqual({ a: FIVE[0] });
  });

  test('with no defaults is read whole or not at all, as one field may vouch for another', () => {
    expect(readStored(holding(3, { pins: [7, ...FIVE], opacity: 1 }), FORMAT)).toBeUndefined();
  });

  test('opens in its right shape whatever was stored', () => {
    const anything = fc.oneof(fc.jsonValue(), fc.record({ pins: fc.jsonValue() }));
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 3 }), anything, (version, value) => {
        expect(FORMAT.schema.safeParse(opened(holding(version, value))).success).toBe(true);
      }),
      { seed: 13 },
    );
  });
});

test('a write that the phone refuses does not throw, is reported, and is saved once it can be', () => {
  const [disk, clock] = [holding(3, DEFAULTS), manualClock()];
  disk.set('old', 'stroke');
  let isFull = true;
  const unlessFull =
    (write) =>
    (...words) => {
      if (isFull) throw new Error('Storage is full');
      write(...words);
    };
  const phone = { ...disk, set: unlessFull(disk.set), remove: unlessFull(disk.remove) };
  const keyValues = guardKeyValues({ keyValues: phone, clock });

  createStoredStore(keyValues, FORMAT, DEFAULTS).setState({ pins: FIVE });
  keyValues.set('new', 'stroke');
  keyValues.remove('old');
  expect(keyValues.saving.getState().failing).toBe(true);
  expect(keyValues.keys()).toEqual(['pins', 'new']);
  expect(opened(keyValues).pins).toEqual(FIVE);

  isFull = false;
  clock.advance(10_000);
  expect(keyValues.saving.getState().failing).toBe(false);
  expect(disk.keys()).toEqual(['pins', 'new']);
  expect(opened(disk).pins).toEqual(FIVE);
});

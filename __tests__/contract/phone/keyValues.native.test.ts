import '../../support/phone';
import { createKeyValueStore } from '@/native/keyValues';
import { memoryKeyValues } from '../../support/fakePorts';

describe.each([
  ['MMKV', createKeyValueStore],
  ['the tests’ store', memoryKeyValues],
])('%s', (_, create) => {
  test('gives back the last text that was set, even an empty one', () => {
    const store = create();
    store.set('a.b', 'first');
    store.set('a.b', '"Cœur d’Alene" 270°');
    store.set('empty', '');
    expect([store.get('a.b'), store.get('empty')]).toEqual(['"Cœur d’Alene" 270°', '']);
    expect(store.keys().sort()).toEqual(['a.b', 'empty']);
  });

  test('has nothing for a removed key, and can remove it twice', () => {
    const store = create();
    store.set('gone', '1');
    store.remove('gone');
    store.remove('gone');
    expect([store.get('gone'), store.keys().includes('gone')]).toEqual([undefined, false]);
  });
});

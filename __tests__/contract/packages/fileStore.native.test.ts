import { system } from '../../support/phone';
import { createStore } from 'zustand/vanilla';
import { createFileStore, packageFolder } from '@/native/files';
import { systemClock } from '@/utils/systemClock';
import { createBrowserFileStore } from '../../../dev/fakes/files';
import { nodeFileStore } from '../../../dev/node/storage';
import { scratchFolder } from '../../support/commands';
import { browserStorage } from './browserStorage';

const folder = scratchFolder();
afterAll(folder.remove);

function browserFileStore() {
  globalThis.navigator = { storage: browserStorage() };
  return createBrowserFileStore({ controls: createStore(() => ({ storageWritable: true })) });
}

// The phone's adapter runs on the in-memory native module that expo-file-system ships for tests.
describe.each([
  ['the phone’s file store', () => createFileStore(systemClock)],
  ['the dev build’s', browserFileStore],
  ['the tests’ file store', () => nodeFileStore(folder.path)],
])('%s', (_, create) => {
  const files = create();

  async function write(name: string, offset: number, bytes: number[]) {
    const file = await files.openToWrite(name);
    await file.write(offset, Uint8Array.from(bytes));
    await file.close();
  }

  test('keeps what a file holds when it is reopened, and reads up to its end', async () => {
    await write('chart', 0, [1, 2, 3, 9]);
    await write('chart', 3, [4, 5]);
    expect(await files.sizeOf('chart')).toBe(5);

    const file = await files.openToRead('chart');
    const parts = await Promise.all([file.read(2, 10), file.read(0, 2), file.read(5, 1)]);
    await file.close();
    expect(parts.map((part) => [...part])).toEqual([[3, 4, 5], [1, 2], []]);
  });

  test('hashes only the bytes of a view, to the SHA-256 that FIPS 180 gives for “abc”', async () => {
    const hash = await files.sha256(new TextEncoder().encode('-abc-').subarray(1, 4));
    expect(Buffer.from(hash).toString('hex')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('has no size and no reader for a removed file, and can remove it twice', async () => {
    await write('plates', 0, [1]);
    await files.remove('plates');
    await files.remove('plates');
    expect(await files.sizeOf('plates')).toBeNull();
    await expect(files.openToRead('plates')).rejects.toBeDefined();
  });
});

test('on iOS the packages’ folder is kept out of iCloud from launch', () => {
  expect(system.notBackedUp).toEqual([packageFolder().uri]);
});

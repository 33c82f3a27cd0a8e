import { paced } from '@/utils/paced';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pieces run in order, and wait for a later task once they have had their share of one', async () => {
  let spentMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => spentMs);
  const all = Promise.all([1, 2, 3, 4, 5, 6, 7].map(() => paced(() => (spentMs += 5))));
  await Promise.resolve();
  expect(spentMs).toBe(15);
  await jest.runAllTimersAsync();
  expect(await all).toEqual([5, 10, 15, 20, 25, 30, 35]);
});

test('a piece that throws rejects, and costs no other', async () => {
  await expect(paced(() => JSON.parse('{'))).rejects.toThrow();
  expect(await paced(() => 1)).toBe(1);
});

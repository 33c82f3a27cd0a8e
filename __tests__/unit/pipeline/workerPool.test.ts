import { withWorkers } from '../../../backend/pipeline/workerPool';

test('workers run TypeScript, and the first failure stops the queue', async () => {
  const use = async (workers) => {
    expect(await workers.run(7)).toBe(49);

    const squares = {};
    await workers.each([1, 2, 3, 4, 5], (square, value) => (squares[value] = square));
    expect(squares).toEqual({ 1: 1, 2: 4, 3: 9, 4: 16, 5: 25 });

    function* endless() {
      yield -1;
      for (;;) yield 1;
    }
    await expect(workers.each(endless(), () => {})).rejects.toMatchObject({
      message: '-1 is out of range',
    });
    return 'done';
  };
  expect(await withWorkers(require.resolve('../../support/squareWorker'), use, 2)).toBe('done');
});

import { availableParallelism } from 'node:os';
import Piscina from 'piscina';
// sharp must be loaded by the main thread first, or its library is unloaded with a worker.
import 'sharp';

// Each thread holds its own buffers, so this bounds memory on a large machine.
const MOST_THREADS = 8;

export interface Workers<Task, Result> {
  threads: number;
  run(task: Task): Promise<Result>;
  /**
   * Runs every task and hands each result on as it comes. Only one task a thread is under way, so
   * results never pile up. The first failure stops the rest and is thrown.
   */
  each<Given extends Task>(
    tasks: Iterable<Given>,
    take: (result: Result, task: Given) => unknown,
  ): Promise<void>;
}

/**
 * Lends threads that run the default export of a TypeScript file, named by `require.resolve`.
 * Tasks and results are copied between threads, except for a SharedArrayBuffer.
 */
export async function withWorkers<Task, Result, Outcome = void>(
  workerFile: string,
  use: (workers: Workers<Task, Result>) => Promise<Outcome>,
  mostThreads = MOST_THREADS,
): Promise<Outcome> {
  const threads = Math.max(1, Math.min(mostThreads, MOST_THREADS, availableParallelism()));
  const pool = new Piscina({
    filename: workerFile,
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: threads,
    maxThreads: threads,
    // Waiting on Atomics would stall a worker's event loop, and with it the freeing of its buffers.
    useAtomics: false,
  });
  const run = (task: Task): Promise<Result> => pool.run(task);

  const each: Workers<Task, Result>['each'] = async (tasks, take) => {
    const queue = tasks[Symbol.iterator]();
    const failures: unknown[] = [];
    const drain = async (): Promise<void> => {
      for (let next = queue.next(); !next.done && failures.length === 0; next = queue.next()) {
        await take(await run(next.value), next.value);
      }
    };
    await Promise.all(
      Array.from({ length: threads }, () => drain().catch((error) => failures.push(error))),
    );
    if (failures.length > 0) throw failures[0];
  };

  try {
    return await use({ threads, run, each });
  } finally {
    await pool.destroy();
  }
}

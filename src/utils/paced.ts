import { systemClock } from './systemClock';

const SLICE_MS = 12;

let slice: { startedAt: number; over: Promise<void> } | null = null;

const isSpent = (): boolean => !!slice && systemClock.monotonic() - slice.startedAt > SLICE_MS;

/**
 * Runs one piece of a long job: at once, or in a later task if other pieces have used up this one,
 * so that taps and fixes get their turn. Only for what a screen asks for, since Android stops the
 * timers of an app that is out of sight.
 */
export async function paced<Result>(piece: () => Result | Promise<Result>): Promise<Result> {
  while (isSpent()) await slice?.over;
  slice ??= {
    startedAt: systemClock.monotonic(),
    over: new Promise((resolve) =>
      systemClock.after(0, () => {
        slice = null;
        resolve();
      }),
    ),
  };
  return piece();
}

/** A long job that yields wherever it may be put off. */
export type Steps<Result> = Generator<void, Result>;

export async function pacedSteps<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const step = await paced(() => steps.next());
    if (step.done) return step.value;
  }
}

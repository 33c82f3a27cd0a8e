import { Presets, SingleBar } from 'cli-progress';

const LOG_EVERY_MS = 15_000;

export type Advance = (steps?: number) => void;

/**
 * Shows on stderr how far a job has come: a bar on a terminal, and in a log one line now and then.
 * A quick job leaves nothing in a log, so a failure is still one line there.
 */
export async function withProgress<Outcome>(
  label: string,
  total: number,
  work: (advance: Advance) => Promise<Outcome>,
): Promise<Outcome> {
  if (!process.stderr.isTTY) {
    let done = 0;
    const timer = setInterval(
      () => console.error(`${label}: ${Math.min(100, Math.floor((100 * done) / total))}%`),
      LOG_EVERY_MS,
    );
    return work((steps = 1) => void (done += steps)).finally(() => clearInterval(timer));
  }

  const bar = new SingleBar(
    {
      format: '{bar} {percentage}% {label}, {eta_formatted} left',
      clearOnComplete: true,
      linewrap: true,
    },
    Presets.shades_classic,
  );
  bar.start(total, 0, { label });
  return work((steps = 1) => bar.increment(steps)).finally(() => bar.stop());
}

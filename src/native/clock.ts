import { MINUTE_MS } from '@/constants/units';
import type { Cancel, Clock, Handset } from '@/models/ports';

// Less than this between the two clocks is rounding, not sleep.
const MIN_SLEEP_MS = 10;
// A fix that comes a little early must still run the work of its second.
const EARLY_SHARE = 0.25;
// Long enough to look at another app without losing a Bluetooth link.
const REST_AFTER_MS = MINUTE_MS;

export interface PhoneClock extends Clock {
  /** Lets the app run in the background, until this is cancelled. */
  keepRunning(): Cancel;
  /** Adapters call this after they pass data on. It runs the timers that Android is holding back. */
  catchUp(): void;
  /** The app has been in the background for a while, and nothing has called `keepRunning`. */
  isResting(): boolean;
}

interface Timer {
  dueAt: number;
  periodMs: number | null;
  task(): void;
  timeout?: ReturnType<typeof setTimeout>;
}

/**
 * The runtime's clock has two faults on a phone: it stands still while the phone sleeps, and
 * Android fires no timers in the background. This one counts sleep, and runs due timers when data
 * arrives.
 */
export function createPhoneClock(handset: Pick<Handset, 'onForegroundChange'>): PhoneClock {
  const timers = new Set<Timer>();
  const keepers = new Set<symbol>();
  let isAway = false;
  let activeAt = 0;
  let sleptMs = 0;
  let wallLeadMs = Date.now() - performance.now();

  /** In the foreground the phone cannot sleep, so a leap of the wall clock is only a clock change. */
  function elapsed(mayHaveSlept = isAway): number {
    const awakeMs = performance.now();
    const leapMs = Date.now() - awakeMs - wallLeadMs;
    wallLeadMs += leapMs;
    if (mayHaveSlept && leapMs >= MIN_SLEEP_MS) sleptMs += leapMs;
    return awakeMs + sleptMs;
  }

  function cancel(timer: Timer): void {
    clearTimeout(timer.timeout);
    timers.delete(timer);
  }

  function arm(timer: Timer): void {
    clearTimeout(timer.timeout);
    timer.timeout = setTimeout(() => run(timer), Math.max(0, timer.dueAt - elapsed()));
  }

  function run(timer: Timer): void {
    if (timer.periodMs === null) cancel(timer);
    else {
      // Turns that were missed are not made up.
      timer.dueAt = Math.max(timer.dueAt, elapsed()) + timer.periodMs;
      arm(timer);
    }
    timer.task();
  }

  function runDue(): void {
    const now = elapsed();
    for (const timer of [...timers]) {
      const isDue = timer.dueAt - (timer.periodMs ?? 0) * EARLY_SHARE <= now;
      if (isDue && timers.has(timer)) run(timer);
    }
  }

  function start(delayMs: number, periodMs: number | null, task: () => void): Cancel {
    const timer = { dueAt: elapsed() + delayMs, periodMs, task };
    timers.add(timer);
    arm(timer);
    return () => cancel(timer);
  }

  handset.onForegroundChange((inForeground) => {
    // iOS can suspend an app before telling it that it is in the background, so either change may
    // follow a sleep.
    activeAt = elapsed(true);
    isAway = !inForeground;
    // What has expired meanwhile must be gone before the first frame.
    if (inForeground) runDue();
  });

  return {
    now: () => Date.now(),
    monotonic: () => elapsed(),
    after: (delayMs, task) => start(delayMs, null, task),
    every: (periodMs, task) => start(periodMs, periodMs, task),
    keepRunning() {
      const keeper = Symbol();
      keepers.add(keeper);
      return () => {
        keepers.delete(keeper);
        activeAt = elapsed();
      };
    },
    catchUp: () => void (isAway && keepers.size > 0 && runDue()),
    isResting: () => isAway && keepers.size === 0 && elapsed() - activeAt >= REST_AFTER_MS,
  };
}

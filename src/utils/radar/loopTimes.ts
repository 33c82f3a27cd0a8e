import { MINUTE_MS } from '@/constants/units';

const STEP_MS = 5 * MINUTE_MS;
const MOST_FRAMES = 5;

const stepOf = (at: number): number => Math.floor(at / STEP_MS);

/**
 * The frames of a loop, oldest first: the first of each five minutes on the clock, and the newest.
 * That way a new frame changes none of the earlier ones, and none has to be fetched again.
 */
export function loopTimes(times: number[]): number[] {
  return [...new Set(times)]
    .sort((a, b) => a - b)
    .filter((at, index, all) => index === all.length - 1 || stepOf(at) !== stepOf(all[index - 1]))
    .slice(-MOST_FRAMES);
}

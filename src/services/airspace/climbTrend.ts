import { SECOND_MS } from '@/constants/units';
import { createClimbMeter } from '@/utils/climbMeter';

const BRISK_FPM = 300;
const STEADY_FPM = 120;

const bothExceed = (fpm: number, a: number, b: number): boolean =>
  Math.min(a, b) >= fpm || Math.max(a, b) <= -fpm;

/**
 * The climb that is worth carrying two minutes ahead. A bump of 30 ft would reach a shelf 400 ft up,
 * so a brisk climb must have lasted some seconds, and a gentle one about a minute.
 */
export function createClimbTrend(): (
  gauge: string,
  feet: number | null,
  latestFpm: number,
  now: number,
) => number {
  const [short, long] = [20, 60].map((seconds) => createClimbMeter(seconds * SECOND_MS));
  let [sampledAt, shortFpm, longFpm] = [-Infinity, 0, 0];
  return (gauge, feet, latestFpm, now) => {
    if (now - sampledAt >= 2 * SECOND_MS) {
      [sampledAt, shortFpm, longFpm] = [now, short(gauge, feet, now), long(gauge, feet, now)];
    }
    if (bothExceed(BRISK_FPM, latestFpm, shortFpm)) return shortFpm;
    if (!bothExceed(STEADY_FPM, shortFpm, longFpm) || latestFpm * longFpm < 0) return 0;
    return Math.abs(shortFpm) < Math.abs(longFpm) ? shortFpm : longFpm;
  };
}

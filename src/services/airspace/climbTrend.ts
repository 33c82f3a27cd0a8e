import { SECOND_MS } from '@/constants/units';
import { clamp } from '@/utils/clamp';
import { createClimbMeter } from '@/utils/climbMeter';

const BRISK_FPM = 360;
const STEADY_FPM = 120;

const bothExceed = (fpm: number, a: number, b: number): boolean =>
  Math.min(a, b) >= fpm || Math.max(a, b) <= -fpm;

/**
 * The rate of climb to project two minutes ahead. A 30 ft bump would project into a shelf 400 ft
 * up, so a brisk climb counts once it has gained 150 ft in 25 s, and a gentle one 120 ft in a
 * minute.
 */
export function createClimbTrend(): (
  gauge: string,
  feet: number | null,
  latestFpm: number,
  now: number,
) => number {
  const [short, long] = [25, 60].map((seconds) => createClimbMeter(seconds * SECOND_MS));
  let [sampledAt, shortFpm, longFpm] = [-Infinity, 0, 0];
  return (gauge, feet, latestFpm, now) => {
    if (now - sampledAt >= 2 * SECOND_MS) {
      [sampledAt, shortFpm, longFpm] = [now, short(gauge, feet, now), long(gauge, feet, now)];
    }
    if (bothExceed(BRISK_FPM, latestFpm, shortFpm)) {
      // Capped, so that a short pull-up is not projected as a long, steep climb.
      const mostFpm = Math.max(BRISK_FPM, 1.5 * Math.abs(longFpm));
      return clamp(shortFpm, -mostFpm, mostFpm);
    }
    if (!bothExceed(STEADY_FPM, shortFpm, longFpm) || latestFpm * longFpm < 0) return 0;
    return Math.abs(shortFpm) < Math.abs(longFpm) ? shortFpm : longFpm;
  };
}

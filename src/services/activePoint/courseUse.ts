import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '@/constants/units';
import type { Ports } from '@/models/ports';
import { readStored, writeStored } from '@/stores/storedStore';

const LAPSES_AFTER_MS = HOUR_MS;

const FORMAT = { key: 'activePoint.usedAt', version: 1, schema: z.number() };

export interface CourseUse {
  /** Records that the course has just been set, or is being flown. */
  note(): void;
  /** Whether it has been unused for so long that it belongs to an earlier flight. */
  hasLapsed(): boolean;
}

export function createCourseUse({
  keyValues,
  clock,
}: Pick<Ports, 'keyValues' | 'clock'>): CourseUse {
  let usedAt = readStored(keyValues, FORMAT) ?? -Infinity;
  const idleMs = (): number => Math.abs(clock.now() - usedAt);
  return {
    note() {
      if (idleMs() >= MINUTE_MS) writeStored(keyValues, FORMAT, (usedAt = clock.now()));
    },
    hasLapsed: () => idleMs() > LAPSES_AFTER_MS,
  };
}

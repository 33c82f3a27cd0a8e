import { DEVICE_FIX_PRIORITY_MS, FIX_LIFETIME_MS } from '@/constants/thresholds';
import { FIX_ORIGINS, type FixOrigin, type Position } from '@/models/position';

export interface FixSlot {
  origin: FixOrigin;
  position: Position;
  /** On the monotonic clock. */
  arrivedAt: number;
}

export type FixSlots = Partial<Record<FixOrigin, FixSlot>>;

/**
 * A device yields to a lower source after 3 s without a fix. Where there is no other, its last fix
 * stands for the 5 s that any fix does.
 */
export function chooseFix(slots: FixSlots, now: number): FixSlot | null {
  const live = FIX_ORIGINS.flatMap((origin) => slots[origin] ?? []).filter(
    ({ arrivedAt }) => now >= arrivedAt && now - arrivedAt < FIX_LIFETIME_MS,
  );
  const holdsPriority = ({ origin, arrivedAt }: FixSlot): boolean =>
    origin === 'internal' || now - arrivedAt < DEVICE_FIX_PRIORITY_MS;
  return live.find(holdsPriority) ?? live[0] ?? null;
}

import { KIND_LIFETIME_DAYS } from '@/constants/packageKinds';
import { DAY_MS } from '@/constants/units';
import type { PackageKind } from '@/models/packages';
import type { Validity } from '@/models/time';

const CYCLE_DAYS = 28;

// 0901Z on a day when both a 28-day and a 56-day cycle began.
const KNOWN_CHANGEOVER = Date.UTC(2026, 8, 3, 9, 1);

export interface Edition extends Validity {
  cycle: string;
}

/** When the cycle that is in effect at a moment began, or a later or earlier one. */
export function cycleStart(at: number, lifetimeDays: 28 | 56, cyclesAhead = 0): number {
  const period = lifetimeDays * DAY_MS;
  return KNOWN_CHANGEOVER + (Math.floor((at - KNOWN_CHANGEOVER) / period) + cyclesAhead) * period;
}

/** Two digits of year, then the cycle's ordinal in that year: "2613". */
export function cycleId(at: number): string {
  const start = cycleStart(at, CYCLE_DAYS);
  const year = new Date(start).getUTCFullYear();
  const ordinal = Math.floor((start - Date.UTC(year, 0, 1)) / (CYCLE_DAYS * DAY_MS)) + 1;
  return String((year % 100) * 100 + ordinal).padStart(4, '0');
}

export function editionStarting(kind: PackageKind, start: number): Edition {
  const lifetimeDays = KIND_LIFETIME_DAYS[kind];
  return {
    cycle: cycleId(start),
    effectiveAt: new Date(start).toISOString(),
    expiresAt: lifetimeDays && new Date(start + lifetimeDays * DAY_MS).toISOString(),
  };
}

export function editionInEffect(kind: PackageKind, now: number, editionsAhead = 0): Edition {
  const lifetimeDays = KIND_LIFETIME_DAYS[kind] ?? CYCLE_DAYS;
  return editionStarting(kind, cycleStart(now, lifetimeDays, editionsAhead));
}

export function hasExpired({ expiresAt }: Pick<Validity, 'expiresAt'>, now: number): boolean {
  return expiresAt !== null && now >= Date.parse(expiresAt);
}

export function hasStarted({ effectiveAt }: Pick<Validity, 'effectiveAt'>, now: number): boolean {
  return now >= Date.parse(effectiveAt);
}

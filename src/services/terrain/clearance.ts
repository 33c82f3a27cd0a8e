import { AMBER_WITHIN_FT, FLYING_KT, RED_WITHIN_FT } from '@/constants/terrain';
import { METRES_PER_FOOT } from '@/constants/units';
import type { Position } from '@/models/position';

// More than GPS and the survey are likely to be out by together.
const SURELY_ALOFT_FT = 200;

/** The lowest ground, in the tiles' whole metres, that takes each color. */
export interface ClearanceBands {
  redFromM: number;
  amberFromM: number;
}

export type Clearance = ClearanceBands | 'noAltitude' | 'onGround';

export function clearanceBands(altitudeFt: number): ClearanceBands {
  const metresUnder = (feet: number): number => Math.ceil((altitudeFt - feet) * METRES_PER_FOOT);
  return { redFromM: metresUnder(RED_WITHIN_FT), amberFromM: metresUnder(AMBER_WITHIN_FT) };
}

/** A slow aircraft that is well above the ground, hovering or facing a gale, is still flying. */
export function isFlying(fix: Position, aboveGroundFt: number | null): boolean {
  return (fix.groundSpeedKt ?? 0) >= FLYING_KT || (aboveGroundFt ?? 0) >= SURELY_ALOFT_FT;
}

export function clearanceFor(fix: Position | null, aboveGroundFt: number | null): Clearance {
  if (!fix || fix.altitudeFtMsl === null) return 'noAltitude';
  return isFlying(fix, aboveGroundFt) ? clearanceBands(fix.altitudeFtMsl) : 'onGround';
}

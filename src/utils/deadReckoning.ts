import { HOUR_MS, SECOND_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import type { Position } from '@/models/position';
import { destination } from './geodesy';

/** Zero with no track, since there is then no telling where it goes. */
export const nmPerSecond = ({ groundSpeedKt, trackDeg }: Position): number =>
  trackDeg === null ? 0 : ((groundSpeedKt ?? 0) * SECOND_MS) / HOUR_MS;

export const placeAfter = (fix: Position, seconds: number): LatLon =>
  fix.trackDeg === null ? fix : destination(fix, fix.trackDeg, nmPerSecond(fix) * seconds);
